import { clampNumber } from './clampNumber';
import type { Frame, LayerOf, LayerType, ScrollPath } from './layer';
import { DEFAULT_IMAGE_DURATION_SEC } from './playRequest';
import type { ProgramContent } from './program';
import { isRightToLeft } from './text/direction';
import { LINE_HEIGHT_EM } from './text/lineLayout';

export type Canvas = Pick<ProgramContent, 'canvasW' | 'canvasH'>;

/** Text under this size is hard to read on an LED screen. */
const LEGIBLE_FONT_SIZE_PX = 12;
/** A canvas at least this many times as wide as it is high has room for a single row of layers. */
const STRIP_ASPECT_RATIO = 5;
/** Under this size a canvas has no pixels to spare for a margin. */
const SMALL_CANVAS_SIDE_PX = 128;
const MARGIN_RATIO = 0.05;
/** The width of a wide letter. It sizes text before any glyph is measured. */
const ESTIMATED_GLYPH_WIDTH_EM = 0.72;
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7ff]/g;

interface LayerOptions {
  id: string;
  z: number;
  canvas: Canvas;
  /** Replaces the type's default frame. The font size follows it. */
  frame?: Frame;
  /** For a text or scrolling text layer. */
  text?: string;
  /** For an image or video layer. */
  mediaIds?: string[];
}

function centerFrame({ canvasW, canvasH }: Canvas, width: number, height: number): Frame {
  const [w, h] = [Math.ceil(width), Math.ceil(height)];
  return { x: Math.floor((canvasW - w) / 2), y: Math.floor((canvasH - h) / 2), w, h };
}

function getDefaultFrame(type: LayerType, canvas: Canvas): Frame {
  const { canvasW, canvasH } = canvas;
  const isStrip = canvasW >= STRIP_ASPECT_RATIO * canvasH;
  const shortSide = Math.min(canvasW, canvasH);

  switch (type) {
    case 'image':
    case 'video':
      return centerFrame(canvas, canvasW, canvasH);
    case 'text':
      return isStrip
        ? centerFrame(canvas, canvasW / 2, canvasH)
        : centerFrame(canvas, canvasW * 0.8, clampNumber(shortSide * 0.4, 32, canvasH));
    case 'scroll': {
      const h = isStrip ? canvasH : clampNumber(Math.round(shortSide * 0.22), 24, canvasH);
      return { x: 0, y: canvasH - h, w: canvasW, h };
    }
    case 'clock': {
      const size = isStrip || shortSide < SMALL_CANVAS_SIDE_PX ? shortSide : Math.round(shortSide / 2);
      const margin = Math.min(Math.round(shortSide * MARGIN_RATIO), Math.floor((shortSide - size) / 2));
      const x = canvasW > canvasH ? canvasW - size - margin : Math.floor((canvasW - size) / 2);
      return { x, y: margin, w: size, h: size };
    }
  }
}

function getLineFontSize({ h }: Frame): number {
  return Math.max(1, Math.floor((h * 0.85) / LINE_HEIGHT_EM));
}

/** Returns a size at which `text` fits on one line of `frame`, unless that is too small to read. */
function getHeadlineFontSize(frame: Frame, text: string): number {
  const columnCount = text.length + (text.match(FULL_WIDTH_PATTERN)?.length ?? 0);
  const fittingSize = Math.floor(frame.w / ((columnCount + 1) * ESTIMATED_GLYPH_WIDTH_EM));
  return clampNumber(fittingSize, LEGIBLE_FONT_SIZE_PX, getLineFontSize(frame));
}

/** A ticker moves against its reading direction, so that its first word enters first. */
export function getDefaultScrollPath(text: string): ScrollPath {
  return isRightToLeft(text) ? 'right' : 'left';
}

/** Returns the default frame and font size of scrolling text: a band for a ticker, an area for any other path. */
export function getDefaultScrollGeometry(scrollPath: ScrollPath, canvas: Canvas): { frame: Frame; fontSize: number } {
  if (scrollPath === 'left' || scrollPath === 'right') {
    const frame = getDefaultFrame('scroll', canvas);
    return { frame, fontSize: getLineFontSize(frame) };
  }
  const { canvasW, canvasH } = canvas;
  const shortSide = Math.min(canvasW, canvasH);
  const margin = shortSide < SMALL_CANVAS_SIDE_PX ? 0 : Math.round(shortSide * MARGIN_RATIO);
  // On a wide canvas the area leaves the right side to a clock.
  const w = canvasW > canvasH ? Math.round(canvasW * 0.62) : canvasW - 2 * margin;
  const h = Math.min(canvasH - 2 * margin, Math.round(w * 1.25));
  const fontSize = Math.max(LEGIBLE_FONT_SIZE_PX, Math.round(Math.min(w, h) / 9));
  return { frame: { ...centerFrame(canvas, w, h), x: margin }, fontSize };
}

type LayerFactory<Type extends LayerType> = (
  base: Frame & { id: string; z: number },
  content: { text: string; mediaIds: string[] },
) => LayerOf<Type>;

const LAYER_FACTORIES: { [Type in LayerType]: LayerFactory<Type> } = {
  image: (base, { mediaIds }) => ({
    ...base,
    type: 'image',
    mediaIds,
    scale: 'fill',
    imageDurationSec: DEFAULT_IMAGE_DURATION_SEC,
  }),
  video: (base, { mediaIds }) => ({ ...base, type: 'video', mediaIds, scale: 'fill' }),
  text: (base, { text }) => ({
    ...base,
    type: 'text',
    text,
    font: 'inter',
    fontSize: getHeadlineFontSize(base, text),
    color: '#ffffff',
    backgroundColor: null,
    italic: false,
    align: 'center',
  }),
  scroll: (base, { text }) => ({
    ...base,
    type: 'scroll',
    text,
    font: 'barlow-condensed',
    fontSize: getLineFontSize(base),
    color: '#fde047',
    backgroundColor: null,
    italic: false,
    scrollPath: getDefaultScrollPath(text),
    speed: 4,
  }),
  clock: (base) => ({
    ...base,
    type: 'clock',
    clockStyle: 'analog',
    clockFace: 'numerals',
    font: 'inter',
    color: '#ffffff',
    backgroundColor: '#0f172a',
    secondHandColor: '#fb923c',
    showSeconds: true,
    hourFormat: '24',
    showDate: false,
  }),
};

/** Returns a layer of `type` whose frame and font size suit `canvas`. */
export function createDefaultLayer<Type extends LayerType>(type: Type, options: LayerOptions): LayerOf<Type> {
  const { id, z, canvas, frame = getDefaultFrame(type, canvas), text = '', mediaIds = [] } = options;
  return LAYER_FACTORIES[type]({ id, z, ...frame }, { text, mediaIds });
}
