import { z } from 'zod';
import type { DeviceInfo } from './device';
import { MIN_RESOLUTION_PX } from './limits';

export const resolutionSchema = z.object({ width: z.int().positive(), height: z.int().positive() });
export type Resolution = z.infer<typeof resolutionSchema>;

export type LoadRange = Pick<DeviceInfo, 'maxWidth' | 'maxHeight' | 'maxPixels'>;

interface ResolutionViolation {
  rule: 'minWidth' | 'minHeight' | 'maxWidth' | 'maxHeight' | 'maxPixels';
  limit: number;
}

export function findResolutionViolation({ width, height }: Resolution, range: LoadRange): ResolutionViolation | null {
  if (width < MIN_RESOLUTION_PX) return { rule: 'minWidth', limit: MIN_RESOLUTION_PX };
  if (width > range.maxWidth) return { rule: 'maxWidth', limit: range.maxWidth };
  if (height < MIN_RESOLUTION_PX) return { rule: 'minHeight', limit: MIN_RESOLUTION_PX };
  if (height > range.maxHeight) return { rule: 'maxHeight', limit: range.maxHeight };
  if (width * height > range.maxPixels) return { rule: 'maxPixels', limit: range.maxPixels };
  return null;
}
