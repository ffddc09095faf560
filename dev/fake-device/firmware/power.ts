import { toWeekTime } from '@/domain/deviceClock';
import { isWithinOnHours, type PowerSetting } from '@/domain/power';
import { MINUTES_PER_DAY, toMinuteOfDay, toTimeOfDay } from '@/domain/timeOfDay';
import { MS_PER_MINUTE } from '@/domain/timeUnits';
import type { Clock } from './clock';
import type { DeviceState } from './state';

function getNextTransitionMs({ mode, onTime, offTime }: PowerSetting, wallMinuteMs: number): number | null {
  if (mode === 'manual' || onTime === null || offTime === null) return null;
  const { minuteOfDay } = toWeekTime(wallMinuteMs);
  const getMinutesUntil = (time: string): number =>
    (toMinuteOfDay(time) - minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
  return wallMinuteMs + Math.min(getMinutesUntil(onTime), getMinutesUntil(offTime)) * MS_PER_MINUTE;
}

export function setPower(state: DeviceState, clock: Clock, power: PowerSetting): void {
  state.power = power;
  state.nextPowerTransitionMs = getNextTransitionMs(power, clock.getWallMinuteMs());
}

/** Returns the setting with `on` as it is now: the requested value until a timed transition, then the timer's. */
export function getPower({ power, nextPowerTransitionMs }: DeviceState, clock: Clock): PowerSetting {
  const { onTime, offTime } = power;
  const wallMinuteMs = clock.getWallMinuteMs();
  const isRequestHeld = getNextTransitionMs(power, wallMinuteMs) === nextPowerTransitionMs;
  if (isRequestHeld || onTime === null || offTime === null) return power;
  return { ...power, on: isWithinOnHours({ onTime, offTime }, toTimeOfDay(toWeekTime(wallMinuteMs).minuteOfDay)) };
}
