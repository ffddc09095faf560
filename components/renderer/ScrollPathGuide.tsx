import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { colors } from '@/constants/theme';
import type { LayerOf } from '@/domain/layer';
import { useScrollLayout } from './scroll/useScrollLayout';

interface ScrollPathGuideProps {
  layer: LayerOf<'scroll'>;
  /** Points per LED pixel. */
  scale: number;
}

/** The dashed baseline that text on a closed path follows, over the layer's frame. Draws nothing for a straight path. */
export const ScrollPathGuide = memo(function ScrollPathGuide({
  layer,
  scale,
}: ScrollPathGuideProps): ReactElement | null {
  const { layout, probes } = useScrollLayout(layer);
  if (layout.track.kind !== 'closed') return null;

  const size = { width: layer.w * scale, height: layer.h * scale };
  const fontSize = layout.fontSize * scale;
  const points = layout.track.path.samples.flatMap(({ x, y }) => [
    size.width / 2 + x * fontSize,
    size.height / 2 + y * fontSize,
  ]);
  return (
    <View style={[styles.guide, size]} testID="scroll-path-guide" aria-hidden>
      <Svg {...size}>
        <Polygon
          points={points.join(' ')}
          fill="none"
          stroke={colors.foreground}
          strokeOpacity={0.5}
          strokeDasharray="4 4"
        />
      </Svg>
      {probes}
    </View>
  );
});

const styles = StyleSheet.create({
  guide: { position: 'absolute', left: 0, top: 0, overflow: 'hidden', pointerEvents: 'none' },
});
