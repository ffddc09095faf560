import type { PlayRequest } from '@/domain/playRequest';
import { getMedia } from './lookup';
import type { DeviceState } from './state';

/** Returns the play time at which each item of `request` ends; the last is the duration of one loop. */
function getItemEndsMs(state: DeviceState, { mediaIds, imageDurationSec }: PlayRequest): number[] {
  let endMs = 0;
  return mediaIds.map((mediaId) => {
    const { kind, durationSec } = getMedia(state, mediaId).item;
    endMs += Math.ceil((kind === 'video' && durationSec ? durationSec : imageDurationSec) * 1000);
    return endMs;
  });
}

export function getItemIndex(state: DeviceState, request: PlayRequest, positionMs: number): number {
  const endsMs = getItemEndsMs(state, request);
  const loopPositionMs = positionMs % Math.max(...endsMs);
  return endsMs.findIndex((endMs) => loopPositionMs < endMs);
}

export function getItemStartMs(state: DeviceState, request: PlayRequest, index: number): number {
  return getItemEndsMs(state, request)[index - 1] ?? 0;
}
