import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useReloadPrograms } from '@/hooks/programs/useReloadPrograms';
import { ProgramListSkeleton } from './ProgramListSkeleton';

/** Stands in for a list without programs: it failed to load, is loading, or is empty. */
export function ProgramListPlaceholder({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useOptionalConnection() !== null;
  const isComplete = usePrograms((state) => (isConnected ? state.isReconciled : state.isLoaded));
  const loadError = usePrograms((state) => state.loadError);
  const { reload, isReloading } = useReloadPrograms();

  if (loadError !== null) {
    return (
      <LoadErrorState
        title={t('programs.loadFailedTitle')}
        error={loadError}
        isRetrying={isReloading}
        onRetry={reload}
      />
    );
  }
  if (!isComplete) return <ProgramListSkeleton />;
  return (
    <EmptyState icon={Layers} title={t('programs.empty.title')} message={t('programs.empty.message')}>
      <Button variant="secondary" label={t('programs.empty.action')} onPress={onCreate} />
    </EmptyState>
  );
}
