import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedReaction, useScrollOffset, type AnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DragHandle } from './sortable/DragHandle';
import { SortableRow } from './sortable/SortableRow';
import { useRowDrag } from './sortable/useRowDrag';

/** A row holds two lines of text, which grow with the phone's text size. */
const ROW_TEXT_HEIGHT = 40;
const ROW_PADDING_HEIGHT = 16;
/** The mounted rows change once per this many rows of scrolling. */
const PAGE_ROW_COUNT = 4;

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the row for screen readers. */
  getLabel: (item: Item) => string;
  /** The content of a row, laid out horizontally and at most two lines high. The drag handle follows it. */
  renderItem: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The enclosing scroll view, from `useAnimatedRef`. The list starts less than a window's height into its content. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/**
 * Rows that are reordered by dragging a handle, or by the handle's screen reader actions. Only the rows within a
 * window's height of the scroll offset are mounted.
 */
export function SortableList<Item>(props: SortableListProps<Item>): ReactNode {
  const { items, getKey, getLabel, renderItem, onReorder, scrollRef } = props;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const rowHeight = ROW_PADDING_HEIGHT + ROW_TEXT_HEIGHT * Math.max(1, fontScale);
  const scrollOffset = useScrollOffset(scrollRef);
  const [pageIndex, setPageIndex] = useState(0);
  const [lastMovedKey, setLastMovedKey] = useState<string | null>(null);

  useAnimatedReaction(
    () => Math.ceil(scrollOffset.get() / (PAGE_ROW_COUNT * rowHeight)),
    (currentPageIndex, previousPageIndex) => {
      if (currentPageIndex !== previousPageIndex) scheduleOnRN(setPageIndex, currentPageIndex);
    },
  );

  function moveItem(fromIndex: number, toIndex: number): void {
    const item = items[fromIndex];
    if (item === undefined) return;
    const otherItems = items.filter((_, index) => index !== fromIndex);
    setLastMovedKey(getKey(item));
    onReorder([...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)]);
  }

  const { listRef, draggedIndex, draggedRow, createGesture } = useRowDrag({
    rowHeight,
    rowCount: items.length,
    scrollRef,
    scrollOffset,
    onDrop: moveItem,
  });

  /** Unmounting would end the dragged row's gesture, and take the screen reader's focus from the last moved row. */
  function isRowMounted(item: Item, index: number): boolean {
    const isNearViewport = Math.abs(index - pageIndex * PAGE_ROW_COUNT) * rowHeight < windowHeight;
    return isNearViewport || index === draggedIndex || getKey(item) === lastMovedKey;
  }

  const renderRow = (item: Item, index: number): ReactNode => (
    <SortableRow
      key={getKey(item)}
      index={index}
      height={rowHeight}
      isDragged={index === draggedIndex}
      draggedRow={draggedRow}
    >
      <View className="flex-1 flex-row items-center">{renderItem(item)}</View>
      <DragHandle
        name={getLabel(item)}
        index={index}
        total={items.length}
        gesture={createGesture(index)}
        onMove={(toIndex) => moveItem(index, toIndex)}
      />
    </SortableRow>
  );

  return (
    <Animated.View ref={listRef} collapsable={false} style={{ height: items.length * rowHeight }}>
      {items.flatMap((item, index) => (isRowMounted(item, index) ? [renderRow(item, index)] : []))}
    </Animated.View>
  );
}
