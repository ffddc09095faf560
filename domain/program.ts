import { z } from 'zod';
import { isMediaLayer, layerSchema } from './layer';
import { MAX_LAYER_COUNT, MAX_PROGRAM_NAME_LENGTH } from './limits';

export const programNameSchema = z.string().trim().min(1).max(MAX_PROGRAM_NAME_LENGTH);

/** A program as it travels to a device: without `deviceId` and `syncState`. */
export const programContentSchema = z
  .object({
    id: z.string().min(1),
    name: programNameSchema,
    canvasW: z.int().positive(),
    canvasH: z.int().positive(),
    layers: z.array(layerSchema).max(MAX_LAYER_COUNT),
    updatedAt: z.iso.datetime(),
  })
  .refine(({ layers, canvasW, canvasH }) => layers.every(({ x, y, w, h }) => x + w <= canvasW && y + h <= canvasH), {
    error: 'a layer frame exceeds canvasW or canvasH',
  });
export type ProgramContent = z.infer<typeof programContentSchema>;

export type SyncState = 'local' | 'synced' | 'dirty';

export interface Program extends ProgramContent {
  /** `null` for a program made before any device is known. */
  deviceId: string | null;
  syncState: SyncState;
}

export type ProgramLayers = Pick<ProgramContent, 'layers'>;

export function countVideoLayers({ layers }: ProgramLayers): number {
  return layers.filter(({ type }) => type === 'video').length;
}

export function listProgramMediaIds({ layers }: ProgramLayers): string[] {
  return [...new Set(layers.filter(isMediaLayer).flatMap((layer) => layer.mediaIds))];
}
