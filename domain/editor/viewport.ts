import { clampNumber } from '../clampNumber';
import type { Frame } from '../layer';
import type { Canvas } from '../layerDefaults';

/** Free space around the fitted canvas, in points. It keeps the handles of a full-size layer in view. */
const VIEWPORT_PADDING = 16;
/** A zoomed canvas pans this far past its edges, which takes a corner handle out from under a button. */
const MAX_PAN_MARGIN = 72;

const MIN_VIEWPORT_HEIGHT = 148;
const MIN_ZOOM_RANGE = 4;
/** Every canvas zooms at least to this many points per LED pixel. */
const MIN_ZOOMED_SCALE = 2;

/** In points from the viewport's top left corner. */
export interface ScreenPoint {
  left: number;
  top: number;
}

export interface ScreenRect extends ScreenPoint {
  width: number;
  height: number;
}

/** The area, in points, that shows a canvas. */
export interface Viewport extends Canvas {
  width: number;
  height: number;
}

/** `zoom` 1 fits the canvas. The centre is in LED pixels, so a camera stays valid when the viewport is resized. */
export interface Camera {
  zoom: number;
  centerX: number;
  centerY: number;
}

/** The canvas origin on screen, and points per LED pixel. */
export interface Projection extends ScreenPoint {
  scale: number;
}

export function getFitCamera({ canvasW, canvasH }: Canvas): Camera {
  return { zoom: 1, centerX: canvasW / 2, centerY: canvasH / 2 };
}

export function getFitScale({ width, height, canvasW, canvasH }: Viewport): number {
  'worklet';
  return Math.min(
    Math.max(1, width - 2 * VIEWPORT_PADDING) / canvasW,
    Math.max(1, height - 2 * VIEWPORT_PADDING) / canvasH,
  );
}

function clampZoom(zoom: number, viewport: Viewport): number {
  'worklet';
  return clampNumber(zoom, 1, Math.max(MIN_ZOOM_RANGE, MIN_ZOOMED_SCALE / getFitScale(viewport)));
}

/** Centres a canvas that is smaller than the viewport, and stops a larger one `margin` from its edges. */
function getOrigin(centerOffset: number, canvasLength: number, viewportLength: number, margin: number): number {
  'worklet';
  const freeLength = viewportLength - canvasLength;
  if (freeLength >= 2 * margin) return freeLength / 2;
  return clampNumber(viewportLength / 2 - centerOffset, freeLength - margin, margin);
}

export function getProjection(camera: Camera, viewport: Viewport): Projection {
  'worklet';
  const zoom = clampZoom(camera.zoom, viewport);
  const scale = getFitScale(viewport) * zoom;
  const margin = Math.min(VIEWPORT_PADDING * zoom * zoom, MAX_PAN_MARGIN);
  return {
    scale,
    left: getOrigin(camera.centerX * scale, viewport.canvasW * scale, viewport.width, margin),
    top: getOrigin(camera.centerY * scale, viewport.canvasH * scale, viewport.height, margin),
  };
}

export function projectFrame({ x, y, w, h }: Frame, { scale, left, top }: Projection): ScreenRect {
  'worklet';
  return { left: left + x * scale, top: top + y * scale, width: w * scale, height: h * scale };
}

/** Zooms `camera` by `zoomFactor` and pans it, so that the canvas pixel that was at `from` is at `to`. */
export function moveCamera(
  camera: Camera,
  viewport: Viewport,
  { from, to, zoomFactor }: { from: ScreenPoint; to: ScreenPoint; zoomFactor: number },
): Camera {
  'worklet';
  const start = getProjection(camera, viewport);
  const zoom = clampZoom(camera.zoom * zoomFactor, viewport);
  const scale = getFitScale(viewport) * zoom;
  return {
    zoom,
    centerX: (from.left - start.left) / start.scale + (viewport.width / 2 - to.left) / scale,
    centerY: (from.top - start.top) / start.scale + (viewport.height / 2 - to.top) / scale,
  };
}

/** Returns a camera centred on `frame`, close enough for it to fill most of the viewport, and at least at 2×. */
export function getCloseUpCamera({ x, y, w, h }: Frame, viewport: Viewport): Camera {
  const fittingZoom = getFitScale({ ...viewport, canvasW: w, canvasH: h }) / getFitScale(viewport);
  return { zoom: clampZoom(Math.max(2, fittingZoom * 0.8), viewport), centerX: x + w / 2, centerY: y + h / 2 };
}

/** Returns the height that shows `canvas` across `width`, with room to zoom into a strip, up to `maxHeight`. */
export function getViewportHeight({ canvasW, canvasH }: Canvas, width: number, maxHeight: number): number {
  const fittedHeight = ((width - 2 * VIEWPORT_PADDING) * canvasH) / canvasW + 2 * VIEWPORT_PADDING;
  return Math.round(clampNumber(fittedHeight, MIN_VIEWPORT_HEIGHT, maxHeight));
}
