import { z } from 'zod';
import { MAX_SLOT_COUNT } from './limits';
import { END_OF_DAY, timeOfDaySchema } from './timeOfDay';

/** A slot includes `start` and excludes `end`. Days run from 1 (Monday) to 7 (Sunday). */
export const slotSchema = z
  .object({
    id: z.string().min(1),
    days: z.array(z.int().min(1).max(7)).min(1).max(7),
    start: timeOfDaySchema,
    end: timeOfDaySchema.or(z.literal(END_OF_DAY)),
    programId: z.string().min(1),
  })
  .refine(({ start, end }) => start < end, { error: 'slot start must be before end' });
export type ScheduleSlot = z.infer<typeof slotSchema>;

export const slotListSchema = z.array(slotSchema).max(MAX_SLOT_COUNT);
