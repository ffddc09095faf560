import { z } from 'zod';
import { MIN_RESOLUTION_PX } from '../limits';
import { programNameSchema } from '../program';
import type { Resolution } from '../resolution';
import { parsePixelCount } from '../typedValues';

/** Bounds a canvas that is chosen without a device, whose load range is unknown. */
export const MAX_CANVAS_SIDE_PX = 8192;

export const DEFAULT_CANVAS_SIZE: Resolution = { width: 640, height: 360 };

export const COMMON_CANVAS_SIZES: Resolution[] = [
  DEFAULT_CANVAS_SIZE,
  { width: 1920, height: 1080 },
  { width: 1024, height: 64 },
  { width: 320, height: 1080 },
  { width: 64, height: 64 },
];

const sideSchema = z.string().transform(parsePixelCount).pipe(z.int().min(MIN_RESOLUTION_PX).max(MAX_CANVAS_SIDE_PX));

export const canvasSizeSchema = z.object({ width: sideSchema, height: sideSchema });
export type CanvasSizeInput = z.input<typeof canvasSizeSchema>;

export const newProgramFormSchema = z.object({ name: programNameSchema, size: canvasSizeSchema });

export function toCanvasSizeInput({ width, height }: Resolution): CanvasSizeInput {
  return { width: String(width), height: String(height) };
}
