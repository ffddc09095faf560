import { isWithinOnHours, type PowerSetting } from './power';
import type { ScheduleSlot } from './slot';

/** Lists the slots during which timed power has the screen off for at least one minute. */
export function findSlotsInOffHours(slots: readonly ScheduleSlot[], power: PowerSetting): ScheduleSlot[] {
  const { mode, onTime, offTime } = power;
  if (mode !== 'timed' || onTime === null || offTime === null) return [];
  return slots.filter(
    ({ start, end }) => !isWithinOnHours({ onTime, offTime }, start) || (start < offTime && offTime < end),
  );
}
