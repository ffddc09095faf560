import type { Device } from '@/domain/device';

const OFFLINE_AFTER_MS = 10_000;
/** Slightly more than one probe interval, so that a device that answers broadcasts needs no direct probe. */
const SILENT_AFTER_MS = 3500;

const getSilenceMs = ({ lastSeenAt }: Device, nowMs: number): number => nowMs - Date.parse(lastSeenAt);

export function isOnlineAt(device: Device, nowMs: number): boolean {
  return getSilenceMs(device, nowMs) < OFFLINE_AFTER_MS;
}

/** Tells whether `device` has missed a probe and is due for direct ones. */
export function isSilentAt(device: Device, nowMs: number): boolean {
  return getSilenceMs(device, nowMs) >= SILENT_AFTER_MS;
}
