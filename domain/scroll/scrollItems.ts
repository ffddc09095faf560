import type { LayerOf } from '../layer';
import type { TextRun } from '../text/lineLayout';
import { type MeasuredSpan, type Span, splitClusters, splitParagraphs } from '../text/spans';
import type { ScrollTrack, TrackExtent } from './scrollTrack';

export type ScrollText = Pick<LayerOf<'scroll'>, 'w' | 'h' | 'text' | 'font' | 'fontSize'>;

/** A rigid piece of text: a run on a straight path, a cluster on a closed one. */
export type ScrollItem = MeasuredSpan & TrackExtent;

export interface TrackLayout {
  /** In LED pixels: the layer's font size, reduced where its glyphs would otherwise leave the frame. */
  fontSize: number;
  track: ScrollTrack;
  items: ScrollItem[];
}

/** Blank space between the end of the text and its next start. */
export const REPEAT_GAP_EM = 1.5;
/** Stands for a line break on a path that has a single line. */
const PARAGRAPH_SEPARATOR = '   ';

export function joinParagraphs(text: string): string {
  return splitParagraphs(text).join(PARAGRAPH_SEPARATOR);
}

export function splitSingleLine({ text, font }: ScrollText): Span[] {
  return splitClusters(joinParagraphs(text), font);
}

interface TextPlacement {
  textLength: number;
  windowLength: number;
  /** The distance from the window's edge to the first word of a text that does not fit. */
  margin: number;
  isReversed: boolean;
}

/** Returns where the text lies before it moves: centred if it fits, otherwise with its first word in view. */
export function getTextStart({ textLength, windowLength, margin, isReversed }: TextPlacement): number {
  if (textLength <= windowLength) return (windowLength - textLength) / 2;
  return isReversed ? windowLength - margin - textLength : margin;
}

export function toRunItem({ left, ...span }: TextRun, textStart: number): ScrollItem {
  return { ...span, center: textStart + left + span.width / 2, length: span.width, crossOffset: 0 };
}
