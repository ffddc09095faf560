import { z } from 'zod';

export const deviceClockSchema = z.object({ epochMs: z.number(), timeZone: z.string(), utcOffsetMinutes: z.number() });
export type DeviceClock = z.infer<typeof deviceClockSchema>;

export interface WeekTime {
  /** 1 is Monday, 7 is Sunday. */
  day: number;
  minuteOfDay: number;
}

/** Returns milliseconds whose UTC fields read as the local wall-clock time of `clock`. */
export function toWallClockMs({ epochMs, utcOffsetMinutes }: Omit<DeviceClock, 'timeZone'>): number {
  return epochMs + utcOffsetMinutes * 60_000;
}

export function toWeekTime(wallClockMs: number): WeekTime {
  const date = new Date(wallClockMs);
  return { day: date.getUTCDay() || 7, minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes() };
}
