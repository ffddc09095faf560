import type { ReactNode } from 'react';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { ScheduleHeader } from './ScheduleHeader';
import { NoProgramsState, ScheduleLoadError, ScheduleSkeleton } from './SchedulePlaceholder';
import { WeekPlanner } from './WeekPlanner';

/** The week, or the state that stands in its place. */
export function ScheduleContent(): ReactNode {
  const isWeekLoaded = useSchedule((state) => state.isLoaded);
  const weekError = useSchedule((state) => state.loadError);
  const isWeekEmpty = useSchedule((state) => state.slots.length === 0 && state.deviceSlots.length === 0);
  const hasPrograms = usePrograms((state) => state.programs.length > 0);
  const areProgramsLoaded = usePrograms((state) => state.isReconciled);
  const programsError = usePrograms((state) => state.loadError);

  if (isWeekLoaded && (hasPrograms || (areProgramsLoaded && !isWeekEmpty))) return <WeekPlanner />;

  function renderPlaceholder(): ReactNode {
    if (isWeekLoaded && areProgramsLoaded) return <NoProgramsState />;
    const error = weekError ?? programsError;
    return error ? <ScheduleLoadError error={error} /> : <ScheduleSkeleton />;
  }

  return (
    <>
      <ScheduleHeader />
      {renderPlaceholder()}
    </>
  );
}
