import { z } from 'zod';
import { SHOP_WINDOW, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { loopbackHttp } from '@/dev/services/loopbackHttp';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { DeviceRefusedError, DeviceUnreachableError, NotPlayerError, RequestCancelledError } from './errors';
import { createHttpTransport } from './httpTransport';

const getNetwork = setUpFakeNetwork({ profiles: [{ ...SHOP_WINDOW, hasSampleContent: false }] });
const getDevice = () => getNetwork().getDevice(SHOP_WINDOW_ID);

const DEVICE_REQUEST = { method: 'GET', path: '/device', schema: z.object({ id: z.string() }) };

const sendRequest = (request = {}, options = {}) =>
  createHttpTransport({ http: loopbackHttp, address: getDevice().address, ...options })({
    ...DEVICE_REQUEST,
    ...request,
  });

afterEach(() => jest.useRealTimers());

test('code 0 resolves to the validated data', async () => {
  await expect(sendRequest()).resolves.toEqual({ id: SHOP_WINDOW_ID });
});

test('a non-zero code rejects as refused, with the code and message of the device', async () => {
  getDevice().replyWithCode(42, 'Fan failure');
  const reply = sendRequest();
  await expect(reply).rejects.toThrow(DeviceRefusedError);
  await expect(reply).rejects.toMatchObject({ code: 42, deviceMessage: 'Fan failure' });
});

test.each([
  ['an HTML page', (device) => device.replyNonJson()],
  ['data of the wrong shape', (device) => device.replyMalformed()],
  ['JSON without an envelope', (device) => device.replyRaw({ body: '{"ok":true}' })],
  ['an empty HTTP 404', (device) => device.replyRaw({ status: 404 })],
])('%s rejects as not a player', async (_description, armFault) => {
  armFault(getDevice());
  await expect(sendRequest()).rejects.toThrow(NotPlayerError);
});

test('a redirect is not followed', async () => {
  getDevice().replyRaw({ status: 307, headers: { Location: '/api/status' } });
  await expect(sendRequest()).rejects.toThrow(NotPlayerError);
  expect(getDevice().requests.map(({ path }) => path)).toEqual(['/device']);
});

test('an unplugged device rejects as unreachable', async () => {
  getDevice().unplug();
  await expect(sendRequest()).rejects.toThrow(DeviceUnreachableError);
});

test('a connection that breaks during the reply rejects as unreachable', async () => {
  getDevice().loseReply();
  await expect(sendRequest()).rejects.toThrow(DeviceUnreachableError);
});

describe('a device that does not reply', () => {
  beforeEach(() => {
    getDevice().holdReplies();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });

  test('is still awaited after 4999 ms', async () => {
    const onRejected = jest.fn();
    sendRequest().catch(onRejected);
    await jest.advanceTimersByTimeAsync(4999);
    expect(onRejected).not.toHaveBeenCalled();
  });

  test('rejects as unreachable after 5000 ms', async () => {
    const onRejected = jest.fn();
    sendRequest().catch(onRejected);
    await jest.advanceTimersByTimeAsync(5000);
    expect(onRejected).toHaveBeenCalledWith(expect.any(DeviceUnreachableError));
  });
});

test('aborting a request in flight rejects as cancelled', async () => {
  getDevice().holdReplies();
  const controller = new AbortController();
  const reply = sendRequest({ signal: controller.signal });
  controller.abort();
  await expect(reply).rejects.toThrow(RequestCancelledError);
});

test('an aborted transport sends nothing', async () => {
  await expect(sendRequest({}, { signal: AbortSignal.abort() })).rejects.toThrow(RequestCancelledError);
  expect(getDevice().requests).toEqual([]);
});

test('a POST without a body sends an empty JSON object', async () => {
  await getDevice().createClient().pausePlayback();
  expect(getDevice().requests).toMatchObject([{ path: '/playback/pause', body: {}, byteCount: 2 }]);
});
