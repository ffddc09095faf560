import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createProbeQueue } from '@/api/discovery/probeQueue';
import { createRateLimiter } from '@/api/discovery/rateLimiter';

type Callback = (error?: unknown, result?: unknown) => void;

const UNREACHABLE_IP = '127.0.0.10';
const openIds = new Set<number>();
const deliveredIps: string[] = [];

// The library's JavaScript runs as it is, over a native module that behaves as its iOS and Android sources do.
const nativeModule = {
  createSocket: jest.fn((id: number) => openIds.add(id)),
  bind: jest.fn((_id: number, _port: number, address: string, _options: object, callback: Callback) =>
    queueMicrotask(() => callback(null, { address, port: 50_000 })),
  ),
  setBroadcast: jest.fn((_id: number, _flag: boolean, callback: Callback) => callback()),
  send: jest.fn((id: number, _base64: string, _port: number, ip: string, callback: Callback) => {
    if (ip !== UNREACHABLE_IP && openIds.has(id)) {
      deliveredIps.push(ip);
      callback();
    } else if (Platform.OS === 'ios') {
      openIds.delete(id);
    } else {
      callback({ code: 'sendError', message: 'EHOSTUNREACH' });
    }
  }),
  close: jest.fn((id: number, callback: Callback) => callback(openIds.delete(id) ? null : { code: 'clientNotFound' })),
};
NativeModules.UdpSockets = nativeModule;
const { nativeDatagram }: typeof import('./datagram') = require('./datagram');

const openSocket = (isBroadcast = false, onDatagram = jest.fn()) =>
  nativeDatagram.openSocket({ isBroadcast, onDatagram });
const getLastSocketId = () => nativeModule.createSocket.mock.lastCall![0];

beforeEach(() => {
  jest.clearAllMocks();
  // The library logs each step in development builds.
  jest.spyOn(console, 'log').mockImplementation();
  openIds.clear();
  deliveredIps.length = 0;
});

test('a broadcast socket enables broadcast once it is bound to a free port', async () => {
  await openSocket(true);

  expect(nativeModule.bind.mock.lastCall![1]).toBe(0);
  expect(nativeModule.setBroadcast).toHaveBeenCalledWith(getLastSocketId(), true, expect.any(Function));
});

test('a unicast socket does not enable broadcast', async () => {
  await openSocket();

  expect(nativeModule.setBroadcast).not.toHaveBeenCalled();
});

test('a send passes the whole text as UTF-8', async () => {
  await (await openSocket()).send('屏幕', '127.0.0.9', 8941);

  const base64 = Buffer.from('屏幕').toString('base64');
  expect(nativeModule.send).toHaveBeenCalledWith(getLastSocketId(), base64, 8941, '127.0.0.9', expect.any(Function));
});

test('a datagram arrives as text with its source address', async () => {
  const onDatagram = jest.fn();
  await openSocket(false, onDatagram);

  const data = Buffer.from('Café').toString('base64');
  DeviceEventEmitter.emit(`udp-${getLastSocketId()}-data`, { data, address: '127.0.0.9', port: 8941 });

  expect(onDatagram).toHaveBeenCalledWith({ ip: '127.0.0.9', text: 'Café' });
});

test('a failed bind rejects and closes the socket', async () => {
  nativeModule.bind.mockImplementationOnce((_id, _port, _address, _options, callback) => callback('EPERM'));

  await expect(openSocket()).rejects.toThrow('EPERM');
  expect(openIds.size).toBe(0);
});

test('closing twice reaches the native module once', async () => {
  nativeModule.close.mockImplementationOnce(() => undefined);
  const socket = await openSocket();

  socket.close();
  socket.close();

  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test('closing a socket that the system has closed does not throw', async () => {
  const socket = await openSocket();
  openIds.clear();

  expect(socket.close).not.toThrow();
});

test('probing continues after an address whose send fails', async () => {
  const controller = new AbortController();
  const sendProbes = createProbeQueue({
    datagram: nativeDatagram,
    rateLimiter: createRateLimiter(),
    kind: 'sweep',
    onDatagram: jest.fn(),
    signal: controller.signal,
  });

  await sendProbes([UNREACHABLE_IP, '127.0.0.11']);
  controller.abort();

  expect(deliveredIps).toEqual(['127.0.0.11']);
  expect(openIds.size).toBe(0);
});
