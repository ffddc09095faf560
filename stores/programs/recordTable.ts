import isEqual from 'fast-deep-equal';
import { createKeyedQueue } from '@/domain/keyedQueue';
import type { ProgramRecord } from '@/domain/programs/programRecord';
import type { RecordStorage } from '@/storage/recordStorage';

/** Returns the next record, or `null` for none. */
type RecordTransition = (record: ProgramRecord | undefined) => ProgramRecord | null;

/** One device's program records in memory. It holds only what storage has accepted. */
export interface RecordTable {
  records: ReadonlyMap<string, ProgramRecord>;
  /** Records that stay in storage untouched, by program id. */
  skippedRecords: ReadonlyMap<string, 'unreadable' | 'newer'>;
  /** Reads storage once; a call after a failure reads it again. */
  load: () => Promise<void>;
  /** Applies `transition` to the latest record. Updates of one program never interleave. */
  upsert: (programId: string, transition: RecordTransition) => Promise<void>;
  /** Like `upsert`, and does nothing if the program does not exist. */
  update: (programId: string, transition: (record: ProgramRecord) => ProgramRecord | null) => Promise<void>;
}

export function createRecordTable(storage: RecordStorage<ProgramRecord>): RecordTable {
  const records = new Map<string, ProgramRecord>();
  const skippedRecords = new Map<string, 'unreadable' | 'newer'>();
  const runExclusive = createKeyedQueue();
  let pendingLoad: Promise<void> | null = null;

  async function readRecord(programId: string): Promise<void> {
    const result = await storage.read(programId);
    if (result.state === 'loaded') records.set(programId, result.data);
    else if (result.state !== 'absent') skippedRecords.set(programId, result.state);
  }

  async function readAllRecords(): Promise<void> {
    await Promise.all((await storage.listIds()).map(readRecord));
  }

  function load(): Promise<void> {
    pendingLoad ??= readAllRecords().catch((error: unknown) => {
      pendingLoad = null;
      throw error;
    });
    return pendingLoad;
  }

  function upsert(programId: string, transition: RecordTransition): Promise<void> {
    return runExclusive(programId, async () => {
      await load();
      const record = records.get(programId);
      const nextRecord = transition(record);
      if (isEqual(nextRecord, record ?? null)) return;

      await (nextRecord ? storage.write(programId, nextRecord) : storage.remove(programId));
      if (nextRecord) records.set(programId, nextRecord);
      else records.delete(programId);
    });
  }

  return {
    records,
    skippedRecords,
    load,
    upsert,
    update: (programId, transition) => upsert(programId, (record) => (record ? transition(record) : null)),
  };
}
