import { z } from 'zod';
import { programNameSchema } from '../program';
import { designSchema } from './design';

export const draftSchema = z.object({
  /** Names the program if another phone deletes it and the draft takes its place. */
  name: programNameSchema,
  /** The stored design that the edits started from. */
  base: designSchema,
  design: designSchema,
});
/** Edits of a program that are not saved yet. */
export type Draft = z.infer<typeof draftSchema>;
