import { useStore } from 'zustand';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ScheduleState } from '@/stores/schedule/scheduleStore';

/** Selects from the schedule of the enclosing workspace. */
export function useSchedule<Selected>(select: (state: ScheduleState) => Selected): Selected {
  return useStore(useWorkspace().schedule, select);
}
