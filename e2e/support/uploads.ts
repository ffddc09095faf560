import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Presses Upload on the Media tab and answers the file chooser. */
export async function pickFiles(
  page: Page,
  t: TFunction,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('media.upload'), exact: true }).click();
  await (await fileChooser).setFiles(files);
}

interface DecodedImage {
  width: number;
  height: number;
  /** RGBA, row by row. */
  pixels: Buffer;
}

/** Decodes an image file in the browser, which applies its EXIF orientation. */
export async function decodeImage(page: Page, bytes: Buffer): Promise<DecodedImage> {
  const { pixels, ...size } = await page.evaluate(async (fileBytes) => {
    const bitmap = await createImageBitmap(new Blob([fileBytes]));
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.drawImage(bitmap, 0, 0);
    return { width, height, pixels: new Uint8Array(context.getImageData(0, 0, width, height).data) };
  }, new Uint8Array(bytes));
  return { ...size, pixels: Buffer.from(pixels) };
}

/** Returns the RGBA values at a position given as fractions of the width and the height. */
export function getPixel({ width, height, pixels }: DecodedImage, xFraction: number, yFraction: number): number[] {
  const offset = (Math.floor(height * yFraction) * width + Math.floor(width * xFraction)) * 4;
  return [...pixels.subarray(offset, offset + 4)];
}
