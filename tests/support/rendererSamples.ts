import type { Frame, Layer, LayerOf } from '@/domain/layer';
import type { ProgramContent } from '@/domain/program';

export const SAMPLE_TEXTS = {
  plain: 'WELCOME TO OUR NEW SHOP',
  mixedScripts: '25°C 欢迎 👨‍👩‍👧 e\u0301',
  rightToLeft: 'خصم 50% SALE',
  markup: '<b>50%</b> & {{name}}',
  oneCharacter: 'W',
  longest: createLongText(2000),
  lineBreaks: 'Émigré jazz\n\nquiz night\r\nÅ 8 pm',
  spacesOnly: '    ',
};

/** Returns exactly `length` characters of numbered sentences, so that no stretch of the text repeats. */
export function createLongText(length: number): string {
  const sentences = Array.from({ length: length / 20 }, (_, index) => `Offer ${index + 1}: buy two, get a big jug.`);
  return sentences.join(' ').slice(0, length);
}

const BASE_FIELDS = { id: 'layer', x: 0, y: 0, w: 320, h: 180, z: 0 };
const STYLE_FIELDS = { font: 'inter', color: '#fde047', backgroundColor: null } as const;
const TEXT_FIELDS = { ...STYLE_FIELDS, text: SAMPLE_TEXTS.plain, fontSize: 24, italic: false };

export function createScrollLayer(fields: Partial<LayerOf<'scroll'>> = {}): LayerOf<'scroll'> {
  return { ...BASE_FIELDS, ...TEXT_FIELDS, type: 'scroll', scrollPath: 'left', speed: 4, ...fields };
}

export function createTextLayer(fields: Partial<LayerOf<'text'>> = {}): LayerOf<'text'> {
  return { ...BASE_FIELDS, ...TEXT_FIELDS, type: 'text', align: 'center', ...fields };
}

export function createImageLayer(fields: Partial<LayerOf<'image'>> = {}): LayerOf<'image'> {
  return { ...BASE_FIELDS, type: 'image', mediaIds: [], scale: 'fill', imageDurationSec: 5, ...fields };
}

export function createVideoLayer(fields: Partial<LayerOf<'video'>> = {}): LayerOf<'video'> {
  return { ...BASE_FIELDS, type: 'video', mediaIds: [], scale: 'fill', ...fields };
}

export function createClockLayer(fields: Partial<LayerOf<'clock'>> = {}): LayerOf<'clock'> {
  return {
    ...BASE_FIELDS,
    ...STYLE_FIELDS,
    type: 'clock',
    color: '#ffffff',
    clockStyle: 'analog',
    clockFace: 'numerals',
    secondHandColor: '#f59e0b',
    showSeconds: true,
    hourFormat: '24',
    showDate: false,
    ...fields,
  };
}

/** Returns a program whose canvas is the bounding box of `layers`, stacked in array order. */
export function createProgram(layers: Layer[]): ProgramContent {
  return {
    id: 'sample',
    name: 'Sample',
    canvasW: Math.max(...layers.map(({ x, w }) => x + w)),
    canvasH: Math.max(...layers.map(({ y, h }) => y + h)),
    layers: layers.map((layer, index) => ({ ...layer, id: `layer-${index}`, z: index })),
    updatedAt: '2027-01-01T00:00:00.000Z',
  };
}

/** Gives each layer one cell of a grid, in rows of `columnCount`, with a 4 px gap. */
export function arrangeInGrid(layers: Layer[], columnCount: number, { w, h }: Pick<Frame, 'w' | 'h'>): Layer[] {
  return layers.map((layer, index) => ({
    ...layer,
    x: (index % columnCount) * w,
    y: Math.floor(index / columnCount) * h,
    w: w - 4,
    h: h - 4,
  }));
}
