import { isLoopbackAddress } from './loopback';

/** The address on which the fake network answers for all of its devices. */
const ALL_DEVICES_IP = '127.0.0.1';

/** Models a broadcast as a unicast to every fake device, and refuses a unicast outside 127.0.0.0/8. */
export function getLoopbackDestination(ip: string, isBroadcast: boolean): string {
  if (isBroadcast) return ALL_DEVICES_IP;
  if (!isLoopbackAddress(ip)) throw new RangeError(`ip ${ip} is outside 127.0.0.0/8`);
  return ip;
}
