import type { MediaItem } from '@/domain/media';
import type { PlayRequest } from '@/domain/playRequest';

export function createMediaItem(id: string, fields: Partial<MediaItem> = {}): MediaItem {
  const defaults = { deviceId: 'SN1', name: id, bytes: 1000, width: 640, height: 360, durationSec: null };
  return { id, kind: 'image', ...defaults, ...fields };
}

export function createPlayRequest(mediaIds: string[], fields: Partial<PlayRequest> = {}): PlayRequest {
  const mode = mediaIds.length > 1 ? 'list' : 'single';
  return { mediaIds, mode, scale: 'fit', imageDurationSec: 600, overridesSchedule: true, ...fields };
}
