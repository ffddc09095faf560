import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** In points. Part of the previous item stays in view, as a sign that the row scrolls. */
const LEADING_SPACE = 48;

/** Keeps the item `selectedKey` of a horizontal scroll view in view. Each item passes `trackItem(key)` to `onLayout`. */
export function useRevealSelected(selectedKey: string | null): {
  scrollRef: RefObject<ScrollView | null>;
  trackItem: (key: string) => (event: LayoutChangeEvent) => void;
} {
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string | null, number>());

  useEffect(() => {
    const offset = offsets.current.get(selectedKey);
    if (offset !== undefined) scrollRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_SPACE) });
  }, [selectedKey]);

  return {
    scrollRef,
    trackItem:
      (key) =>
      ({ nativeEvent: { layout } }) => {
        offsets.current.set(key, layout.x);
        if (key === selectedKey)
          scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - LEADING_SPACE), animated: false });
      },
  };
}
