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

/** The timer form, which always holds both times. */
export const powerTimerSchema = z
  .object({ mode: powerSettingSchema.shape.mode, onTime: timeOfDaySchema, offTime: timeOfDaySchema })
  .refine((timer) => powerSettingSchema.safeParse({ ...timer, on: true }).success, { path: ['offTime'] });
export type PowerTimer = z.infer<typeof powerTimerSchema>;

/** Tells whether the timer alone has the screen on at `time` ("HH:MM"). A later `onTime` runs overnight. */
export function isWithinOnHours({ onTime, offTime }: { onTime: string; offTime: string }, time: string): boolean {
  return onTime < offTime ? time >= onTime && time < offTime : time >= onTime || time < offTime;
}
