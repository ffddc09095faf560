import { z } from 'zod';
import { deviceClockSchema } from './deviceClock';
import { playRequestSchema } from './playRequest';
import { powerSettingSchema } from './power';
import { programContentSchema } from './program';
import { resolutionSchema } from './resolution';

export const TEST_PATTERNS = ['red', 'green', 'blue', 'white', 'grid'] as const;
export type TestPattern = (typeof TEST_PATTERNS)[number];

export const REMOTE_KEYS = ['up', 'down', 'left', 'right', 'ok', 'back', 'next', 'previous'] as const;
export type RemoteKey = (typeof REMOTE_KEYS)[number];

export const percentSchema = z.int().min(0).max(100);
export const revisionSchema = z.int().nonnegative();

const playbackSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('idle') }),
  z.object({ kind: z.literal('media'), request: playRequestSchema, currentIndex: z.int().nonnegative() }),
  z.object({ kind: z.literal('program'), programId: z.string(), overridesSchedule: z.boolean() }),
  z.object({ kind: z.literal('schedule'), programId: z.string(), slotId: z.string() }),
  z.object({ kind: z.literal('preview'), program: programContentSchema }),
  z.object({ kind: z.literal('testPattern'), pattern: z.enum(TEST_PATTERNS) }),
]);
export type PlaybackSource = z.infer<typeof playbackSourceSchema>;

export const deviceStatusSchema = z.object({
  playback: z.object({
    playing: z.boolean(),
    currentName: z.string(),
    volume: percentSchema,
    brightness: percentSchema,
    source: playbackSourceSchema,
    /** Name of the on-demand request that plays between slots; `null` means a black screen. */
    onDemandName: z.string().nullable(),
  }),
  power: powerSettingSchema,
  resolution: resolutionSchema,
  storage: z.object({ storageId: z.string(), freeBytes: z.int().nonnegative(), totalBytes: z.int().nonnegative() }),
  clock: deviceClockSchema,
  revisions: z.object({ media: revisionSchema, programs: revisionSchema, schedule: revisionSchema }),
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;
