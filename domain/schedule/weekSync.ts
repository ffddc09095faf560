import { z } from 'zod';
import { slotListSchema, type ScheduleSlot } from '../slot';
import { isSameWeek, subtractSlots } from './weekEdits';

/** What the phone keeps of one device's schedule (docs/schedule-sync.md). */
export const weekRecordSchema = z.object({
  /** The phone's week, with its unsent edits. */
  slots: slotListSchema,
  /** The device's week on which those edits were made. */
  baseSlots: slotListSchema,
  /** The week last sent, until the device is known to hold it. */
  sentSlots: slotListSchema.nullable(),
  /** The device storage that `baseSlots` came from; `null` before the first load. */
  storageId: z.string().nullable(),
  /** Set from a factory reset until the device holds the phone's week again. */
  isRestorePending: z.boolean(),
});
export type WeekRecord = z.infer<typeof weekRecordSchema>;

export const EMPTY_WEEK_RECORD: WeekRecord = {
  slots: [],
  baseSlots: [],
  sentSlots: null,
  storageId: null,
  isRestorePending: false,
};

/** The device's schedule and programs, all read from one storage. */
export interface DeviceWeek {
  slots: ScheduleSlot[];
  revision: number;
  programIds: ReadonlySet<string>;
  storageId: string;
}

function applyFactoryReset(record: WeekRecord, { storageId }: DeviceWeek): WeekRecord {
  if (record.storageId === storageId) return record;
  const { slots } = record;
  return { ...EMPTY_WEEK_RECORD, slots, storageId, isRestorePending: record.storageId !== null && slots.length > 0 };
}

/** Recognises a send whose reply was lost. */
function applyLastSend(record: WeekRecord, { slots, programIds }: DeviceWeek): WeekRecord {
  const { sentSlots } = record;
  const remainingSlots = sentSlots?.filter(({ programId }) => programIds.has(programId));
  const isApplied = sentSlots && remainingSlots && isSameWeek(remainingSlots, slots);
  return isApplied ? { ...record, baseSlots: sentSlots, sentSlots: null } : record;
}

/** The device removes the slots of a deleted program by itself, which is nobody's edit. */
function applyProgramDeletions(record: WeekRecord, { programIds }: DeviceWeek): WeekRecord {
  const deletedSlots = record.baseSlots.filter(({ programId }) => !programIds.has(programId));
  if (deletedSlots.length === 0) return record;
  return {
    ...record,
    slots: subtractSlots(record.slots, deletedSlots),
    baseSlots: subtractSlots(record.baseSlots, deletedSlots),
  };
}

/** Returns the record of a phone whose week is the device's. */
export function adoptDeviceWeek({ slots, storageId }: DeviceWeek): WeekRecord {
  return { ...EMPTY_WEEK_RECORD, slots, baseSlots: slots, storageId };
}

/** Brings `record` up to date with `deviceWeek` and keeps every unsent edit. */
export function reconcileWeek(record: WeekRecord, deviceWeek: DeviceWeek): WeekRecord {
  const next = applyProgramDeletions(applyLastSend(applyFactoryReset(record, deviceWeek), deviceWeek), deviceWeek);
  if (isSameWeek(next.baseSlots, deviceWeek.slots) && !isSameWeek(next.slots, deviceWeek.slots)) return next;
  const isUnedited = next.sentSlots === null && isSameWeek(next.slots, next.baseSlots);
  return isUnedited || isSameWeek(next.slots, deviceWeek.slots) ? adoptDeviceWeek(deviceWeek) : next;
}

/** Tells whether another phone changed the device's week under the unsent edits of a reconciled `record`. */
export function hasWeekConflict(record: WeekRecord, deviceWeek: DeviceWeek): boolean {
  return !isSameWeek(record.baseSlots, deviceWeek.slots);
}
