import { clampNumber } from '../clampNumber';
import type { Frame } from '../layer';
import type { Canvas } from '../layerDefaults';

export const MIN_LAYER_SIZE_PX = 8;

export const ALIGNMENTS = ['left', 'center', 'right', 'top', 'middle', 'bottom'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

export function getFrame({ x, y, w, h }: Frame): Frame {
  'worklet';
  return { x, y, w, h };
}

/** Returns whole pixels inside `canvas`. A frame that fits keeps its size and is moved instead. */
export function clampFrame(frame: Frame, { canvasW, canvasH }: Canvas): Frame {
  const w = clampNumber(Math.round(frame.w), 1, canvasW);
  const h = clampNumber(Math.round(frame.h), 1, canvasH);
  return {
    x: clampNumber(Math.round(frame.x), 0, canvasW - w),
    y: clampNumber(Math.round(frame.y), 0, canvasH - h),
    w,
    h,
  };
}

export function getAlignedPosition({ w, h }: Frame, alignment: Alignment, canvas: Canvas): Partial<Frame> {
  const [freeWidth, freeHeight] = [canvas.canvasW - w, canvas.canvasH - h];
  return {
    left: { x: 0 },
    center: { x: Math.round(freeWidth / 2) },
    right: { x: freeWidth },
    top: { y: 0 },
    middle: { y: Math.round(freeHeight / 2) },
    bottom: { y: freeHeight },
  }[alignment];
}
