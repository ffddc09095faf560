import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadErrorStateProps {
  /** Says what did not load. The cause and the next step follow it. */
  title: string;
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function LoadErrorState({ title, error, isRetrying, onRetry }: LoadErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const cause = useErrorMessage()(error);

  return (
    <EmptyState icon={TriangleAlert} title={title} message={`${cause.title}\n${cause.description}`}>
      <Button variant="secondary" label={t('common.retry')} isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
