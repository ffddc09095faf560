import type { LayerFont } from '../layer';
import { toVisualOrder } from './direction';
import {
  groupWords,
  hasSameStyle,
  isSpace,
  type MeasuredSpan,
  type MeasureSpan,
  mergeSpans,
  type Span,
  splitClusters,
  splitParagraphs,
} from './spans';

/** The distance between lines, in em. It holds the accents and descenders of every layer font. */
export const LINE_HEIGHT_EM = 1.25;

/** Kept free at both ends of a line, in em, for the overhang of italic letters. */
export const SIDE_MARGIN_EM = 0.15;

/** A phone rasterizes a text view into one texture, and draws nothing when that is too wide. */
const MAX_RUN_WIDTH_EM = 24;

/** A span and its position on a line, in em. */
export interface TextRun extends MeasuredSpan {
  left: number;
}

interface TextLine {
  runs: TextRun[];
  width: number;
}

/** Positions `spans`, given in reading order, from left to right. */
export function positionSpans(spans: Span[], measure: MeasureSpan): TextLine {
  let width = 0;
  const runs = toVisualOrder(spans).map((span) => {
    const run = { ...span, left: width, width: measure(span) };
    width += run.width;
    return run;
  });
  return { runs, width };
}

function trimTrailingSpaces(spans: Span[]): Span[] {
  return spans.slice(0, spans.map(isSpace).lastIndexOf(false) + 1);
}

/** Positions `spans` and joins them into as few runs as the platform can draw in the same order and at the same widths. */
export function layOutLine(spans: Span[], measure: MeasureSpan): TextLine {
  const runs: TextRun[] = [];
  let spaces = '';
  for (const span of positionSpans(trimTrailingSpaces(spans), measure).runs) {
    if (isSpace(span)) {
      spaces += span.text;
      continue;
    }
    const run = runs.at(-1);
    const right = span.left + span.width;
    const isLeftToRight = span.level % 2 === 0;
    // A space is measured in the layer's font, so it cannot be drawn in the system font.
    const keepsWidth = spaces === '' || !span.isFallback;
    if (run && hasSameStyle(run, span) && isLeftToRight && keepsWidth && right - run.left <= MAX_RUN_WIDTH_EM) {
      run.text += spaces + span.text;
      run.width = right - run.left;
    } else {
      runs.push(span);
    }
    spaces = '';
  }
  return { runs, width: Math.max(0, ...runs.map((run) => run.left + run.width)) };
}

function measureSpans(spans: Span[], measure: MeasureSpan): number {
  return spans.reduce((width, span) => width + measure(span), 0);
}

function wrapParagraph(clusters: Span[], maxWidth: number, measure: MeasureSpan): Span[][] {
  const lines: Span[][] = [[]];
  let lineWidth = 0;

  function breakLineBefore(width: number): void {
    if (lineWidth === 0 || lineWidth + width <= maxWidth) return;
    lines.push([]);
    lineWidth = 0;
  }

  for (const word of groupWords(clusters)) {
    const wordSpans = mergeSpans(word);
    const wordWidth = measureSpans(wordSpans, measure);
    if (!word.every(isSpace)) breakLineBefore(wordWidth);
    // A word wider than a line continues on the next, cluster by cluster.
    const isTooWide = wordWidth > maxWidth;
    for (const span of isTooWide ? word : wordSpans) {
      if (isTooWide && !isSpace(span)) breakLineBefore(measure(span));
      lines.at(-1)?.push(span);
      lineWidth += measure(span);
    }
  }
  return lines;
}

/** Wraps `text` at `maxWidth` em. Only a line that holds a single wider cluster exceeds it. */
export function wrapText(text: string, font: LayerFont, maxWidth: number, measure: MeasureSpan): TextLine[] {
  return splitParagraphs(text)
    .flatMap((paragraph) => wrapParagraph(splitClusters(paragraph, font), maxWidth, measure))
    .map((spans) => layOutLine(spans, measure));
}
