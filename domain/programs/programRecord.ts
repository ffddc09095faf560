import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { revisionSchema } from '../deviceStatus';
import { programContentSchema, type Program, type ProgramContent, type SyncState } from '../program';
import { resolutionSchema, type Resolution } from '../resolution';

const deviceVersionSchema = z.object({ storageId: z.string(), revision: revisionSchema });
export type DeviceVersion = z.infer<typeof deviceVersionSchema>;

/** What the phone stores for one program (docs/programs-sync.md). */
export const programRecordSchema = z.object({
  content: programContentSchema,
  /** The version on the device; `null` while the device is not known to have the program. */
  deviceVersion: deviceVersionSchema.nullable(),
  /** The content on the device, or last seen there before a reset; `null` when `content` is that content. */
  deviceContent: programContentSchema.nullable(),
  /** The content of a send whose outcome is unknown. */
  unconfirmedContent: programContentSchema.nullable(),
  /** `deviceContent` is another phone's edit, and `content` does not include it. */
  hasConflict: z.boolean(),
  /** The program was on the device before a factory reset. */
  isRestorable: z.boolean(),
  /** The output resolution at the last send. */
  sentResolution: resolutionSchema.nullable(),
});
export type ProgramRecord = z.infer<typeof programRecordSchema>;

export interface StoredProgram extends Program, Pick<ProgramRecord, 'hasConflict' | 'isRestorable'> {
  /** False for a program that is `dirty` only because its canvas differs from the output. */
  hasUnsentEdits: boolean;
  /** The device has the program, or may have it after an unconfirmed send. */
  isOnDevice: boolean;
  /** The version that the device holds, while it differs from this one. */
  deviceContent: ProgramContent | null;
}

export function createRecord(content: ProgramContent): ProgramRecord {
  return {
    content,
    deviceVersion: null,
    deviceContent: null,
    unconfirmedContent: null,
    hasConflict: false,
    isRestorable: false,
    sentResolution: null,
  };
}

export function hasUnsentEdits({ deviceVersion, deviceContent }: ProgramRecord): boolean {
  return deviceVersion === null || deviceContent !== null;
}

export function isOnDevice({ deviceVersion, unconfirmedContent }: ProgramRecord): boolean {
  return deviceVersion !== null || unconfirmedContent !== null;
}

export function getCanvasSize({ canvasW, canvasH }: Pick<ProgramContent, 'canvasW' | 'canvasH'>): Resolution {
  return { width: canvasW, height: canvasH };
}

/** A canvas of another size makes a program `dirty` until it is rescaled, or sent to this output as it is. */
function getSyncState(record: ProgramRecord, resolution: Resolution | null): SyncState {
  if (record.deviceVersion === null) return 'local';
  const acceptedSizes = [getCanvasSize(record.content), record.sentResolution];
  const fitsOutput = resolution === null || acceptedSizes.some((size) => isEqual(size, resolution));
  return fitsOutput && !hasUnsentEdits(record) ? 'synced' : 'dirty';
}

export function toStoredProgram(
  record: ProgramRecord,
  deviceId: string | null,
  resolution: Resolution | null,
): StoredProgram {
  const { content, deviceVersion, deviceContent, hasConflict, isRestorable } = record;
  return {
    ...content,
    deviceId,
    syncState: getSyncState(record, resolution),
    hasUnsentEdits: hasUnsentEdits(record),
    isOnDevice: isOnDevice(record),
    deviceContent: deviceVersion && deviceContent,
    hasConflict,
    isRestorable,
  };
}
