import isEqual from 'fast-deep-equal';
import type { ScheduleSlot } from '@/domain/slot';
import { findSlotOverlap } from '@/domain/slotRules';
import type { Firmware } from './firmware';
import { getProgram } from './lookup';
import { assertRevision } from './programs';
import { ReplyError } from './replyError';

/** Replaces the whole week and returns its revision. */
export function saveSchedule({ state, player }: Firmware, slots: ScheduleSlot[], baseRevision: number): number {
  if (!isEqual(slots, state.slots)) {
    assertRevision(baseRevision, state.revisions.schedule);
    slots.forEach(({ programId }) => getProgram(state, programId));
    const overlap = findSlotOverlap(slots);
    if (overlap) {
      const { first, second, day } = overlap;
      throw new ReplyError('invalidRequest', `slots ${first.id} and ${second.id} overlap on day ${day}`);
    }
    state.slots = slots;
    state.revisions.schedule += 1;
  }
  player.returnToSchedule();
  return state.revisions.schedule;
}
