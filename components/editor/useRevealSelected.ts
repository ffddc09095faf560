import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

interface RevealingRow {
  /** For the row's `ScrollView`. */
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that holds the items, and for the selected item. */
  contentRef: RefObject<View | null>;
  selectedRef: RefObject<View | null>;
}

/** Scrolls a horizontal row so that its selected item is as near the centre as it can be. */
export function useRevealSelected(selectedIndex: number): RevealingRow {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);
  const rowWidth = useRef(0);

  const revealSelected = useCallback((animated: boolean) => {
    if (!contentRef.current || rowWidth.current === 0) return;
    selectedRef.current?.measureLayout(contentRef.current, (left, _top, width) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, left + (width - rowWidth.current) / 2), animated }),
    );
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
      onLayout: ({ nativeEvent }) => {
        rowWidth.current = nativeEvent.layout.width;
        revealSelected(false);
      },
    },
  };
}
