import type { WifiNetwork } from '@/domain/network/subnet';
import type { ConnectServices } from '@/services/connectServices';
import type { CameraPermission, ScannerService } from '@/services/scanner';
import type { JoinResult } from '@/services/wifi';

/** What a test can choose about the phone, and what the app has done to it. */
export interface FakePhoneState {
  wifiNetwork: WifiNetwork | null;
  /** `grantedOnRequest` is a permission that has not been asked for yet. */
  joinPermission: 'granted' | 'grantedOnRequest' | 'refused';
  joinResult: JoinResult;
  cameraPermission: CameraPermission;
  joinedSsid: string | null;
  isBoundToWifi: boolean;
  openedSettings: 'app' | 'wifi' | null;
}

export interface FakePhone {
  state: FakePhoneState;
  /** Also reports a network change to the app, as a join in the system settings does. */
  setWifiNetwork: (network: WifiNetwork | null) => void;
}

/** Six hosts, so that a sweep over real sockets costs almost nothing. */
export const LOOPBACK_WIFI: WifiNetwork = { ip: '127.0.0.6', prefixLength: 29 };

interface FakePhoneOptions extends Pick<ConnectServices, 'datagram'>, Pick<ScannerService, 'ScannerView'> {
  initialState?: Partial<FakePhoneState>;
}

/** Fakes the phone's Wi-Fi, permissions and system settings around a given socket and camera view. */
export function createFakeConnectServices({
  datagram,
  ScannerView,
  initialState,
}: FakePhoneOptions): ConnectServices & { phone: FakePhone } {
  const networkListeners = new Set<() => void>();
  const state: FakePhoneState = {
    wifiNetwork: LOOPBACK_WIFI,
    joinPermission: 'granted',
    joinResult: 'joined',
    cameraPermission: 'granted',
    joinedSsid: null,
    isBoundToWifi: false,
    openedSettings: null,
    ...initialState,
  };

  return {
    datagram,
    phone: {
      state,
      setWifiNetwork: (network) => {
        state.wifiNetwork = network;
        networkListeners.forEach((listener) => listener());
      },
    },
    networkInfo: {
      getWifiNetwork: async () => state.wifiNetwork,
      subscribe: (listener) => {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    wifi: {
      hasJoinPermission: async () => state.joinPermission === 'granted',
      requestJoinPermission: async () => {
        if (state.joinPermission === 'grantedOnRequest') state.joinPermission = 'granted';
        return state.joinPermission === 'granted';
      },
      joinNetwork: async (ssid) => {
        if (state.joinPermission !== 'granted') return 'permissionRefused';
        if (state.joinResult === 'joined') state.joinedSsid = ssid;
        return state.joinResult;
      },
      bindToWifi: async () => {
        state.isBoundToWifi = true;
      },
      leaveNetwork: async (ssid) => {
        state.isBoundToWifi = false;
        if (state.joinedSsid === ssid) state.joinedSsid = null;
      },
    },
    scanner: {
      getPermission: async () => state.cameraPermission,
      requestPermission: async () => state.cameraPermission,
      ScannerView,
    },
    systemSettings: {
      openAppSettings: async () => {
        state.openedSettings = 'app';
      },
      openWifiSettings: async () => {
        state.openedSettings = 'wifi';
      },
    },
  };
}
