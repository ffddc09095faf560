import type { ClockFace } from '../layer';
import type { ClockHand } from './clockTime';

/** All lengths here are in dial units: the centre is (0, 0) and the outer edge is at this radius. */
export const DIAL_RADIUS = 50;

/** Diameters in LED pixels below which a detail would blur into its neighbours. */
const MIN_DIAMETER_PX = { minuteMarks: 112, handNecks: 112, twelveNumerals: 72, fourNumerals: 40 };

/** Radial strokes with round caps. A dot is a stroke whose two radii are equal. */
export interface MarkGroup {
  minutes: number[];
  innerRadius: number;
  outerRadius: number;
  width: number;
  opacity: number;
}

interface HandShape {
  length: number;
  tailLength: number;
  width: number;
  /** The hand is `neckWidth` wide up to `neckLength` from the centre. */
  neckLength: number;
  neckWidth: number;
}

export interface Dial {
  rimWidth: number;
  markGroups: MarkGroup[];
  numerals: { hours: number[]; radius: number; fontSize: number };
  hands: Record<ClockHand, HandShape>;
  hubRadius: number;
}

const ALL_MINUTES = Array.from({ length: 60 }, (_, minute) => minute);
const QUARTER_MINUTES = [0, 15, 30, 45];
const HOUR_MINUTES = ALL_MINUTES.filter((minute) => minute % 5 === 0);
const MINOR_HOUR_MINUTES = HOUR_MINUTES.filter((minute) => minute % 15 !== 0);
const MINOR_MINUTES = ALL_MINUTES.filter((minute) => minute % 5 !== 0);
const MARK_EDGE_RADIUS = 45.5;

export function getDialPoint(minute: number, radius: number): { x: number; y: number } {
  const angle = (minute / 60) * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function getNumerals(face: ClockFace, diameterPx: number): Dial['numerals'] {
  if (face !== 'numerals') return { hours: [], radius: 0, fontSize: 0 };
  if (diameterPx >= MIN_DIAMETER_PX.twelveNumerals) {
    const hours = HOUR_MINUTES.map((minute) => minute / 5 + 1);
    return diameterPx >= MIN_DIAMETER_PX.minuteMarks
      ? { hours, radius: 33.5, fontSize: 11.5 }
      : { hours, radius: 37.5, fontSize: 14 };
  }
  const hours = diameterPx >= MIN_DIAMETER_PX.fourNumerals ? [3, 6, 9, 12] : [12];
  return { hours, radius: 34, fontSize: hours.length === 1 ? 26 : 21 };
}

function listMarkGroups(face: ClockFace, diameterPx: number, numeralHours: number[]): MarkGroup[] {
  const pixel = (2 * DIAL_RADIUS) / diameterPx;
  const createMarks = (minutes: number[], length: number, nominalWidth: number, opacity = 1): MarkGroup => {
    const width = Math.max(nominalWidth, pixel * (length === 0 ? 1.75 : 1));
    const outerRadius = MARK_EDGE_RADIUS - width / 2;
    return { minutes, innerRadius: outerRadius - length, outerRadius, width, opacity };
  };
  const hasMinuteMarks = diameterPx >= MIN_DIAMETER_PX.minuteMarks;
  const minuteTicks = hasMinuteMarks ? [createMarks(MINOR_MINUTES, 1.6, 0.6, 0.6)] : [];

  switch (face) {
    case 'numerals': {
      if (hasMinuteMarks) return [createMarks(HOUR_MINUTES, 2.4, 1.4), ...minuteTicks];
      const unlabeledMinutes = HOUR_MINUTES.filter((minute) => !numeralHours.includes(minute / 5 || 12));
      return [createMarks(unlabeledMinutes, 3, 2, 0.8)];
    }
    case 'ticks':
      return [createMarks(QUARTER_MINUTES, 8.5, 2.8), createMarks(MINOR_HOUR_MINUTES, 6, 1.7), ...minuteTicks];
    case 'dots':
      return [createMarks(QUARTER_MINUTES, 0, Math.max(6.5, 3 * pixel)), createMarks(MINOR_HOUR_MINUTES, 0, 3.8)];
    case 'minimal':
      return [createMarks(QUARTER_MINUTES, 6, 2)];
  }
}

/** Returns the details of `face` that resolve at `diameterPx` LED pixels. No stroke is thinner than one pixel. */
export function getDial(face: ClockFace, diameterPx: number): Dial {
  const pixel = (2 * DIAL_RADIUS) / diameterPx;
  const numerals = getNumerals(face, diameterPx);
  const neck = { neckLength: diameterPx >= MIN_DIAMETER_PX.handNecks ? 9 : 0, neckWidth: Math.max(1.8, pixel) };
  return {
    rimWidth: Math.max(1.2, pixel),
    markGroups: listMarkGroups(face, diameterPx, numerals.hours),
    numerals,
    hands: {
      hour: { ...neck, length: 24, tailLength: 0, width: Math.max(4.6, 2.5 * pixel) },
      minute: { ...neck, length: 39, tailLength: 0, width: Math.max(3.4, 1.75 * pixel) },
      second: { neckLength: 0, neckWidth: 0, length: 44, tailLength: 9, width: Math.max(1.1, pixel) },
    },
    hubRadius: Math.max(2.9, 1.5 * pixel),
  };
}
