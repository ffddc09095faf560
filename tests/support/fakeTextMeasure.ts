import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Span } from '@/domain/text/spans';

const WIDTHS_EM: Record<string, number> = { '\u00a0': 0.25, i: 0.25, '1': 0.4, ':': 0.3, W: 1, '👨‍👩‍👧': 1.25 };

/** A proportional font without kerning, in which most graphemes are half an em wide. */
export function measureFakeText({ text }: Pick<Span, 'text'>): number {
  return [...splitGraphemes(text)].reduce((width, grapheme) => width + (WIDTHS_EM[grapheme] ?? 0.5), 0);
}
