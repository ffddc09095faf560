import { createDeviceClient } from '@/api/deviceClient';
import { DeviceUnreachableError } from '@/api/errors';
import { nativeHttp } from './http';

const mockStartRequest = jest.fn();
const mockReadText = jest.fn(async () => '{"code":0,"data":{"offset":256}}');

// Everything in expo/fetch above its native module is real.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartRequest;
      cancel() {}
    },
    NativeResponse: class {
      status = 200;
      _rawHeaders = [];
      addListener() {}
      text() {
        return mockReadText();
      }
    },
  },
}));

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, index) => index);

function createClient() {
  // axios captures the global FormData when it loads, so it loads after the one below is installed.
  const { createHttpTransport } = require('@/api/httpTransport');
  const send = createHttpTransport({ http: nativeHttp, address: { ip: '127.0.0.1', port: 8940 } });
  return createDeviceClient(send);
}

async function sendChunk() {
  const reply = await createClient().sendUploadChunk('upload-1', 0, EVERY_BYTE);
  const [url, init, body] = mockStartRequest.mock.lastCall;
  return { reply, url, init, body };
}

// jest-expo leaves Node's FormData in place; a phone has React Native's, patched by Expo.
beforeAll(() => {
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const PhoneFormData = require('react-native/Libraries/Network/FormData').default;
  Object.assign(globalThis, { FormData: installFormDataPatch(PhoneFormData) });
});

test('a chunk passes through axios and the encoder of expo/fetch as one multipart part with its bytes intact', async () => {
  const { init, body } = await sendChunk();

  const contentTypes = init.headers.filter(([name]: [string]) => name.toLowerCase() === 'content-type');
  expect(contentTypes).toEqual([['Content-Type', expect.stringMatching(/^multipart\/form-data; boundary=/)]]);
  const boundary = contentTypes[0][1].split('boundary=')[1];
  expect(Buffer.from(body).toString('latin1').split('\r\n')).toEqual([
    `--${boundary}`,
    'content-disposition: form-data; name="chunk"; filename="chunk"',
    'content-type: application/octet-stream',
    '',
    Buffer.from(EVERY_BYTE).toString('latin1'),
    `--${boundary}--`,
    '',
  ]);
});

test('the reply of the native request is parsed', async () => {
  expect((await sendChunk()).reply).toEqual({ offset: 256 });
});

test('the native request does not follow redirects', async () => {
  expect((await sendChunk()).init).toMatchObject({ method: 'POST', redirect: 'manual' });
});

test('a reply whose body never ends fails at the timeout', async () => {
  mockReadText.mockReturnValueOnce(new Promise(() => undefined));

  await expect(createClient().getDeviceInfo(50)).rejects.toThrow(DeviceUnreachableError);
});
