import { PixelRatio, Platform, type TextStyle } from 'react-native';
import { layerFonts } from '@/constants/layerFonts';
import type { LayerFont } from '@/domain/layer';
import type { MeasuredSpan, Span } from '@/domain/text/spans';

export interface Typeface {
  font: LayerFont;
  italic: boolean;
}

export interface TextAppearance extends Typeface {
  color: string;
  /** In points. */
  fontSize: number;
}

export type SpanTransform = ({ scale: number } | { skewX: string })[];

const RIGHT_TO_LEFT_MARK = '\u200f';

/** Smaller glyphs are hinted to whole pixels and lose their measured widths; larger ones need too large a texture. */
const MIN_RASTER_SIZE_PX = 24;
const MAX_RASTER_SIZE_PX = 384;
/** A size error below this ratio is invisible, and not worth a transform. */
const SCALE_TOLERANCE = 0.008;

/** A text view clips its glyphs and wraps when it is full, so it is larger than the text on every side. */
const BOX_LINE_HEIGHT_EM = 1.8;
const BOX_WIDTH_RATIO = 1.1;
const BOX_EXTRA_WIDTH_EM = 1;

/** Android rounds a font size up to whole pixels; staying just below the integer keeps it from gaining one. */
export function toFontSize(physicalPixelCount: number): number {
  return (physicalPixelCount - 0.001) / PixelRatio.get();
}

/** The marks make punctuation at either end take the span's direction, and mirror its brackets. */
export function getSpanText({ text, level }: Span): string {
  return level % 2 === 1 ? `${RIGHT_TO_LEFT_MARK}${text}${RIGHT_TO_LEFT_MARK}` : text;
}

/** iOS does not slant a script that has no italic font. Android does, and ignores a skew transform. */
function needsSkew({ isFallback }: Span, { italic }: Typeface): boolean {
  return isFallback && italic && Platform.OS === 'ios';
}

export function getSpanFontStyle(span: Span, typeface: Typeface): TextStyle {
  if (span.isFallback) {
    return { fontWeight: 'bold', fontStyle: typeface.italic && !needsSkew(span, typeface) ? 'italic' : 'normal' };
  }
  const { regularFamily, italicFamily } = layerFonts[typeface.font];
  // Playfair Display's default digits vary in height, which reads badly in prices and times.
  return { fontFamily: typeface.italic ? italicFamily : regularFamily, fontVariant: ['lining-nums'] };
}

/**
 * Returns the style of a text view whose capital letters are centred on its `left` and `top`. The view is drawn at a
 * whole number of physical pixels, and `transform` brings it to `appearance.fontSize`.
 */
export function getSpanBox(
  span: MeasuredSpan,
  appearance: TextAppearance,
): { style: TextStyle; transform: SpanTransform } {
  const sizePx = Math.round(appearance.fontSize * PixelRatio.get());
  const fontSize = toFontSize(Math.min(MAX_RASTER_SIZE_PX, Math.max(MIN_RASTER_SIZE_PX, sizePx)));
  const capitalOffsetEm = span.isFallback ? 0 : layerFonts[appearance.font].capitalOffsetEm;
  const width = (span.width * BOX_WIDTH_RATIO + BOX_EXTRA_WIDTH_EM) * fontSize;
  const height = (BOX_LINE_HEIGHT_EM + 2 * capitalOffsetEm) * fontSize;

  const scale = appearance.fontSize / fontSize;
  const transform: SpanTransform = Math.abs(scale - 1) > SCALE_TOLERANCE ? [{ scale }] : [];
  if (needsSkew(span, appearance)) transform.push({ skewX: '-12deg' });

  const style: TextStyle = {
    ...getSpanFontStyle(span, appearance),
    position: 'absolute',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
    color: appearance.color,
    fontSize,
    lineHeight: BOX_LINE_HEIGHT_EM * fontSize,
    includeFontPadding: false,
    textAlign: 'center',
  };
  return { style, transform };
}
