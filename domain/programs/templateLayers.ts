import type { Frame, Layer, LayerFont, LayerOf } from '../layer';
import { createDefaultLayer, type Canvas } from '../layerDefaults';
import type { MediaItem } from '../media';
import { centerSquare, estimateWidthEm, fitFontSize } from './templateLayout';

/** Generous averages, for capitals in Barlow Condensed and for mixed case in Lobster Two. */
const GLYPH_WIDTHS_EM = { 'barlow-condensed': 0.54, 'lobster-two': 0.56 } satisfies Partial<Record<LayerFont, number>>;

const BORDER_FONT_RATIO = 0.11;
const MAX_BORDER_REPEAT_COUNT = 30;

type TextStyle = Partial<Pick<LayerOf<'text'>, 'color' | 'backgroundColor'>> & { font: keyof typeof GLYPH_WIDTHS_EM };

export interface TemplateLayers {
  createMedia: (frame: Frame, item: MediaItem) => Layer;
  /** Sized to fill `frame`. In a frame that is higher than wide, each word takes its own line. */
  createHeadline: (frame: Frame, text: string, style: TextStyle) => Layer;
  createScroll: (frame: Frame, text: string, overrides?: Partial<LayerOf<'scroll'>>) => Layer;
  /** Scrolls upward, as large as its longest word allows. */
  createCredits: (frame: Frame, text: string) => Layer;
  /** Circles the edge of `frame`, with `text` repeated until it fills the path. */
  createBorder: (frame: Frame, text: string, color: string) => Layer;
  createAnalogClock: (frame: Frame) => Layer;
  createDigitalClock: (frame: Frame) => Layer;
}

/** The building blocks of the templates. The caller assigns each layer's `id` and `z`. */
export function createTemplateLayers(canvas: Canvas): TemplateLayers {
  const base = { id: '', z: 0, canvas };
  const createScroll: TemplateLayers['createScroll'] = (frame, text, overrides) => ({
    ...createDefaultLayer('scroll', { ...base, frame, text }),
    ...overrides,
  });

  return {
    createMedia: (frame, { kind, id }) => createDefaultLayer(kind, { ...base, frame, mediaIds: [id] }),
    createHeadline: (frame, text, style) => ({
      ...createDefaultLayer('text', { ...base, frame, text }),
      ...style,
      fontSize: fitFontSize(frame, frame.h > frame.w ? text.split(' ') : [text], GLYPH_WIDTHS_EM[style.font]),
    }),
    createScroll,
    createCredits: (frame, text) => {
      const fontSize = fitFontSize(frame, text.split(' '), GLYPH_WIDTHS_EM['barlow-condensed']);
      // Text without spaces wraps at any character.
      return createScroll(frame, text, { scrollPath: 'up', fontSize: Math.max(fontSize, Math.floor(frame.w / 5)) });
    },
    createBorder: (frame, text, color) => {
      const fontSize = Math.round(Math.min(frame.w, frame.h) * BORDER_FONT_RATIO);
      const phrase = `${text} ·`;
      const perimeterEm = (2 * (frame.w + frame.h)) / fontSize;
      const repeatCount = Math.round(perimeterEm / estimateWidthEm(phrase, GLYPH_WIDTHS_EM['barlow-condensed']));
      const repeatedText = Array.from({ length: Math.min(repeatCount, MAX_BORDER_REPEAT_COUNT) }, () => phrase).join(
        ' ',
      );
      return createScroll(frame, repeatedText, {
        color,
        fontSize,
        scrollPath: frame.w > frame.h ? 'ellipse' : 'rectangle',
      });
    },
    createAnalogClock: (frame) => createDefaultLayer('clock', { ...base, frame: centerSquare(frame) }),
    createDigitalClock: (frame) => ({
      ...createDefaultLayer('clock', { ...base, frame }),
      clockStyle: 'digital',
      font: 'barlow-condensed',
      color: '#67e8f9',
      backgroundColor: null,
      showSeconds: false,
    }),
  };
}
