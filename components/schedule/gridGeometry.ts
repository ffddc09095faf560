import type { ScheduleSlot } from '@/domain/slot';
import { getDurationMinutes } from '@/domain/schedule/weekLayout';
import { toMinuteOfDay } from '@/domain/timeOfDay';

/** Width of the hour labels, left of the day columns. */
export const GUTTER_WIDTH = 44;
/** Hex alpha of a block's fill. */
export const BLOCK_FILL_ALPHA = '33';

export function getBlockFrame(
  times: Pick<ScheduleSlot, 'start' | 'end'>,
  hourHeight: number,
): { top: number; height: number } {
  return {
    top: (toMinuteOfDay(times.start) / 60) * hourHeight,
    height: (getDurationMinutes(times) / 60) * hourHeight,
  };
}
