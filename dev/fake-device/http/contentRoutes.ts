import { Router } from 'express';
import { z } from 'zod';
import { revisionSchema } from '@/domain/deviceStatus';
import { programContentSchema } from '@/domain/program';
import { slotListSchema } from '@/domain/slot';
import type { Firmware } from '../firmware/firmware';
import { getProgram } from '../firmware/lookup';
import { deleteProgram, saveProgram } from '../firmware/programs';
import { ReplyError } from '../firmware/replyError';
import { saveSchedule } from '../firmware/schedule';
import { replyWith } from './reply';

const programBodySchema = z.object({ program: programContentSchema, baseRevision: revisionSchema.nullable() });
const programQuerySchema = z.object({ baseRevision: z.coerce.number().pipe(revisionSchema) });
const scheduleBodySchema = z.object({ slots: slotListSchema, baseRevision: revisionSchema });

export function createContentRoutes(firmware: Firmware): Router {
  const { state, library } = firmware;
  const router = Router();

  router.get(
    '/media',
    replyWith(() => state.media.map(({ item }) => item)),
  );
  router.delete(
    '/media/:id',
    replyWith(({ params }) => {
      library.deleteMedia(params.id);
      return firmware.getStatus();
    }),
  );

  router.get(
    '/programs',
    replyWith(() => state.programs.map(({ program, revision }) => ({ id: program.id, revision }))),
  );
  router.get(
    '/programs/:id',
    replyWith(({ params }) => getProgram(state, params.id)),
  );
  router.put(
    '/programs/:id',
    replyWith(({ params, body }) => {
      const { program, baseRevision } = programBodySchema.parse(body);
      if (program.id !== params.id)
        throw new ReplyError('invalidRequest', `program.id ${program.id} is not ${params.id}`);
      return { revision: saveProgram(firmware, program, baseRevision) };
    }),
  );
  router.delete(
    '/programs/:id',
    replyWith(({ params, query }) => {
      deleteProgram(firmware, params.id, programQuerySchema.parse(query).baseRevision);
      return firmware.getStatus();
    }),
  );

  router.get(
    '/schedule',
    replyWith(() => ({ slots: state.slots, revision: state.revisions.schedule })),
  );
  router.put(
    '/schedule',
    replyWith(({ body }) => {
      const { slots, baseRevision } = scheduleBodySchema.parse(body);
      return { revision: saveSchedule(firmware, slots, baseRevision) };
    }),
  );
  return router;
}
