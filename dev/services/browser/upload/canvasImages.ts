import type { DecodedImage } from '@/services/uploadServices';
import { getBlob, storeBlob } from './blobFiles';

/** `createImageBitmap` applies the EXIF orientation, and a canvas encodes pixels only, as on a phone. */
async function decodeImage(source: ImageBitmapSource): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(source);
  return {
    width: bitmap.width,
    height: bitmap.height,
    encode: async ({ size: { width, height }, format, quality }) => {
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0, width, height);
      return storeBlob(await canvas.convertToBlob({ type: `image/${format}`, quality }));
    },
    release: () => bitmap.close(),
  };
}

export async function decodePhoto(uri: string): Promise<DecodedImage> {
  return decodeImage(getBlob(uri));
}

export async function decodeVideoFrame(uri: string, timeSec: number): Promise<DecodedImage> {
  const video = document.createElement('video');
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = timeSec);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`video ${uri} did not load: ${video.error?.message}`));
      video.src = uri;
    });
    return await decodeImage(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
