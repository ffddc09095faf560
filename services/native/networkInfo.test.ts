import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkInfo } from './networkInfo';

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: { configure: jest.fn(), fetch: jest.fn(), addEventListener: jest.fn() },
}));

const netInfo = jest.mocked(NetInfo);

function getWifiNetwork(details: object | null) {
  netInfo.fetch.mockResolvedValue({ type: 'cellular', isConnected: false, details } as never);
  return createNativeNetworkInfo().getWifiNetwork();
}

test('the reachability request to the internet is turned off', () => {
  createNativeNetworkInfo();

  expect(netInfo.configure.mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test('a Wi-Fi is reported even when the default network is cellular', async () => {
  const network = await getWifiNetwork({ ipAddress: '127.0.4.20', subnet: '255.255.254.0' });

  expect(network).toEqual({ ip: '127.0.4.20', prefixLength: 23 });
  expect(netInfo.fetch).toHaveBeenCalledWith('wifi');
});

test.each([null, {}, { ipAddress: null }, { ipAddress: '0.0.0.0' }])('details %j mean no Wi-Fi', async (details) => {
  expect(await getWifiNetwork(details)).toBeNull();
});

test.each([undefined, null, '0.0.0.0'])('subnet %j is taken as a /24', async (subnet) => {
  expect(await getWifiNetwork({ ipAddress: '127.0.4.20', subnet })).toMatchObject({ prefixLength: 24 });
});

test('a subscriber hears of changes and not of the initial state', () => {
  const listener = jest.fn();
  createNativeNetworkInfo().subscribe(listener);
  const [emitState] = netInfo.addEventListener.mock.lastCall!;

  emitState({ type: 'wifi' } as never);
  emitState({ type: 'none' } as never);

  expect(listener).toHaveBeenCalledTimes(1);
});
