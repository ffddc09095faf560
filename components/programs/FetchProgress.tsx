import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { usePrograms } from '@/hooks/programs/usePrograms';

export function FetchProgress(): ReactNode {
  const { t } = useTranslation();
  const count = usePrograms((state) => state.pendingCount);
  if (count === 0) return null;

  return (
    <View className="flex-row items-center justify-center gap-2 py-1">
      <Spinner />
      <Text variant="detail" tone="secondary" isTabular className="shrink">
        {t('programs.fetching', { count })}
      </Text>
    </View>
  );
}
