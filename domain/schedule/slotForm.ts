import { z } from 'zod';
import type { ScheduleSlot } from '../slot';
import { END_OF_DAY, MINUTES_PER_DAY, START_OF_DAY, timeOfDaySchema, toMinuteOfDay, toTimeOfDay } from '../timeOfDay';
import { listDaySlots } from './weekLayout';

const DEFAULT_START_MINUTE = 9 * 60;
const DEFAULT_DURATION_MINUTES = 60;
const SNAP_MINUTES = 30;

export type SlotTimes = Pick<ScheduleSlot, 'days' | 'start' | 'end'>;

/** Unlike a slot, the form may end before it starts: `splitAtMidnight` then makes two slots of it. */
export const slotFormSchema = z
  .object({
    days: z.array(z.int().min(1).max(7)).min(1),
    start: timeOfDaySchema,
    end: timeOfDaySchema.or(z.literal(END_OF_DAY)),
    programId: z.string().min(1),
  })
  .refine(({ start, end }) => start !== end, { error: 'start equals end', path: ['end'] });
export type SlotFormValues = z.infer<typeof slotFormSchema>;

/** A picker has no 24:00, so an end of 00:00 means the end of the day. */
export function toEndTime(pickedTime: string): string {
  return pickedTime === START_OF_DAY ? END_OF_DAY : pickedTime;
}

/** Returns the end to use with `newStart`: a start moved past the end keeps the duration, up to midnight. */
export function getEndForStart({ start, end }: Pick<SlotTimes, 'start' | 'end'>, newStart: string): string {
  if (end <= start || newStart < end) return end;
  const endMinute = toMinuteOfDay(newStart) + toMinuteOfDay(end) - toMinuteOfDay(start);
  return toTimeOfDay(Math.min(endMinute, MINUTES_PER_DAY));
}

/** Returns one part, or two when `end` is on the following days. Equal times give none. */
export function splitAtMidnight({ days, start, end }: SlotTimes): SlotTimes[] {
  if (start === end) return [];
  const sortDays = (unsortedDays: number[]): number[] => [...unsortedDays].sort((left, right) => left - right);
  if (start < end) return [{ days: sortDays(days), start, end }];
  return [
    { days: sortDays(days), start, end: END_OF_DAY },
    { days: sortDays(days.map((day) => (day % 7) + 1)), start: START_OF_DAY, end },
  ];
}

/** Suggests up to an hour of free time at or after `minuteOfDay`. A full day gets the plain hour. */
export function suggestSlotTimes(
  slots: readonly ScheduleSlot[],
  day: number,
  minuteOfDay = DEFAULT_START_MINUTE,
): SlotTimes {
  const snappedMinute = Math.floor(minuteOfDay / SNAP_MINUTES) * SNAP_MINUTES;
  let startMinute = snappedMinute;
  let limitMinute = MINUTES_PER_DAY;
  for (const slot of listDaySlots(slots, day)) {
    if (toMinuteOfDay(slot.start) > Math.max(startMinute, minuteOfDay)) {
      limitMinute = toMinuteOfDay(slot.start);
      break;
    }
    startMinute = Math.max(startMinute, toMinuteOfDay(slot.end));
  }
  if (startMinute === MINUTES_PER_DAY) startMinute = snappedMinute;
  const endMinute = Math.min(startMinute + DEFAULT_DURATION_MINUTES, limitMinute);
  return { days: [day], start: toTimeOfDay(startMinute), end: toTimeOfDay(endMinute) };
}
