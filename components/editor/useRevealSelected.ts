import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

interface RevealingRow {
  /** For the row's `ScrollView`. */
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Returns the `onLayout` of the item `key`. */
  trackItem: (key: string) => (event: LayoutChangeEvent) => void;
}

/** Scrolls a horizontal row so that the item `selectedKey` is as near its centre as it can be. */
export function useRevealSelected(selectedKey: string | null): RevealingRow {
  const scrollRef = useRef<ScrollView>(null);
  const rowWidth = useRef(0);
  const itemCenters = useRef(new Map<string | null, number>());

  const revealSelected = useCallback(
    (animated: boolean) => {
      const center = itemCenters.current.get(selectedKey);
      if (center === undefined || rowWidth.current === 0) return;
      scrollRef.current?.scrollTo({ x: Math.max(0, center - rowWidth.current / 2), animated });
    },
    [selectedKey],
  );

  useEffect(() => revealSelected(true), [revealSelected]);

  return {
    scrollProps: {
      ref: scrollRef,
      horizontal: true,
      showsHorizontalScrollIndicator: false,
      keyboardShouldPersistTaps: 'handled',
      onLayout: ({ nativeEvent: { layout } }) => {
        rowWidth.current = layout.width;
        revealSelected(false);
      },
    },
    trackItem:
      (key) =>
      ({ nativeEvent: { layout } }) => {
        itemCenters.current.set(key, layout.x + layout.width / 2);
        if (key === selectedKey) revealSelected(false);
      },
  };
}
