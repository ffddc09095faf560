import { useEffect, useState } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  measure,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getAutoScrollVelocity, getDragPosition, type RowDrag } from '@/domain/sortableRows';
import { playTickHaptic } from '@/hooks/haptics';

/** Below the distance at which a scroll view takes the touch. */
const ACTIVATION_DISTANCE = 2;

export interface DraggedRow {
  fromIndex: number;
  /** In rows from the list's top. */
  position: number;
}

interface RowDragOptions {
  rowHeight: number;
  rowCount: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  onDrop: (fromIndex: number, toIndex: number) => void;
}

interface RowDragState {
  listRef: AnimatedRef<View>;
  draggedIndex: number | null;
  draggedRow: DerivedValue<DraggedRow | null>;
  createGesture: (index: number) => PanGesture;
}

/** Drags one row at a time on the UI thread, and scrolls `scrollRef` while the row is at its edge. */
export function useRowDrag({ rowHeight, rowCount, scrollRef, scrollOffset, onDrop }: RowDragOptions): RowDragState {
  const listRef = useAnimatedRef<View>();
  const drag = useSharedValue<RowDrag | null>(null);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const [dropCount, setDropCount] = useState(0);

  const draggedRow = useDerivedValue(() => {
    const current = drag.get();
    return current && { fromIndex: current.fromIndex, position: getDragPosition(current, scrollOffset.get()) };
  });

  useAnimatedReaction(
    () => Math.round(draggedRow.get()?.position ?? -1),
    (toIndex, previousToIndex) => {
      if (toIndex >= 0 && toIndex !== previousToIndex) scheduleOnRN(playTickHaptic);
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    const velocity = current ? getAutoScrollVelocity(current, scrollOffset.get()) : 0;
    if (velocity === 0) return;
    scrollTo(scrollRef, 0, scrollOffset.get() + (velocity * (timeSincePreviousFrame ?? 0)) / 1000, false);
  }, false);

  // The drag outlasts the gesture until React has committed the new order, or the rows would jump back meanwhile.
  useEffect(() => drag.set(null), [drag, dropCount]);
  useEffect(() => autoScroll.setActive(draggedIndex !== null), [autoScroll, draggedIndex]);

  function finishDrag(fromIndex: number, toIndex: number): void {
    setDraggedIndex(null);
    setDropCount((count) => count + 1);
    if (toIndex !== fromIndex) onDrop(fromIndex, toIndex);
  }

  const createGesture = (index: number): PanGesture =>
    Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .onStart(() => {
        const list = measure(listRef);
        const viewport = measure(scrollRef);
        if (!list || !viewport || drag.get()) return;
        const listY = list.pageY - viewport.pageY;
        drag.set({
          rowHeight,
          rowCount,
          fromIndex: index,
          listTop: listY + scrollOffset.get(),
          viewportHeight: viewport.height,
          startY: listY + index * rowHeight,
          translationY: 0,
        });
        scheduleOnRN(setDraggedIndex, index);
      })
      .onUpdate(({ translationY }) => {
        const current = drag.get();
        if (current?.fromIndex === index) drag.set({ ...current, translationY });
      })
      .onEnd((_event, isCompleted) => {
        const current = drag.get();
        if (current?.fromIndex !== index) return;
        const toIndex = isCompleted ? Math.round(getDragPosition(current, scrollOffset.get())) : index;
        scheduleOnRN(finishDrag, index, toIndex);
      });

  return { listRef, draggedIndex, draggedRow, createGesture };
}
