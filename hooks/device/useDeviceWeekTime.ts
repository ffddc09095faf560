import { useShallow } from 'zustand/react/shallow';
import { toWallClockMs, toWeekTime, type WeekTime } from '@/domain/deviceClock';
import { useStatus } from './useStatus';

/** The device's weekday and minute, as of the last status. Re-renders once a minute. */
export function useDeviceWeekTime(): WeekTime {
  return useStatus(useShallow(({ clock }) => toWeekTime(toWallClockMs(clock))));
}
