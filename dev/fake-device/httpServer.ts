import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import type { RequestHandler } from 'express';

export const WILDCARD_IP = '0.0.0.0';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Accepts a page on this machine, and a client that is not a browser and so sends no Origin. */
export function isAllowedOrigin(origin: string | undefined): boolean {
  return origin === undefined || LOCAL_ORIGIN_PATTERN.test(origin);
}

export const allowLocalOrigins: RequestHandler[] = [
  (request, response, next) => (isAllowedOrigin(request.headers.origin) ? next() : response.sendStatus(403)),
  cors({ origin: LOCAL_ORIGIN_PATTERN, maxAge: 600 }),
];

/** Starts `server` and returns its port; `port` 0 takes a free one. */
export async function startServer(server: Server, host: string, port: number): Promise<number> {
  server.listen(port, host);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

export async function closeServer(server: Server): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}
