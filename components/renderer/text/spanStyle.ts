import { PixelRatio, Platform, type TextStyle } from 'react-native';
import { layerFonts } from '@/constants/layerFonts';
import type { LayerFont } from '@/domain/layer';
import type { Span } from '@/domain/text/spans';

export interface Typeface {
  font: LayerFont;
  italic: boolean;
}

const RIGHT_TO_LEFT_MARK = '\u200f';

/** Android rounds a font size up to whole pixels; staying just below the integer keeps it from gaining one. */
export function toFontSize(physicalPixelCount: number): number {
  return (physicalPixelCount - 0.001) / PixelRatio.get();
}

/** The marks make punctuation at either end take the span's direction, and mirror its brackets. */
export function getSpanText({ text, level }: Span): string {
  return level % 2 === 1 ? `${RIGHT_TO_LEFT_MARK}${text}${RIGHT_TO_LEFT_MARK}` : text;
}

/** iOS does not slant a script that has no italic font. Android does, and ignores a skew transform. */
export function needsSkew({ isFallback }: Span, { italic }: Typeface): boolean {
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
