import { useOptionalConnection } from '@/context/ConnectionContext';
import type { MediaItem } from '@/domain/media';
import { useResolveMedia } from '../media/useResolveMedia';
import { usePrograms } from '../programs/usePrograms';

interface MediaCatalog {
  getItem: (mediaId: string) => MediaItem | undefined;
  /** Falls back to the name that the phone remembers, for missing media and offline. */
  getName: (mediaId: string) => string | undefined;
  /** False while the device's media is unknown: offline, or before its list has loaded. */
  isMissing: (mediaId: string) => boolean;
}

/** What is known about the media that layers refer to. */
export function useMediaCatalog(): MediaCatalog {
  const resolveMedia = useResolveMedia();
  const rememberedNames = usePrograms((state) => state.deviceSummary?.mediaNames);
  // `useResolveMedia` renders again whenever the list changes.
  const isLoaded = Boolean(useOptionalConnection()?.media.getState().items);
  const getItem = (mediaId: string): MediaItem | undefined => resolveMedia(mediaId)?.item;

  return {
    getItem,
    getName: (mediaId) => getItem(mediaId)?.name ?? rememberedNames?.[mediaId],
    isMissing: (mediaId) => isLoaded && !getItem(mediaId),
  };
}
