import { useCallback, useSyncExternalStore } from 'react';
import { createMediaSource } from '@/api/mediaSource';
import { useOptionalConnection } from '@/context/ConnectionContext';
import type { ResolveMedia } from '@/services/mediaSource';

const subscribeToNothing = () => (): void => undefined;

/** Looks up the connected device's media for the renderer. Offline, nothing resolves. */
export function useResolveMedia(): ResolveMedia {
  const connection = useOptionalConnection();
  const itemsById = useSyncExternalStore(
    connection?.media.subscribe ?? subscribeToNothing,
    () => connection?.media.getState().itemsById,
  );
  const token = useSyncExternalStore(
    connection?.link.subscribe ?? subscribeToNothing,
    () => connection?.link.getState().token ?? null,
  );

  return useCallback(
    (mediaId) => {
      const item = itemsById?.get(mediaId);
      if (!connection || !item) return undefined;
      const options = { device: connection.device, token, mediaId };
      return {
        item,
        file: createMediaSource({ ...options, variant: 'file' }),
        thumbnail: createMediaSource({ ...options, variant: 'thumbnail' }),
      };
    },
    [connection, itemsById, token],
  );
}
