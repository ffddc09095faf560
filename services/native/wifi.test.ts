import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { createNativeWifi } from './wifi';

// Each platform's native module defines only its own methods.
jest.mock('react-native-wifi-reborn', () => {
  const platformMethods =
    require('react-native').Platform.OS === 'ios'
      ? ['disconnectFromSSID']
      : ['forceWifiUsageWithOptions', 'isRemoveWifiNetwork'];
  const methods = ['connectToProtectedWifiSSID', ...platformMethods].map((name) => [name, jest.fn(async () => null)]);
  return { __esModule: true, default: Object.fromEntries(methods) };
});

const manager = jest.mocked(WifiManager);
const createNativeError = (code: string) => Object.assign(new Error(code), { code });

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('a join allows 60 s for the system dialog', async () => {
  expect(await createNativeWifi().joinNetwork('LED-7F21', 'k7Qm-2941')).toBe('joined');
  expect(manager.connectToProtectedWifiSSID).toHaveBeenCalledWith({
    ssid: 'LED-7F21',
    password: 'k7Qm-2941',
    timeout: 60,
  });
});

test.each([
  ['userDenied', 'declined'],
  ['locationPermissionMissing', 'permissionRefused'],
  ['locationServicesOff', 'locationOff'],
  ['couldNotEnableWifi', 'wifiOff'],
  ['authenticationErrorOccurred', 'wrongPassword'],
  ['unableToConnect', 'unconfirmed'],
  ['android10ImmediatelyDroppedConnection', 'unconfirmed'],
])('a join rejected with %s gives %s', async (code, expectedResult) => {
  manager.connectToProtectedWifiSSID.mockRejectedValueOnce(createNativeError(code));

  expect(await createNativeWifi().joinNetwork('LED-7F21', '')).toBe(expectedResult);
});

if (Platform.OS === 'ios') {
  test('joining needs no permission', async () => {
    expect(await createNativeWifi().hasJoinPermission()).toBe(true);
  });

  test('binding and leaving call no Android method, and leaving removes the SSID', async () => {
    const wifi = createNativeWifi();

    await wifi.bindToWifi();
    await wifi.leaveNetwork('LED-7F21');

    expect(manager.disconnectFromSSID).toHaveBeenCalledWith('LED-7F21');
  });
} else {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

  test.each([
    ['granted', true],
    ['denied', false],
  ])('with coarse location granted and fine location %s, the permission is %s', async (fineResult, expected) => {
    const results = { [ACCESS_FINE_LOCATION]: fineResult, [ACCESS_COARSE_LOCATION]: 'granted' };
    const request = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results as never);

    expect(await createNativeWifi().requestJoinPermission()).toBe(expected);
    expect(request).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  });

  test('binding accepts a Wi-Fi without internet, and ends after a timeout when there is none', async () => {
    jest.useFakeTimers();
    manager.forceWifiUsageWithOptions.mockReturnValueOnce(new Promise(() => undefined));

    await Promise.all([createNativeWifi().bindToWifi(), jest.advanceTimersByTimeAsync(2000)]);

    expect(manager.forceWifiUsageWithOptions).toHaveBeenCalledWith(true, { noInternet: true });
  });

  test('leaving releases the binding even when the network cannot be removed', async () => {
    manager.isRemoveWifiNetwork.mockRejectedValueOnce(createNativeError('locationPermissionMissing'));

    await createNativeWifi().leaveNetwork('LED-7F21');

    expect(manager.forceWifiUsageWithOptions).toHaveBeenCalledWith(false, expect.anything());
  });

  test('a join right after leaving waits until the old network is removed', async () => {
    const wifi = createNativeWifi();

    await Promise.all([wifi.leaveNetwork('LED-7F21'), wifi.joinNetwork('LED-2B88', '')]);

    const [removeOrder] = manager.isRemoveWifiNetwork.mock.invocationCallOrder;
    expect(manager.connectToProtectedWifiSSID.mock.invocationCallOrder[0]).toBeGreaterThan(removeOrder!);
  });
}
