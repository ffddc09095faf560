import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { clampNumber } from '@/domain/clampNumber';
import type { Canvas } from '@/domain/layerDefaults';

const LIST_PADDING = 10;
/** A row's margin, border and padding, on both sides. */
const ROW_INSET = 34;
const STRIP_ASPECT_RATIO = 4;
const MIN_STRIP_HEIGHT = 12;
const NARROW_WINDOW_WIDTH = 360;
const NARROW_THUMBNAIL_WIDTH = 88;

interface RowLayout {
  /** The thumbnail is above the text, because a strip is illegible beside it. */
  isStacked: boolean;
  width: number;
  maxHeight: number;
}

export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MAX_CONTENT_WIDTH ? 2 : 1;
}

/** Sizes a row's thumbnail for its canvas. It shrinks on a narrow phone and with large text, to leave room for the name. */
export function useRowLayout({ canvasW, canvasH }: Canvas): RowLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const contentWidth = (Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * LIST_PADDING) / useColumnCount() - ROW_INSET;
  const aspectRatio = canvasW / canvasH;
  if (aspectRatio > STRIP_ASPECT_RATIO) {
    return { isStacked: true, width: contentWidth, maxHeight: Math.max(contentWidth / aspectRatio, MIN_STRIP_HEIGHT) };
  }

  const isNarrow = windowWidth / fontScale < NARROW_WINDOW_WIDTH;
  const width = isNarrow ? NARROW_THUMBNAIL_WIDTH : Math.round(contentWidth * 0.39);
  return { isStacked: false, width, maxHeight: clampNumber(width / aspectRatio, (width * 9) / 16, width) };
}
