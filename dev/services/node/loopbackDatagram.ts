import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { DISCOVERY_PORT } from '@/domain/device';
import type { DatagramService } from '@/services/datagram';
import { getLoopbackDestination } from '../loopbackDestination';

/** Real UDP on loopback. The protocol's port maps to `discoveryPort`, where the fake network listens. */
export function createLoopbackDatagram(discoveryPort: number): DatagramService {
  return {
    openSocket: async ({ isBroadcast, onDatagram }) => {
      const socket = createSocket('udp4', (message, { address }) => onDatagram({ ip: address, text: String(message) }));
      let isOpen = true;
      await once(socket.bind(0, '127.0.0.1'), 'listening');

      return {
        send: (text, ip, port) =>
          new Promise((resolve, reject) => {
            const mappedPort = port === DISCOVERY_PORT ? discoveryPort : port;
            const destination = getLoopbackDestination(ip, isBroadcast);
            socket.send(text, mappedPort, destination, (error) => (error ? reject(error) : resolve()));
          }),
        close: () => {
          if (isOpen) socket.close();
          isOpen = false;
        },
      };
    },
  };
}
