import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { discoverDevices, type Discovery } from '@/api/discovery/discoverDevices';
import { isOnlineAt } from '@/api/discovery/presence';
import type { Device } from '@/domain/device';
import { mergeEntries, type DeviceEntry } from '@/domain/network/deviceList';
import type { WifiNetwork } from '@/domain/network/subnet';
import type { Services } from '@/services/services';
import type { RecentDevicesStore } from './recentDevicesStore';

/** The replies to one probe are published together: one render, in name order. */
const PUBLISH_DELAY_MS = 30;
/** Covers the opening burst and three sweeps of a /24. */
const INITIAL_SEARCH_MS = 2500;
const MAX_RECENT_PROBE_COUNT = 16;

interface DiscoveryState {
  /** An entry keeps its position, and keeps its identity until something that it shows changes. */
  entries: DeviceEntry[];
  /** `undefined` until the network has been read. */
  wifiNetwork: WifiNetwork | null | undefined;
  /** True while it is too early to say that there are no devices. */
  isSearching: boolean;
  /** Discovers while the app is in the foreground, until the returned function is called. */
  start: () => () => void;
  searchAgain: () => void;
  /** Removes a device until it answers again. */
  dropDevice: (deviceId: string) => void;
}

export type DiscoveryStore = StoreApi<DiscoveryState>;

const hasSameDetails = (a: Device, b: Device): boolean => isEqual(a, { ...b, lastSeenAt: a.lastSeenAt });

export function createDiscoveryStore(services: Services, recentDevices: RecentDevicesStore): DiscoveryStore {
  /** The latest reply of each online device. It stays out of the state, so that a repeated reply renders nothing. */
  const latestReplies = new Map<string, Device>();
  const pendingChanges = new Map<string, DeviceEntry>();
  let discovery: Discovery | null = null;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;
  let searchTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<DiscoveryState>((set, get) => {
    function publishChanges(): void {
      clearTimeout(publishTimer);
      const entries = mergeEntries(get().entries, pendingChanges);
      pendingChanges.clear();
      set({ entries });
    }

    function queueChange(entry: DeviceEntry): void {
      if (pendingChanges.size === 0) publishTimer = setTimeout(publishChanges, PUBLISH_DELAY_MS);
      pendingChanges.set(entry.device.id, entry);
      recentDevices.getState().updateDevice(entry.device);
    }

    function dropDevices(shouldDrop: (deviceId: string) => boolean): void {
      publishChanges();
      [...latestReplies.keys()].filter(shouldDrop).forEach((deviceId) => latestReplies.delete(deviceId));
      set({ entries: get().entries.filter(({ device }) => !shouldDrop(device.id)) });
    }

    function beginSearchPeriod(): void {
      clearTimeout(searchTimer);
      searchTimer = setTimeout(() => set({ isSearching: false }), INITIAL_SEARCH_MS);
      set({ isSearching: true });
    }

    function listRecentIps(): string[] {
      const offlineDevices = get().entries.flatMap(({ device, isOnline }) => (isOnline ? [] : [device]));
      const rememberedDevices = recentDevices.getState().devices.slice(0, MAX_RECENT_PROBE_COUNT);
      return [...rememberedDevices, ...offlineDevices].map(({ ip }) => ip);
    }

    function resumeDiscovery(): void {
      dropDevices((deviceId) => {
        const reply = latestReplies.get(deviceId);
        return !reply || !isOnlineAt(reply, Date.now());
      });
      beginSearchPeriod();
      discovery = discoverDevices({
        services: services.connect,
        onlineDevices: [...latestReplies.values()],
        listRecentIps,
        onReply: (device) => {
          const previous = latestReplies.get(device.id);
          latestReplies.set(device.id, device);
          if (!previous || !hasSameDetails(previous, device)) queueChange({ device, isOnline: true });
        },
        onOffline: (device) => {
          if (latestReplies.delete(device.id)) queueChange({ device, isOnline: false });
        },
        onNetwork: (wifiNetwork) => {
          if (isEqual(wifiNetwork, get().wifiNetwork)) return;
          dropDevices(() => true);
          beginSearchPeriod();
          set({ wifiNetwork });
        },
      });
    }

    function pauseDiscovery(): void {
      if (!discovery) return;
      discovery.stop();
      discovery = null;
      clearTimeout(searchTimer);
      publishChanges();
      latestReplies.forEach(recentDevices.getState().updateDevice);
    }

    return {
      entries: [],
      wifiNetwork: undefined,
      isSearching: true,

      start: () => {
        const unsubscribe = services.lifecycle.subscribe((isForeground) => {
          pauseDiscovery();
          if (isForeground) resumeDiscovery();
        });
        if (services.lifecycle.isForeground()) resumeDiscovery();
        return () => {
          unsubscribe();
          pauseDiscovery();
        };
      },

      searchAgain: () => {
        if (!discovery) return;
        beginSearchPeriod();
        discovery.searchAgain();
      },

      dropDevice: (droppedId) => dropDevices((deviceId) => deviceId === droppedId),
    };
  });
}
