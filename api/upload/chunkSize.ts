import { clampNumber } from '@/domain/clampNumber';

export const MIN_CHUNK_BYTES = 128 * 2 ** 10;
/** Carries a typical reduced photo in one request. */
export const INITIAL_CHUNK_BYTES = 2 ** 20;
export const MAX_CHUNK_BYTES = 4 * 2 ** 20;
/** Progress moves once per chunk, and a dropped connection loses one chunk. */
const TARGET_CHUNK_DURATION_SEC = 1;
/** Weight of the latest chunk in the rate estimate. */
const RATE_SMOOTHING = 0.4;

export function estimateRate(previousBytesPerSec: number | null, byteCount: number, elapsedMs: number): number {
  const bytesPerSec = (byteCount * 1000) / Math.max(elapsedMs, 1);
  if (previousBytesPerSec === null) return bytesPerSec;
  // Averaging time per byte lets one slow chunk shrink the next ones at once.
  return 1 / (RATE_SMOOTHING / bytesPerSec + (1 - RATE_SMOOTHING) / previousBytesPerSec);
}

export function getChunkBytes(bytesPerSec: number): number {
  return clampNumber(Math.round(bytesPerSec * TARGET_CHUNK_DURATION_SEC), MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
}
