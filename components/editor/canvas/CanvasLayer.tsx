import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { getFrameColor, LayerView } from '@/components/renderer/LayerView';
import { ScrollPathGuide } from '@/components/renderer/ScrollPathGuide';
import type { PlaybackProps } from '@/components/renderer/types';
import { getFrame } from '@/domain/editor/frame';
import { isMediaLayer, type Layer } from '@/domain/layer';
import { MediaLayerMark } from './MediaLayerMark';
import type { LiveDrag } from './useCanvasGestures';

interface CanvasLayerProps extends PlaybackProps {
  layer: Layer;
  isSelected: boolean;
  /** The points per LED pixel at which the content is drawn. */
  renderScale: number;
  liveDrag: SharedValue<LiveDrag | null>;
  onOverflowChange: (layerId: string, isOverflowing: boolean) => void;
}

/** How content approximates a frame that is being resized. It is laid out again on the drop. */
function getResizeMode(layer: Layer): 'cover' | 'contain' | 'none' {
  if (isMediaLayer(layer)) return layer.scale === 'fill' ? 'cover' : 'contain';
  return layer.type === 'clock' ? 'contain' : 'none';
}

/** One layer on a stage whose unit is the LED pixel. */
export const CanvasLayer = memo(function CanvasLayer(props: CanvasLayerProps): ReactNode {
  const { layer, isSelected, renderScale, liveDrag, ...viewProps } = props;
  const { id, w, h } = layer;
  const contentSize = { width: w * renderScale, height: h * renderScale };
  const resizeMode = getResizeMode(layer);
  const restingFrame = useMemo(() => getFrame(layer), [layer]);

  // An unchanged result does not run the styles below, so a drag updates only the dragged layer.
  const frame = useDerivedValue(() => {
    const drag = liveDrag.get();
    return drag?.layerId === id ? drag.frame : restingFrame;
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: frame.get().x }, { translateY: frame.get().y }],
  }));
  const sizeStyle = useAnimatedStyle(() => ({ width: frame.get().w, height: frame.get().h }));
  const resizeStyle = useAnimatedStyle(() => {
    const ratios = [frame.get().w / w, frame.get().h / h];
    return {
      transform: [{ scale: { cover: Math.max(...ratios), contain: Math.min(...ratios), none: 1 }[resizeMode] }],
    };
  });

  return (
    <Animated.View
      style={[styles.frame, { backgroundColor: getFrameColor(layer) }, sizeStyle, positionStyle]}
      testID={`canvas-layer-${layer.type}`}
    >
      <Animated.View style={[styles.center, resizeStyle]}>
        <View style={{ ...contentSize, transform: [{ scale: 1 / renderScale }] }}>
          <LayerView layer={layer} scale={renderScale} {...viewProps} />
          {isSelected && layer.type === 'scroll' && <ScrollPathGuide layer={layer} scale={renderScale} />}
          {isMediaLayer(layer) && <MediaLayerMark layer={layer} {...contentSize} />}
        </View>
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, overflow: 'hidden' },
  center: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
