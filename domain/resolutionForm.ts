import { z } from 'zod';
import { findResolutionViolation, type LoadRange, type Resolution } from './resolution';

export interface ResolutionInput {
  width: string;
  height: string;
}

/** Reads a pixel count as people type it: "1920", " 1,920 ", "1.920", "1920 px", "１９２０". */
export function parsePixelCount(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/\s*px$/i, '');
  return /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(digits) ? Number(digits.replace(/\D/g, '')) : null;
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
