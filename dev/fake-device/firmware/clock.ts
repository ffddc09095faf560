import { toWallClockMs, type DeviceClock } from '@/domain/deviceClock';
import { MS_PER_MINUTE } from '@/domain/timeUnits';
import { ReplyError } from './replyError';
import type { DeviceState } from './state';

export interface Clock {
  /** Measures durations; `setTime` does not affect it. */
  getUptimeMs: () => number;
  getTime: () => DeviceClock;
  /** Local wall-clock time, truncated to the minute. */
  getWallMinuteMs: () => number;
  setTime: (epochMs: number, timeZone: string) => void;
  advanceTime: (durationMs: number) => void;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    const format =
      formatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
    formatsByTimeZone.set(timeZone, format);
    return format;
  } catch {
    throw new ReplyError('invalidRequest', `timeZone "${timeZone}" is not an IANA time zone`);
  }
}

function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(getOffsetFormat(timeZone).format(epochMs));
  // Intl writes a zero offset as a bare "GMT".
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function createClock(state: DeviceState, getNowMs: () => number): Clock {
  let advancedMs = 0;
  const getUptimeMs = (): number => getNowMs() + advancedMs;

  const getTime = (): DeviceClock => {
    const epochMs = getUptimeMs() + state.clockOffsetMs;
    return { epochMs, timeZone: state.timeZone, utcOffsetMinutes: getUtcOffsetMinutes(epochMs, state.timeZone) };
  };

  return {
    getUptimeMs,
    getTime,
    getWallMinuteMs: () => Math.floor(toWallClockMs(getTime()) / MS_PER_MINUTE) * MS_PER_MINUTE,
    setTime: (epochMs, timeZone) => {
      getOffsetFormat(timeZone);
      state.timeZone = timeZone;
      state.clockOffsetMs = epochMs - getUptimeMs();
    },
    advanceTime: (durationMs) => {
      advancedMs += durationMs;
    },
  };
}
