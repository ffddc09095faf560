import { createStore, type StoreApi } from 'zustand/vanilla';
import { deviceSchema, type Device } from '@/domain/device';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRecordStorage } from '@/storage/recordStorage';

interface RecentDevicesState {
  isLoaded: boolean;
  /** Every device that this phone has signed in to, most recent first. No password or token is kept. */
  devices: Device[];
  /** Adds `device`, or moves it to the front. */
  rememberDevice: (device: Device) => void;
  /** Stores what discovery heard from a remembered device, without moving it. */
  updateDevice: (device: Device) => void;
  /** Leaves the programs of the device on the phone. Rejects with `StorageWriteError`. */
  forgetDevice: (deviceId: string) => Promise<void>;
}

export type RecentDevicesStore = StoreApi<RecentDevicesState>;

export function createRecentDevicesStore(storage: KeyValueStorage): RecentDevicesStore {
  const records = createRecordStorage(storage, { path: ['recentDevices'], version: 1, schema: deviceSchema });

  function saveDevice(device: Device): void {
    // A full phone must not fail a sign-in: the entry stays in memory, and the next sighting writes it again.
    records.write(device.id, device).catch(() => undefined);
  }

  const store = createStore<RecentDevicesState>((set, get) => ({
    isLoaded: false,
    devices: [],

    rememberDevice: (device) => {
      set({ devices: [device, ...get().devices.filter(({ id }) => id !== device.id)] });
      saveDevice(device);
    },

    updateDevice: (device) => {
      const stored = get().devices.find(({ id }) => id === device.id);
      if (!stored) return;
      // A probe reply does not say whether its network is the hotspot of the device.
      const updated = stored.ip === device.ip ? { ...device, connectionKind: stored.connectionKind } : device;
      set({ devices: get().devices.map((entry) => (entry === stored ? updated : entry)) });
      saveDevice(updated);
    },

    forgetDevice: async (deviceId) => {
      await records.remove(deviceId);
      set({ devices: get().devices.filter(({ id }) => id !== deviceId) });
    },
  }));

  async function loadDevices(): Promise<void> {
    const results = await Promise.all((await records.listIds().catch(() => [])).map(records.read));
    const { devices } = store.getState();
    const storedDevices = results
      .flatMap((result) => (result.state === 'loaded' ? [result.data] : []))
      .filter((stored) => !devices.some(({ id }) => id === stored.id))
      .sort((a, b) => b.lastSeenAt.localeCompare(a.lastSeenAt));
    store.setState({ isLoaded: true, devices: [...devices, ...storedDevices] });
  }

  void loadDevices();
  return store;
}
