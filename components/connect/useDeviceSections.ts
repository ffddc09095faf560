import { useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';
import { groupDevices, type DeviceSections } from '@/domain/network/deviceList';

interface HeldSections {
  sections: DeviceSections;
  /** For the list. While it is touched the sections stay as they are, so no row moves. */
  touchHandlers: Pick<ScrollViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag'>;
}

export function useDeviceSections(): HeldSections {
  const { discovery, recentDevices } = useAppStores().connect;
  const entries = useStore(discovery, (state) => state.entries);
  const rememberedDevices = useStore(recentDevices, (state) => state.devices);
  const liveSections = useMemo(() => groupDevices(entries, rememberedDevices), [entries, rememberedDevices]);
  const [heldSections, setHeldSections] = useState<DeviceSections | null>(null);
  const sections = heldSections ?? liveSections;
  const releaseSections = (): void => setHeldSections(null);

  return {
    sections,
    touchHandlers: {
      onTouchStart: () => setHeldSections(sections),
      onTouchEnd: releaseSections,
      onTouchCancel: releaseSections,
      // On Android no touch event follows once the list scrolls, and a scroll is not a tap.
      onScrollBeginDrag: releaseSections,
    },
  };
}
