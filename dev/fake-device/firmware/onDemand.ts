import { toWeekTime } from '@/domain/deviceClock';
import { MIN_LIST_ITEM_COUNT } from '@/domain/playRequest';
import { findNextSlot } from '@/domain/slotRules';
import { MS_PER_MINUTE } from '@/domain/timeUnits';
import type { Clock } from './clock';
import type { DeviceState } from './state';

function getNextSlotStartMs({ slots }: DeviceState, clock: Clock): number | null {
  const wallMinuteMs = clock.getWallMinuteMs();
  const next = findNextSlot(slots, toWeekTime(wallMinuteMs));
  return next ? wallMinuteMs + next.minutesUntilStart * MS_PER_MINUTE : null;
}

export function startOverride(state: DeviceState, clock: Clock): void {
  state.override = { nextSlotStartMs: getNextSlotStartMs(state, clock) };
}

export function endOverride(state: DeviceState): void {
  state.override = null;
  if (state.onDemand?.kind === 'media') state.onDemand.request.overridesSchedule = false;
  if (state.onDemand?.kind === 'program') state.onDemand.overridesSchedule = false;
}

export function isOverrideActive(state: DeviceState, clock: Clock): boolean {
  const { onDemand, override } = state;
  if (!onDemand || !override) return false;
  const { overridesSchedule } = onDemand.kind === 'media' ? onDemand.request : onDemand;
  return overridesSchedule || override.nextSlotStartMs === getNextSlotStartMs(state, clock);
}

/** Takes a deleted media item out of the on-demand request; the remaining items keep playing. */
export function removeOnDemandMedia(state: DeviceState, mediaId: string): void {
  if (state.onDemand?.kind !== 'media') return;
  const { request } = state.onDemand;
  request.mediaIds = request.mediaIds.filter((id) => id !== mediaId);
  if (request.mediaIds.length < MIN_LIST_ITEM_COUNT) request.mode = 'single';
  if (request.mediaIds.length === 0) state.onDemand = null;
}
