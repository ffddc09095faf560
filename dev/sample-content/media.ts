import path from 'node:path';
import type { MediaVariant } from '@/api/deviceClient';
import type { UploadMetadata } from '@/domain/media';

export interface SampleMedia extends Omit<UploadMetadata, 'bytes'> {
  id: string;
}

const VIDEO = { mimeType: 'video/mp4', width: 960, height: 540 } as const;
const IMAGE = { width: 960, height: 540, durationSec: null };

export const SAMPLE_MEDIA: SampleMedia[] = [
  { ...VIDEO, id: 'sunset-loop', name: 'Sunset loop.mp4', durationSec: 12 },
  { ...IMAGE, id: 'sale', name: 'Sale.png', mimeType: 'image/png' },
  { ...VIDEO, id: 'waves', name: 'Waves.mp4', durationSec: 8 },
  { ...IMAGE, id: 'coffee', name: 'Coffee.jpg', mimeType: 'image/jpeg' },
  { ...IMAGE, id: 'lunch', name: 'Lunch.png', mimeType: 'image/png' },
  { ...IMAGE, id: 'open', name: 'Open.jpg', mimeType: 'image/jpeg' },
];

export function getSampleFilePath({ id, name }: SampleMedia, variant: MediaVariant): string {
  return variant === 'file'
    ? path.join(__dirname, 'media', `${id}${path.extname(name)}`)
    : path.join(__dirname, 'thumbnails', `${id}.jpg`);
}
