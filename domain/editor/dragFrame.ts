import { clampNumber } from '../clampNumber';
import type { Frame } from '../layer';
import type { Canvas } from '../layerDefaults';
import { MIN_LAYER_SIZE_PX } from './frame';

/** The edge that a handle moves along one axis: -1 is the left or top, 1 the right or bottom, 0 neither. */
type HandleSide = -1 | 0 | 1;

export interface Handle {
  x: HandleSide;
  y: HandleSide;
}

/** All lengths are in LED pixels. */
export interface DragStart {
  frame: Frame;
  /** `null` moves the frame. */
  handle: Handle | null;
  canvas: Canvas;
  otherFrames: Frame[];
  snapDistance: number;
}

export interface DragResult {
  frame: Frame;
  /** The vertical and the horizontal line that the frame snapped to. */
  guideX: number | null;
  guideY: number | null;
}

/** A frame along one axis. */
interface Extent {
  start: number;
  length: number;
}

interface Axis {
  canvasLength: number;
  snapLines: number[];
  snapDistance: number;
}

type SnappedExtent = Extent & { guide: number | null };

function listLines({ start, length }: Extent): number[] {
  'worklet';
  return [start, start + length / 2, start + length];
}

/** Finds the smallest shift within [`minShift`, `maxShift`] that puts one of `positions` on a snap line. */
function findSnap(
  positions: number[],
  { snapLines, snapDistance }: Axis,
  minShift: number,
  maxShift: number,
): { shift: number; guide: number | null } {
  'worklet';
  let shift = 0;
  let guide: number | null = null;
  for (const line of snapLines) {
    for (const position of positions) {
      const candidate = line - position;
      const isAllowed = Math.abs(candidate) <= snapDistance && candidate >= minShift && candidate <= maxShift;
      if (isAllowed && (guide === null || Math.abs(candidate) < Math.abs(shift))) {
        shift = candidate;
        guide = line;
      }
    }
  }
  return { shift, guide };
}

function moveExtent({ start, length }: Extent, translation: number, axis: Axis): SnappedExtent {
  'worklet';
  const maxStart = axis.canvasLength - length;
  if (maxStart === 0) return { start: 0, length, guide: null };
  const movedStart = clampNumber(start + translation, 0, maxStart);
  const { shift, guide } = findSnap(listLines({ start: movedStart, length }), axis, -movedStart, maxStart - movedStart);
  return { start: Math.round(movedStart + shift), length, guide };
}

function resizeExtent({ start, length }: Extent, side: HandleSide, translation: number, axis: Axis): SnappedExtent {
  'worklet';
  if (side === 0) return { start, length, guide: null };
  const end = start + length;
  const minLength = Math.min(MIN_LAYER_SIZE_PX, length);
  const minEdge = side < 0 ? 0 : start + minLength;
  const maxEdge = side < 0 ? end - minLength : axis.canvasLength;
  const movedEdge = clampNumber((side < 0 ? start : end) + translation, minEdge, maxEdge);
  const { shift, guide } = findSnap([movedEdge], axis, minEdge - movedEdge, maxEdge - movedEdge);
  const edge = Math.round(movedEdge + shift);
  return side < 0 ? { start: edge, length: end - edge, guide } : { start, length: edge - start, guide };
}

/** Applies a drag's total translation to its start. The result is snapped, whole pixels and inside the canvas. */
export function dragFrame(start: DragStart, translationX: number, translationY: number): DragResult {
  'worklet';
  const { frame, handle, canvas, otherFrames, snapDistance } = start;
  const targets = [{ x: 0, y: 0, w: canvas.canvasW, h: canvas.canvasH }, ...otherFrames];
  const linesX = targets.flatMap(({ x, w }) => listLines({ start: x, length: w }));
  const linesY = targets.flatMap(({ y, h }) => listLines({ start: y, length: h }));
  const axisX = { canvasLength: canvas.canvasW, snapLines: linesX, snapDistance };
  const axisY = { canvasLength: canvas.canvasH, snapLines: linesY, snapDistance };
  const extentX = { start: frame.x, length: frame.w };
  const extentY = { start: frame.y, length: frame.h };

  const x = handle ? resizeExtent(extentX, handle.x, translationX, axisX) : moveExtent(extentX, translationX, axisX);
  const y = handle ? resizeExtent(extentY, handle.y, translationY, axisY) : moveExtent(extentY, translationY, axisY);
  return { frame: { x: x.start, y: y.start, w: x.length, h: y.length }, guideX: x.guide, guideY: y.guide };
}
