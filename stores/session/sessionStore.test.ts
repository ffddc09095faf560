import { DeviceRefusedError, DeviceUnreachableError, RequestCancelledError } from '@/api/errors';
import { BAR_TICKER_ID, LOBBY_WALL_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { LOBBY_WALL_PASSWORD } from '@/dev/testPasswords';
import { setUpAppStores, signIn, waitUntil } from '@/tests/support/appStores';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { createTrackedHttp } from '@/tests/support/trackedHttp';
import { applyResolution } from './screenCommands';

const getNetwork = setUpFakeNetwork();
const createStores = setUpAppStores();

/** Waits for the first loads, so that their replies cannot restart the failure count during a test. */
async function openSession(deviceId = SHOP_WINDOW_ID, password?: string) {
  const device = getNetwork().getDevice(deviceId);
  const { http, waitForIdleNetwork } = createTrackedHttp();
  const services = { ...createNodeServices(getNetwork()), http };
  const stores = createStores(services);
  const { connection } = await signIn(stores, device, password);
  await waitForIdleNetwork();
  return { device, services, session: stores.session, stores, connection };
}

async function sendFailingRequests(sendRequest: () => Promise<unknown>, count: number) {
  for (let index = 0; index < count; index++) await expect(sendRequest()).rejects.toThrow(DeviceUnreachableError);
}

describe('session loss', () => {
  test('three failures in a row end the session and clear the token', async () => {
    const { device, session, connection } = await openSession();
    device.loseReply({ path: '/playback', count: 3 });
    await sendFailingRequests(connection.client.pausePlayback, 3);
    expect(session.getState()).toMatchObject({ state: 'error', lastError: 'unreachable', connection: null });
    expect(connection.link.getState().token).toBeNull();
  });

  test('a reply between failures restarts the count', async () => {
    const { device, session, connection } = await openSession();
    for (let round = 0; round < 2; round++) {
      device.loseReply({ path: '/playback', count: 2 });
      await sendFailingRequests(connection.client.pausePlayback, 2);
      await connection.client.getStatus();
    }
    expect(session.getState().state).toBe('connected');
  });

  test('overlapping taps each count', async () => {
    const { device, session, connection } = await openSession();
    device.unplug();
    await Promise.allSettled([1, 2, 3].map(() => connection.client.pausePlayback()));
    expect(session.getState().state).toBe('error');
  });

  test('overlapping background requests count once', async () => {
    const { device, session, connection } = await openSession();
    device.unplug();
    await Promise.allSettled([1, 2, 3, 4].map(() => connection.backgroundClient.listMedia()));
    expect(session.getState().state).toBe('connected');
    expect(connection.link.getState().phase).toBe('reconnecting');
  });

  test('non-zero codes are not failures', async () => {
    const { device, session, connection } = await openSession();
    device.replyWithCode(99, 'Panel too hot', { path: '/playback', count: 3 });
    for (let index = 0; index < 3; index++)
      await expect(connection.client.pausePlayback()).rejects.toThrow(DeviceRefusedError);
    expect(session.getState().state).toBe('connected');
  });

  test('requests cut by a move to the background are cancellations', async () => {
    const { device, services, session, connection } = await openSession();
    device.unplug();
    const requests = [1, 2, 3].map(() => connection.client.pausePlayback().catch((error) => error));
    services.lifecycle.setForeground(false);
    expect(await Promise.all(requests)).toEqual(Array(3).fill(expect.any(RequestCancelledError)));
    expect(session.getState().state).toBe('connected');
  });
});

describe('device restart', () => {
  test('without a password, concurrent requests share one new sign-in after an identity check', async () => {
    const { device, connection } = await openSession();
    device.restart();
    device.requests.length = 0;
    await Promise.all([connection.client.setVolume(11), connection.client.setBrightness(22)]);
    const signInPaths = device.requests.map(({ path }) => path).filter((path) => /device|session/.test(path));
    expect(signInPaths).toEqual(['/device', '/session']);
    expect(device.getStatus().playback).toMatchObject({ volume: 11, brightness: 22 });
  });

  test('the old token is cleared before the new sign-in', async () => {
    const { device, connection } = await openSession();
    device.restart();
    device.loseReply({ path: '/session' });
    await sendFailingRequests(connection.client.pausePlayback, 1);
    expect(connection.link.getState().token).toBeNull();
  });

  test('with a password, an unexpected restart asks for it again', async () => {
    const { device, session, connection } = await openSession(LOBBY_WALL_ID, LOBBY_WALL_PASSWORD);
    device.restart();
    await expect(connection.client.pausePlayback()).rejects.toThrow(RequestCancelledError);
    expect(session.getState().lastError).toBe('passwordRequired');
  });

  test('another device at the address gets no sign-in', async () => {
    const { device, session, connection } = await openSession();
    device.restart();
    device.requests.length = 0;
    const body = JSON.stringify({ code: 0, data: { ...device.info, id: 'SN0000' } });
    device.replyRaw({ body }, { path: '/device' });
    await expect(connection.client.pausePlayback()).rejects.toThrow(RequestCancelledError);
    expect(session.getState().lastError).toBe('wrongDevice');
    expect(device.requests.map(({ path }) => path)).not.toContain('/session');
  });

  test('a restart for a new resolution is not a lost connection', async () => {
    const { device, connection } = await openSession(LOBBY_WALL_ID, LOBBY_WALL_PASSWORD);
    await applyResolution(connection, { width: 1280, height: 720 });
    await sendFailingRequests(connection.client.getStatus, 4);
    expect(connection.link.getState().phase).toBe('restarting');
    device.advanceTime(5000);
    expect((await connection.client.getStatus()).resolution).toEqual({ width: 1280, height: 720 });
    expect(connection.link.getState().phase).toBe('connected');
  });
});

test('a device without a name is connected under its serial number', async () => {
  const device = getNetwork().getDevice(SHOP_WINDOW_ID);
  const unnamedDevice = { ...device, info: { ...device.info, name: ' ' } };

  const { connection } = await signIn(createStores(createNodeServices(getNetwork())), unnamedDevice);

  expect(connection.device.name).toBe(SHOP_WINDOW_ID);
});

test('switching device cancels the requests of the first', async () => {
  const { device, stores, connection } = await openSession();
  device.holdReplies({ path: '/playback' });
  const outcome = connection.client.pausePlayback().catch((error) => error);
  await signIn(stores, getNetwork().getDevice(BAR_TICKER_ID));
  expect(await outcome).toBeInstanceOf(RequestCancelledError);
});

test('disconnecting revokes the token on the device', async () => {
  const { device, session } = await openSession();
  session.getState().disconnect();
  await waitUntil(() =>
    expect(device.requests).toContainEqual(expect.objectContaining({ method: 'DELETE', path: '/session' })),
  );
});
