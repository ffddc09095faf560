import { useWindowDimensions } from 'react-native';

const MAX_THUMBNAIL_WIDTH = 144;
const NARROW_THUMBNAIL_WIDTH = 88;
const NARROW_WINDOW_WIDTH = 360;

/** The 16:9 frame of a row's thumbnail. It shrinks on a narrow phone and with large text, to leave room for the name. */
export function useThumbnailSize(): { width: number; maxHeight: number } {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isNarrow = windowWidth / fontScale < NARROW_WINDOW_WIDTH;
  const width = isNarrow ? NARROW_THUMBNAIL_WIDTH : Math.min(Math.round(windowWidth * 0.34), MAX_THUMBNAIL_WIDTH);
  return { width, maxHeight: (width * 9) / 16 };
}
