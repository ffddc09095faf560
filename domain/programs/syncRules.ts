import isEqual from 'fast-deep-equal';
import type { ProgramContent } from '../program';
import { createRecord, hasUnsentEdits, type DeviceVersion, type ProgramRecord } from './programRecord';

export type ConflictChoice = 'phone' | 'device' | 'both';

/** The operator saved `content`. */
export function applyEdit(record: ProgramRecord, content: ProgramContent): ProgramRecord {
  if (record.deviceVersion === null) return { ...record, content };

  const deviceContent = record.deviceContent ?? record.content;
  // After an unconfirmed send the device may hold other content than `deviceContent`.
  if (isEqual(content, deviceContent) && record.unconfirmedContent === null) {
    return { ...record, content, deviceContent: null, hasConflict: false };
  }
  return { ...record, content, deviceContent };
}

/** The device holds `deviceContent` at `deviceVersion`. */
export function applyDeviceContent(
  record: ProgramRecord | undefined,
  deviceContent: ProgramContent,
  deviceVersion: DeviceVersion,
): ProgramRecord {
  if (!record) return { ...createRecord(deviceContent), deviceVersion };

  const linkedRecord = { ...record, deviceVersion, unconfirmedContent: null, isRestorable: false };
  if (isEqual(deviceContent, record.content)) return { ...linkedRecord, deviceContent: null, hasConflict: false };
  if (isEqual(deviceContent, record.unconfirmedContent)) return { ...linkedRecord, deviceContent };
  if (!hasUnsentEdits(record)) return { ...linkedRecord, content: deviceContent };

  const hasConflict = record.hasConflict || !isEqual(deviceContent, record.deviceContent);
  return { ...linkedRecord, deviceContent, hasConflict };
}

/** The device reports `storageId`. A program of another storage was erased by a factory reset. */
export function applyStorageId(record: ProgramRecord, storageId: string): ProgramRecord {
  if (record.deviceVersion === null || record.deviceVersion.storageId === storageId) return record;
  const deviceContent = record.hasConflict ? null : (record.deviceContent ?? record.content);
  return { ...record, deviceVersion: null, deviceContent, hasConflict: false, isRestorable: true };
}

/**
 * The device does not have the program, and reported `storageId` after saying so. Returns `null` when another phone
 * deleted a program of which this phone has nothing unsent.
 */
export function applyAbsence(record: ProgramRecord, storageId: string, hasDraft: boolean): ProgramRecord | null {
  if (record.deviceVersion?.storageId !== storageId) {
    return { ...applyStorageId(record, storageId), unconfirmedContent: null };
  }
  if (!hasUnsentEdits(record) && !hasDraft) return null;
  return createRecord(record.content);
}

/** Ends a conflict. For `both`, the caller first stores `content` as a new program. */
export function applyConflictChoice(record: ProgramRecord, choice: ConflictChoice): ProgramRecord {
  if (!record.hasConflict || record.deviceContent === null) return record;
  if (choice === 'phone') return { ...record, hasConflict: false };
  return { ...record, content: record.deviceContent, deviceContent: null, hasConflict: false };
}
