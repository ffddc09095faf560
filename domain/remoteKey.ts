import type { RemoteKey } from './deviceStatus';

const DEBOUNCE_MS = 200;

export interface KeyPress {
  key: RemoteKey;
  timestampMs: number;
}

export function isKeyRepeat(press: KeyPress, lastSentPress: KeyPress | null): boolean {
  return lastSentPress?.key === press.key && Math.abs(press.timestampMs - lastSentPress.timestampMs) < DEBOUNCE_MS;
}
