import { createServer, type IncomingMessage } from 'node:http';
import express from 'express';
import { WebSocketServer } from 'ws';
import type { FakeDevice } from '../fakeDevice';
import { allowLocalOrigins, closeServer, isAllowedOrigin, startServer } from '../httpServer';
import { LOOPBACK_IP } from '../profiles';
import { relayDatagrams } from './datagramRelay';
import { createDevicePageRoutes } from './devicePageRoutes';

interface ControlServer {
  port: number;
  close: () => Promise<void>;
}

export async function startControlServer(
  devices: FakeDevice[],
  discoveryPort: number,
  requestedPort: number,
): Promise<ControlServer> {
  const app = express().use(allowLocalOrigins, express.json(), createDevicePageRoutes(devices));
  const server = createServer(app);
  const port = await startServer(server, LOOPBACK_IP, requestedPort);

  const relay = new WebSocketServer({
    server,
    path: '/datagrams',
    verifyClient: ({ req }: { req: IncomingMessage }) => isAllowedOrigin(req.headers.origin),
  });
  relay.on('connection', (webSocket) => relayDatagrams(webSocket, discoveryPort));

  return {
    port,
    close: () => {
      relay.close();
      relay.clients.forEach((webSocket) => webSocket.terminate());
      return closeServer(server);
    },
  };
}
