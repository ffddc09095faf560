import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { MeasuredSpan } from '@/domain/text/spans';
import { getSpanBox, getSpanText, type TextAppearance } from './spanStyle';

interface SpanTextProps {
  span: MeasuredSpan;
  appearance: TextAppearance;
  /** The middle of the span's capital letters, in points within the parent. */
  centerX: number;
  centerY: number;
}

/** Draws one span on one line, at exactly the given size whatever the phone's text size setting. */
export function SpanText({ span, appearance, centerX, centerY }: SpanTextProps): ReactElement {
  const { style, transform } = getSpanBox(span, appearance);
  return (
    <Text allowFontScaling={false} style={[style, { left: centerX, top: centerY, transform }]}>
      {getSpanText(span)}
    </Text>
  );
}
