import { toWallClockMs } from '../deviceClock';

const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** 10:08:35 spreads the three hands evenly and covers no numeral of the four main hours. */
const STILL_TIME_OF_DAY_MS = 10 * HOUR_MS + 8 * MINUTE_MS + 35_000;

export type ClockHand = 'hour' | 'minute' | 'second';

const REVOLUTION_MS: Record<ClockHand, number> = { hour: 12 * HOUR_MS, minute: HOUR_MS, second: MINUTE_MS };

export function getPhoneWallClockMs(): number {
  const now = new Date();
  return toWallClockMs({ epochMs: now.getTime(), utcOffsetMinutes: -now.getTimezoneOffset() });
}

/** Returns the time that a thumbnail shows, on the phone's current date. */
export function getStillWallClockMs(): number {
  return Math.floor(getPhoneWallClockMs() / DAY_MS) * DAY_MS + STILL_TIME_OF_DAY_MS;
}

/** Returns degrees clockwise from 12 o'clock, in [0, 360). */
export function getHandAngle(hand: ClockHand, wallClockMs: number): number {
  'worklet';
  const revolutionCount = wallClockMs / REVOLUTION_MS[hand];
  return (revolutionCount - Math.floor(revolutionCount)) * 360;
}
