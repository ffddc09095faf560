import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { ScrollItem } from '@/domain/scroll/scrollItems';
import { getItemPose, type ScrollTrack, type TrackExtent } from '@/domain/scroll/scrollTrack';
import { SpanText, type TextAppearance } from '../text/SpanText';

interface ScrollItemProps {
  item: ScrollItem;
  track: ScrollTrack;
  appearance: TextAppearance;
}

/** A hidden item's style is constant, so Reanimated sends no update for it. */
function getPoseStyle(track: ScrollTrack, extent: TrackExtent, shift: number, fontSize: number): ViewStyle {
  'worklet';
  const pose = getItemPose(track, extent, shift);
  if (!pose) return { opacity: 0 };
  return {
    opacity: pose.opacity,
    transform: [{ translateX: pose.x * fontSize }, { translateY: pose.y * fontSize }, { rotate: `${pose.angle}rad` }],
  };
}

/** Centres the item on its parent's centre, the origin of every pose. */
function getBoxStyle({ width }: ScrollItem, fontSize: number): ViewStyle {
  const size = { width: width * fontSize, height: fontSize };
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -size.width / 2,
    marginTop: -size.height / 2,
    ...size,
  };
}

function renderRuns({ runs }: ScrollItem, appearance: TextAppearance): ReactElement[] {
  const { fontSize } = appearance;
  return runs.map((run, index) => (
    <SpanText
      key={index}
      span={run}
      appearance={appearance}
      centerX={(run.left + run.width / 2) * fontSize}
      centerY={fontSize / 2}
    />
  ));
}

export function StillScrollItem({ item, track, appearance }: ScrollItemProps): ReactElement {
  const { fontSize } = appearance;
  return (
    <View style={[getBoxStyle(item, fontSize), getPoseStyle(track, item, 0, fontSize)]} testID="scroll-item">
      {renderRuns(item, appearance)}
    </View>
  );
}

export const MovingScrollItem = memo(function MovingScrollItem(
  props: ScrollItemProps & { shift: SharedValue<number> },
): ReactElement {
  const { item, track, appearance, shift } = props;
  const { center, length } = item;
  const { fontSize } = appearance;
  const poseStyle = useAnimatedStyle(() => getPoseStyle(track, { center, length }, shift.get(), fontSize));
  return (
    <Animated.View style={[getBoxStyle(item, fontSize), poseStyle]} testID="scroll-item">
      {renderRuns(item, appearance)}
    </Animated.View>
  );
});
