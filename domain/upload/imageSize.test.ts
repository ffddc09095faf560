import fc from 'fast-check';
import { getPhotoUploadSize, getThumbnailSize } from './imageSize';

const toSize = (text: string) => {
  const [width, height] = text.split('×').map(Number);
  return { width: width!, height: height! };
};
const edges = fc.integer({ min: 1, max: 16_000 });
const sizes = fc.record({ width: edges, height: edges });

test.each([
  ['4032×3024', '640×360', '1920×1440'],
  ['3024×4032', '1920×1080', '1920×2560'],
  ['4032×3024', '3840×540', '3840×2880'],
  ['12000×3000', '1920×1080', '4320×1080'],
  ['800×600', '1920×1080', '800×600'],
])('a %s photo for a %s output is sent at %s', (photo, output, expected) => {
  expect(getPhotoUploadSize(toSize(photo), toSize(output))).toEqual(toSize(expected));
});

test('a photo is never enlarged', () => {
  fc.assert(
    fc.property(sizes, sizes, (photo, output) => {
      const { width, height } = getPhotoUploadSize(photo, output);
      return width <= photo.width && height <= photo.height;
    }),
  );
});

test('a photo covers the output and keeps a 1920 px edge, as far as the original does', () => {
  fc.assert(
    fc.property(sizes, sizes, (photo, output) => {
      const { width, height } = getPhotoUploadSize(photo, output);
      expect(width).toBeGreaterThanOrEqual(Math.min(output.width, photo.width));
      expect(height).toBeGreaterThanOrEqual(Math.min(output.height, photo.height));
      expect(Math.max(width, height)).toBeGreaterThanOrEqual(Math.min(1920, Math.max(photo.width, photo.height)));
    }),
  );
});

test('a thumbnail has edges from 1 to 480 px', () => {
  fc.assert(fc.property(sizes, (size) => Object.values(getThumbnailSize(size)).every((px) => px >= 1 && px <= 480)));
});
