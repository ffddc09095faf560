import ipaddr from 'ipaddr.js';
import { DEFAULT_HTTP_PORT, portSchema, type DeviceAddress } from '../device';
import { isInSubnet, type WifiNetwork } from './subnet';

const LOCAL_RANGES = ['private', 'linkLocal', 'carrierGradeNat', 'loopback'];
/** Zero-width and direction marks, which arrive with text copied from a chat or a PDF. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** A comma comes from a decimal keypad, and "。" from a Chinese keyboard. */
const SEPARATOR_PATTERN = /\s*[.,。]\s*/g;
const ADDRESS_PATTERN = /^(?:http:\/\/)?((?:\d{1,3}\.){3}\d{1,3})\.?(?:\s*:\s*(\d+))?(?:\/\S*)?$/i;
const MAX_ADDRESS_LENGTH = 200;

export type AddressProblem = 'malformed' | 'invalidPort' | 'notLocal';
type AddressResult = { address: DeviceAddress; problem?: never } | { address?: never; problem: AddressProblem };

/** Reads an IPv4 address as people type or paste it. A public one is accepted only inside `wifiNetwork`. */
export function parseAddress(text: string, wifiNetwork?: WifiNetwork | null): AddressResult {
  if (text.length > MAX_ADDRESS_LENGTH) return { problem: 'malformed' };
  const normalizedText = text.normalize('NFKC').replace(INVISIBLE_PATTERN, '').replace(SEPARATOR_PATTERN, '.').trim();
  const [, hostText = '', portText] = ADDRESS_PATTERN.exec(normalizedText) ?? [];

  // Number() reads a zero-padded octet as decimal, where a URL parser reads it as octal.
  const ip = hostText.split('.').map(Number).join('.');
  if (!ipaddr.IPv4.isValidFourPartDecimal(ip)) return { problem: 'malformed' };

  const port = portText === undefined ? DEFAULT_HTTP_PORT : Number(portText);
  if (!portSchema.safeParse(port).success) return { problem: 'invalidPort' };

  const isLocal = LOCAL_RANGES.includes(ipaddr.IPv4.parse(ip).range()) || (wifiNetwork && isInSubnet(ip, wifiNetwork));
  return isLocal ? { address: { ip, port } } : { problem: 'notLocal' };
}

export function isSameAddress(a: DeviceAddress, b: DeviceAddress): boolean {
  return a.ip === b.ip && a.port === b.port;
}
