import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { clampNumber } from '@/domain/clampNumber';

/** In points. Part of the next item shows, as a sign that the row scrolls. */
const ITEM_MARGIN = 28;

interface RevealingRow {
  /** For the row's `ScrollView`. */
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that holds the items, and for the selected item. */
  contentRef: RefObject<View | null>;
  selectedRef: RefObject<View | null>;
}

/** Scrolls a horizontal row just far enough to show its selected item. */
export function useRevealSelected(selectedIndex: number): RevealingRow {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);
  const rowWidth = useRef(0);
  const scrollX = useRef(0);

  const revealSelected = useCallback((animated: boolean) => {
    if (!contentRef.current || rowWidth.current === 0) return;
    selectedRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const x = clampNumber(scrollX.current, left + width + ITEM_MARGIN - rowWidth.current, left - ITEM_MARGIN);
      scrollRef.current?.scrollTo({ x: Math.max(0, x), animated });
    });
  }, []);

  useEffect(() => revealSelected(true), [revealSelected, selectedIndex]);

  return {
    contentRef,
    selectedRef,
    scrollProps: {
      ref: scrollRef,
      horizontal: true,
      showsHorizontalScrollIndicator: false,
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (scrollX.current = nativeEvent.contentOffset.x),
      onLayout: ({ nativeEvent }) => {
        rowWidth.current = nativeEvent.layout.width;
        revealSelected(false);
      },
    },
  };
}
