import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { LayerFont } from '../layer';
import { getBidiLevels } from './direction';

/** Text of one direction and one typeface, which is measured and drawn as a whole. */
export interface Span {
  text: string;
  /** The Unicode embedding level. An odd level is right-to-left. */
  level: number;
  /** True when the layer's font lacks the script, so the system font draws it. */
  isFallback: boolean;
}

export interface MeasuredSpan extends Span {
  /** The advance width in em. */
  width: number;
}

/** Returns the advance width of `span` in em. */
export type MeasureSpan = (span: Span) => number;

/** Every space becomes a no-break space, which no platform collapses, trims or wraps at. */
const SPACE = '\u00a0';

/** Bounds the width of one native text view. */
const MAX_SPAN_LENGTH = 24;

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{Nd}]/u;
const LATIN_PATTERN = /^[\u0020-\u024f\u1e00-\u1eff]/;
const SCRIPT_PATTERNS: Record<LayerFont, RegExp> = {
  inter: /^[\u0020-\u052f\u1e00-\u1fff]/,
  'barlow-condensed': LATIN_PATTERN,
  'playfair-display': /^[\u0020-\u024f\u0400-\u04ff\u1e00-\u1eff]/,
  'lobster-two': LATIN_PATTERN,
  'space-mono': LATIN_PATTERN,
};

/** Arabic, Syriac, N'Ko, the Indic scripts and Mongolian, whose letters connect within a word. */
const JOINING_PATTERN = /^[\u0600-\u077f\u07c0-\u07ff\u0840-\u0dff\u1800-\u18af\ufb50-\ufdff\ufe70-\ufefc]/;
/** Han, kana and full-width forms: one em wide in every font, with a line break allowed on either side. */
const FULL_WIDTH_PATTERN = /^[\u3001\u3002\u3041-\u30ff\u3400-\u9fff\uff01-\uff60]$/;
const CLOSING_PUNCTUATION_PATTERN = /^[,.!?:;)、。，！？：；）」』》]/;

export function createLatinSpan(text: string): Span {
  return { text, level: 0, isFallback: false };
}

export function isSpace(span: Span): boolean {
  return span.text === SPACE;
}

export function isFullWidth(span: Span): boolean {
  return FULL_WIDTH_PATTERN.test(span.text);
}

export function hasSameStyle(first: Span, second: Span): boolean {
  return first.level === second.level && first.isFallback === second.isFallback;
}

/** Concatenates neighbouring spans of one style for which `canMerge` holds. */
export function mergeSpans(spans: Span[], canMerge: (previous: Span, next: Span) => boolean = () => true): Span[] {
  const mergedSpans: Span[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (
      previous &&
      previous.text.length < MAX_SPAN_LENGTH &&
      hasSameStyle(previous, span) &&
      canMerge(previous, span)
    ) {
      previous.text += span.text;
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

/** Returns no paragraph for blank text. */
export function splitParagraphs(text: string): string[] {
  const trimmedText = text.normalize('NFC').trim();
  return trimmedText === '' ? [] : trimmedText.split(/\r\n|[\n\r\u2028\u2029]/).map((paragraph) => paragraph.trim());
}

/** Splits one paragraph into clusters, the smallest spans that can be drawn apart: graphemes and joined words. */
export function splitClusters(paragraph: string, font: LayerFont): Span[] {
  const graphemes = [...splitGraphemes(paragraph.replace(/\s/g, SPACE))];
  const levels = getBidiLevels(graphemes);
  const spans = graphemes.map((text, index) => ({
    text,
    level: levels[index] ?? 0,
    isFallback:
      !SCRIPT_PATTERNS[font].test(text) && (FULL_WIDTH_PATTERN.test(text) || LETTER_OR_DIGIT_PATTERN.test(text)),
  }));
  if (!graphemes.some((text) => JOINING_PATTERN.test(text))) return spans;
  return mergeSpans(spans, (previous, next) => JOINING_PATTERN.test(previous.text) && JOINING_PATTERN.test(next.text));
}

function canBreakBetween(previous: Span, next: Span): boolean {
  if (isSpace(previous) || isSpace(next)) return true;
  if (CLOSING_PUNCTUATION_PATTERN.test(next.text)) return false;
  return isFullWidth(previous) || isFullWidth(next);
}

/** Groups clusters between line break opportunities. A space is a word of its own. */
export function groupWords(clusters: Span[]): Span[][] {
  const words: Span[][] = [];
  clusters.forEach((cluster, index) => {
    const previous = clusters[index - 1];
    if (previous && !canBreakBetween(previous, cluster)) words.at(-1)?.push(cluster);
    else words.push([cluster]);
  });
  return words;
}
