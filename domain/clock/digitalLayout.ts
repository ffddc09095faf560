import type { LayerOf } from '../layer';
import { MS_PER_HOUR } from '../timeUnits';

type ClockLayer = LayerOf<'clock'>;

/** Text centred on a point. In LED pixels from the layer's top left corner. */
export interface ClockLabel {
  text: string;
  centerX: number;
  centerY: number;
  width: number;
  fontSize: number;
}

/** A fixed position for the digit at `digitIndex` of `getTimeDigits`. Its `text` lists the values that it can take. */
export type DigitCell = ClockLabel & { digitIndex: number };

interface DigitalLayout {
  digitCells: DigitCell[];
  /** Colons, AM or PM, and the date. */
  labels: ClockLabel[];
}

const DIGITS = '0123456789';
const DIGIT_VALUES = ['012', DIGITS, '012345', DIGITS, '012345', DIGITS];

// The following are in em of the time's font size.
const DIGIT_HEIGHT_EM = 0.72;
const MARGIN_EM = 0.14;
const GAP_EM = 0.2;
const PERIOD_SIZE_EM = 0.42;
const DATE_BELOW_SIZE_EM = 0.36;
const DATE_BESIDE_SIZE_EM = 0.6;
/** A colon sits on the baseline; this lifts it to the middle of the digits. */
const COLON_RISE_EM = 0.08;

/** Returns the six digits of hours, minutes and seconds. */
export function getTimeDigits(wallClockMs: number, hourFormat: ClockLayer['hourFormat']): number[] {
  'worklet';
  const date = new Date(wallClockMs);
  const hour = hourFormat === '12' ? date.getUTCHours() % 12 || 12 : date.getUTCHours();
  return [hour, date.getUTCMinutes(), date.getUTCSeconds()].flatMap((value) => [Math.floor(value / 10), value % 10]);
}

/** Returns the start of the hour. The layout is constant within an hour. */
export function getHourStartMs(wallClockMs: number): number {
  'worklet';
  return Math.floor(wallClockMs / MS_PER_HOUR) * MS_PER_HOUR;
}

/** Lays out the time from left to right at font size 1, with the digits centred on y = 0. */
function layOutTime(
  layer: ClockLayer,
  wallClockMs: number,
  measureText: (text: string) => number,
): DigitalLayout & { width: number } {
  const layout = { digitCells: [] as DigitCell[], labels: [] as ClockLabel[], width: 0 };
  const appendLabel = (text: string, width: number, fontSize: number, centerY: number): ClockLabel => {
    layout.width += width;
    return { text, width, fontSize, centerX: layout.width - width / 2, centerY };
  };
  const cellWidth = Math.max(...[...DIGITS].map(measureText));
  const omitsLeadingZero = layer.hourFormat === '12' && getTimeDigits(wallClockMs, '12')[0] === 0;

  DIGIT_VALUES.slice(0, layer.showSeconds ? 6 : 4).forEach((values, digitIndex) => {
    if (digitIndex === 0 && omitsLeadingZero) return;
    if (digitIndex === 2 || digitIndex === 4) layout.labels.push(appendLabel(':', measureText(':'), 1, -COLON_RISE_EM));
    layout.digitCells.push({ ...appendLabel(values, cellWidth, 1, 0), digitIndex });
  });

  if (layer.hourFormat === '12') {
    const period = new Date(wallClockMs).getUTCHours() < 12 ? 'AM' : 'PM';
    const width = Math.max(measureText('AM'), measureText('PM')) * PERIOD_SIZE_EM;
    layout.width += GAP_EM / 2;
    layout.labels.push(appendLabel(period, width, PERIOD_SIZE_EM, (DIGIT_HEIGHT_EM * (1 - PERIOD_SIZE_EM)) / 2));
  }
  return layout;
}

/** Returns the candidate positions of the date: below the time, and beside it for a wide strip. */
function listDateLabels(text: string, textWidth: number, timeWidth: number): ClockLabel[] {
  const belowSize = Math.min(DATE_BELOW_SIZE_EM, timeWidth / textWidth);
  const belowY = (DIGIT_HEIGHT_EM * (1 + belowSize)) / 2 + GAP_EM;
  const besideWidth = textWidth * DATE_BESIDE_SIZE_EM;
  const besideX = timeWidth + 2 * GAP_EM + besideWidth / 2;
  return [
    { text, width: textWidth * belowSize, fontSize: belowSize, centerX: timeWidth / 2, centerY: belowY },
    { text, width: besideWidth, fontSize: DATE_BESIDE_SIZE_EM, centerX: besideX, centerY: 0 },
  ];
}

/** Scales `layout` to the largest size that the frame holds, and centres it. */
function fitToFrame({ digitCells, labels }: DigitalLayout, { w, h }: ClockLayer): DigitalLayout & { fontSize: number } {
  const parts = [...digitCells, ...labels];
  const width = Math.max(...parts.map((part) => part.centerX + part.width / 2));
  const top = -DIGIT_HEIGHT_EM / 2;
  const height = Math.max(...parts.map((part) => part.centerY + (part.fontSize * DIGIT_HEIGHT_EM) / 2)) - top;
  const fontSize = Math.min(w / (width + 2 * MARGIN_EM), h / (height + 2 * MARGIN_EM));
  const fitLabel = <Label extends ClockLabel>(label: Label): Label => ({
    ...label,
    centerX: w / 2 + (label.centerX - width / 2) * fontSize,
    centerY: h / 2 + (label.centerY - top - height / 2) * fontSize,
    width: label.width * fontSize,
    fontSize: label.fontSize * fontSize,
  });
  return { digitCells: digitCells.map(fitLabel), labels: labels.map(fitLabel), fontSize };
}

/** Every digit gets a cell as wide as the widest digit, so none moves when the time changes. `measureText` returns em. */
export function layOutDigitalClock(
  layer: ClockLayer,
  wallClockMs: number,
  measureText: (text: string) => number,
): DigitalLayout {
  const time = layOutTime(layer, wallClockMs, measureText);
  if (!layer.showDate) return fitToFrame(time, layer);

  // A program has no language, and this order reads the same in all of them.
  const dateText = new Date(wallClockMs).toISOString().slice(0, 10);
  return listDateLabels(dateText, measureText(dateText), time.width)
    .map((dateLabel) => fitToFrame({ ...time, labels: [...time.labels, dateLabel] }, layer))
    .reduce((best, candidate) => (candidate.fontSize > best.fontSize ? candidate : best));
}
