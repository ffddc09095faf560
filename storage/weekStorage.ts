import isEqual from 'fast-deep-equal';
import { EMPTY_WEEK_RECORD, weekRecordSchema, type WeekRecord } from '@/domain/schedule/weekSync';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRecordStorage, StorageWriteError } from './recordStorage';

export interface WeekStorage {
  /** Resolves to `null` when a record exists and cannot be read. */
  read: () => Promise<WeekRecord | null>;
  /** Rejects with `StorageWriteError`, also until a `read` has succeeded. */
  write: (record: WeekRecord) => Promise<void>;
}

export function createWeekStorage(storage: KeyValueStorage, deviceId: string): WeekStorage {
  const records = createRecordStorage(storage, { path: ['schedules'], version: 1, schema: weekRecordSchema });
  let storedRecord: WeekRecord | null = null;

  return {
    read: async () => {
      const result = await records.read(deviceId);
      if (result.state === 'loaded') storedRecord = result.data;
      if (result.state === 'absent') storedRecord = EMPTY_WEEK_RECORD;
      return storedRecord;
    },
    write: async (record) => {
      if (!storedRecord) throw new StorageWriteError(`schedule of device ${deviceId} is unread and is kept untouched`);
      if (isEqual(record, storedRecord)) return;
      await records.write(deviceId, record);
      storedRecord = record;
    },
  };
}
