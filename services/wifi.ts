import type { WifiNetwork } from '@/domain/network/subnet';

export interface NetworkInfoService {
  /** Resolves to `null` when the phone has no Wi-Fi address. */
  getWifiNetwork: () => Promise<WifiNetwork | null>;
  /** Calls `listener` when the network may have changed. Returns the function that removes it. */
  subscribe: (listener: () => void) => () => void;
}

/** The reasons for which a join has certainly failed. */
export type JoinFailure = 'permissionRefused' | 'declined' | 'locationOff' | 'wifiOff' | 'wrongPassword';

/** `unconfirmed` is a rejection that the systems also report after a successful join. */
export type JoinResult = 'joined' | 'unconfirmed' | JoinFailure;

/** No method rejects. */
export interface WifiService {
  hasJoinPermission: () => Promise<boolean>;
  requestJoinPermission: () => Promise<boolean>;
  /** `password` is empty for an open network. */
  joinNetwork: (ssid: string, password: string) => Promise<JoinResult>;
  /** Sends the app's traffic over Wi-Fi even when that has no internet and the phone prefers cellular. */
  bindToWifi: () => Promise<void>;
  /** Undoes `bindToWifi` and `joinNetwork`, so that the phone returns to its usual network. */
  leaveNetwork: (ssid: string) => Promise<void>;
}
