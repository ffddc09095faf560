import type { WeekTime } from './deviceClock';
import type { ScheduleSlot } from './slot';
import { MINUTES_PER_DAY, toMinuteOfDay, toTimeOfDay } from './timeOfDay';
import { DAYS_PER_WEEK } from './timeUnits';

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

interface NextSlot {
  slot: ScheduleSlot;
  day: number;
  /** Wall-clock minutes, from 1 to a full week. */
  minutesUntilStart: number;
}

export interface SlotConflict {
  slot: ScheduleSlot;
  /** The days on which `slot` overlaps the candidate. */
  days: number[];
}

interface SlotOverlap {
  day: number;
  first: ScheduleSlot;
  second: ScheduleSlot;
}

export function findActiveSlot(slots: readonly ScheduleSlot[], weekTime: WeekTime): ScheduleSlot | undefined {
  const time = toTimeOfDay(weekTime.minuteOfDay);
  return slots.find(({ days, start, end }) => days.includes(weekTime.day) && start <= time && time < end);
}

/** Finds the first slot start after `weekTime`. A slot that starts at `weekTime` is active, not next. */
export function findNextSlot(slots: readonly ScheduleSlot[], weekTime: WeekTime): NextSlot | undefined {
  let next: NextSlot | undefined;
  for (const slot of slots) {
    const minuteDifference = toMinuteOfDay(slot.start) - weekTime.minuteOfDay;
    for (const day of slot.days) {
      const difference = (day - weekTime.day) * MINUTES_PER_DAY + minuteDifference;
      const minutesUntilStart = difference > 0 ? difference : difference + MINUTES_PER_WEEK;
      if (!next || minutesUntilStart < next.minutesUntilStart) next = { slot, day, minutesUntilStart };
    }
  }
  return next;
}

/** Lists the slots that overlap `candidate`, ignoring the slot with the candidate's own `id`. */
export function findSlotConflicts(
  candidate: Pick<ScheduleSlot, 'days' | 'start' | 'end'> & { id?: string },
  slots: readonly ScheduleSlot[],
): SlotConflict[] {
  return slots
    .filter(({ id, start, end }) => id !== candidate.id && start < candidate.end && candidate.start < end)
    .map((slot) => ({ slot, days: slot.days.filter((day) => candidate.days.includes(day)) }))
    .filter(({ days }) => days.length > 0);
}

/** Finds one overlapping pair in a whole week, in O(n log n). */
export function findSlotOverlap(slots: readonly ScheduleSlot[]): SlotOverlap | undefined {
  const sortedSlots = [...slots].sort((left, right) => toMinuteOfDay(left.start) - toMinuteOfDay(right.start));
  const previousSlotByDay = new Map<number, ScheduleSlot>();
  for (const slot of sortedSlots) {
    for (const day of new Set(slot.days)) {
      const previous = previousSlotByDay.get(day);
      if (previous && slot.start < previous.end) return { day, first: previous, second: slot };
      previousSlotByDay.set(day, slot);
    }
  }
  return undefined;
}
