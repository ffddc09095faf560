import { readFileSync } from 'node:fs';
import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { REPLY_CODES } from '@/domain/replyCode';
import { signIn, waitUntil } from '@/tests/support/appStores';
import { getFixturePath, hashBytes, MIB } from '@/tests/support/mediaFiles';
import {
  CHUNK_PATH,
  COMPLETE_PATH,
  listChunkOffsets,
  setUpUploadQueue,
  setUpVideoFiles,
} from '@/tests/support/uploads';

const SMALL_VIDEO = getFixturePath('h264.mp4');
const LARGE_VIDEO = setUpVideoFiles()('large.mp4', 2.5 * MIB);
const LARGE_VIDEO_HASH = hashBytes(readFileSync(LARGE_VIDEO));

const connectQueue = setUpUploadQueue();

/** Starts an upload and stops it where the device holds the first chunk and the phone has no reply. */
async function startHeldUpload() {
  const queue = await connectQueue();
  const releaseReply = queue.device.holdReplies({ path: CHUNK_PATH, count: 1 });
  const [id] = await queue.pickFiles(LARGE_VIDEO);
  await waitUntil(() => queue.device.firmware.uploads.getUploadAt(id!, MIB));
  return { ...queue, id: id!, releaseReply };
}

afterEach(() => jest.useRealTimers());

test('a socket that closes at 60% resumes from the acknowledged offset, and the bytes are identical', async () => {
  const { device, pickFiles, waitForPhases } = await connectQueue();
  device.dropUploadAt(0.6);

  const [id] = await pickFiles(LARGE_VIDEO);
  await waitForPhases('done');

  expect(listChunkOffsets(device).slice(0, 3)).toEqual([0, MIB, MIB]);
  expect(hashBytes(device.readMediaFile(id!))).toBe(LARGE_VIDEO_HASH);
});

test('a truncated reply to a chunk resumes by itself', async () => {
  const { device, pickFiles, waitForPhases } = await connectQueue();
  device.replyRaw({ body: '{"code":0,"da' }, { path: CHUNK_PATH });

  const [id] = await pickFiles(LARGE_VIDEO);
  await waitForPhases('done');

  expect(hashBytes(device.readMediaFile(id!))).toBe(LARGE_VIDEO_HASH);
});

test('a completion answered 20 s after the last byte shows finishing, then exactly one item', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { device, pickFiles, waitForPhases } = await connectQueue();
  const releaseReply = device.holdReplies({ path: COMPLETE_PATH });
  await pickFiles(SMALL_VIDEO);
  await waitUntil(() => expect(device.listMedia()).toHaveLength(1));

  jest.advanceTimersByTime(20_000);
  await waitForPhases('finishing');
  releaseReply();

  await waitForPhases('done');
  expect(device.requests.filter(({ path }) => COMPLETE_PATH.test(path))).toHaveLength(1);
  expect(device.listMedia()).toHaveLength(1);
});

test('a lost reply to the completion gives one item and repeats no chunk', async () => {
  const { device, connection, pickFiles, waitForPhases } = await connectQueue();
  device.loseReply({ path: COMPLETE_PATH });

  await pickFiles(SMALL_VIDEO);
  await waitUntil(() => expect(device.listMedia()).toHaveLength(1));
  await connection.status.getState().refresh();

  await waitForPhases('done');
  expect(device.listMedia()).toHaveLength(1);
  expect(listChunkOffsets(device)).toEqual([0]);
});

test('after a drop the transfer makes no request until the device has answered another', async () => {
  const { device, connection, waitForPhases } = await startHeldUpload();
  const releaseStatus = device.holdReplies({ path: '/status' });
  const countOpenRequests = () => device.requests.filter(({ method }) => method === 'PUT').length;

  device.unplug();
  device.plugIn();
  await waitForPhases('interrupted');
  const statusReply = connection.status.getState().refresh();
  await waitUntil(() => expect(device.requests.at(-1)?.path).toBe('/status'));
  expect(countOpenRequests()).toBe(1);

  releaseStatus();
  await statusReply;
  await waitForPhases('done');
});

test('a transfer cut in the background resumes in the foreground', async () => {
  const { device, services, id, waitForPhases } = await startHeldUpload();

  services.lifecycle.setForeground(false);
  device.unplug();
  await waitForPhases('interrupted');
  device.plugIn();
  services.lifecycle.setForeground(true);

  await waitForPhases('done');
  expect(listChunkOffsets(device).slice(0, 2)).toEqual([0, MIB]);
  expect(hashBytes(device.readMediaFile(id))).toBe(LARGE_VIDEO_HASH);
});

test('a new connection to the same device resumes from its offset', async () => {
  const { device, stores, id, waitForPhases } = await startHeldUpload();

  await signIn(stores, device);

  await waitForPhases('done');
  expect(listChunkOffsets(device).slice(0, 2)).toEqual([0, MIB]);
  expect(hashBytes(device.readMediaFile(id))).toBe(LARGE_VIDEO_HASH);
});

test('a connection to another device leaves the queue waiting', async () => {
  const { network, stores, waitForPhases } = await startHeldUpload();
  const otherDevice = network.getDevice(SHOP_WINDOW_ID);

  const { connection, workspace } = await signIn(stores, otherDevice);
  await connection.status.getState().refresh();

  await waitForPhases('queued');
  expect(workspace.uploads.getState().uploads).toEqual([]);
  expect(otherDevice.requests.filter(({ path }) => path.startsWith('/uploads'))).toEqual([]);
});

test('a queue that waits for its device lets the phone sleep', async () => {
  const { network, services, stores, waitForPhases } = await startHeldUpload();
  await signIn(stores, network.getDevice(SHOP_WINDOW_ID));
  await waitForPhases('queued');
  expect(services.upload.keepAwake.isAwake()).toBe(false);
});

test('a device that restarts and forgets the upload receives the whole file again', async () => {
  const { device, id, releaseReply, waitForPhases } = await startHeldUpload();

  device.restart();
  releaseReply();

  await waitForPhases('done');
  expect(hashBytes(device.readMediaFile(id))).toBe(LARGE_VIDEO_HASH);
});

test('an upload cancelled during an outage is deleted from the device at the next connection', async () => {
  const { device, stores, getQueue, waitForPhases } = await startHeldUpload();
  device.unplug();
  await waitForPhases('interrupted');

  getQueue().removeUploads(() => true);
  stores.session.getState().disconnect();
  device.plugIn();
  await signIn(stores, device);

  await waitUntil(() => expect(device.listUploadIds()).toEqual([]));
});

test('five attempts without progress fail the file, and the next one uploads', async () => {
  const { device, pickFiles, waitForPhases } = await connectQueue();
  device.replyWithCode(REPLY_CODES.offsetMismatch, 'offset mismatch', { path: CHUNK_PATH, count: 5 });

  await pickFiles(SMALL_VIDEO, SMALL_VIDEO);

  await waitForPhases('failed', 'done');
});

test('Retry after a refused chunk continues from the offset of the device', async () => {
  const { device, getQueue, id, releaseReply, waitForPhases } = await startHeldUpload();
  device.replyWithCode(99, 'disk error', { path: CHUNK_PATH });
  releaseReply();
  await waitUntil(() => expect(getQueue().uploads[0]?.error).toMatchObject({ deviceMessage: 'disk error' }));

  getQueue().retryUpload(id);

  await waitForPhases('done');
  expect(listChunkOffsets(device).slice(0, 3)).toEqual([0, MIB, MIB]);
});
