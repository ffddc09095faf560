import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaItem } from '@/domain/media';
import type { DeviceLink } from '../session/deviceLink';
import type { StatusStore } from '../session/statusStore';
import { watchRevision } from '../session/watchRevision';

interface MediaState {
  /** Newest first; `null` until the first load succeeds. An unchanged item keeps its identity. */
  items: MediaItem[] | null;
  itemsById: ReadonlyMap<string, MediaItem>;
  loadError: unknown;
  reload: () => Promise<void>;
  /** Lists a completed upload without waiting for the next reload. */
  addItem: (item: MediaItem) => void;
  deleteItem: (mediaId: string) => Promise<void>;
}

export type MediaStore = StoreApi<MediaState>;

interface MediaStoreOptions {
  deviceLink: DeviceLink;
  status: StatusStore;
  signal: AbortSignal;
}

type ListChange = (items: MediaItem[]) => MediaItem[];

export function createMediaStore({ deviceLink, status, signal }: MediaStoreOptions): MediaStore {
  /** For each pending reload, the changes made since it started, which its reply may predate. */
  const changesByReload = new Map<number, ListChange[]>();
  let lastSequence = 0;
  let loadedSequence = 0;

  const store = createStore<MediaState>((set, get) => {
    function publishItems(nextItems: MediaItem[]): void {
      const { items: previousItems, itemsById } = get();
      if (isEqual(previousItems, nextItems)) return set({ loadError: null });
      const items = nextItems.map((item) => {
        const previous = itemsById.get(item.id);
        return previous && isEqual(previous, item) ? previous : item;
      });
      set({ items, itemsById: new Map(items.map((item) => [item.id, item])), loadError: null });
    }

    function applyChange(change: ListChange): void {
      changesByReload.forEach((changes) => changes.push(change));
      const { items } = get();
      if (items) publishItems(change(items));
    }

    return {
      items: null,
      itemsById: new Map(),
      loadError: null,

      reload: async () => {
        const sequence = ++lastSequence;
        const changes: ListChange[] = [];
        changesByReload.set(sequence, changes);
        try {
          const listedItems = await deviceLink.backgroundClient.listMedia();
          if (sequence < loadedSequence) return;
          loadedSequence = sequence;
          publishItems(changes.reduce((items, change) => change(items), listedItems));
        } catch (loadError) {
          set({ loadError });
          throw loadError;
        } finally {
          changesByReload.delete(sequence);
        }
      },

      addItem: (item) => applyChange((items) => (items.some(({ id }) => id === item.id) ? items : [item, ...items])),

      deleteItem: async (mediaId) => {
        await status.getState().sendCommand((client) => client.deleteMedia(mediaId));
        applyChange((items) => items.filter(({ id }) => id !== mediaId));
      },
    };
  });
  watchRevision({ status, signal }, 'media', store.getState().reload);
  return store;
}
