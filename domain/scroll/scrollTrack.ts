import { type ClosedPath, getPathPose, offsetOutward, type Pose } from './closedPath';

/**
 * Text repeats every `period` along a track, of which a window is visible. `shift` is how far the text has moved.
 * All lengths are in em, and a pose is relative to the layer's centre.
 */
export type ScrollTrack = { period: number; windowLength: number } & (
  { kind: 'horizontal' | 'vertical' } | { kind: 'closed'; path: ClosedPath }
);

/** An item's extent along the track at `shift` 0, from the window's start. */
export interface TrackExtent {
  center: number;
  length: number;
  /** The distance from the middle of a vertical track, for a line that has several runs. */
  crossOffset: number;
}

export interface ItemPose extends Pose {
  opacity: number;
}

/** The distance in em from the middle of a capital letter down to the baseline, within 0.02 for every layer font. */
export const BASELINE_OFFSET_EM = 0.36;
/** Text longer than a closed path fades out and in over this length, on either side of the path's start. */
const FADE_LENGTH_EM = 1;

/** The mounted items change once per page of travel. */
const PAGE_LENGTH_EM = 24;
/** Items are mounted this far outside the window: more than a second of travel at the highest speed. */
const MOUNT_MARGIN_EM = 6;
const PAGE_TRAVEL_EM = PAGE_LENGTH_EM + 2 * MOUNT_MARGIN_EM;

/** Returns `value` modulo `period`, in [0, `period`). */
function wrapToPeriod(value: number, period: number): number {
  'worklet';
  return ((value % period) + period) % period;
}

/** Returns where an item's centre is at `shift`, or `null` while the item is outside the window. */
export function getItemPose(
  track: ScrollTrack,
  { center, length, crossOffset }: TrackExtent,
  shift: number,
): ItemPose | null {
  'worklet';
  const { period, windowLength } = track;

  if (track.kind === 'closed') {
    const distance = wrapToPeriod(center + shift, period);
    const clearance = Math.min(distance, windowLength - distance) - length / 2;
    const opacity = period > windowLength ? Math.min(1, clearance / FADE_LENGTH_EM) : 1;
    if (opacity <= 0) return null;
    const { x, y, angle } = offsetOutward(getPathPose(track.path, distance), BASELINE_OFFSET_EM);
    return { x, y, angle, opacity };
  }

  const end = wrapToPeriod(center + length / 2 + shift, period);
  if (end - length >= windowLength) return null;
  const offset = end - length / 2 - windowLength / 2;
  if (track.kind === 'horizontal') return { x: offset, y: crossOffset, angle: 0, opacity: 1 };
  return { x: crossOffset, y: offset, angle: 0, opacity: 1 };
}

/** Returns the page of travel that contains `shift`. Text that one page covers whole stays on page 0. */
export function getPageIndex({ period, windowLength }: ScrollTrack, shift: number): number {
  'worklet';
  return period <= windowLength + PAGE_TRAVEL_EM ? 0 : Math.round(shift / PAGE_LENGTH_EM);
}

/** Tells whether an item enters the window during the page `pageIndex`, or within the margin around that page. */
export function isItemOnPage(track: ScrollTrack, { center, length }: TrackExtent, pageIndex: number): boolean {
  const maxShift = pageIndex * PAGE_LENGTH_EM + PAGE_TRAVEL_EM / 2;
  return wrapToPeriod(center + length / 2 + maxShift, track.period) < track.windowLength + length + PAGE_TRAVEL_EM;
}
