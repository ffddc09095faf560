import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { getCanvasSize } from '../programs/programRecord';
import { rescaleProgram } from '../programs/rescale';
import { designSchema, type Design } from './design';

export const draftSchema = z.object({
  /** The stored design that the edits started from. */
  base: designSchema,
  design: designSchema,
});
/** Edits of a program that are not saved yet. */
export type Draft = z.infer<typeof draftSchema>;

/**
 * Carries `draft` over to `stored`, the program's current design. If both changed the layers, the result's `base`
 * differs from `stored`: that is a conflict, and the operator decides.
 */
export function rebaseDraft(draft: Draft, stored: Design): Draft {
  if (isEqual(draft.base, stored)) return draft;
  if (isEqual(draft.design, stored)) return { ...draft, base: stored };
  if (isEqual(draft.design, draft.base)) return { base: stored, design: stored };
  const size = getCanvasSize(stored);
  return { base: rescaleProgram(draft.base, size), design: rescaleProgram(draft.design, size) };
}
