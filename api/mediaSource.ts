import type { Device } from '@/domain/device';
import type { MediaSource } from '@/services/mediaSource';
import { getMediaPath, type MediaVariant } from './deviceClient';
import { getApiUrl, getAuthorizationHeaders } from './httpTransport';

interface MediaSourceOptions {
  device: Device;
  token: string | null;
  mediaId: string;
  variant: MediaVariant;
}

export function createMediaSource({ device, token, mediaId, variant }: MediaSourceOptions): MediaSource {
  return {
    uri: getApiUrl(device, getMediaPath(mediaId, variant)),
    headers: getAuthorizationHeaders(token),
    cacheKey: `${device.id}/${mediaId}/${variant}`,
  };
}
