import { DEFAULT_HTTP_PORT, type DeviceInfo } from '@/domain/device';
import type { Resolution } from '@/domain/resolution';
import { LOBBY_WALL_PASSWORD } from '../testPasswords';

export const SHOP_WINDOW_ID = 'SN7F21';
export const LOBBY_WALL_ID = 'SN9C04';
export const BAR_TICKER_ID = 'SN2B88';

export const LOOPBACK_IP = '127.0.0.1';

/** The hardware and factory state of a fake device. Derive variants by spreading: `{ ...SHOP_WINDOW, ip }`. */
export interface DeviceProfile extends Omit<DeviceInfo, 'needsPassword'> {
  ip: string;
  /** Applies with `useFixedPorts`; otherwise the device takes a free port. */
  port: number;
  password: string | null;
  resolution: Resolution;
  storageBytes: number;
  /** How long the device is offline after a resolution change; 0 means that it does not restart. */
  restartDurationSec: number;
  hasSampleContent: boolean;
}

export const SHOP_WINDOW: DeviceProfile = {
  id: SHOP_WINDOW_ID,
  name: 'Shop window',
  model: 'LP-60',
  firmwareVersion: '2.4.1',
  ip: LOOPBACK_IP,
  port: DEFAULT_HTTP_PORT,
  password: null,
  hotspotSsid: 'LED-7F21',
  resolution: { width: 640, height: 360 },
  maxWidth: 1920,
  maxHeight: 1080,
  maxPixels: 650_000,
  videoCodecs: ['h264'],
  maxVideoLayers: 2,
  storageBytes: 8 * 2 ** 30,
  restartDurationSec: 0,
  hasSampleContent: true,
};

export const LOBBY_WALL: DeviceProfile = {
  id: LOBBY_WALL_ID,
  name: 'Lobby wall',
  model: 'LP-230',
  firmwareVersion: '3.1.0',
  ip: LOOPBACK_IP,
  port: 8942,
  password: LOBBY_WALL_PASSWORD,
  hotspotSsid: 'LED-9C04',
  resolution: { width: 1920, height: 1080 },
  maxWidth: 4096,
  maxHeight: 4096,
  maxPixels: 2_300_000,
  videoCodecs: ['h264', 'hevc'],
  maxVideoLayers: 4,
  storageBytes: 32 * 2 ** 30,
  restartDurationSec: 4,
  hasSampleContent: false,
};

export const BAR_TICKER: DeviceProfile = {
  id: BAR_TICKER_ID,
  name: 'Bar ticker',
  model: 'LP-13',
  firmwareVersion: '1.9.6',
  ip: LOOPBACK_IP,
  port: 8943,
  password: null,
  hotspotSsid: 'LED-2B88',
  resolution: { width: 1024, height: 64 },
  maxWidth: 2048,
  maxHeight: 256,
  maxPixels: 131_072,
  videoCodecs: ['h264'],
  maxVideoLayers: 1,
  storageBytes: 64 * 2 ** 20,
  restartDurationSec: 0,
  hasSampleContent: false,
};

export const DEFAULT_PROFILES = [SHOP_WINDOW, LOBBY_WALL, BAR_TICKER];
