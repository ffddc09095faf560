import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WebSocket } from 'ws';
import { DISCOVERY_PORT } from '@/domain/device';
import { REPLY_CODES } from '@/domain/replyCode';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { isRelayedDestination } from './control/datagramRelay';
import { startFakeNetwork } from './fakeNetwork';
import { BAR_TICKER, BAR_TICKER_ID, SHOP_WINDOW, SHOP_WINDOW_ID } from './profiles';

const PROBE = '{"type":"probe","protocolVersion":1}';

const getNetwork = setUpFakeNetwork({ profiles: [SHOP_WINDOW, BAR_TICKER] });
const getShop = () => getNetwork().getDevice(SHOP_WINDOW_ID);

async function collectProbeReplies({ discoveryPort }, replyCount) {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  socket.send(PROBE, discoveryPort, '127.0.0.1');
  const replies = [];
  for await (const [message, sender] of on(socket, 'message')) {
    replies.push({ ...JSON.parse(message), ip: sender.address });
    if (replies.length === replyCount) break;
  }
  socket.close();
  return replies;
}

describe('discovery', () => {
  test('one probe is answered by every device', async () => {
    const expected = getNetwork().devices.map(({ info }) => ({ type: 'device', protocolVersion: 1, ...info }));
    await expect(collectProbeReplies(getNetwork(), 2)).resolves.toMatchObject(expected);
  });

  test('an unplugged device does not answer', async () => {
    getShop().unplug();
    await expect(collectProbeReplies(getNetwork(), 1)).resolves.toMatchObject([{ id: BAR_TICKER_ID }]);
  });
});

describe('datagram relay', () => {
  const openRelay = (origin) => new WebSocket(`ws://127.0.0.1:${getNetwork().controlPort}/datagrams`, { origin });

  test('a probe to the default port reaches the responder and its reply comes back', async () => {
    const relay = openRelay('http://localhost:8081');
    await once(relay, 'open');
    relay.send(JSON.stringify({ address: '127.0.0.1', port: DISCOVERY_PORT, text: PROBE }));
    const [frame] = await once(relay, 'message');
    const text = expect.stringContaining(SHOP_WINDOW_ID);
    expect(JSON.parse(frame)).toEqual({ address: '127.0.0.1', port: DISCOVERY_PORT, text });
  });

  test('a page of another origin cannot connect', async () => {
    await expect(once(openRelay('https://shop.example'), 'open')).rejects.toThrow('401');
  });

  test.each(['192.168.1.50', '255.255.255.255', '127.255.255.255', '127.0.0.255', 'localhost', '127.1'])(
    'destination %s is not relayed',
    (address) => expect(isRelayedDestination(address)).toBe(false),
  );
});

test('the control server refuses a page of another origin', async () => {
  const url = `http://127.0.0.1:${getNetwork().controlPort}/devices/${SHOP_WINDOW_ID}`;
  expect((await fetch(url, { headers: { Origin: 'http://localhost.example' } })).status).toBe(403);
});

describe('lifecycle', () => {
  test('a restart invalidates tokens', async () => {
    const client = getShop().createClient();
    getShop().restart();
    await expect(client.getStatus()).rejects.toMatchObject({ code: REPLY_CODES.invalidToken });
  });

  test('a factory reset empties the device under a new storageId', () => {
    const shop = getShop();
    const { storageId } = shop.getStatus().storage;
    shop.factoryReset();
    expect([shop.listMedia(), shop.listPrograms(), shop.listSlots()]).toEqual([[], [], []]);
    expect(shop.getStatus().storage.storageId).not.toBe(storageId);
  });

  test('a data directory keeps content and settings for the next run', async () => {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'dotcast-test-'));
    const options = { profiles: [SHOP_WINDOW], dataDirectory, getNowMs: () => 0 };
    const firstRun = await startFakeNetwork(options);
    const client = firstRun.getDevice(SHOP_WINDOW_ID).createClient();
    await client.deleteMedia('waves');
    const expectedStatus = await client.setBrightness(12);
    await firstRun.close();

    const secondRun = await startFakeNetwork(options);
    const status = secondRun.getDevice(SHOP_WINDOW_ID).getStatus();
    await secondRun.close();
    rmSync(dataDirectory, { recursive: true });

    expect(status).toEqual(expectedStatus);
  });
});
