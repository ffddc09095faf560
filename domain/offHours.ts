import type { PowerSetting } from './power';
import type { ScheduleSlot } from './slot';
import { END_OF_DAY, START_OF_DAY } from './timeOfDay';

type TimeRange = Pick<ScheduleSlot, 'start' | 'end'>;

/** Lists the parts of each day in which timed power has the screen off. */
export function listOffRanges({ mode, onTime, offTime }: PowerSetting): TimeRange[] {
  if (mode !== 'timed' || onTime === null || offTime === null) return [];
  if (offTime < onTime) return [{ start: offTime, end: onTime }];
  return [
    { start: START_OF_DAY, end: onTime },
    { start: offTime, end: END_OF_DAY },
  ];
}

/** Lists the slots during which timed power has the screen off for at least one minute. */
export function findSlotsInOffHours(slots: readonly ScheduleSlot[], power: PowerSetting): ScheduleSlot[] {
  const offRanges = listOffRanges(power);
  return slots.filter((slot) => offRanges.some(({ start, end }) => slot.start < end && start < slot.end));
}
