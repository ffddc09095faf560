import NetInfo from '@react-native-community/netinfo';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import type { NetworkInfoService } from '@/services/wifi';

const DEFAULT_PREFIX_LENGTH = 24;

const presentAddressSchema = z.ipv4().refine((ip) => ip !== '0.0.0.0');
const detailsSchema = z.object({
  ipAddress: presentAddressSchema,
  subnet: presentAddressSchema.nullable().catch(null),
});

export function createNativeNetworkInfo(): NetworkInfoService {
  // By default NetInfo tests reachability against a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getWifiNetwork: async () => {
      // `type` and `isConnected` describe the default network, which is cellular when the Wi-Fi has no internet.
      const details = detailsSchema.safeParse((await NetInfo.fetch('wifi')).details).data;
      if (!details) return null;
      const prefixLength =
        details.subnet === null ? null : ipaddr.IPv4.parse(details.subnet).prefixLengthFromSubnetMask();
      return { ip: details.ipAddress, prefixLength: prefixLength ?? DEFAULT_PREFIX_LENGTH };
    },
    subscribe: (listener) => {
      // NetInfo first calls a new listener with the current state, which is not a change.
      let isFirstCall = true;
      return NetInfo.addEventListener(() => {
        if (!isFirstCall) listener();
        isFirstCall = false;
      });
    },
  };
}
