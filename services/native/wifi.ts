import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { succeedsWithin } from '@/domain/network/timing';
import type { JoinFailure, JoinResult, WifiService } from '@/services/wifi';

/** Includes the time that the system's dialog is open. */
const JOIN_TIMEOUT_SEC = 60;
/** Binding never settles while there is no Wi-Fi. */
const NATIVE_CALL_TIMEOUT_MS = 2000;

const FAILURES_BY_ERROR_CODE: Record<string, JoinFailure> = {
  locationPermissionMissing: 'permissionRefused',
  userDenied: 'declined',
  locationServicesOff: 'locationOff',
  couldNotEnableWifi: 'wifiOff',
  invalidPassphrase: 'wrongPassword',
  authenticationErrorOccurred: 'wrongPassword',
};

async function joinNetwork(ssid: string, password: string): Promise<JoinResult> {
  try {
    await WifiManager.connectToProtectedWifiSSID({ ssid, password, timeout: JOIN_TIMEOUT_SEC });
    return 'joined';
  } catch (error) {
    return FAILURES_BY_ERROR_CODE[(error as { code: string }).code] ?? 'unconfirmed';
  }
}

/** iOS asks in its own dialog while joining, and routes a local address over Wi-Fi by itself. */
function createIosWifi(): WifiService {
  return {
    hasJoinPermission: async () => true,
    requestJoinPermission: async () => true,
    joinNetwork,
    bindToWifi: async () => undefined,
    leaveNetwork: (ssid) => WifiManager.disconnectFromSSID(ssid).catch(() => undefined),
  };
}

function createAndroidWifi(): WifiService {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // The library binds to the joined network until it is removed, so later calls wait for the removal.
  let pendingLeave = Promise.resolve();

  async function setWifiBinding(isBound: boolean): Promise<void> {
    await succeedsWithin(WifiManager.forceWifiUsageWithOptions(isBound, { noInternet: true }), NATIVE_CALL_TIMEOUT_MS);
  }

  async function removeNetwork(ssid: string): Promise<void> {
    await setWifiBinding(false);
    await succeedsWithin(WifiManager.isRemoveWifiNetwork(ssid), NATIVE_CALL_TIMEOUT_MS);
  }

  return {
    hasJoinPermission: () => PermissionsAndroid.check(ACCESS_FINE_LOCATION),
    requestJoinPermission: async () => {
      // Android 12 and later ignore a request for fine location that comes without coarse.
      const results = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      return results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
    },
    joinNetwork: (ssid, password) => pendingLeave.then(() => joinNetwork(ssid, password)),
    bindToWifi: () => pendingLeave.then(() => setWifiBinding(true)),
    leaveNetwork: (ssid) => (pendingLeave = pendingLeave.then(() => removeNetwork(ssid))),
  };
}

export function createNativeWifi(): WifiService {
  return Platform.OS === 'android' ? createAndroidWifi() : createIosWifi();
}
