import { clampNumber } from './clampNumber';

/** The distance from an edge of the viewport within which a dragged row scrolls it. */
const AUTO_SCROLL_EDGE_HEIGHT = 40;
const MAX_AUTO_SCROLL_POINTS_PER_SEC = 600;

/** A row that is being dragged in a list of rows of one height. Lengths are in points. */
export interface RowDrag {
  rowHeight: number;
  rowCount: number;
  fromIndex: number;
  /** The list's top within the scroll view's content. */
  listTop: number;
  viewportHeight: number;
  /** The row's top within the viewport when the drag started. */
  startY: number;
  /** How far the finger has moved down since then. */
  translationY: number;
}

/** Returns the row's top within the viewport, which it does not leave. */
function getViewportY({ startY, translationY, viewportHeight, rowHeight }: RowDrag): number {
  'worklet';
  return clampNumber(startY + translationY, Math.min(0, startY), Math.max(viewportHeight - rowHeight, startY));
}

/** Returns the dragged row's position in rows from the list's top. It drops at the nearest integer. */
export function getDragPosition(drag: RowDrag, scrollOffset: number): number {
  'worklet';
  return clampNumber((getViewportY(drag) + scrollOffset - drag.listTop) / drag.rowHeight, 0, drag.rowCount - 1);
}

/** Returns points per second, positive downward. It is 0 unless the row was dragged toward an edge that hides rows. */
export function getAutoScrollVelocity(drag: RowDrag, scrollOffset: number): number {
  'worklet';
  const position = getDragPosition(drag, scrollOffset);
  const direction = Math.sign(drag.translationY);
  if (position === (direction > 0 ? drag.rowCount - 1 : 0)) return 0;
  const edgeDistance = direction > 0 ? drag.viewportHeight - drag.rowHeight - getViewportY(drag) : getViewportY(drag);
  const ratio = Math.min(1, 1 - edgeDistance / AUTO_SCROLL_EDGE_HEIGHT);
  return ratio > 0 ? direction * ratio * MAX_AUTO_SCROLL_POINTS_PER_SEC : 0;
}

/** Returns the index that another row takes when the row at `fromIndex` moves to `toIndex`. */
export function getShiftedIndex(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}
