import type { Frame } from '../layer';
import { LINE_HEIGHT_EM, SIDE_MARGIN_EM } from '../text/lineLayout';

const STRIP_ASPECT_RATIO = 3.5;
/** Below this size a canvas has room for two layers at most. */
const TINY_SIDE_PX = 128;
const WIDE_GLYPH_PATTERN = /[%\u2e80-\ud7ff]/g;
const WIDE_GLYPH_WIDTH_EM = 1.05;

export type CanvasShape = 'strip' | 'tiny' | 'portrait' | 'landscape';

export function getCanvasShape({ w, h }: Frame): CanvasShape {
  if (w >= STRIP_ASPECT_RATIO * h) return 'strip';
  if (Math.max(w, h) < TINY_SIDE_PX) return 'tiny';
  return w > h ? 'landscape' : 'portrait';
}

/** Returns the top `height` pixels of `frame`, and the rest. */
export function splitRows(frame: Frame, height: number): [Frame, Frame] {
  const h = Math.round(height);
  return [
    { ...frame, h },
    { ...frame, y: frame.y + h, h: frame.h - h },
  ];
}

/** Returns the left `width` pixels of `frame`, and the rest. */
export function splitColumns(frame: Frame, width: number): [Frame, Frame] {
  const w = Math.round(width);
  return [
    { ...frame, w },
    { ...frame, x: frame.x + w, w: frame.w - w },
  ];
}

export function centerInFrame(frame: Frame, width: number, height: number): Frame {
  const [w, h] = [Math.min(Math.round(width), frame.w), Math.min(Math.round(height), frame.h)];
  return { x: frame.x + Math.floor((frame.w - w) / 2), y: frame.y + Math.floor((frame.h - h) / 2), w, h };
}

/** The largest centred square that leaves a margin inside `frame`. */
export function centerSquare(frame: Frame): Frame {
  const side = Math.min(frame.w, frame.h) * 0.9;
  return centerInFrame(frame, side, side);
}

/** For a font whose letters average `glyphWidthEm`. Templates are laid out before any glyph is measured. */
export function estimateWidthEm(text: string, glyphWidthEm: number): number {
  const wideCount = text.match(WIDE_GLYPH_PATTERN)?.length ?? 0;
  return wideCount * WIDE_GLYPH_WIDTH_EM + (text.length - wideCount) * glyphWidthEm;
}

/** The largest font size at which `lines` fit `frame`. */
export function fitFontSize({ w, h }: Frame, lines: string[], glyphWidthEm: number): number {
  const widthEm = Math.max(...lines.map((line) => estimateWidthEm(line, glyphWidthEm))) + 2 * SIDE_MARGIN_EM;
  return Math.max(1, Math.floor(Math.min(w / widthEm, h / (lines.length * LINE_HEIGHT_EM))));
}
