import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { useProgramGroups } from '@/hooks/programs/useProgramGroups';
import { ProgramGroupCard } from './ProgramGroupCard';
import { ProgramListSkeleton } from './ProgramListSkeleton';

/** Every program on the phone, by device. A known device is listed even without programs, to create its first. */
export function ProgramGroupList({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation();
  const { groups, loadError, retry } = useProgramGroups();

  if (loadError !== null) {
    return <LoadErrorState title={t('programs.loadFailedTitle')} error={loadError} onRetry={retry} />;
  }
  if (!groups) return <ProgramListSkeleton />;

  const listedGroups = groups.filter(
    ({ deviceId, programs, skippedRecords }) => deviceId !== null || programs.length + skippedRecords.size > 0,
  );
  if (listedGroups.length > 0)
    return listedGroups.map((group) => <ProgramGroupCard key={group.deviceId} group={group} />);
  return (
    <EmptyState icon={Layers} title={t('programs.empty.title')} message={t('programs.offline.emptyMessage')}>
      <Button variant="secondary" label={t('programs.empty.action')} onPress={onCreate} />
    </EmptyState>
  );
}
