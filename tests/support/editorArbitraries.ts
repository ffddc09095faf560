import fc from 'fast-check';
import { addLayer, duplicateLayer, removeLayer, reorderLayers, updateLayer, type Design } from '@/domain/editor/design';
import { CLOCK_FACES, LAYER_FONTS, SCROLL_PATHS, type Layer, type LayerType } from '@/domain/layer';
import { createDefaultLayer, type Canvas } from '@/domain/layerDefaults';
import { MAX_LAYER_COUNT } from '@/domain/limits';

export const LAYER_TYPES: LayerType[] = ['image', 'video', 'text', 'scroll', 'clock'];

const side = fc.integer({ min: 64, max: 4096 });
export const canvasArbitrary = fc.record({ canvasW: side, canvasH: side }, { noNullPrototype: true });

export function getFrameArbitrary({ canvasW, canvasH }: Canvas) {
  const getExtent = (length: number) =>
    fc.nat(length - 1).chain((start) => fc.tuple(fc.constant(start), fc.integer({ min: 1, max: length - start })));
  return fc.tuple(getExtent(canvasW), getExtent(canvasH)).map(([[x, w], [y, h]]) => ({ x, y, w, h }));
}

const coordinate = fc.double({ min: -5000, max: 5000, noNaN: true });
/** Fractional, negative and oversized values included. */
export const looseFrameArbitrary = fc.record(
  { x: coordinate, y: coordinate, w: coordinate, h: coordinate },
  { noNullPrototype: true },
);

const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

const fieldsArbitrary = fc.record({
  text: fc.string({ unit: 'grapheme' }),
  font: fc.constantFrom(...LAYER_FONTS),
  fontSize: fc.integer({ min: 6, max: 400 }),
  color,
  backgroundColor: fc.option(color),
  secondHandColor: color,
  italic: fc.boolean(),
  align: fc.constantFrom('left', 'center', 'right'),
  scrollPath: fc.constantFrom(...SCROLL_PATHS),
  speed: fc.integer({ min: 1, max: 10 }),
  clockStyle: fc.constantFrom('analog', 'digital'),
  clockFace: fc.constantFrom(...CLOCK_FACES),
  hourFormat: fc.constantFrom('12', '24'),
  showSeconds: fc.boolean(),
  showDate: fc.boolean(),
  scale: fc.constantFrom('fit', 'fill'),
  imageDurationSec: fc.integer({ min: 1, max: 3600 }),
});

type Edit = (design: Design) => Design;

function editLayerAt(index: number, edit: (design: Design, layer: Layer) => Design): Edit {
  return (design) => {
    const layer = design.layers[index % design.layers.length];
    return layer ? edit(design, layer) : design;
  };
}

function pickOwnFields(layer: Layer, fields: object) {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => name in layer));
}

let layerCount = 0;
const createLayerId = () => `layer-${++layerCount}`;

/** Anything that the editor can do to a design, with layers of `types`. */
export function getEditsArbitrary(types = LAYER_TYPES): fc.Arbitrary<Edit[]> {
  const add = fc.constantFrom(...types).map(
    (type): Edit =>
      (design) =>
        addLayer(design, createDefaultLayer(type, { id: createLayerId(), z: 0, canvas: design, text: 'Sale' })),
  );
  const setFields = fc
    .tuple(fc.nat(), fieldsArbitrary)
    .map(([index, fields]) =>
      editLayerAt(index, (design, layer) => updateLayer(design, layer.id, pickOwnFields(layer, fields))),
    );
  const setFrame = fc
    .tuple(fc.nat(), looseFrameArbitrary)
    .map(([index, frame]) => editLayerAt(index, (design, { id }) => updateLayer(design, id, frame)));
  const duplicate = fc
    .nat()
    .map((index) => editLayerAt(index, (design, { id }) => duplicateLayer(design, id, createLayerId())));
  const remove = fc.nat().map((index) => editLayerAt(index, (design, { id }) => removeLayer(design, id)));
  const reverse = fc.constant<Edit>((design) => reorderLayers(design, design.layers.map(({ id }) => id).reverse()));

  return fc.array(fc.oneof(add, add, setFields, setFields, setFrame, duplicate, remove, reverse), {
    maxLength: MAX_LAYER_COUNT - 8,
    size: 'max',
  });
}
