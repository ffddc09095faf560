import { randomBytes } from 'node:crypto';
import { getMediaPath } from '@/api/deviceClient';
import { DeviceUnreachableError } from '@/api/errors';
import { getApiUrl, getAuthorizationHeaders } from '@/api/httpTransport';
import { REPLY_CODES } from '@/domain/replyCode';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { BAR_TICKER, BAR_TICKER_ID } from './profiles';

const CONTENT = randomBytes(1_000_000);
const HALF = CONTENT.length / 2;
const THUMBNAIL = randomBytes(100);
const METADATA = {
  name: '菜单 #2.mp4',
  mimeType: 'video/mp4',
  bytes: CONTENT.length,
  width: 320,
  height: 180,
  durationSec: 2,
};

const getNetwork = setUpFakeNetwork({ profiles: [BAR_TICKER] });
const expectRefusal = (reply, codeName) => expect(reply).rejects.toMatchObject({ code: REPLY_CODES[codeName] });

let device;
let client;

beforeEach(async () => {
  device = getNetwork().getDevice(BAR_TICKER_ID);
  client = device.createClient();
  await client.openUpload('clip', METADATA);
  await client.sendUploadChunk('clip', 0, CONTENT.subarray(0, HALF));
});

const sendSecondHalf = () => client.sendUploadChunk('clip', HALF, CONTENT.subarray(HALF));

async function finishUpload() {
  await sendSecondHalf();
  return client.completeUpload('clip', THUMBNAIL);
}

test('a completed upload is listed under its id and name', async () => {
  await finishUpload();
  await expect(client.listMedia()).resolves.toMatchObject([{ id: 'clip', name: METADATA.name, kind: 'video' }]);
});

test('a chunk that breaks at 60% is not acknowledged, and resuming stores identical bytes', async () => {
  device.dropUploadAt(0.6);
  await expect(sendSecondHalf()).rejects.toThrow(DeviceUnreachableError);
  await expect(client.openUpload('clip', METADATA)).resolves.toEqual({ offset: HALF, isComplete: false });
  await finishUpload();
  expect(device.readMediaFile('clip').equals(CONTENT)).toBe(true);
});

test('a chunk at another offset is refused', async () => {
  await expectRefusal(client.sendUploadChunk('clip', 0, CONTENT), 'offsetMismatch');
});

test('a chunk past the declared size is refused and leaves no bytes behind', async () => {
  await expectRefusal(client.sendUploadChunk('clip', HALF, CONTENT), 'invalidRequest');
  await finishUpload();
  expect(device.readMediaFile('clip').equals(CONTENT)).toBe(true);
});

test('completing before the last byte is refused', async () => {
  await expectRefusal(client.completeUpload('clip', THUMBNAIL), 'offsetMismatch');
});

test('completing twice gives one item', async () => {
  const item = await finishUpload();
  await client.completeUpload('clip', THUMBNAIL);
  expect(device.listMedia()).toEqual([item]);
});

test('reopening a completed upload reports it complete', async () => {
  await finishUpload();
  await expect(client.openUpload('clip', METADATA)).resolves.toEqual({ offset: CONTENT.length, isComplete: true });
});

test('an open upload reserves its size until it is deleted', async () => {
  expect(device.getStatus().storage.freeBytes).toBe(BAR_TICKER.storageBytes - CONTENT.length);
  await client.deleteUpload('clip');
  expect(device.getStatus().storage.freeBytes).toBe(BAR_TICKER.storageBytes);
});

test('an upload that is idle for an hour is dropped', async () => {
  device.advanceTime(3_600_000);
  await expectRefusal(sendSecondHalf(), 'notFound');
});

test('a file one byte larger than the free storage is refused', async () => {
  device.fillStorage(CONTENT.length - 1);
  await expectRefusal(client.openUpload('second', METADATA), 'storageFull');
});

test('an unknown MIME type is refused as unsupported', async () => {
  await expectRefusal(client.openUpload('second', { ...METADATA, mimeType: 'video/quicktime' }), 'unsupportedMedia');
});

describe('a stored file', () => {
  const fetchFile = (headers) => fetch(getApiUrl(device.address, getMediaPath('clip', 'file')), { headers });
  beforeEach(finishUpload);

  test('is served by byte range', async () => {
    const token = device.firmware.sessions.issueToken();
    const response = await fetchFile({ ...getAuthorizationHeaders(token), Range: 'bytes=10-19' });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(CONTENT.subarray(10, 20));
  });

  test('gets HTTP 401 without a token', async () => {
    expect((await fetchFile({})).status).toBe(401);
  });
});
