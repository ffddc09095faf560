import { useMemo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { colors } from '@/constants/theme';
import type { Handle } from '@/domain/editor/dragFrame';
import { getFrame } from '@/domain/editor/frame';
import { getHandlePoint, getTargetRect, HANDLES } from '@/domain/editor/hitTest';
import { projectFrame, type Projection, type ScreenRect } from '@/domain/editor/viewport';
import type { Layer } from '@/domain/layer';
import type { Canvas } from '@/domain/layerDefaults';
import type { LiveDrag } from './useCanvasGestures';

const CORNER_HANDLE_SIZE = 14;
const EDGE_HANDLE_SIZE = { length: 18, thickness: 8 };

interface OverlayProps {
  projection: DerivedValue<Projection>;
  liveDrag: SharedValue<LiveDrag | null>;
}

/** Positions an absolute view on `rect`. */
function getRectStyle({ left, top, width, height }: ScreenRect): ViewStyle {
  'worklet';
  return { width, height, transform: [{ translateX: left }, { translateY: top }] };
}

function getHandleSize({ x, y }: Handle): { width: number; height: number } {
  const { length, thickness } = EDGE_HANDLE_SIZE;
  if (x === 0) return { width: length, height: thickness };
  return y === 0 ? { width: thickness, height: length } : { width: CORNER_HANDLE_SIZE, height: CORNER_HANDLE_SIZE };
}

function HandleMark({ handle, targetRect }: { handle: Handle; targetRect: DerivedValue<ScreenRect> }): ReactNode {
  const { width, height } = getHandleSize(handle);
  const positionStyle = useAnimatedStyle(() => {
    const point = getHandlePoint(handle, targetRect.get());
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: (point?.left ?? 0) - width / 2 }, { translateY: (point?.top ?? 0) - height / 2 }],
    };
  });
  return (
    <Animated.View
      style={[styles.handle, { width, height }, positionStyle]}
      testID={`handle(${handle.x},${handle.y})`}
    />
  );
}

/** The outline and handles of `layer`. They are drawn in points, so they keep their size at every zoom. */
export function SelectionOverlay({ layer, projection, liveDrag }: OverlayProps & { layer: Layer }): ReactNode {
  const restingFrame = useMemo(() => getFrame(layer), [layer]);
  // A drag can start before React has selected its layer, so the outline follows any drag.
  const rect = useDerivedValue(() => projectFrame(liveDrag.get()?.frame ?? restingFrame, projection.get()));
  const targetRect = useDerivedValue(() => getTargetRect(rect.get()));
  const outlineStyle = useAnimatedStyle(() => getRectStyle(rect.get()));
  const targetStyle = useAnimatedStyle(() => getRectStyle(targetRect.get()));

  return (
    <>
      <Animated.View style={[styles.target, targetStyle]} />
      <Animated.View style={[styles.outline, outlineStyle]} testID="selection-outline" />
      {HANDLES.map((handle) => (
        <HandleMark key={`${handle.x},${handle.y}`} handle={handle} targetRect={targetRect} />
      ))}
    </>
  );
}

/** A hairline around the canvas, which is as black as the app. */
export function CanvasBorder({ canvas, projection }: Pick<OverlayProps, 'projection'> & { canvas: Canvas }): ReactNode {
  const borderStyle = useAnimatedStyle(() => {
    const { left, top, scale } = projection.get();
    return getRectStyle({
      left: left - 1,
      top: top - 1,
      width: canvas.canvasW * scale + 2,
      height: canvas.canvasH * scale + 2,
    });
  });
  return <Animated.View style={[styles.border, borderStyle]} />;
}

/** The lines that a dragged layer has snapped to. */
export function SnapGuides({ projection, liveDrag }: OverlayProps): ReactNode {
  const verticalStyle = useAnimatedStyle(() => {
    const guideX = liveDrag.get()?.guideX ?? null;
    const { left, scale } = projection.get();
    return { opacity: guideX === null ? 0 : 1, transform: [{ translateX: left + (guideX ?? 0) * scale }] };
  });
  const horizontalStyle = useAnimatedStyle(() => {
    const guideY = liveDrag.get()?.guideY ?? null;
    const { top, scale } = projection.get();
    return { opacity: guideY === null ? 0 : 1, transform: [{ translateY: top + (guideY ?? 0) * scale }] };
  });

  return (
    <>
      <Animated.View style={[styles.guide, styles.verticalGuide, verticalStyle]} testID="snap-guide-vertical" />
      <Animated.View style={[styles.guide, styles.horizontalGuide, horizontalStyle]} testID="snap-guide-horizontal" />
    </>
  );
}

const AT_ORIGIN = { position: 'absolute', left: 0, top: 0 } as const;

const styles = StyleSheet.create({
  border: { ...AT_ORIGIN, borderWidth: 1, borderColor: colors.outline },
  outline: { ...AT_ORIGIN, borderWidth: 1.5, borderColor: colors.accent },
  target: { ...AT_ORIGIN, borderWidth: 1, borderColor: colors.accent, opacity: 0.35 },
  handle: {
    ...AT_ORIGIN,
    borderRadius: CORNER_HANDLE_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.foreground,
  },
  guide: { position: 'absolute', backgroundColor: colors.guide },
  verticalGuide: { left: -0.5, top: 0, bottom: 0, width: 1 },
  horizontalGuide: { top: -0.5, left: 0, right: 0, height: 1 },
});
