import { useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';
import { groupDevices, type DeviceSections } from '@/domain/network/deviceList';
import type { DiscoveryProblem } from './useProblemContent';

export interface ListSnapshot {
  sections: DeviceSections;
  /** What to show while no device is listed as nearby. */
  status: 'searching' | DiscoveryProblem;
}

type TouchHandlers = Pick<ScrollViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag'>;

/** Returns what the list shows. It stays the same while the list is touched, so no row moves under a finger. */
export function useListSnapshot(): ListSnapshot & { touchHandlers: TouchHandlers } {
  const { discovery, recentDevices } = useAppStores().connect;
  const { entries, wifiNetwork, isSearching } = useStore(discovery);
  const rememberedDevices = useStore(recentDevices, (state) => state.devices);
  const sections = useMemo(() => groupDevices(entries, rememberedDevices), [entries, rememberedDevices]);
  const [heldSnapshot, setHeldSnapshot] = useState<ListSnapshot | null>(null);
  const statusOnWifi = isSearching ? 'searching' : 'noDevices';
  const snapshot = heldSnapshot ?? { sections, status: wifiNetwork === null ? 'noWifi' : statusOnWifi };
  const releaseSnapshot = (): void => setHeldSnapshot(null);

  return {
    ...snapshot,
    touchHandlers: {
      onTouchStart: () => setHeldSnapshot(snapshot),
      onTouchEnd: releaseSnapshot,
      onTouchCancel: releaseSnapshot,
      // On Android no touch event follows once the list scrolls, and a scroll is not a tap.
      onScrollBeginDrag: releaseSnapshot,
    },
  };
}
