import { z } from 'zod';
import { programRecordSchema, type ProgramRecord } from '@/domain/programs/programRecord';
import { resolutionSchema } from '@/domain/resolution';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRecordStorage, type RecordStorage } from './recordStorage';

const DEVICE_PROGRAM_KEY = /^dotcast\/programs\/device\/([^/]+)\//;

const deviceSummarySchema = z.object({
  name: z.string(),
  resolution: resolutionSchema,
  /** The operator has answered the offer to rescale programs to `resolution`. */
  isRescaleAnswered: z.boolean(),
  /** By media id. Includes media that programs use and the device no longer has. */
  mediaNames: z.record(z.string(), z.string()),
});
/** What the phone remembers about a device for the sake of its programs. */
export type DeviceSummary = z.infer<typeof deviceSummarySchema>;

export function createProgramStorage(storage: KeyValueStorage, deviceId: string | null): RecordStorage<ProgramRecord> {
  const path = deviceId === null ? ['programs', 'unassigned'] : ['programs', 'device', deviceId];
  return createRecordStorage(storage, { path, version: 1, schema: programRecordSchema });
}

/** One record a device id. */
export function createDeviceSummaryStorage(storage: KeyValueStorage): RecordStorage<DeviceSummary> {
  return createRecordStorage(storage, { path: ['device-summaries'], version: 1, schema: deviceSummarySchema });
}

/** Reads the program keys themselves, so that a device is listed even if its summary is lost. */
export async function listDeviceIdsWithPrograms(storage: KeyValueStorage): Promise<string[]> {
  const encodedIds = (await storage.getAllKeys()).flatMap((key) => DEVICE_PROGRAM_KEY.exec(key)?.[1] ?? []);
  return [...new Set(encodedIds)].map(decodeURIComponent);
}
