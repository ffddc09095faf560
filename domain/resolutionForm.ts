import { z } from 'zod';
import { findResolutionViolation, type LoadRange, type Resolution } from './resolution';
import { parsePixelCount } from './typedValues';

interface ResolutionInput {
  width: string;
  height: string;
}

const pixelCountSchema = z
  .string()
  .transform(parsePixelCount)
  .pipe(z.number({ error: 'notInteger' }));

/** An issue's message is "notInteger" or the `rule` of a `ResolutionViolation`. */
export function createResolutionFormSchema(range: LoadRange): z.ZodType<Resolution, ResolutionInput> {
  return z.object({ width: pixelCountSchema, height: pixelCountSchema }).superRefine((resolution, context) => {
    const rule = findResolutionViolation(resolution, range)?.rule;
    if (rule) context.addIssue({ code: 'custom', message: rule, path: [rule.endsWith('Width') ? 'width' : 'height'] });
  });
}
