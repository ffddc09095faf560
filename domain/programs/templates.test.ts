import fc from 'fast-check';
import type { MediaItem } from '../media';
import { programContentSchema } from '../program';
import type { Resolution } from '../resolution';
import { MAX_CANVAS_SIDE_PX } from './newProgramForm';
import { findSendProblem } from './sendChecks';
import { createTemplateDesign, TEMPLATE_IDS, type TemplateId } from './templates';

const VIDEO: MediaItem = {
  id: 'v',
  deviceId: 'SN1',
  kind: 'video',
  name: 'v',
  bytes: 1,
  width: 1,
  height: 1,
  durationSec: 1,
};
const SIZE = { width: 640, height: 360 };

function createDesign(templateId: TemplateId, resolution: Resolution, media: MediaItem[] = []) {
  let idCount = 0;
  return createTemplateDesign(templateId, {
    resolution,
    media,
    getText: (key) => key,
    createId: () => `id-${++idCount}`,
  });
}

test.each(TEMPLATE_IDS)('%s is a valid program at any size', (templateId) => {
  const sideArbitrary = fc.oneof(fc.integer({ min: 64, max: 400 }), fc.integer({ min: 64, max: MAX_CANVAS_SIDE_PX }));
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, (width, height) => {
      const design = createDesign(templateId, { width, height });
      const program = { ...design, id: 'p', name: 'P', updatedAt: '2027-01-01T00:00:00.000Z' };
      expect(programContentSchema.safeParse(program).error).toBeUndefined();
    }),
  );
});

test.each(TEMPLATE_IDS)('%s can be sent to a device without media', (templateId) => {
  expect(findSendProblem(createDesign(templateId, SIZE), new Map(), 0)).toBeNull();
});

test('the storefront prefers a video of the device to an image', () => {
  const media = [{ ...VIDEO, id: 'i', kind: 'image' as const }, VIDEO];
  expect(createDesign('storefront', SIZE, media).layers[0]).toMatchObject({ type: 'video', mediaIds: ['v'] });
});

test('the ticker scrolls upward on a poster', () => {
  expect(createDesign('ticker', { width: 320, height: 1080 }).layers).toMatchObject([{ scrollPath: 'up' }]);
});
