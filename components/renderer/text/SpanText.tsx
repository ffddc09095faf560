import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import { layerFonts } from '@/constants/layerFonts';
import type { Span } from '@/domain/text/spans';
import { getSpanFontStyle, getSpanText, needsSkew, toFontSize, type Typeface } from './spanStyle';

/** Smaller glyphs are hinted to whole pixels and lose their measured widths; larger ones need too large a texture. */
const MIN_RASTER_SIZE_PX = 24;
const MAX_RASTER_SIZE_PX = 384;

/** A text view clips its glyphs and wraps when it is full, so it is larger than the text on every side. */
const BOX_HEIGHT_EM = 1.8;
const BOX_WIDTH_RATIO = 1.1;
const BOX_EXTRA_WIDTH_EM = 1;

export interface TextAppearance extends Typeface {
  color: string;
  /** In points. */
  fontSize: number;
}

interface SpanTextProps {
  /** With its measured width in em. */
  span: Span & { width: number };
  appearance: TextAppearance;
  /** The middle of the span's capital letters, in points within the parent. */
  centerX: number;
  centerY: number;
}

/** Draws one span on one line, at exactly the given size whatever the phone's text size setting. */
export function SpanText({ span, appearance, centerX, centerY }: SpanTextProps): ReactElement {
  const sizePx = Math.ceil(appearance.fontSize * PixelRatio.get());
  const fontSize = toFontSize(Math.min(MAX_RASTER_SIZE_PX, Math.max(MIN_RASTER_SIZE_PX, sizePx)));
  const width = (span.width * BOX_WIDTH_RATIO + BOX_EXTRA_WIDTH_EM) * fontSize;
  const height = BOX_HEIGHT_EM * fontSize;
  const scale = appearance.fontSize / fontSize;
  const capitalOffset = span.isFallback ? 0 : layerFonts[appearance.font].capitalOffsetEm * appearance.fontSize;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        getSpanFontStyle(span, appearance),
        { left: centerX - width / 2, top: centerY - capitalOffset - height / 2, width, height },
        { fontSize, lineHeight: height, color: appearance.color },
        { transform: needsSkew(span, appearance) ? [{ scale }, { skewX: '-12deg' }] : [{ scale }] },
      ]}
    >
      {getSpanText(span)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', textAlign: 'center', includeFontPadding: false, userSelect: 'none' },
});
