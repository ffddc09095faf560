import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useEditorState } from '@/context/EditorContext';
import type { Projection } from '@/domain/editor/viewport';
import { useResolveMedia } from '@/hooks/media/useResolveMedia';
import { CanvasLayer } from './CanvasLayer';
import type { LiveDrag } from './useCanvasGestures';

/** In points. Android draws an SVG into a bitmap of its view's size, and crashes on a very large one. */
const MAX_RENDERED_AREA = 900 * 900;

interface CanvasStageProps {
  projection: DerivedValue<Projection>;
  /** Points per LED pixel while no pinch is under way. */
  restingScale: number;
  liveDrag: SharedValue<LiveDrag | null>;
}

/** The program's layers. A pinch only transforms the stage; the content is drawn sharp again when it ends. */
export function CanvasStage({ projection, restingScale, liveDrag }: CanvasStageProps): ReactNode {
  const { canvasW, canvasH, layers } = useEditorState((state) => state.history.present);
  const selectedLayerId = useEditorState((state) => state.selectedLayerId);
  const setLayerOverflow = useEditorState((state) => state.setLayerOverflow);
  const motion = useIsFocused() ? 'playing' : 'paused';
  const resolveMedia = useResolveMedia();
  const getWallClockMs = useOptionalConnection()?.status.getState().getWallClockMs;
  const renderScale = Math.min(restingScale, Math.sqrt(MAX_RENDERED_AREA / (canvasW * canvasH)));

  const projectionStyle = useAnimatedStyle(() => {
    const { left, top, scale } = projection.get();
    return { transform: [{ translateX: left }, { translateY: top }, { scale }] };
  });

  return (
    <Animated.View style={[styles.stage, { width: canvasW, height: canvasH }, projectionStyle]} testID="editor-stage">
      {layers.map((layer) => (
        <CanvasLayer
          key={layer.id}
          layer={layer}
          isSelected={layer.id === selectedLayerId}
          renderScale={renderScale}
          liveDrag={liveDrag}
          motion={motion}
          resolveMedia={resolveMedia}
          getWallClockMs={getWallClockMs}
          onOverflowChange={setLayerOverflow}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: 0, top: 0, backgroundColor: 'black', transformOrigin: 'left top' },
});
