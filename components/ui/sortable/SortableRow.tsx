import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type DerivedValue } from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS, radii } from '@/constants/theme';
import { getShiftedIndex } from '@/domain/sortableRows';
import type { DraggedRow } from './useRowDrag';

interface SortableRowProps {
  index: number;
  height: number;
  isDragged: boolean;
  draggedRow: DerivedValue<DraggedRow | null>;
  children: ReactNode;
}

/** A row that follows the finger while it is dragged, and otherwise slides to its index. */
export function SortableRow({ index, height, isDragged, draggedRow, children }: SortableRowProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const dragged = draggedRow.get();
    if (dragged?.fromIndex === index) return { transform: [{ translateY: dragged.position * height }] };
    const shownIndex = dragged ? getShiftedIndex(index, dragged.fromIndex, Math.round(dragged.position)) : index;
    return { transform: [{ translateY: withTiming(shownIndex * height, { duration: MOTION_DURATION_MS }) }] };
  });

  return (
    <Animated.View style={[styles.row, { height }, isDragged && styles.dragged, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, top: 0, flexDirection: 'row', alignItems: 'center' },
  dragged: { zIndex: 1, backgroundColor: colors.raised, borderRadius: radii.field },
});
