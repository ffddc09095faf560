import express, { Router, type Request } from 'express';
import { z } from 'zod';
import type { DeviceInfo } from '@/domain/device';
import type { Firmware } from '../firmware/firmware';
import { ReplyError } from '../firmware/replyError';
import { createContentRoutes } from './contentRoutes';
import type { Faults } from './faults';
import { sendMediaFile } from './mediaFile';
import { createPlaybackRoutes } from './playbackRoutes';
import { applyFaults, deliverReply, replyWith, replyWithError } from './reply';
import { createSettingsRoutes } from './settingsRoutes';
import { createUploadRoutes } from './uploadRoutes';

const MAX_JSON_BODY_BYTES = 2 ** 20;
const MAX_LOG_ENTRY_COUNT = 20_000;

export interface LoggedRequest {
  method: string;
  /** The path after `/api`, without the query. */
  path: string;
  query: Record<string, unknown>;
  /** The parsed JSON body; `undefined` for other requests. */
  body: unknown;
  /** The Content-Length of the request, which for a chunk includes the multipart framing. */
  byteCount: number;
}

interface ApiRouterOptions {
  firmware: Firmware;
  info: DeviceInfo;
  faults: Faults;
  requests: LoggedRequest[];
}

const sessionBodySchema = z.object({ deviceId: z.string(), password: z.string().optional() });

const getToken = (request: Request): string => /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1] ?? '';

export function createApiRouter({ firmware, info, faults, requests }: ApiRouterOptions): Router {
  const router = Router();
  const hasValidToken = (request: Request): boolean => firmware.sessions.tokens.has(getToken(request));

  router.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  router.use((request, _response, next) => {
    const { method, path, query, body } = request;
    requests.push({ method, path, query: { ...query }, body, byteCount: Number(request.get('Content-Length') ?? 0) });
    if (requests.length > MAX_LOG_ENTRY_COUNT) requests.shift();
    next();
  });
  router.use(applyFaults(faults));

  router.get(
    '/device',
    replyWith(() => info),
  );
  router.post(
    '/session',
    replyWith(({ body }) => {
      const { deviceId, password } = sessionBodySchema.parse(body);
      return { token: firmware.sessions.signIn(deviceId, password), status: firmware.getStatus() };
    }),
  );
  router.delete(
    '/session',
    replyWith((request) => {
      firmware.sessions.tokens.delete(getToken(request));
    }),
  );
  router.get('/media/:id/:variant', (request, response) =>
    deliverReply(response, () => {
      if (hasValidToken(request)) sendMediaFile(firmware, request.params.id, request.params.variant, response);
      else response.sendStatus(401);
    }),
  );

  router.use((request, _response, next) => {
    if (!hasValidToken(request)) throw new ReplyError('invalidToken', 'the bearer token is missing or invalid');
    next();
  });
  router.get('/status', replyWith(firmware.getStatus));
  router.use(createPlaybackRoutes(firmware));
  router.use(createContentRoutes(firmware));
  router.use(createUploadRoutes(firmware, faults));
  router.use(createSettingsRoutes(firmware));
  router.use(({ method, path }) => {
    throw new ReplyError('notFound', `route ${method} ${path} does not exist`);
  });
  router.use(replyWithError);
  return router;
}
