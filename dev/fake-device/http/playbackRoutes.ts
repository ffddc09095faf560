import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { percentSchema, REMOTE_KEYS, TEST_PATTERNS } from '@/domain/deviceStatus';
import { playRequestSchema } from '@/domain/playRequest';
import { programContentSchema } from '@/domain/program';
import type { Firmware } from '../firmware/firmware';
import { assertPlayable } from '../firmware/programs';
import { replyWith } from './reply';

const schemas = {
  empty: z.object({}),
  program: z.object({ programId: z.string(), overridesSchedule: z.boolean() }),
  preview: z.object({ program: programContentSchema }),
  testPattern: z.object({ pattern: z.enum(TEST_PATTERNS) }),
  stop: z.object({ sourceKind: z.enum(['idle', 'media', 'program', 'schedule', 'preview', 'testPattern']) }),
  remote: z.object({ key: z.enum(REMOTE_KEYS), commandId: z.string().min(1) }),
  volume: z.object({ volume: percentSchema }),
  brightness: z.object({ brightness: percentSchema }),
};

export function createPlaybackRoutes(firmware: Firmware): Router {
  const router = Router();

  const addCommand = <Body>(
    method: 'post' | 'put',
    path: string,
    schema: z.ZodType<Body>,
    apply: (body: Body) => void,
  ): void => {
    const handler: RequestHandler = replyWith((request) => {
      apply(schema.parse(request.body));
      return firmware.getStatus();
    });
    router[method](path, handler);
  };

  addCommand('post', '/playback/media', playRequestSchema, (request) =>
    firmware.player.playOnDemand({ kind: 'media', request, currentIndex: 0 }),
  );
  addCommand('post', '/playback/program', schemas.program, (body) =>
    firmware.player.playOnDemand({ kind: 'program', ...body }),
  );
  addCommand('post', '/playback/preview', schemas.preview, ({ program }) => {
    assertPlayable(firmware, program);
    firmware.player.showTemporarySource({ kind: 'preview', program });
  });
  addCommand('post', '/playback/test-pattern', schemas.testPattern, ({ pattern }) =>
    firmware.player.showTemporarySource({ kind: 'testPattern', pattern }),
  );
  addCommand('post', '/playback/pause', schemas.empty, () => firmware.player.setPaused(true));
  addCommand('post', '/playback/resume', schemas.empty, () => firmware.player.setPaused(false));
  addCommand('post', '/playback/stop', schemas.stop, ({ sourceKind }) => firmware.player.stopSource(sourceKind));
  addCommand('post', '/remote', schemas.remote, ({ key, commandId }) => firmware.pressKey(key, commandId));
  addCommand('put', '/volume', schemas.volume, (body) => Object.assign(firmware.state, body));
  addCommand('put', '/brightness', schemas.brightness, (body) => Object.assign(firmware.state, body));
  return router;
}
