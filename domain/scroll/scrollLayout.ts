import type { LayerOf, ScrollPath } from '../layer';
import { isRightToLeft } from '../text/direction';
import { layOutLine, LINE_HEIGHT_EM, positionSpans, type TextLine, type TextRun, wrapText } from '../text/lineLayout';
import {
  groupWords,
  isSpace,
  type MeasureSpan,
  mergeSpans,
  type Span,
  splitClusters,
  splitParagraphs,
} from '../text/spans';
import { SIDE_MARGIN_EM } from '../text/textBlock';
import { type ClosedShape, createClosedPath } from './closedPath';
import type { ScrollTrack, TrackExtent } from './scrollTrack';

type ScrollLayer = Pick<LayerOf<'scroll'>, 'w' | 'h' | 'text' | 'font' | 'fontSize' | 'scrollPath' | 'speed'>;

/** A rigid piece of text: a run on a horizontal path, a line on a vertical one, a cluster on a closed one. */
export type ScrollItem = TextLine & TrackExtent;

export interface ScrollLayout {
  /** In LED pixels: the layer's font size, reduced where its glyphs would otherwise leave the frame. */
  fontSize: number;
  /** In em per second. Positive is right, down or clockwise. */
  velocity: number;
  track: ScrollTrack;
  items: ScrollItem[];
}

type TrackLayout = Omit<ScrollLayout, 'velocity'>;

/** Blank space between the end of the text and its next start. */
const REPEAT_GAP_EM = 1.5;
/** Stands for a line break on a path that has a single line. */
const PARAGRAPH_SEPARATOR = '   ';

/** The height of accents and emoji above the baseline. */
export const ASCENT_EM = 1;
const MIN_CORNER_RADIUS_EM = 0.6;
const MAX_CORNER_RADIUS_EM = 1.8;
/** Wider than any ordinary letter, so that typing does not move the path. */
const MIN_CLUSTER_ALLOWANCE_EM = 1.3;
/** The share of the frame's shorter side that corners and glyphs may take. The rest keeps the shape recognizable. */
const MAX_INSET_RATIO = 0.8;

export function isClosedPath(scrollPath: ScrollPath): scrollPath is ClosedShape {
  return !['left', 'right', 'up', 'down'].includes(scrollPath);
}

function splitSingleLine({ text, font }: ScrollLayer): Span[] {
  return splitClusters(splitParagraphs(text).join(PARAGRAPH_SEPARATOR), font);
}

/** Returns where a text of `textLength` begins: centred if it fits, otherwise with its first word `margin` inside the window. */
function getTextStart(textLength: number, windowLength: number, margin: number, startsAtEnd: boolean): number {
  if (textLength <= windowLength) return (windowLength - textLength) / 2;
  return startsAtEnd ? windowLength - margin - textLength : margin;
}

function toRunItem(run: TextRun, textStart: number): ScrollItem {
  const { left, width } = run;
  return { runs: [{ ...run, left: 0 }], width, length: width, center: textStart + left + width / 2 };
}

/** An item leaves a straight window completely before it enters again. */
function getStraightPeriod(textLength: number, windowLength: number, items: ScrollItem[]): number {
  return Math.max(textLength + REPEAT_GAP_EM, windowLength + Math.max(0, ...items.map((item) => item.length)));
}

function layOutHorizontal(layer: ScrollLayer, measure: MeasureSpan): TrackLayout {
  const fontSize = Math.min(layer.fontSize, layer.h / LINE_HEIGHT_EM);
  const windowLength = layer.w / fontSize;
  const words = groupWords(splitSingleLine(layer)).flatMap((word) => mergeSpans(word));
  const line = layOutLine(words, measure);
  const textStart = getTextStart(line.width, windowLength, 2 * SIDE_MARGIN_EM, isRightToLeft(layer.text));
  // The margins keep an overhanging letter drawn until it has left the window.
  const items = line.runs.map((run) => ({ ...toRunItem(run, textStart), length: run.width + 2 * SIDE_MARGIN_EM }));
  const period = getStraightPeriod(line.width, windowLength, items);
  return { fontSize, items, track: { kind: 'horizontal', period, windowLength } };
}

function layOutVertical(layer: ScrollLayer, measure: MeasureSpan): TrackLayout {
  const widestCluster = Math.max(0, ...splitSingleLine(layer).map(measure));
  const fontSize = Math.min(layer.fontSize, layer.h / LINE_HEIGHT_EM, layer.w / (widestCluster + 2 * SIDE_MARGIN_EM));
  const windowLength = layer.h / fontSize;
  const lines = wrapText(layer.text, layer.font, layer.w / fontSize - 2 * SIDE_MARGIN_EM, measure);
  const textLength = lines.length * LINE_HEIGHT_EM;
  const textStart = getTextStart(textLength, windowLength, 0, false);
  const items = lines
    .map((line, index) => ({ ...line, length: LINE_HEIGHT_EM, center: textStart + (index + 0.5) * LINE_HEIGHT_EM }))
    .filter((item) => item.runs.length > 0);
  const period = getStraightPeriod(textLength, windowLength, items);
  return { fontSize, items, track: { kind: 'vertical', period, windowLength } };
}

/**
 * The baseline follows the path and glyphs point outward, so they spread apart on a curve and never collide.
 * A glyph's top corner is at most hypot(cornerRadius + ascent, half its width) from the sharp shape; that is the inset.
 */
function layOutClosed(layer: ScrollLayer, shape: ClosedShape, measure: MeasureSpan): TrackLayout {
  const line = positionSpans(splitSingleLine(layer), measure);
  const halfClusterWidth =
    Math.max(MIN_CLUSTER_ALLOWANCE_EM, ...line.runs.map((run) => run.width)) / 2 + SIDE_MARGIN_EM;
  const getInset = (cornerRadius: number): number => Math.hypot(cornerRadius + ASCENT_EM, halfClusterWidth);

  const maxInsetPx = (MAX_INSET_RATIO * Math.min(layer.w, layer.h)) / 2;
  const fontSize = Math.min(layer.fontSize, maxInsetPx / getInset(MIN_CORNER_RADIUS_EM));
  const spareInset = maxInsetPx / fontSize - getInset(MIN_CORNER_RADIUS_EM);
  const cornerRadius = Math.min(MAX_CORNER_RADIUS_EM, MIN_CORNER_RADIUS_EM + spareInset / 2);
  const path = createClosedPath(shape, {
    halfWidth: layer.w / fontSize / 2 - getInset(cornerRadius),
    halfHeight: layer.h / fontSize / 2 - getInset(cornerRadius),
    cornerRadius,
  });

  // The path starts at the bottom, so a quarter of the way along is the first point where text is upright.
  const textStart = getTextStart(line.width, path.length, path.length / 4, isRightToLeft(layer.text));
  const items = line.runs.filter((run) => !isSpace(run)).map((run) => toRunItem(run, textStart));
  const period = Math.max(path.length, line.width + REPEAT_GAP_EM);
  return { fontSize, items, track: { kind: 'closed', path, period, windowLength: path.length } };
}

function layOutTrack(layer: ScrollLayer, measure: MeasureSpan): TrackLayout {
  const { scrollPath } = layer;
  if (isClosedPath(scrollPath)) return layOutClosed(layer, scrollPath, measure);
  return scrollPath === 'up' || scrollPath === 'down'
    ? layOutVertical(layer, measure)
    : layOutHorizontal(layer, measure);
}

export function layOutScrollLayer(layer: ScrollLayer, measure: MeasureSpan): ScrollLayout {
  const { scrollPath, speed, fontSize, text } = layer;
  const layout = layOutTrack(layer, measure);
  // Along the top of a closed path, text moves against its reading direction, as it does on a ticker.
  const isPositive = isClosedPath(scrollPath) ? isRightToLeft(text) : scrollPath === 'right' || scrollPath === 'down';
  const pixelsPerSecond = (speed * fontSize) / 2;
  return { ...layout, velocity: ((isPositive ? 1 : -1) * pixelsPerSecond) / layout.fontSize };
}
