import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/context/FormatContext';
import { findSlotsInOffHours } from '@/domain/offHours';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useSchedule } from '@/hooks/schedule/useSchedule';

/** The consequences of a timer: an overnight run, and slots that fall in the off hours. */
export function PowerTimerNotices({ onTime, offTime }: { onTime: string; offTime: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatNames } = useFormat();
  const slots = useSchedule((state) => state.slots);
  const programs = usePrograms((state) => state.programs);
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
