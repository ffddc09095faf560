import { z } from 'zod';
import { MAX_FILE_BYTES } from './limits';

const mediaFields = {
  name: z.string().min(1),
  bytes: z.int().positive().max(MAX_FILE_BYTES),
  width: z.int().positive(),
  height: z.int().positive(),
  durationSec: z.number().nonnegative().nullable(),
};

export const mediaItemSchema = z.object({
  id: z.string().min(1),
  deviceId: z.string(),
  kind: z.enum(['image', 'video']),
  ...mediaFields,
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

export const uploadMetadataSchema = z.object({
  mimeType: z.enum(['image/jpeg', 'image/png', 'video/mp4']),
  ...mediaFields,
});
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;
