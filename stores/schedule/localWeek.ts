import { createStore, type StoreApi } from 'zustand/vanilla';
import { createKeyedQueue } from '@/domain/keyedQueue';
import { EMPTY_WEEK_RECORD, type DeviceWeek, type WeekRecord } from '@/domain/schedule/weekSync';
import type { WeekStorage } from '@/storage/weekStorage';

export interface LocalWeekState {
  record: WeekRecord;
  /** `null` until the device has been read since the app started. */
  deviceWeek: DeviceWeek | null;
  isRecordUnreadable: boolean;
}

type UpdateRecord = (record: WeekRecord) => WeekRecord;

export interface LocalWeek {
  state: StoreApi<LocalWeekState>;
  /** Stores the update and then shows it. After a rejection, nothing has changed. */
  commitRecord: (update: UpdateRecord) => Promise<{ before: WeekRecord; after: WeekRecord }>;
  /** Shows a fact learned from the device even if it cannot be stored: the next read of the device repeats it. */
  mirrorRecord: (update: UpdateRecord, deviceWeek?: DeviceWeek) => Promise<WeekRecord>;
}

/** The phone's copy of one device's schedule. Updates apply one at a time, each to the latest record. */
export function createLocalWeek(storage: WeekStorage): LocalWeek {
  const state = createStore<LocalWeekState>(() => ({
    record: EMPTY_WEEK_RECORD,
    deviceWeek: null,
    isRecordUnreadable: false,
  }));
  const runExclusive = createKeyedQueue();
  let isRecordLoaded = false;

  async function loadRecord(): Promise<WeekRecord> {
    if (!isRecordLoaded) {
      const record = await storage.read();
      isRecordLoaded = record !== null;
      state.setState(record ? { record, deviceWeek: null, isRecordUnreadable: false } : { isRecordUnreadable: true });
    }
    return state.getState().record;
  }

  void runExclusive('record', loadRecord);

  return {
    state,
    commitRecord: (update) =>
      runExclusive('record', async () => {
        const before = await loadRecord();
        const after = update(before);
        await storage.write(after);
        state.setState({ record: after });
        return { before, after };
      }),
    mirrorRecord: (update, deviceWeek) =>
      runExclusive('record', async () => {
        const record = update(await loadRecord());
        await storage.write(record).catch(() => undefined);
        state.setState(deviceWeek ? { record, deviceWeek } : { record });
        return record;
      }),
  };
}
