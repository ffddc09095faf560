import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayerOf } from '@/domain/layer';
import { getItemPose } from '@/domain/scroll/scrollTrack';
import { getLeadingText } from '@/domain/scroll/straightLayout';
import type { Motion } from '../types';
import { MovingScrollText } from './MovingScrollText';
import { StillScrollItem } from './ScrollItemView';
import { useScrollLayout } from './useScrollLayout';

interface ScrollLayerViewProps {
  layer: LayerOf<'scroll'>;
  scale: number;
  motion: Motion;
}

export function ScrollLayerView({ layer, scale, motion }: ScrollLayerViewProps): ReactElement {
  const { font, italic, color, scrollPath } = layer;
  const showsOnlyStart = motion === 'still' && (scrollPath === 'left' || scrollPath === 'right');
  const { layout, probes } = useScrollLayout(showsOnlyStart ? { ...layer, text: getLeadingText(layer) } : layer);
  const { track, items } = layout;
  const fontSize = layout.fontSize * scale;
  const appearance = useMemo(() => ({ font, italic, color, fontSize }), [font, italic, color, fontSize]);

  return (
    <View style={StyleSheet.absoluteFill} testID={`scroll-${scrollPath}`}>
      {motion === 'still' ? (
        items
          .filter((item) => getItemPose(track, item, 0) !== null)
          .map((item, index) => <StillScrollItem key={index} item={item} track={track} appearance={appearance} />)
      ) : (
        <MovingScrollText key={scrollPath} layout={layout} appearance={appearance} isRunning={motion === 'playing'} />
      )}
      {probes}
    </View>
  );
}
