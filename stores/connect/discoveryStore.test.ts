import { createReply, type SimulationOptions } from '@/dev/services/node/simulatedNetwork';
import { parseProbeReply } from '@/domain/network/datagram';
import { createSimulatedDiscovery } from '@/tests/support/simulatedDiscovery';

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

function startDiscovery(options: SimulationOptions) {
  const simulation = createSimulatedDiscovery(options);
  const listProbeTimes = (ip: string) =>
    simulation.network.sentProbes.filter((probe) => probe.ip === ip).map(({ atMs }) => atMs);
  return { ...simulation, listProbeTimes, stop: simulation.discovery.getState().start() };
}

function createRecentDevice({ ip, text }: { ip: string; text: string }) {
  return { ...parseProbeReply(text)!, ip, lastSeenAt: new Date(0).toISOString(), connectionKind: 'lan' as const };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('probing', () => {
  test('after the opening burst, a broadcast leaves every 3 s', async () => {
    const { listProbeTimes } = startDiscovery({});
    await advanceTime(12_000);

    const times = listProbeTimes('127.0.0.255');
    expect(times.filter((atMs) => atMs <= 1600)).toHaveLength(7);
    expect(times.slice(7).map((atMs) => Math.round(atMs / 500) * 500)).toEqual([4500, 7500, 10_500]);
  });

  test.each(['dropped', 'failing'] as const)(
    'with broadcasts %s, the farthest host is found in 1 s',
    async (broadcast) => {
      const { listOnlineIds } = startDiscovery({ broadcast, replies: [createReply(254)] });
      await advanceTime(1000);

      expect(listOnlineIds()).toEqual(['SN254']);
    },
  );

  test('a recent address is probed directly, also outside the subnet', async () => {
    const reply = { ...createReply(9), ip: '127.0.7.9' };
    const { recentDevices, listOnlineIds } = startDiscovery({ broadcast: 'dropped', replies: [reply] });
    recentDevices.getState().rememberDevice(createRecentDevice(reply));
    await advanceTime(50);

    expect(listOnlineIds()).toEqual(['SN9']);
  });

  test('on a /22, with Retry pressed repeatedly, no second holds more than 500 datagrams', async () => {
    const { network, services, discovery } = startDiscovery({});
    services.connect.phone.setWifiNetwork({ ip: '127.0.0.2', prefixLength: 22 });
    for (let count = 0; count < 60; count += 1) {
      await advanceTime(30);
      discovery.getState().searchAgain();
    }

    const times = network.sentProbes.map(({ atMs }) => atMs);
    const spansMs = times.slice(500).map((atMs, index) => atMs - times[index]!);
    expect(spansMs.length).toBeGreaterThan(0);
    expect(Math.min(...spansMs)).toBeGreaterThan(1000);
  });

  test('Retry sweeps again at once', async () => {
    const { network, discovery, listOnlineIds } = startDiscovery({ broadcast: 'dropped' });
    await advanceTime(25_000);
    network.repliesByIp.set('127.0.0.200', createReply(200).text);

    discovery.getState().searchAgain();
    await advanceTime(1000);

    expect(listOnlineIds()).toEqual(['SN200']);
  });

  test('without Retry, a later sweep finds a new box that answers only unicast', async () => {
    const { network, listOnlineIds } = startDiscovery({ broadcast: 'dropped' });
    await advanceTime(25_000);
    network.repliesByIp.set('127.0.0.200', createReply(200).text);
    await advanceTime(16_000);

    expect(listOnlineIds()).toEqual(['SN200']);
  });

  test('when a send silently closes the socket, the first sweep still finds the boxes on both sides', async () => {
    const replies = [createReply(9), createReply(11)];
    const { listOnlineIds } = startDiscovery({ broadcast: 'failing', replies, failingIps: new Set(['127.0.0.10']) });
    await advanceTime(900);

    expect(listOnlineIds().sort()).toEqual(['SN11', 'SN9']);
  });

  test('a box is found once sends stop failing, as when the local-network prompt is answered', async () => {
    const failingIps = new Set(Array.from({ length: 256 }, (_, host) => `127.0.0.${host}`));
    const { listOnlineIds } = startDiscovery({ broadcast: 'failing', replies: [createReply(9)], failingIps });
    await advanceTime(6000);
    failingIps.clear();
    await advanceTime(2000);

    expect(listOnlineIds()).toEqual(['SN9']);
  });
});

describe('presence', () => {
  test('a box goes offline after 10 s of silence, and keeps its row', async () => {
    const { network, discovery, listOnlineIds } = startDiscovery({ replies: [createReply(9)] });
    await advanceTime(20);
    network.repliesByIp.clear();

    await advanceTime(9900);
    expect(listOnlineIds()).toEqual(['SN9']);
    await advanceTime(500);
    expect(discovery.getState().entries).toMatchObject([{ device: { id: 'SN9' }, isOnline: false }]);
  });

  test('a box that answers only unicast stays online, and its replies publish nothing', async () => {
    const { discovery, listOnlineIds } = startDiscovery({ broadcast: 'dropped', replies: [createReply(9)] });
    await advanceTime(3000);
    const listener = jest.fn();
    discovery.subscribe(listener);

    await advanceTime(40_000);

    expect(listOnlineIds()).toEqual(['SN9']);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a box that misses three broadcasts and answers a direct probe never goes offline', async () => {
    let isLosing = false;
    const { discovery } = startDiscovery({ replies: [createReply(9)], isLost: () => isLosing });
    await advanceTime(19_600);
    const { entries } = discovery.getState();

    isLosing = true;
    await advanceTime(9000);
    isLosing = false;
    await advanceTime(5000);

    expect(discovery.getState().entries).toBe(entries);
  });

  test('a dropped box is unlisted until it answers again', async () => {
    const { discovery, listOnlineIds } = startDiscovery({ replies: [createReply(9)] });
    await advanceTime(2000);

    discovery.getState().dropDevice('SN9');
    expect(listOnlineIds()).toEqual([]);
    await advanceTime(3000);
    expect(listOnlineIds()).toEqual(['SN9']);
  });
});

describe('the list', () => {
  test('the first replies are in name order, and a later box is appended whatever its name', async () => {
    const { network, listOnlineIds } = startDiscovery({ replies: [createReply(10), createReply(9)] });
    await advanceTime(100);
    network.repliesByIp.set('127.0.0.3', createReply(3).text);
    await advanceTime(3000);

    expect(listOnlineIds()).toEqual(['SN9', 'SN10', 'SN3']);
  });

  test('a new IP updates the row and the recent device in place', async () => {
    const { network, discovery, recentDevices } = startDiscovery({ replies: [createReply(8), createReply(9)] });
    recentDevices.getState().rememberDevice(createRecentDevice(createReply(8)));
    await advanceTime(100);
    network.repliesByIp.delete('127.0.0.8');
    network.repliesByIp.set('127.0.0.80', createReply(8).text);
    await advanceTime(3000);

    expect(discovery.getState().entries.map(({ device }) => device.ip)).toEqual(['127.0.0.80', '127.0.0.9']);
    expect(recentDevices.getState().devices).toMatchObject([{ id: 'SN8', ip: '127.0.0.80' }]);
  });

  test('a foreign datagram adds no row', async () => {
    const { listOnlineIds } = startDiscovery({ replies: [{ ip: '127.0.0.8', text: '<printer/>' }, createReply(9)] });
    await advanceTime(1000);

    expect(listOnlineIds()).toEqual(['SN9']);
  });

  test('a change of network empties the list and sweeps the new subnet', async () => {
    const replies = [createReply(9), { ...createReply(7), ip: '127.0.1.7' }];
    const { services, listOnlineIds } = startDiscovery({ broadcast: 'dropped', replies });
    await advanceTime(1000);

    services.connect.phone.setWifiNetwork({ ip: '127.0.1.2', prefixLength: 24 });
    await advanceTime(1000);

    expect(listOnlineIds()).toEqual(['SN7']);
  });

  test('after more than 10 s in the background, no box is online until it answers', async () => {
    const { services, listOnlineIds } = startDiscovery({ replies: [createReply(9)] });
    await advanceTime(100);
    services.lifecycle.setForeground(false);
    await advanceTime(11_000);

    services.lifecycle.setForeground(true);
    expect(listOnlineIds()).toEqual([]);
    await advanceTime(100);
    expect(listOnlineIds()).toEqual(['SN9']);
  });
});

describe('resources', () => {
  test('without Wi-Fi nothing is sent', async () => {
    const { services, network, discovery } = createSimulatedDiscovery({});
    services.connect.phone.setWifiNetwork(null);
    discovery.getState().start();
    await advanceTime(5000);

    expect(discovery.getState().wifiNetwork).toBeNull();
    expect(network.sentProbes).toEqual([]);
  });

  test('a Wi-Fi that is joined without an event is noticed within 3 s', async () => {
    const { services, listOnlineIds } = startDiscovery({ replies: [createReply(9)] });
    services.connect.phone.setWifiNetwork(null);
    await advanceTime(1000);

    services.connect.phone.state.wifiNetwork = { ip: '127.0.0.2', prefixLength: 24 };
    await advanceTime(3000);

    expect(listOnlineIds()).toEqual(['SN9']);
  });

  test.each(['blur', 'background'])('%s in the middle of a sweep closes every socket and timer', async (cause) => {
    const { services, network, stop } = startDiscovery({ replies: [createReply(9)] });
    await advanceTime(80);
    expect(network.countOpenSockets()).toBeGreaterThan(0);

    if (cause === 'blur') stop();
    else services.lifecycle.setForeground(false);
    await advanceTime(0);

    expect(network.countOpenSockets()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
