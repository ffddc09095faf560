import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function NewProgramButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      shape="pill"
      icon={Plus}
      label={t('programs.new')}
      accessibilityLabel={t('programs.create.title')}
      onPress={onPress}
    />
  );
}
