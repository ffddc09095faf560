import { useEffect, useMemo, useReducer } from 'react';
import { Gesture, type ComposedGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragFrame, type DragResult, type DragStart } from '@/domain/editor/dragFrame';
import { getFrame } from '@/domain/editor/frame';
import { findDragTarget, findLayerAt, type LayerFrame } from '@/domain/editor/hitTest';
import { getProjection, moveCamera, type Camera, type ScreenPoint, type Viewport } from '@/domain/editor/viewport';
import type { Frame } from '@/domain/layer';
import { playTickHaptic } from '@/hooks/haptics';

/** In points, at every zoom. */
const SNAP_DISTANCE = 6;
/** A finger that moves less than this many points taps. */
const DRAG_THRESHOLD = 5;

/** The frame under the finger. It lives on the UI thread, so a drag renders nothing in React. */
export type LiveDrag = DragResult & { layerId: string };

interface Pinch {
  center: ScreenPoint;
  span: number;
}

type Session =
  | { kind: 'layer'; layerId: string; start: DragStart; scale: number }
  | { kind: 'pan'; camera: Camera }
  | { kind: 'pinch'; camera: Camera; start: Pinch };

interface CanvasGestureOptions {
  viewport: Viewport;
  camera: SharedValue<Camera>;
  layers: LayerFrame[];
  selectedLayerId: string | null;
  onTap: (layerId: string | null) => void;
  onDragStart: (layerId: string) => void;
  onDrop: (layerId: string, frame: Frame) => void;
  onPinchEnd: (zoom: number) => void;
  onDoubleTap: (layerId: string | null) => void;
}

/** A pinch is read from the touches, because the library's focal point has another origin on each platform. */
function readPinch({ allTouches: [first, second] }: GestureTouchEvent): Pinch | null {
  'worklet';
  if (!first || !second) return null;
  const center = { left: (first.x + second.x) / 2, top: (first.y + second.y) / 2 };
  return { center, span: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)) };
}

function hasNewGuide(previous: DragResult, { guideX, guideY }: DragResult): boolean {
  'worklet';
  return (guideX !== null && guideX !== previous.guideX) || (guideY !== null && guideY !== previous.guideY);
}

/**
 * One gesture covers the whole viewport and does its own hit test, so a handle works wherever it is drawn: Android
 * sends no touches to a view outside its parent's bounds.
 */
export function useCanvasGestures(options: CanvasGestureOptions): {
  gesture: ComposedGesture;
  liveDrag: SharedValue<LiveDrag | null>;
} {
  const { viewport, camera, layers, selectedLayerId, onTap, onDragStart, onDrop, onPinchEnd, onDoubleTap } = options;
  const origin = useSharedValue<ScreenPoint>({ left: 0, top: 0 });
  const session = useSharedValue<Session | null>(null);
  const liveDrag = useSharedValue<LiveDrag | null>(null);
  const [dropCount, countDrop] = useReducer((count: number) => count + 1, 0);

  // The live frame stays until React has drawn the dropped one; otherwise the layer would jump back for a moment.
  useEffect(() => {
    if (session.get()?.kind !== 'layer') liveDrag.set(null);
  }, [dropCount, session, liveDrag]);

  const gesture = useMemo(() => {
    function dropLayer({ layerId, frame }: LiveDrag): void {
      onDrop(layerId, frame);
      countDrop();
    }

    function findLayerId({ x, y }: { x: number; y: number }): string | null {
      'worklet';
      const projection = getProjection(camera.get(), viewport);
      return findLayerAt({ left: x, top: y }, { layers, selectedLayerId, projection })?.id ?? null;
    }

    const drag = Gesture.Pan()
      .withTestId('canvas-drag')
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD)
      .onBegin(({ x, y }) => origin.set({ left: x, top: y }))
      .onStart(() => {
        if (session.get() !== null) return;
        const projection = getProjection(camera.get(), viewport);
        const target = findDragTarget(origin.get(), { layers, selectedLayerId, projection });
        if (!target) return session.set({ kind: 'pan', camera: camera.get() });

        const { layer, handle } = target;
        const otherFrames = layers.filter(({ id }) => id !== layer.id);
        const snapDistance = SNAP_DISTANCE / projection.scale;
        const start = { frame: getFrame(layer), handle, canvas: viewport, otherFrames, snapDistance };
        session.set({ kind: 'layer', layerId: layer.id, start, scale: projection.scale });
        scheduleOnRN(onDragStart, layer.id);
      })
      .onUpdate(({ x, y }) => {
        const current = session.get();
        const from = origin.get();
        if (current?.kind === 'pan') {
          camera.set(moveCamera(current.camera, viewport, { from, to: { left: x, top: y }, zoomFactor: 1 }));
        } else if (current?.kind === 'layer') {
          const previous = liveDrag.get();
          const result = dragFrame(current.start, (x - from.left) / current.scale, (y - from.top) / current.scale);
          if (previous && hasNewGuide(previous, result)) scheduleOnRN(playTickHaptic);
          liveDrag.set({ ...result, layerId: current.layerId });
        }
      })
      .onEnd((_event, isCompleted) => {
        if (session.get()?.kind === 'pinch') return;
        const dropped = session.get()?.kind === 'layer' && isCompleted ? liveDrag.get() : null;
        session.set(null);
        liveDrag.set(dropped && { ...dropped, guideX: null, guideY: null });
        if (dropped) scheduleOnRN(dropLayer, dropped);
      });

    function endPinch(): void {
      'worklet';
      if (session.get()?.kind !== 'pinch') return;
      session.set(null);
      scheduleOnRN(onPinchEnd, camera.get().zoom);
    }

    const pinch = Gesture.Pinch()
      .onTouchesMove((event) => {
        const touches = readPinch(event);
        const current = session.get();
        if (!touches) return;
        if (current?.kind === 'pinch') {
          const zoomFactor = touches.span / current.start.span;
          camera.set(
            moveCamera(current.camera, viewport, { from: current.start.center, to: touches.center, zoomFactor }),
          );
        } else {
          liveDrag.set(null);
          session.set({ kind: 'pinch', camera: camera.get(), start: touches });
        }
      })
      .onTouchesUp(endPinch)
      .onFinalize(endPinch);

    const tap = Gesture.Tap()
      .maxDistance(DRAG_THRESHOLD)
      .onStart((event) => scheduleOnRN(onTap, findLayerId(event)));

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(4 * DRAG_THRESHOLD)
      .onStart((event) => scheduleOnRN(onDoubleTap, findLayerId(event)));

    return Gesture.Simultaneous(drag, pinch, tap, doubleTap);
  }, [
    viewport,
    camera,
    layers,
    selectedLayerId,
    onTap,
    onDragStart,
    onDrop,
    onPinchEnd,
    onDoubleTap,
    origin,
    session,
    liveDrag,
  ]);

  return { gesture, liveDrag };
}
