import type { ConnectServices } from '@/services/connectServices';
import { nativeDatagram } from './datagram';
import { createNativeNetworkInfo } from './networkInfo';
import { nativeScanner } from './scanner';
import { nativeSystemSettings } from './systemSettings';
import { createNativeWifi } from './wifi';

export function createNativeConnectServices(): ConnectServices {
  return {
    datagram: nativeDatagram,
    networkInfo: createNativeNetworkInfo(),
    wifi: createNativeWifi(),
    scanner: nativeScanner,
    systemSettings: nativeSystemSettings,
  };
}
