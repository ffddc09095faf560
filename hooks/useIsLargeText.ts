import { useWindowDimensions } from 'react-native';

/** From this font scale, text needs the width that an action beside it would take. */
const MIN_LARGE_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
