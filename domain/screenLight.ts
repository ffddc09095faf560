import type { DeviceStatus } from './deviceStatus';

/** The brightness that "Turn on" gives a screen whose brightness is 0. */
export const RESTORED_BRIGHTNESS = 50;

/** Why the screen shows nothing whatever is playing, or `null` when it is lit. */
export function getDarkReason({ power, playback }: DeviceStatus): 'off' | 'zeroBrightness' | null {
  if (!power.on) return 'off';
  return playback.brightness === 0 ? 'zeroBrightness' : null;
}
