import { MAX_SLOT_COUNT } from '../limits';
import type { ScheduleSlot } from '../slot';
import { findSlotConflicts, type SlotConflict } from '../slotRules';
import { toMinuteOfDay } from '../timeOfDay';
import { splitAtMidnight, type SlotTimes } from './slotForm';

/** What the slot form would add to the week, and what stands in its way. */
export interface SlotDraft {
  parts: SlotTimes[];
  conflicts: (SlotConflict & { overlapStart: string })[];
  isOverLimit: boolean;
}

/** `otherSlots` is the week without the slot, or the day of it, that is being edited. */
export function createSlotDraft(times: SlotTimes, otherSlots: readonly ScheduleSlot[]): SlotDraft {
  const parts = splitAtMidnight(times);
  const conflicts = parts.flatMap((part) =>
    findSlotConflicts(part, otherSlots).map((conflict) => ({
      ...conflict,
      overlapStart: conflict.slot.start > part.start ? conflict.slot.start : part.start,
    })),
  );
  return { parts, conflicts, isOverLimit: otherSlots.length + parts.length > MAX_SLOT_COUNT };
}

/** Returns the minute to keep in view: where the first conflict begins, or else the start of the draft. */
export function getDraftFocusMinute({ parts, conflicts }: SlotDraft): number | null {
  const time = conflicts[0]?.overlapStart ?? parts[0]?.start;
  return time === undefined ? null : toMinuteOfDay(time);
}
