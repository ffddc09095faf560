import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';
import type { DiscoveryProblem } from './useProblemContent';

/** What to show while no device is listed as nearby. */
export type NearbyStatus = 'searching' | DiscoveryProblem;

export function useNearbyStatus(): NearbyStatus {
  return useStore(useAppStores().connect.discovery, ({ wifiNetwork, isSearching }) => {
    if (wifiNetwork === null) return 'noWifi';
    return isSearching ? 'searching' : 'noDevices';
  });
}
