import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { z } from 'zod';
import { PROTOCOL_VERSION } from '@/domain/device';
import type { FakeDevice } from './fakeDevice';
import { WILDCARD_IP } from './httpServer';
import { parseJson } from './parseJson';

const probeSchema = z.object({ type: z.literal('probe'), protocolVersion: z.literal(PROTOCOL_VERSION) });

interface DiscoveryResponder {
  port: number;
  close: () => void;
}

/**
 * Listens on `host` for all devices, and on each other device address for the devices there. A reply leaves from
 * the address of its device, because the app takes the IP from the datagram's source.
 */
export async function startDiscoveryResponder(
  devices: FakeDevice[],
  host: string,
  requestedPort: number,
): Promise<DiscoveryResponder> {
  const socketsByIp = new Map<string, Socket>();
  const close = (): void => socketsByIp.forEach((socket) => socket.close());

  const answerProbe = (localIp: string, sender: RemoteInfo): void => {
    for (const { info, address, isOnline } of devices) {
      if (!isOnline() || (localIp !== host && localIp !== address.ip)) continue;
      const reply = JSON.stringify({ type: 'device', protocolVersion: PROTOCOL_VERSION, ...info });
      (socketsByIp.get(address.ip) ?? socketsByIp.get(host))?.send(reply, sender.port, sender.address);
    }
  };

  // A wildcard socket already receives for every address.
  const deviceIps = host === WILDCARD_IP ? [] : devices.map(({ address }) => address.ip);
  let port = requestedPort;
  try {
    for (const ip of new Set([host, ...deviceIps])) {
      const socket = createSocket('udp4', (message, sender) => {
        if (probeSchema.safeParse(parseJson(message.toString())).success) answerProbe(ip, sender);
      });
      socketsByIp.set(ip, socket);
      const listening = once(socket, 'listening');
      socket.bind(port, ip);
      await listening;
      port = socket.address().port;
    }
  } catch (error) {
    close();
    throw error;
  }
  return { port, close };
}
