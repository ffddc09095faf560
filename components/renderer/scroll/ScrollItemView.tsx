import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { ScrollItem } from '@/domain/scroll/scrollItems';
import { getItemPose, type ItemPose, type ScrollTrack } from '@/domain/scroll/scrollTrack';
import { getSpanBox, getSpanText, type SpanTransform, type TextAppearance } from '../text/spanStyle';

interface ScrollItemProps {
  item: ScrollItem;
  track: ScrollTrack;
  appearance: TextAppearance;
}

/** A hidden item's style is constant, so Reanimated sends no update for it. */
function getPoseStyle(pose: ItemPose | null, fontSize: number, spanTransform: SpanTransform): TextStyle {
  'worklet';
  if (!pose) return { opacity: 0 };
  const { x, y, angle, opacity } = pose;
  return {
    opacity,
    transform: [
      { translateX: x * fontSize },
      { translateY: y * fontSize },
      { rotate: `${angle.toFixed(4)}rad` },
      ...spanTransform,
    ],
  };
}

export function StillScrollItem({ item, track, appearance }: ScrollItemProps): ReactElement {
  const { style, transform } = getSpanBox(item, appearance);
  const poseStyle = getPoseStyle(getItemPose(track, item, 0), appearance.fontSize, transform);
  return (
    <Text allowFontScaling={false} style={[style, styles.origin, poseStyle]} testID="scroll-item">
      {getSpanText(item)}
    </Text>
  );
}

interface MovingScrollItemProps extends ScrollItemProps {
  shift: SharedValue<number>;
}

export const MovingScrollItem = memo(function MovingScrollItem(props: MovingScrollItemProps): ReactElement {
  const { item, track, appearance, shift } = props;
  const { fontSize } = appearance;
  const { style, transform } = getSpanBox(item, appearance);
  const poseStyle = useAnimatedStyle(() => getPoseStyle(getItemPose(track, item, shift.get()), fontSize, transform));
  return (
    <Animated.Text allowFontScaling={false} style={[style, styles.origin, poseStyle]} testID="scroll-item">
      {getSpanText(item)}
    </Animated.Text>
  );
});

/** A pose is relative to the layer's centre. */
const styles = StyleSheet.create({ origin: { left: '50%', top: '50%' } });
