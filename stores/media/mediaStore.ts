import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaItem } from '@/domain/media';
import type { DeviceLink } from '../session/deviceLink';
import type { StatusStore } from '../session/statusStore';
import { watchRevision } from '../session/watchRevision';

export interface MediaState {
  /** `null` until the first load succeeds. */
  items: MediaItem[] | null;
  itemsById: ReadonlyMap<string, MediaItem>;
  loadError: unknown;
  reload: () => Promise<void>;
  /** Lists a completed upload without waiting for the next reload. */
  addItem: (item: MediaItem) => void;
}

export type MediaStore = StoreApi<MediaState>;

interface MediaStoreOptions {
  deviceLink: DeviceLink;
  status: StatusStore;
  signal: AbortSignal;
}

export function createMediaStore({ deviceLink, status, signal }: MediaStoreOptions): MediaStore {
  const store = createStore<MediaState>((set, get) => {
    function setItems(items: MediaItem[]): void {
      set({ items, itemsById: new Map(items.map((item) => [item.id, item])), loadError: null });
    }

    return {
      items: null,
      itemsById: new Map(),
      loadError: null,
      reload: async () => {
        try {
          setItems(await deviceLink.backgroundClient.listMedia());
        } catch (loadError) {
          set({ loadError });
          throw loadError;
        }
      },
      addItem: (item) => setItems([...(get().items ?? []).filter(({ id }) => id !== item.id), item]),
    };
  });
  watchRevision({ status, signal }, 'media', store.getState().reload);
  return store;
}
