import type { Page } from '@playwright/test';

interface Rectangle {
  color: string;
  width: number;
  height: number;
}

/** Returns a PNG of one colour, in the form that a file chooser takes. */
export async function createSolidImage(page: Page, name: string, rectangle: Rectangle) {
  const dataUrl = await page.evaluate(({ color, width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = color;
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL();
  }, rectangle);
  return { name, mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64') };
}

/** Measures what is lit along the two centre lines of a device page's screen, and reads the colour where they cross. */
export async function measureLitRectangle(devicePage: Page): Promise<Rectangle> {
  const screenshot = await devicePage.getByTestId('device-screen').screenshot();
  return devicePage.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.drawImage(image, 0, 0);

    const readColors = (x: number, y: number, columnCount: number, rowCount: number): string[] => {
      const { data } = context.getImageData(x, y, columnCount, rowCount);
      return Array.from({ length: data.length / 4 }, (_, index) => {
        const channels = [...data.slice(index * 4, index * 4 + 3)];
        return `#${channels.map((value) => (value > 127 ? 'f' : '0')).join('')}`;
      });
    };
    const countLit = (colors: string[]): number => colors.filter((color) => color !== '#000').length;
    return {
      color: readColors(width / 2, height / 2, 1, 1).join(),
      width: countLit(readColors(0, height / 2, width, 1)),
      height: countLit(readColors(width / 2, 0, 1, height)),
    };
  }, screenshot.toString('base64'));
}
