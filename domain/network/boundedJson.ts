import type { z } from 'zod';

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Reads JSON from an untrusted source. Returns `null` if it exceeds `maxBytes`, is malformed or fails `schema`. */
export function parseBoundedJson<Data>(text: string, maxBytes: number, schema: z.ZodType<Data>): Data | null {
  if (countUtf8Bytes(text) > maxBytes) return null;
  try {
    // trim() also removes a byte order mark.
    return schema.parse(JSON.parse(text.trim()));
  } catch {
    return null;
  }
}
