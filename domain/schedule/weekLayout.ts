import type { ScheduleSlot } from '../slot';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../timeOfDay';

export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 7];

/** Lists the slots of one day by start time. */
export function listDaySlots(slots: readonly ScheduleSlot[], day: number): ScheduleSlot[] {
  return slots.filter(({ days }) => days.includes(day)).sort((left, right) => (left.start < right.start ? -1 : 1));
}

export function getDurationMinutes({ start, end }: Pick<ScheduleSlot, 'start' | 'end'>): number {
  return toMinuteOfDay(end) - toMinuteOfDay(start);
}

/** Tells whether any minute of the week has no slot. */
export function hasTimeBetweenSlots(slots: readonly ScheduleSlot[]): boolean {
  const coveredMinutes = slots.reduce((total, slot) => total + getDurationMinutes(slot) * slot.days.length, 0);
  return coveredMinutes < WEEK_DAYS.length * MINUTES_PER_DAY;
}

/** Returns the hour in which the earliest slot starts, or `latestHour` if that is earlier. */
export function getFirstHour(slots: readonly ScheduleSlot[], latestHour: number): number {
  return Math.min(latestHour, ...slots.map(({ start }) => Math.floor(toMinuteOfDay(start) / 60)));
}
