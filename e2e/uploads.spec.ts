import type { Locator } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import { SHOP_WINDOW, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import type { MediaItem } from '@/domain/media';
import { getFixturePath } from '@/tests/support/mediaFiles';
import { test as baseTest, expect } from './support/fixtures';
import { decodeImage, getPixel, pickFiles } from './support/uploads';

/** Not 16:9, so that a 16:9 video covers it only with Fill. */
const OUTPUT = { width: 480, height: 360 };

interface Fixtures {
  device: FakeDevice;
  /** Uploads sample files and resolves to their media items, in the same order. */
  uploadFixtures: <Names extends string[]>(...names: Names) => Promise<{ [Index in keyof Names]: MediaItem }>;
}

const test = baseTest.extend<Fixtures>({
  networkOptions: { profiles: [{ ...SHOP_WINDOW, resolution: OUTPUT, hasSampleContent: false }] },
  device: async ({ network }, provide) => provide(network.getDevice(SHOP_WINDOW_ID)),
  uploadFixtures: async ({ page, t, device }, provide) => {
    await provide(async (...names) => {
      await pickFiles(page, t, names.map(getFixturePath));
      await expect.poll(() => device.listMedia()).toHaveLength(names.length);
      return names.map((name) => device.listMedia().find((item) => item.name === name)) as never;
    });
  },
});

const getNaturalSize = (parent: Locator) =>
  parent.locator('img').evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);

test.beforeEach(async ({ connectToDevice, openTab }) => {
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('media');
});

test('acceptance 4: an uploaded MP4 played with single loop and fill loops full-screen, and Home names it', async ({
  page,
  uploadFixtures,
  openTab,
  openDevicePage,
}) => {
  const [{ id }] = await uploadFixtures('h264.mp4');

  await page.getByRole('button', { name: /^h264\.mp4, Video/ }).click();
  await page.getByRole('radio', { name: 'Single loop' }).click();
  await page.getByRole('radio', { name: /^Fill/ }).click();
  await page.getByRole('button', { name: 'Play now' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openTab('home');
  await expect(page.getByTestId('current-name')).toHaveText('h264.mp4');

  const deviceScreen = (await openDevicePage(SHOP_WINDOW_ID)).getByTestId('device-screen');
  const video = deviceScreen.getByTestId(`media-video-${id}`).locator('video');
  await expect(video).toHaveCSS('object-fit', 'cover');
  expect(await video.boundingBox()).toEqual(await deviceScreen.boundingBox());

  const getCurrentTime = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  const polling = { intervals: [100] };
  await expect.poll(getCurrentTime, polling).toBeGreaterThan(1.2);
  await expect.poll(getCurrentTime, polling).toBeLessThan(1);
  await expect.poll(getCurrentTime, polling).toBeGreaterThan(1.2);
});

test('each video gets its displayed size, its duration and an upright thumbnail', async ({
  page,
  device,
  uploadFixtures,
}) => {
  const landscape = { width: 320, height: 180 };
  const expectedSizes = [landscape, landscape, { width: 180, height: 320 }];

  const items = await uploadFixtures('h264.mp4', 'moov_at_end.mp4', 'portrait_rotated.mp4');

  expect(items).toMatchObject(expectedSizes.map((size) => ({ ...size, kind: 'video', durationSec: 2 })));
  const thumbnails = await Promise.all(items.map(({ id }) => decodeImage(page, device.readMediaFile(id, 'thumbnail'))));
  expect(thumbnails.map(({ width, height }) => ({ width, height }))).toEqual(expectedSizes);
});

test('a photo with EXIF orientation 6 is upright in its pixels, in the grid and on the screen', async ({
  page,
  device,
  uploadFixtures,
  openDevicePage,
}) => {
  const [item] = await uploadFixtures('portrait_exif6.jpg');
  await page.getByRole('button', { name: 'Play uploaded file portrait_exif6.jpg' }).click();

  expect(item).toMatchObject({ kind: 'image', width: 240, height: 320 });
  const storedBytes = device.readMediaFile(item.id);
  expect(storedBytes.includes('Exif')).toBe(false);
  const stored = await decodeImage(page, storedBytes);
  const original = await decodeImage(page, readFileSync(getFixturePath('portrait_exif6.jpg')));
  // Re-encoding shifts values slightly; a wrong rotation moves the white lettering onto the blue ground.
  const isMisplaced = (value: number, index: number) => Math.abs(value - original.pixels.readUInt8(index)) > 128;
  expect(stored.pixels.filter(isMisplaced)).toHaveLength(0);

  await expect
    .poll(() => getNaturalSize(page.getByRole('button', { name: /^portrait_exif6\.jpg, Image/ })))
    .toEqual([240, 320]);
  const devicePage = await openDevicePage(SHOP_WINDOW_ID);
  await expect.poll(() => getNaturalSize(devicePage.getByTestId(`media-image-${item.id}`))).toEqual([240, 320]);
});

test('a photo with a location reaches the box without its EXIF block', async ({ device, uploadFixtures }) => {
  expect(readFileSync(getFixturePath('with_location.jpg')).includes('Exif')).toBe(true);

  const [{ id }] = await uploadFixtures('with_location.jpg');

  expect(device.readMediaFile(id).includes('Exif')).toBe(false);
  expect(device.readMediaFile(id, 'thumbnail').includes('Exif')).toBe(false);
});

test('a transparent PNG shows the layer below it', async ({ page, device, uploadFixtures, openDevicePage }) => {
  const [{ id }] = await uploadFixtures('TRANSPARENT.PNG');
  const frame = { x: 0, y: 0, w: OUTPUT.width, h: OUTPUT.height };
  const textStyle = { font: 'inter', fontSize: 12, color: '#ffffff', italic: false, align: 'left' } as const;

  await device.createClient().previewProgram({
    id: 'layers',
    name: 'Layers',
    canvasW: OUTPUT.width,
    canvasH: OUTPUT.height,
    updatedAt: new Date().toISOString(),
    layers: [
      { id: 'below', type: 'text', ...frame, z: 0, ...textStyle, text: '', backgroundColor: '#ff0000' },
      { id: 'above', type: 'image', ...frame, z: 1, mediaIds: [id], scale: 'fill', imageDurationSec: 10 },
    ],
  });

  const deviceScreen = (await openDevicePage(SHOP_WINDOW_ID)).getByTestId('device-screen');
  await expect.poll(() => getNaturalSize(deviceScreen.getByTestId(`media-image-${id}`))).toEqual([200, 100]);
  expect(getPixel(await decodeImage(page, device.readMediaFile(id)), 0.5, 0.9)).toEqual([0, 0, 0, 0]);
  expect(getPixel(await decodeImage(page, await deviceScreen.screenshot()), 0.5, 0.9)).toEqual([255, 0, 0, 255]);
});

test('a 12-megapixel photo is stored with a long edge of 1920 px', async ({ page, t, device }) => {
  const photo = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(4000, 3000);
    canvas.getContext('2d');
    return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer());
  });

  await pickFiles(page, t, [{ name: 'large.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(photo) }]);

  await expect.poll(() => device.listMedia()).toMatchObject([{ width: 1920, height: 1440 }]);
  const [stored] = device.listMedia().map(({ id }) => device.readMediaFile(id).toString('base64'));
  await page.setContent(`<img src="data:image/jpeg;base64,${stored}">`);
  expect(await getNaturalSize(page.locator('body'))).toEqual([1920, 1440]);
});

test('each refused file names its cause, and the rest of the batch uploads', async ({ page, t, device }) => {
  const expectedRows = {
    'heic_named_jpeg.jpeg': /can’t convert this HEIC photo/,
    'hevc.mp4': /can’t play HEVC video.*Export it as an H\.264 MP4/,
    'quicktime_named_mp4.mp4': /This is a MOV file/,
    'empty.mp4': /This file is empty/,
    'text_named_png.png': /Not a JPEG, PNG or MP4 file/,
    'h264.mp4': /Uploaded/,
  };

  await pickFiles(page, t, Object.keys(expectedRows).map(getFixturePath));
  await page.getByRole('button', { name: 'Show all uploads: 5 failed · 1 done' }).click();

  await expect(page.getByTestId('upload-list-row')).toHaveText(Object.values(expectedRows));
  expect(device.listMedia()).toMatchObject([{ name: 'h264.mp4' }]);
});
