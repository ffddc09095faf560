import { z } from 'zod';
import { timeOfDaySchema } from './timeOfDay';

export const powerSettingSchema = z
  .object({
    mode: z.enum(['manual', 'timed']),
    on: z.boolean(),
    onTime: timeOfDaySchema.nullable(),
    offTime: timeOfDaySchema.nullable(),
  })
  .refine(
    ({ mode, onTime, offTime }) => mode === 'manual' || (onTime !== null && offTime !== null && onTime !== offTime),
    {
      error: 'mode "timed" requires an onTime and a different offTime',
      path: ['offTime'],
    },
  );
export type PowerSetting = z.infer<typeof powerSettingSchema>;

/** Tells whether the timer alone has the screen on at `time` ("HH:MM"). A later `onTime` runs overnight. */
export function isWithinOnHours({ onTime, offTime }: { onTime: string; offTime: string }, time: string): boolean {
  return onTime < offTime ? time >= onTime && time < offTime : time >= onTime || time < offTime;
}
