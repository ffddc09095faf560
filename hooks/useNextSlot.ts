import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '@/context/FormatContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ScheduleSlot } from '@/domain/slot';
import { findNextSlot } from '@/domain/slotRules';
import { MINUTES_PER_DAY } from '@/domain/timeOfDay';
import { useDeviceWeekTime } from './useDeviceWeekTime';

interface UpcomingSlot {
  slot: ScheduleSlot;
  programName: string;
  /** "12:00" today, "Thu 09:00" on another day. */
  timeText: string;
}

/** The next slot to start in the week that the device runs. */
export function useNextSlot(): UpcomingSlot | null {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormat();
  const { schedule, programs } = useWorkspace();
  const weekTime = useDeviceWeekTime();
  const deviceSlots = useStore(schedule, (state) => state.deviceSlots);
  const next = findNextSlot(deviceSlots ?? [], weekTime);
  const programName = useStore(programs, (state) => state.programs.find(({ id }) => id === next?.slot.programId)?.name);
  if (!next) return null;

  const time = formatTime(next.slot.start);
  const isToday = weekTime.minuteOfDay + next.minutesUntilStart < MINUTES_PER_DAY;
  return {
    slot: next.slot,
    programName: programName ?? t('home.unnamedProgram'),
    timeText: isToday ? time : t('common.time.weekdayTime', { weekday: formatWeekday(next.day, 'short'), time }),
  };
}
