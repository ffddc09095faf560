import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMediaLayer, type Layer } from '@/domain/layer';
import { ClockLayerView } from './clock/ClockLayerView';
import { MediaLayerView } from './media/MediaLayerView';
import { ScrollLayerView } from './scroll/ScrollLayerView';
import { TextLayerView } from './text/TextLayerView';
import type { PlaybackProps } from './types';

interface LayerViewProps extends PlaybackProps {
  layer: Layer;
  /** Points per LED pixel. */
  scale: number;
  /** Called for a text layer when it mounts and whenever its text starts or stops exceeding its frame. */
  onOverflowChange?: (layerId: string, isOverflowing: boolean) => void;
}

function LayerContent({ layer, scale, onOverflowChange, ...playback }: LayerViewProps): ReactElement {
  switch (layer.type) {
    case 'image':
    case 'video':
      return <MediaLayerView layer={layer} {...playback} />;
    case 'text':
      return <TextLayerView layer={layer} scale={scale} onOverflowChange={onOverflowChange} />;
    case 'scroll':
      return <ScrollLayerView layer={layer} scale={scale} motion={playback.motion} />;
    case 'clock':
      return (
        <ClockLayerView layer={layer} scale={scale} motion={playback.motion} getWallClockMs={playback.getWallClockMs} />
      );
  }
}

/** An analog clock's background colour fills its dial instead of its frame. */
export function getFrameColor(layer: Layer): string | undefined {
  if (isMediaLayer(layer) || (layer.type === 'clock' && layer.clockStyle === 'analog')) return undefined;
  return layer.backgroundColor ?? undefined;
}

/** One layer's content, clipped to its `w` × `h`. The parent positions it. */
export const LayerView = memo(function LayerView(props: LayerViewProps): ReactElement {
  const { layer, scale } = props;
  const size = { width: layer.w * scale, height: layer.h * scale };
  return (
    <View style={[styles.frame, size, { backgroundColor: getFrameColor(layer) }]} testID={`layer-${layer.type}`}>
      <LayerContent {...props} />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
