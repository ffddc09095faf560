import { z } from 'zod';
import { MAX_IMAGE_DURATION_SEC, MAX_LIST_ITEM_COUNT } from './limits';

export const DEFAULT_IMAGE_DURATION_SEC = 10;
export const MIN_LIST_ITEM_COUNT = 2;

export const scaleModeSchema = z.enum(['fit', 'fill']);
export type ScaleMode = z.infer<typeof scaleModeSchema>;

export const imageDurationSchema = z.int().min(1).max(MAX_IMAGE_DURATION_SEC);
export const mediaIdsSchema = z.array(z.string().min(1)).max(MAX_LIST_ITEM_COUNT);

export const playRequestSchema = z
  .object({
    mediaIds: mediaIdsSchema,
    mode: z.enum(['single', 'list']),
    scale: scaleModeSchema,
    imageDurationSec: imageDurationSchema,
    overridesSchedule: z.boolean(),
  })
  .refine(
    ({ mode, mediaIds }) => (mode === 'single' ? mediaIds.length === 1 : mediaIds.length >= MIN_LIST_ITEM_COUNT),
    { error: `mode "single" requires 1 media id and mode "list" at least ${MIN_LIST_ITEM_COUNT}` },
  );
export type PlayRequest = z.infer<typeof playRequestSchema>;
