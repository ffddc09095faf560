import { z } from 'zod';
import type { PlaybackSource } from './deviceStatus';
import { MAX_LIST_ITEM_COUNT } from './limits';
import type { MediaItem } from './media';
import { DEFAULT_IMAGE_DURATION_SEC, imageDurationSchema, scaleModeSchema, type PlayRequest } from './playRequest';
import type { Resolution } from './resolution';

/** What the phone remembers for each device between play requests. */
export const playOptionsSchema = z.object({ scale: scaleModeSchema, imageDurationSec: imageDurationSchema });
export type PlayOptions = z.infer<typeof playOptionsSchema>;

export const DEFAULT_PLAY_OPTIONS: PlayOptions = { scale: 'fit', imageDurationSec: DEFAULT_IMAGE_DURATION_SEC };

export type PlaySettings = Omit<PlayRequest, 'mediaIds'>;

/** The state in which the Play sheet opens. Each mode has its own media. */
interface PlayDraft {
  settings: PlaySettings;
  singleId: string | undefined;
  listIds: string[];
}

/**
 * Several `chosenIds` make a new list. One that is playing reopens its request. Any other opens as a single loop,
 * and its list is the playing list with that id appended.
 */
export function createPlayDraft(chosenIds: string[], source: PlaybackSource, options: PlayOptions): PlayDraft {
  const [singleId] = chosenIds;
  const newSettings = { ...options, overridesSchedule: false };
  if (singleId === undefined || chosenIds.length > 1) {
    return { settings: { ...newSettings, mode: 'list' }, singleId, listIds: chosenIds };
  }

  const request = source.kind === 'media' ? source.request : null;
  if (request?.mediaIds.includes(singleId)) {
    const { mediaIds, ...settings } = request;
    return { settings, singleId, listIds: mediaIds };
  }

  const canExtendList = request?.mode === 'list' && request.mediaIds.length < MAX_LIST_ITEM_COUNT;
  const listIds = canExtendList ? [...request.mediaIds, singleId] : chosenIds;
  return { settings: { ...newSettings, mode: 'single' }, singleId, listIds };
}

export function getItemDurationSec({ kind, durationSec }: MediaItem, imageDurationSec: number): number {
  return kind === 'image' ? imageDurationSec : (durationSec ?? 0);
}

export function getLoopDurationSec(items: MediaItem[], imageDurationSec: number): number {
  return items.reduce((totalSec, item) => totalSec + getItemDurationSec(item, imageDurationSec), 0);
}

/** Returns the item whose aspect ratio is farthest from the output's, on which fit and fill differ most. */
export function findScaleExample(items: MediaItem[], resolution: Resolution): MediaItem | undefined {
  const getMismatch = ({ width, height }: MediaItem): number =>
    Math.abs(Math.log(width / height / (resolution.width / resolution.height)));
  return [...items].sort((a, b) => getMismatch(b) - getMismatch(a))[0];
}
