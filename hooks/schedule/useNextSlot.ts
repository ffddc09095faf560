import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import type { ScheduleSlot } from '@/domain/slot';
import { findNextSlot } from '@/domain/slotRules';
import { MINUTES_PER_DAY } from '@/domain/timeOfDay';
import { useDeviceWeekTime } from '../device/useDeviceWeekTime';
import { usePrograms } from '../programs/usePrograms';
import { useSchedule } from './useSchedule';

interface UpcomingSlot {
  slot: ScheduleSlot;
  programName: string;
  /** "12:00" today, "Thu 09:00" on another day. */
  timeText: string;
}

/** The next slot to start in the week that the device runs. */
export function useNextSlot(): UpcomingSlot | null {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayTime } = useFormat();
  const weekTime = useDeviceWeekTime();
  const deviceSlots = useSchedule((state) => state.deviceSlots);
  const next = findNextSlot(deviceSlots, weekTime);
  const programName = usePrograms((state) => next && state.programsById.get(next.slot.programId)?.name);
  if (!next) return null;

  const isToday = weekTime.minuteOfDay + next.minutesUntilStart < MINUTES_PER_DAY;
  return {
    slot: next.slot,
    programName: programName ?? t('home.unnamedProgram'),
    timeText: isToday ? formatTime(next.slot.start) : formatWeekdayTime(next.day, next.slot.start),
  };
}
