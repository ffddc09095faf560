import { Router } from 'express';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { powerSettingSchema } from '@/domain/power';
import { findResolutionViolation, resolutionSchema } from '@/domain/resolution';
import type { Firmware } from '../firmware/firmware';
import { setPower } from '../firmware/power';
import { ReplyError } from '../firmware/replyError';
import { replyWith } from './reply';

const clockBodySchema = z.object({ epochMs: z.number().min(0).max(Date.UTC(9999, 0)), timeZone: z.string() });

export function createSettingsRoutes(firmware: Firmware): Router {
  const { profile, state, clock } = firmware;
  const router = Router();

  router.put(
    '/resolution',
    replyWith(({ body }) => {
      const resolution = resolutionSchema.parse(body);
      const violation = findResolutionViolation(resolution, profile);
      if (violation) {
        const { width, height } = resolution;
        throw new ReplyError('invalidRequest', `${width}x${height} violates ${violation.rule} ${violation.limit}`);
      }
      const restartDurationSec = isEqual(resolution, state.resolution) ? 0 : profile.restartDurationSec;
      state.resolution = resolution;
      if (restartDurationSec > 0) firmware.restart(restartDurationSec * 1000);
      return { ...firmware.getStatus(), restartDurationSec };
    }),
  );

  router.put(
    '/power',
    replyWith(({ body }) => {
      setPower(state, clock, powerSettingSchema.parse(body));
      return firmware.getStatus();
    }),
  );

  router.put(
    '/clock',
    replyWith(({ body }) => {
      const { epochMs, timeZone } = clockBodySchema.parse(body);
      clock.setTime(epochMs, timeZone);
      return firmware.getStatus();
    }),
  );
  return router;
}
