import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface LoadErrorStateProps {
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function LoadErrorState({ error, isRetrying, onRetry }: LoadErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const { title, description } = useErrorMessage()(error);

  return (
    <EmptyState icon={TriangleAlert} title={t('programs.loadFailedTitle')} message={`${title}\n${description}`}>
      <Button variant="secondary" label={t('common.retry')} isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
