import isEqual from 'fast-deep-equal';
import { MAX_SLOT_COUNT } from '../limits';
import type { ScheduleSlot } from '../slot';
import { findSlotOverlap } from '../slotRules';

/** One slot on one of its days, or on all of them when `day` is `null`. */
export interface SlotTarget {
  slotId: string;
  day: number | null;
}

/** The difference between two weeks. An edited slot is in both lists. */
export interface WeekChange {
  removed: ScheduleSlot[];
  added: ScheduleSlot[];
}

export class InvalidWeekError extends Error {
  override name = 'InvalidWeekError';
  readonly reason: 'overlap' | 'tooManySlots' | 'deletedProgram';

  constructor(reason: InvalidWeekError['reason'], message: string) {
    super(message);
    this.reason = reason;
  }
}

export function assertValidWeek(slots: readonly ScheduleSlot[]): void {
  if (slots.length > MAX_SLOT_COUNT) {
    throw new InvalidWeekError('tooManySlots', `slot count ${slots.length} exceeds ${MAX_SLOT_COUNT}`);
  }
  const overlap = findSlotOverlap(slots);
  if (overlap) {
    const { first, second, day } = overlap;
    throw new InvalidWeekError('overlap', `slots ${first.id} and ${second.id} overlap on day ${day}`);
  }
}

/** Lists the slots of `slots` that `otherSlots` lacks or holds with other values. */
export function subtractSlots(slots: readonly ScheduleSlot[], otherSlots: readonly ScheduleSlot[]): ScheduleSlot[] {
  const otherSlotsById = new Map(otherSlots.map((slot) => [slot.id, slot]));
  return slots.filter((slot) => !isEqual(slot, otherSlotsById.get(slot.id)));
}

/** Compares two weeks whatever the order of their slots. */
export function isSameWeek(left: readonly ScheduleSlot[], right: readonly ScheduleSlot[]): boolean {
  return left.length === right.length && subtractSlots(left, right).length === 0;
}

export function removeTarget(slots: readonly ScheduleSlot[], { slotId, day }: SlotTarget): ScheduleSlot[] {
  return slots.flatMap((slot) => {
    if (slot.id !== slotId) return [slot];
    const days = day === null ? [] : slot.days.filter((slotDay) => slotDay !== day);
    return days.length > 0 ? [{ ...slot, days }] : [];
  });
}

export function removeProgramSlots(slots: readonly ScheduleSlot[], programIds: readonly string[]): ScheduleSlot[] {
  return slots.filter(({ programId }) => !programIds.includes(programId));
}

/** Adds `newSlots`, each in place of any slot with its `id`, so that a repeated save adds nothing twice. */
export function upsertSlots(slots: readonly ScheduleSlot[], newSlots: readonly ScheduleSlot[]): ScheduleSlot[] {
  return [...new Map([...slots, ...newSlots].map((slot) => [slot.id, slot])).values()];
}

export function getWeekChange(before: readonly ScheduleSlot[], after: readonly ScheduleSlot[]): WeekChange {
  return { removed: subtractSlots(before, after), added: subtractSlots(after, before) };
}

/** Undoes `change` and keeps the edits made to other slots since. */
export function revertWeekChange(slots: readonly ScheduleSlot[], { removed, added }: WeekChange): ScheduleSlot[] {
  return upsertSlots(subtractSlots(slots, added), removed);
}

export function listSlotProgramIds(slots: readonly ScheduleSlot[]): string[] {
  return [...new Set(slots.map(({ programId }) => programId))];
}
