import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_PLAY_OPTIONS, type PlayOptions } from '@/domain/playDraft';
import type { Services } from '@/services/services';
import { createPlayOptionsStorage } from '@/storage/playOptionsStorage';

interface PlayOptionsState {
  options: PlayOptions;
  /** Applies at once, and rejects if the options cannot be stored. */
  saveOptions: (options: PlayOptions) => Promise<void>;
}

export type PlayOptionsStore = StoreApi<PlayOptionsState>;

interface PlayOptionsStoreOptions {
  services: Pick<Services, 'storage'>;
  deviceId: string | null;
}

/** The scale and image duration last chosen for one device. */
export function createPlayOptionsStore({ services, deviceId }: PlayOptionsStoreOptions): PlayOptionsStore {
  const records = createPlayOptionsStorage(services.storage);
  let hasNewChoice = false;

  const store = createStore<PlayOptionsState>((set) => ({
    options: DEFAULT_PLAY_OPTIONS,
    saveOptions: async (options) => {
      hasNewChoice = true;
      set({ options });
      if (deviceId !== null) await records.write(deviceId, options);
    },
  }));

  if (deviceId !== null) {
    void records.read(deviceId).then((record) => {
      if (record.state === 'loaded' && !hasNewChoice) store.setState({ options: record.data });
    });
  }
  return store;
}
