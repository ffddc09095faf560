import { z } from 'zod';
import { MAX_LAYER_TEXT_LENGTH } from './limits';
import { imageDurationSchema, mediaIdsSchema, scaleModeSchema } from './playRequest';

export const LAYER_FONTS = ['inter', 'barlow-condensed', 'playfair-display', 'lobster-two', 'space-mono'] as const;
export type LayerFont = (typeof LAYER_FONTS)[number];

export const SCROLL_PATHS = ['left', 'right', 'up', 'down', 'ellipse', 'rectangle', 'triangle', 'diamond'] as const;
export type ScrollPath = (typeof SCROLL_PATHS)[number];

export const CLOCK_FACES = ['numerals', 'ticks', 'dots', 'minimal'] as const;
export type ClockFace = (typeof CLOCK_FACES)[number];

export const MIN_SCROLL_SPEED = 1;
export const MAX_SCROLL_SPEED = 10;

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

const frameSchema = z.object({
  x: z.int().nonnegative(),
  y: z.int().nonnegative(),
  w: z.int().positive(),
  h: z.int().positive(),
});
/** A rectangle in integer LED pixels. */
export type Frame = z.infer<typeof frameSchema>;

const baseLayerSchema = frameSchema.extend({ id: z.string().min(1), z: z.int() });

const mediaFields = { mediaIds: mediaIdsSchema, scale: scaleModeSchema };

const styleFields = { font: z.enum(LAYER_FONTS), color: colorSchema, backgroundColor: colorSchema.nullable() };

const textFields = {
  ...styleFields,
  text: z.string().max(MAX_LAYER_TEXT_LENGTH),
  fontSize: z.int().positive(),
  italic: z.boolean(),
};

export const layerSchema = z.discriminatedUnion('type', [
  baseLayerSchema.extend({ type: z.literal('image'), ...mediaFields, imageDurationSec: imageDurationSchema }),
  baseLayerSchema.extend({ type: z.literal('video'), ...mediaFields }),
  baseLayerSchema.extend({ type: z.literal('text'), ...textFields, align: z.enum(['left', 'center', 'right']) }),
  baseLayerSchema.extend({
    type: z.literal('scroll'),
    ...textFields,
    scrollPath: z.enum(SCROLL_PATHS),
    speed: z.int().min(MIN_SCROLL_SPEED).max(MAX_SCROLL_SPEED),
  }),
  // A clock carries the fields of both styles, so switching style and back loses nothing.
  baseLayerSchema.extend({
    type: z.literal('clock'),
    ...styleFields,
    clockStyle: z.enum(['digital', 'analog']),
    showSeconds: z.boolean(),
    clockFace: z.enum(CLOCK_FACES),
    secondHandColor: colorSchema,
    hourFormat: z.enum(['12', '24']),
    showDate: z.boolean(),
  }),
]);

export type Layer = z.infer<typeof layerSchema>;
export type LayerType = Layer['type'];
export type LayerOf<Type extends LayerType> = Extract<Layer, { type: Type }>;
export type MediaLayer = LayerOf<'image' | 'video'>;

export function isMediaLayer(layer: Layer): layer is MediaLayer {
  return layer.type === 'image' || layer.type === 'video';
}
