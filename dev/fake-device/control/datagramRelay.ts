import { createSocket } from 'node:dgram';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { DISCOVERY_PORT, portSchema } from '@/domain/device';
import { isLoopbackAddress } from '../../services/loopback';
import { parseJson } from '../parseJson';
import { LOOPBACK_IP } from '../profiles';

const frameSchema = z.object({ address: z.string(), port: portSchema, text: z.string() });

/** An address that ends in .255 is the directed broadcast of a subnet that the preview may report. */
export function isRelayedDestination(address: string): boolean {
  return isLoopbackAddress(address) && !address.endsWith('.255');
}

/** Gives a browser, which has no UDP, one loopback socket for the lifetime of `webSocket`. */
export function relayDatagrams(webSocket: WebSocket, discoveryPort: number): void {
  const socket = createSocket('udp4', (message, sender) => {
    const port = sender.port === discoveryPort ? DISCOVERY_PORT : sender.port;
    webSocket.send(JSON.stringify({ address: sender.address, port, text: message.toString() }));
  });
  socket.on('error', () => webSocket.terminate());
  socket.bind(0, LOOPBACK_IP);

  webSocket.on('message', (data) => {
    const frame = frameSchema.safeParse(parseJson(data.toString())).data;
    if (!frame || !isRelayedDestination(frame.address)) return;
    const port = frame.port === DISCOVERY_PORT ? discoveryPort : frame.port;
    // As on a network, a datagram that cannot be sent is lost without notice.
    socket.send(frame.text, port, frame.address, () => undefined);
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => socket.close());
}
