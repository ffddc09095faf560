import { isRightToLeft } from '../text/direction';
import { positionSpans, SIDE_MARGIN_EM } from '../text/lineLayout';
import { isSpace, type MeasureSpan } from '../text/spans';
import { type ClosedShape, createClosedPath } from './closedPath';
import {
  getTextStart,
  REPEAT_GAP_EM,
  type ScrollText,
  splitSingleLine,
  toRunItem,
  type TrackLayout,
} from './scrollItems';

/** The height of accents and emoji above the baseline. */
const ASCENT_EM = 1;
const MIN_CORNER_RADIUS_EM = 0.6;
const MAX_CORNER_RADIUS_EM = 1.8;
/** Wider than any ordinary letter, so that typing does not move the path. */
const MIN_CLUSTER_ALLOWANCE_EM = 1.3;
/** The share of the frame's shorter side that corners and glyphs may take. The rest keeps the shape recognizable. */
const MAX_INSET_RATIO = 0.8;
/** Letters spread apart on a curve, so a space has to be wider than usual to read as one. */
const MIN_SPACE_WIDTH_EM = 0.38;

/**
 * The baseline follows the path and glyphs point outward, so they spread apart on a curve and never collide.
 * A glyph's top corner is at most hypot(cornerRadius + ascent, half its width) from the sharp shape; that is the inset.
 */
export function layOutClosed(layer: ScrollText, shape: ClosedShape, measure: MeasureSpan): TrackLayout {
  const { runs, width: textLength } = positionSpans(splitSingleLine(layer), (span) =>
    isSpace(span) ? Math.max(MIN_SPACE_WIDTH_EM, measure(span)) : measure(span),
  );
  const halfClusterWidth = Math.max(MIN_CLUSTER_ALLOWANCE_EM, ...runs.map((run) => run.width)) / 2 + SIDE_MARGIN_EM;
  const getInset = (cornerRadius: number): number => Math.hypot(cornerRadius + ASCENT_EM, halfClusterWidth);

  const maxInsetPx = (MAX_INSET_RATIO * Math.min(layer.w, layer.h)) / 2;
  const fontSize = Math.min(layer.fontSize, maxInsetPx / getInset(MIN_CORNER_RADIUS_EM));
  const spareInset = maxInsetPx / fontSize - getInset(MIN_CORNER_RADIUS_EM);
  const cornerRadius = Math.min(MAX_CORNER_RADIUS_EM, MIN_CORNER_RADIUS_EM + spareInset / 3);
  const path = createClosedPath(shape, {
    halfWidth: layer.w / fontSize / 2 - getInset(cornerRadius),
    halfHeight: layer.h / fontSize / 2 - getInset(cornerRadius),
    cornerRadius,
  });

  const windowLength = path.length;
  // The path starts at the bottom, so a quarter of the way along is the first point where text is upright.
  const textStart = getTextStart({
    textLength,
    windowLength,
    margin: windowLength / 4,
    isReversed: isRightToLeft(layer.text),
  });
  const items = runs.filter((run) => !isSpace(run)).map((run) => toRunItem(run, textStart));
  const period = Math.max(windowLength, textLength + REPEAT_GAP_EM);
  return { fontSize, items, track: { kind: 'closed', path, period, windowLength } };
}
