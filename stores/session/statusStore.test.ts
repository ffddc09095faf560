import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { setUpAppStores, signIn, waitUntil } from '@/tests/support/appStores';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { setLevel, setPlaying, setPowerTimer, setScreenPower, turnScreenOn } from './screenCommands';

const getNetwork = setUpFakeNetwork();
const createStores = setUpAppStores();

async function openStatus() {
  const device = getNetwork().getDevice(SHOP_WINDOW_ID);
  const { connection } = await signIn(createStores(createNodeServices(getNetwork())), device);
  return { device, store: connection.status, getStatus: () => connection.status.getState().status };
}

test('a command shows its result before the reply', async () => {
  const { store, getStatus } = await openStatus();
  const command = setPlaying(store, false);
  expect(getStatus().playback.playing).toBe(false);
  await command;
});

test('a refused command rolls back', async () => {
  const { device, store, getStatus } = await openStatus();
  device.replyWithCode(1, 'refused', { path: '/playback/pause' });
  await expect(setPlaying(store, false)).rejects.toThrow('code 1');
  expect(getStatus().playback.playing).toBe(true);
});

test('a poll that replies late does not undo a newer command', async () => {
  const { device, store, getStatus } = await openStatus();
  const releaseReplies = device.holdReplies({ path: '/status' });
  const poll = store.getState().refresh();
  await waitUntil(() => expect(device.requests.map(({ path }) => path)).toContain('/status'));
  await setLevel(store, 'volume', 3);
  releaseReplies();
  await poll;
  expect(getStatus().playback.volume).toBe(3);
});

test('a poll keeps the identity of unchanged members', async () => {
  const { store, getStatus } = await openStatus();
  const { power, resolution } = getStatus();
  await store.getState().refresh();
  expect(getStatus().power).toBe(power);
  expect(getStatus().resolution).toBe(resolution);
});

test('a change from another phone arrives by polling', async () => {
  const { device, getStatus } = await openStatus();
  await device.createClient().setBrightness(9);
  await waitUntil(() => expect(getStatus().playback.brightness).toBe(9));
});

test('turning on a screen that is off and at brightness 0 fixes both', async () => {
  const { device, store } = await openStatus();
  await setLevel(store, 'brightness', 0);
  await setScreenPower(store, false);
  await turnScreenOn(store);
  expect(device.getStatus()).toMatchObject({ power: { on: true }, playback: { brightness: 50 } });
});

test.each([
  ['07:00', '23:00', false],
  ['18:00', '04:00', true],
])('at 03:00, saving a timer from %s to %s sets the power to %s', async (onTime, offTime, expected) => {
  const { device, store } = await openStatus();
  device.setClock(Date.UTC(2027, 0, 11, 3), 'UTC');
  await store.getState().refresh();
  await setPowerTimer(store, { mode: 'timed', onTime, offTime });
  expect(device.getStatus().power.on).toBe(expected);
});
