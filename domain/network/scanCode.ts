import { z } from 'zod';
import { portSchema, type DeviceAddress } from '../device';
import { MAX_SCAN_CODE_BYTES } from '../limits';
import { parseAddress } from './address';
import { countUtf8Bytes, parseBoundedJson } from './boundedJson';

const MAX_SSID_BYTES = 32;
/** An open network, or a WPA passphrase. */
const WIFI_PASSWORD_PATTERN = /^([\x20-\x7e]{8,63})?$/;

/** Label makers and spreadsheets write every field as text. */
const portTextSchema = z.string().regex(/^\d+$/).transform(Number).pipe(portSchema);
const addressFields = { ip: z.string(), port: z.union([portSchema, portTextSchema]).nullish() };
const codeSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('lan'), id: z.string().min(1), ...addressFields }),
  z.object({
    t: z.literal('hotspot'),
    ssid: z.string().refine((ssid) => ssid !== '' && countUtf8Bytes(ssid) <= MAX_SSID_BYTES),
    pwd: z.string().regex(WIFI_PASSWORD_PATTERN).nullish(),
    ...addressFields,
  }),
]);

export interface HotspotCode {
  kind: 'hotspot';
  ssid: string;
  /** Empty for an open network. */
  password: string;
  address: DeviceAddress;
}

export type ScanCode = HotspotCode | { kind: 'lan'; deviceId: string; address: DeviceAddress };

/** Returns `null` for anything but a device's code with a local address. */
export function parseScanCode(text: string): ScanCode | null {
  const code = parseBoundedJson(text, MAX_SCAN_CODE_BYTES, codeSchema);
  const host = code && parseAddress(code.ip).address;
  if (!code || !host) return null;

  const address = { ip: host.ip, port: code.port ?? host.port };
  return code.t === 'lan'
    ? { kind: 'lan', deviceId: code.id, address }
    : { kind: 'hotspot', ssid: code.ssid, password: code.pwd ?? '', address };
}
