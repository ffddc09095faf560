import ipaddr from 'ipaddr.js';

/** A larger subnet is swept only in the /22 around the phone. */
const MIN_SWEEP_PREFIX_LENGTH = 22;
const LIMITED_BROADCAST_IP = '255.255.255.255';

/** The phone's own address on its Wi-Fi. */
export interface WifiNetwork {
  ip: string;
  prefixLength: number;
}

const toInteger = (address: ipaddr.IPv4): number => address.octets.reduce((value, octet) => value * 256 + octet);
const toIp = (value: number): string => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');

function getBounds({ ip, prefixLength }: WifiNetwork): { first: number; last: number } {
  const cidr = `${ip}/${prefixLength}`;
  return {
    first: toInteger(ipaddr.IPv4.networkAddressFromCIDR(cidr)),
    last: toInteger(ipaddr.IPv4.broadcastAddressFromCIDR(cidr)),
  };
}

export function isInSubnet(ip: string, network: WifiNetwork): boolean {
  return ipaddr.IPv4.parse(ip).match(ipaddr.IPv4.parse(network.ip), network.prefixLength);
}

/** The directed broadcast comes first, because the limited one may follow the cellular route. */
export function listBroadcastIps(network: WifiNetwork): string[] {
  return [toIp(getBounds(network).last), LIMITED_BROADCAST_IP];
}

/** Lists the other hosts of the subnet, nearest to the phone first: DHCP leases tend to be adjacent. */
export function listSweepIps(network: WifiNetwork): string[] {
  const subnet = getBounds(network);
  const sweep = getBounds({ ...network, prefixLength: Math.max(network.prefixLength, MIN_SWEEP_PREFIX_LENGTH) });
  const phone = toInteger(ipaddr.IPv4.parse(network.ip));
  return Array.from({ length: sweep.last - sweep.first + 1 }, (_, index) => sweep.first + index)
    .filter((host) => host !== subnet.first && host !== subnet.last && host !== phone)
    .sort((a, b) => Math.abs(a - phone) - Math.abs(b - phone))
    .map(toIp);
}
