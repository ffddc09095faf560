import fc from 'fast-check';
import { canvasArbitrary, getEditsArbitrary } from '@/tests/support/editorArbitraries';
import type { LayerType } from '../layer';
import { createDefaultLayer, getDefaultScrollGeometry } from '../layerDefaults';
import { MAX_LAYER_COUNT } from '../limits';
import { programContentSchema } from '../program';
import {
  addLayer,
  duplicateLayer,
  findExceededLimit,
  toDesign,
  updateLayer,
  type Design,
  type LayerPatch,
} from './design';

const CANVAS = { canvasW: 640, canvasH: 360 };

/** Each layer's id is its type. */
function createDesign(...types: LayerType[]) {
  const layers = types.map((type) => createDefaultLayer(type, { id: type, z: 0, canvas: CANVAS, text: 'Sale' }));
  return layers.reduce<Design>(addLayer, { ...CANVAS, layers: [] });
}

const listIds = ({ layers }: Design) => layers.map(({ id }) => id);

function patchLayer(type: LayerType, ...patches: LayerPatch[]) {
  return patches.reduce((design, patch) => updateLayer(design, type, patch), createDesign(type)).layers[0];
}

test('after any edits, the design is a valid program whose z follows its layer order', () => {
  fc.assert(
    fc.property(canvasArbitrary, getEditsArbitrary(), (canvas, edits) => {
      const design = edits.reduce<Design>((current, edit) => edit(current), { ...canvas, layers: [] });
      const program = programContentSchema.parse({
        ...design,
        id: 'id',
        name: 'Name',
        updatedAt: '2027-01-01T00:00:00Z',
      });
      expect(toDesign({ ...program, layers: [...program.layers].reverse() })).toEqual(design);
    }),
  );
});

test('a new picture goes in front of other pictures and behind text', () => {
  expect(listIds(createDesign('video', 'text', 'image'))).toEqual(['video', 'image', 'text']);
});

test('a duplicate is directly in front of its original', () => {
  expect(listIds(duplicateLayer(createDesign('text', 'clock'), 'text', 'copy'))).toEqual(['text', 'copy', 'clock']);
});

test('a duplicate of a ticker on the bottom edge is shifted up, so that it shows', () => {
  const [original, copy] = duplicateLayer(createDesign('scroll'), 'scroll', 'copy').layers;
  expect(copy!.y).toBeLessThan(original!.y);
});

test('switching a clock to digital and back loses nothing', () => {
  const fields = { clockFace: 'dots', secondHandColor: '#123456', showSeconds: false } as const;
  expect(patchLayer('clock', fields, { clockStyle: 'digital' }, { clockStyle: 'analog' })).toEqual(
    patchLayer('clock', fields),
  );
});

describe('limits', () => {
  test.each([
    [MAX_LAYER_COUNT - 1, null],
    [MAX_LAYER_COUNT, 'layerCount'],
  ])('with %d layers, one more exceeds %s', (layerCount, expected) => {
    expect(findExceededLimit(createDesign(...Array(layerCount).fill('text')), 'text', null)).toBe(expected);
  });

  test.each([
    ['video', 1, 'videoLayerCount'],
    ['video', 2, null],
    ['video', null, null],
    ['image', 1, null],
  ] as const)('beside one video, a %s layer with maxVideoLayers %s exceeds %s', (type, maxVideoLayers, expected) => {
    expect(findExceededLimit(createDesign('video'), type, maxVideoLayers)).toBe(expected);
  });
});

describe('scrolling text', () => {
  test('typing right-to-left text into a new ticker turns it to the right path', () => {
    expect(patchLayer('scroll', { text: 'خصم 50% SALE' })).toMatchObject({ scrollPath: 'right' });
  });

  test('a path that the operator chose stays while typing', () => {
    const layer = patchLayer('scroll', { text: 'خصم' }, { scrollPath: 'left' }, { text: 'خصم 50%' });
    expect(layer).toMatchObject({ scrollPath: 'left' });
  });

  test('a new ticker grows to an area when it takes a closed path', () => {
    expect(patchLayer('scroll', { scrollPath: 'diamond' })).toMatchObject(
      getDefaultScrollGeometry('diamond', CANVAS).frame,
    );
  });

  test('going to a closed path and back restores the ticker', () => {
    expect(patchLayer('scroll', { scrollPath: 'diamond' }, { scrollPath: 'left' })).toEqual(patchLayer('scroll'));
  });

  test('a frame that the operator set stays when the path changes', () => {
    const frame = { x: 10, y: 20, w: 300, h: 100 };
    expect(patchLayer('scroll', frame, { scrollPath: 'diamond' })).toMatchObject(frame);
  });
});
