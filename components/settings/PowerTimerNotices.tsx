import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/context/FormatContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { findSlotsInOffHours } from '@/domain/offHours';

/** The consequences of a timer: an overnight run, and slots that fall in the off hours. */
export function PowerTimerNotices({ onTime, offTime }: { onTime: string; offTime: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatNames } = useFormat();
  const workspace = useWorkspace();
  const slots = useStore(workspace.schedule, (state) => state.slots);
  const programs = useStore(workspace.programs, (state) => state.programs);
  const darkSlots = findSlotsInOffHours(slots, { mode: 'timed', on: true, onTime, offTime });
  const darkProgramIds = new Set(darkSlots.map(({ programId }) => programId));
  const names = programs.filter(({ id }) => darkProgramIds.has(id)).map(({ name }) => name);

  return (
    <>
      {onTime > offTime && (
        <Notice tone="link" icon={Moon} message={t('settings.power.overnight', { time: formatTime(offTime) })} />
      )}
      {names.length > 0 && (
        <Notice tone="warning" message={t('settings.power.slotsInOffHours', { names: formatNames(names) })} />
      )}
    </>
  );
}
