import { toWallClockMs } from '../deviceClock';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../timeUnits';

/** 10:08:35 spreads the three hands evenly and covers no numeral of the four main hours. */
const STILL_TIME_OF_DAY_MS = 10 * MS_PER_HOUR + 8 * MS_PER_MINUTE + 35_000;

export type ClockHand = 'hour' | 'minute' | 'second';

const REVOLUTION_MS: Record<ClockHand, number> = { hour: 12 * MS_PER_HOUR, minute: MS_PER_HOUR, second: MS_PER_MINUTE };

export function getPhoneWallClockMs(): number {
  const now = new Date();
  return toWallClockMs({ epochMs: now.getTime(), utcOffsetMinutes: -now.getTimezoneOffset() });
}

/** Returns the time that a thumbnail shows, on the phone's current date. */
export function getStillWallClockMs(): number {
  return Math.floor(getPhoneWallClockMs() / MS_PER_DAY) * MS_PER_DAY + STILL_TIME_OF_DAY_MS;
}

/** Returns degrees clockwise from 12 o'clock, in [0, 360). */
export function getHandAngle(hand: ClockHand, wallClockMs: number): number {
  'worklet';
  const revolutionCount = wallClockMs / REVOLUTION_MS[hand];
  return (revolutionCount - Math.floor(revolutionCount)) * 360;
}
