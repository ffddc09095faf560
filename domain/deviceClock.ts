import { z } from 'zod';

import { MS_PER_MINUTE } from './timeUnits';

export const deviceClockSchema = z.object({ epochMs: z.number(), timeZone: z.string(), utcOffsetMinutes: z.number() });
export type DeviceClock = z.infer<typeof deviceClockSchema>;

export interface WeekTime {
  /** 1 is Monday, 7 is Sunday. */
  day: number;
  minuteOfDay: number;
}

/** Returns milliseconds whose UTC fields read as the local wall-clock time of `clock`. */
export function toWallClockMs({ epochMs, utcOffsetMinutes }: Omit<DeviceClock, 'timeZone'>): number {
  return epochMs + utcOffsetMinutes * MS_PER_MINUTE;
}

export function toWeekTime(wallClockMs: number): WeekTime {
  const date = new Date(wallClockMs);
  return { day: date.getUTCDay() || 7, minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes() };
}

/** Smaller differences do not move a slot, which has a resolution of one minute. */
const CLOCK_TOLERANCE_MINUTES = 1;

export interface ClockDifference {
  /** Positive when the device's wall clock is ahead of the phone's, and 0 within the tolerance. */
  aheadMinutes: number;
  isMismatched: boolean;
}

/** Compares two readings taken at the same moment. */
export function compareClocks(deviceClock: DeviceClock, phoneClock: DeviceClock): ClockDifference {
  const minutes = (toWallClockMs(deviceClock) - toWallClockMs(phoneClock)) / MS_PER_MINUTE;
  const aheadMinutes = Math.abs(minutes) < CLOCK_TOLERANCE_MINUTES ? 0 : Math.round(minutes);
  return { aheadMinutes, isMismatched: aheadMinutes !== 0 || deviceClock.timeZone !== phoneClock.timeZone };
}
