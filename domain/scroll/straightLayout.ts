import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { isRightToLeft } from '../text/direction';
import { layOutLine, LINE_HEIGHT_EM, SIDE_MARGIN_EM, wrapText } from '../text/lineLayout';
import { groupWords, type MeasureSpan, mergeSpans } from '../text/spans';
import {
  getTextStart,
  joinParagraphs,
  REPEAT_GAP_EM,
  type ScrollItem,
  type ScrollText,
  splitSingleLine,
  toRunItem,
  type TrackLayout,
} from './scrollItems';

/** Narrower than the narrowest letter or space of the layer fonts. */
const MIN_GRAPHEME_WIDTH_EM = 0.15;

/**
 * Text enters again as it leaves, so the layer is never blank. An item has one position at a time, so a short text
 * needs a second copy for the moment when it is at both ends of the window.
 */
function repeatItems(
  items: ScrollItem[],
  textLength: number,
  windowLength: number,
): { items: ScrollItem[]; period: number } {
  const spacing = Math.max(textLength + REPEAT_GAP_EM, windowLength);
  const maxItemLength = Math.max(0, ...items.map((item) => item.length));
  if (spacing >= windowLength + maxItemLength) return { items, period: spacing };
  return {
    items: [...items, ...items.map((item) => ({ ...item, center: item.center + spacing }))],
    period: 2 * spacing,
  };
}

function getHorizontalFontSize({ fontSize, h }: ScrollText): number {
  return Math.min(fontSize, h / LINE_HEIGHT_EM);
}

/** Returns enough of the start of a horizontal layer's text to fill its frame. A still picture shows no more. */
export function getLeadingText(layer: ScrollText): string {
  const maxGraphemeCount = (layer.w / getHorizontalFontSize(layer) + REPEAT_GAP_EM) / MIN_GRAPHEME_WIDTH_EM;
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(joinParagraphs(layer.text))) {
    if (graphemes.length > maxGraphemeCount) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

export function layOutHorizontal(layer: ScrollText, measure: MeasureSpan): TrackLayout {
  const fontSize = getHorizontalFontSize(layer);
  const windowLength = layer.w / fontSize;
  const words = groupWords(splitSingleLine(layer)).flatMap((word) => mergeSpans(word));
  const { runs, width: textLength } = layOutLine(words, measure);
  const textStart = getTextStart({
    textLength,
    windowLength,
    margin: 2 * SIDE_MARGIN_EM,
    isReversed: isRightToLeft(layer.text),
  });
  // The margins keep an overhanging letter drawn until it has left the window.
  const runItems = runs.map((run) => ({ ...toRunItem(run, textStart), length: run.width + 2 * SIDE_MARGIN_EM }));
  const { items, period } = repeatItems(runItems, textLength, windowLength);
  return { fontSize, items, track: { kind: 'horizontal', period, windowLength } };
}

export function layOutVertical(layer: ScrollText, measure: MeasureSpan): TrackLayout {
  const widestCluster = Math.max(0, ...splitSingleLine(layer).map(measure));
  const fontSize = Math.min(layer.fontSize, layer.h / LINE_HEIGHT_EM, layer.w / (widestCluster + 2 * SIDE_MARGIN_EM));
  const windowLength = layer.h / fontSize;
  const lines = wrapText(layer.text, layer.font, layer.w / fontSize - 2 * SIDE_MARGIN_EM, measure);
  const textLength = lines.length * LINE_HEIGHT_EM;
  const textStart = getTextStart({ textLength, windowLength, margin: 0, isReversed: false });
  const lineItems = lines.flatMap((line, index) =>
    line.runs.map(({ left, ...span }) => ({
      ...span,
      center: textStart + (index + 0.5) * LINE_HEIGHT_EM,
      length: LINE_HEIGHT_EM,
      crossOffset: left + (span.width - line.width) / 2,
    })),
  );
  const { items, period } = repeatItems(lineItems, textLength, windowLength);
  return { fontSize, items, track: { kind: 'vertical', period, windowLength } };
}
