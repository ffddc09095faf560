import type { LayerOf } from '../layer';
import { LINE_HEIGHT_EM, SIDE_MARGIN_EM, type TextRun, wrapText } from './lineLayout';
import type { MeasureSpan } from './spans';

const LEADING_EM = 0.15;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

interface TextBlock {
  /** The runs that are inside the frame, with the centre of their line. In em from the frame's top left corner. */
  runs: (TextRun & { centerY: number })[];
  isOverflowing: boolean;
}

/** Wraps and aligns a text layer. Text that fits is centred vertically; text that overflows starts at the top. */
export function layOutTextBlock(layer: LayerOf<'text'>, measure: MeasureSpan): TextBlock {
  const maxWidth = layer.w / layer.fontSize - 2 * SIDE_MARGIN_EM;
  const frameHeight = layer.h / layer.fontSize;
  const lines = wrapText(layer.text, layer.font, maxWidth, measure);
  const top = Math.max(0, (frameHeight - lines.length * LINE_HEIGHT_EM) / 2);
  const firstCenterY = Math.min(top + LINE_HEIGHT_EM / 2, frameHeight / 2);
  // The leading above the first line and below the last is blank, so cutting it off hides nothing.
  const inkHeight = lines.length * LINE_HEIGHT_EM - LEADING_EM;

  const runs = lines.slice(0, Math.ceil(frameHeight / LINE_HEIGHT_EM)).flatMap((line, index) => {
    const lineLeft = SIDE_MARGIN_EM + (maxWidth - line.width) * ALIGNMENT_RATIOS[layer.align];
    const centerY = firstCenterY + index * LINE_HEIGHT_EM;
    return line.runs.map((run) => ({ ...run, left: lineLeft + run.left, centerY }));
  });
  const isTooWide = lines.some((line) => line.width > maxWidth + 2 * SIDE_MARGIN_EM);
  return { runs, isOverflowing: inkHeight > frameHeight || isTooWide };
}
