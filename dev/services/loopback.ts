import ipaddr from 'ipaddr.js';

export function isLoopbackAddress(ip: string): boolean {
  return ipaddr.IPv4.isValidFourPartDecimal(ip) && ipaddr.IPv4.parse(ip).range() === 'loopback';
}
