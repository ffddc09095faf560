import type { MediaItem } from '@/domain/media';

/** A file on a device, with the headers that authorize reading it. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  /** Identifies the content across addresses and tokens: hotspot devices share one address. */
  cacheKey: string;
}

export interface ResolvedMedia {
  item: MediaItem;
  file: MediaSource;
  thumbnail: MediaSource;
}

export type ResolveMedia = (mediaId: string) => ResolvedMedia | undefined;

export interface MediaSourceService {
  /** A React hook: returns what expo-image or expo-video can load, or `null` while that is not ready. */
  useLoadableSource: (source: MediaSource) => MediaSource | null;
}
