import type { Frame } from '../layer';
import type { Handle } from './dragFrame';
import { projectFrame, type Projection, type ScreenPoint, type ScreenRect } from './viewport';

/** In points. */
const MIN_TARGET_SIZE = 44;
const HANDLE_REACH = 24;
/** Deeper than this inside a small selection, a touch moves it even though a handle is within reach. */
const HANDLE_INSET = 10;
const MIN_SIDE_FOR_EDGE_HANDLE = 2 * MIN_TARGET_SIZE;

export const HANDLES: Handle[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];

export type LayerFrame = Frame & { id: string };

/** All that a touch can hit. `layers` runs from back to front. */
interface Scene {
  layers: LayerFrame[];
  selectedLayerId: string | null;
  projection: Projection;
}

/** Grows a thin or tiny layer to the size of a fingertip. Its handles sit on this rectangle. */
export function getTargetRect({ left, top, width, height }: ScreenRect): ScreenRect {
  'worklet';
  const extraWidth = Math.max(0, MIN_TARGET_SIZE - width);
  const extraHeight = Math.max(0, MIN_TARGET_SIZE - height);
  return {
    left: left - extraWidth / 2,
    top: top - extraHeight / 2,
    width: width + extraWidth,
    height: height + extraHeight,
  };
}

/** Returns `null` for an edge handle that has no room between its corners. */
export function getHandlePoint(handle: Handle, { left, top, width, height }: ScreenRect): ScreenPoint | null {
  'worklet';
  if (handle.x === 0 && width < MIN_SIDE_FOR_EDGE_HANDLE) return null;
  if (handle.y === 0 && height < MIN_SIDE_FOR_EDGE_HANDLE) return null;
  return { left: left + ((handle.x + 1) / 2) * width, top: top + ((handle.y + 1) / 2) * height };
}

/** Returns how far `point` is inside `rect`; negative outside. */
function getDepth(point: ScreenPoint, { left, top, width, height }: ScreenRect): number {
  'worklet';
  return Math.min(point.left - left, left + width - point.left, point.top - top, top + height - point.top);
}

function findHandle(point: ScreenPoint, targetRect: ScreenRect): Handle | null {
  'worklet';
  if (getDepth(point, targetRect) > HANDLE_INSET) return null;
  const handle = HANDLES.find((candidate) => {
    const center = getHandlePoint(candidate, targetRect);
    return center !== null && Math.hypot(center.left - point.left, center.top - point.top) <= HANDLE_REACH;
  });
  return handle ?? null;
}

/** Finds the front layer at `point`. A near miss of a tiny layer counts when it lands on a much larger one, or on none. */
export function findLayerAt(point: ScreenPoint, { layers, projection }: Scene): LayerFrame | null {
  'worklet';
  const nearLayers = layers.filter((layer) => getDepth(point, getTargetRect(projectFrame(layer, projection))) >= 0);
  const frontLayer = nearLayers.at(-1);
  const exactLayer = nearLayers.filter((layer) => getDepth(point, projectFrame(layer, projection)) >= 0).at(-1);
  if (!frontLayer || !exactLayer) return frontLayer ?? null;
  return frontLayer.w * frontLayer.h < (exactLayer.w * exactLayer.h) / 2 ? frontLayer : exactLayer;
}

/** Finds what a drag from `point` takes: a handle, the selection (also under a larger layer), or the front layer. */
export function findDragTarget(point: ScreenPoint, scene: Scene): { layer: LayerFrame; handle: Handle | null } | null {
  'worklet';
  const frontLayer = findLayerAt(point, scene);
  const selected = scene.layers.find(({ id }) => id === scene.selectedLayerId);
  if (selected) {
    const targetRect = getTargetRect(projectFrame(selected, scene.projection));
    const handle = findHandle(point, targetRect);
    const isFrontSmaller = frontLayer !== null && frontLayer.w * frontLayer.h < selected.w * selected.h;
    if (handle || (getDepth(point, targetRect) >= 0 && !isFrontSmaller)) return { layer: selected, handle };
  }
  return frontLayer && { layer: frontLayer, handle: null };
}
