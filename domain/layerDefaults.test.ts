import fc from 'fast-check';
import { canvasArbitrary, LAYER_TYPES } from '@/tests/support/editorArbitraries';
import { clampFrame, getFrame } from './editor/frame';
import { layerSchema, SCROLL_PATHS } from './layer';
import { createDefaultLayer, getDefaultScrollGeometry } from './layerDefaults';

const OPTIONS = { id: 'layer', z: 0, canvas: { canvasW: 640, canvasH: 360 } };

test.each(LAYER_TYPES)('on any canvas, a default %s layer is valid and inside it', (type) => {
  fc.assert(
    fc.property(canvasArbitrary, fc.string(), (canvas, text) => {
      const layer = createDefaultLayer(type, { ...OPTIONS, canvas, text });
      expect(layerSchema.parse(layer)).toEqual(layer);
      expect(clampFrame(layer, canvas)).toEqual(getFrame(layer));
    }),
  );
});

test('on any canvas, the default frame of every scroll path is inside it', () => {
  fc.assert(
    fc.property(canvasArbitrary, fc.constantFrom(...SCROLL_PATHS), (canvas, path) => {
      const { frame } = getDefaultScrollGeometry(path, canvas);
      expect(clampFrame(frame, canvas)).toEqual(frame);
    }),
  );
});

test('on a strip, a ticker takes the whole canvas', () => {
  const layer = createDefaultLayer('scroll', { ...OPTIONS, canvas: { canvasW: 1024, canvasH: 64 } });
  expect(getFrame(layer)).toEqual({ x: 0, y: 0, w: 1024, h: 64 });
});

test('a new right-to-left ticker takes the right path', () => {
  expect(createDefaultLayer('scroll', { ...OPTIONS, text: 'خصم 50% SALE' }).scrollPath).toBe('right');
});
