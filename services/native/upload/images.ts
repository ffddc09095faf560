import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Resolution } from '@/domain/resolution';
import type { DecodedImage } from '@/services/uploadServices';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

async function renderImage(source: ImageSource, size?: Resolution): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The manipulator applies the EXIF orientation when it loads, and saves pixels only. */
export async function decodeImage(source: ImageSource): Promise<DecodedImage> {
  const image = await renderImage(source);
  return {
    width: image.width,
    height: image.height,
    encode: async ({ size, format, quality }) => {
      const resized = await renderImage(image, size);
      try {
        return (await resized.saveAsync({ format: SAVE_FORMATS[format], compress: quality })).uri;
      } finally {
        resized.release();
      }
    },
    // A 12-megapixel bitmap holds 48 MB of native memory, which a batch cannot leave to the garbage collector.
    release: () => image.release(),
  };
}
