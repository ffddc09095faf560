import type { DeviceClient } from '@/api/deviceClient';
import { hasReplyCode, NotPlayerError } from '@/api/errors';
import { isOnDevice } from '@/domain/programs/programRecord';
import { applyAbsence, applyDeviceContent, applyStorageId } from '@/domain/programs/syncRules';
import { getStorageId, type SyncContext } from './syncContext';
import { runInBatches } from './runInBatches';

type ProgressListener = (fetchedCount: number, totalCount: number) => void;

async function storeAbsence(context: SyncContext, programId: string, storageId: string): Promise<void> {
  const { table } = context;
  if (!table.records.has(programId)) return;
  const hasDraft = await context.hasDraft(programId);
  await table.update(programId, (record) => applyAbsence(record, storageId, hasDraft));
  if (!table.records.has(programId)) context.onDeletedElsewhere(programId);
}

/** Reconciles one program with the device. The caller holds that program's turn in `runExclusive`. */
export async function pullProgram(context: SyncContext, client: DeviceClient, programId: string): Promise<void> {
  const storageId = getStorageId(context.connection);
  try {
    const { program, revision } = await client.getProgram(programId);
    if (program.id !== programId) throw new NotPlayerError(`program ${programId} was returned with id ${program.id}`);
    await context.table.upsert(programId, (record) =>
      applyDeviceContent(record && applyStorageId(record, storageId), program, { storageId, revision }),
    );
  } catch (error) {
    // Only the program list is evidence enough to remove the phone's copy.
    if (!hasReplyCode(error, 'notFound') || (await client.listPrograms()).some(({ id }) => id === programId))
      throw error;
    await storeAbsence(context, programId, (await client.getStatus()).storage.storageId);
  }
}

function storeStorageId({ table }: SyncContext, storageId: string): Promise<void> {
  return runInBatches([...table.records.keys()], (programId) =>
    table.update(programId, (record) => applyStorageId(record, storageId)),
  );
}

/** Reconciles every program with the device, and fetches only those whose revision changed, newest first. */
export async function pullPrograms(context: SyncContext, onProgress: ProgressListener): Promise<void> {
  const { connection, table, runExclusive } = context;
  const client = connection.backgroundClient;

  const recordsBeforeList = new Map(table.records);
  const entries = await client.listPrograms();
  // Read after the list, because the last polled status can predate a reset that emptied it.
  const { storageId } = (await client.getStatus()).storage;
  if (storageId !== getStorageId(connection)) await connection.status.getState().refresh();

  const listedIds = new Set(entries.map(({ id }) => id));
  const absentRecords = [...recordsBeforeList].filter(([id, record]) => isOnDevice(record) && !listedIds.has(id));
  await runInBatches(absentRecords, ([programId, record]) =>
    runExclusive(programId, async () => {
      const latestRecord = table.records.get(programId);
      if (latestRecord === record) await storeAbsence(context, programId, storageId);
      // A record that changed meanwhile may have been sent after the list was read.
      else if (latestRecord && isOnDevice(latestRecord)) await pullProgram(context, client, programId);
    }),
  );
  await storeStorageId(context, storageId);

  const isOutdated = ({ id, revision }: (typeof entries)[number]): boolean =>
    !table.skippedRecords.has(id) && table.records.get(id)?.deviceVersion?.revision !== revision;
  const outdatedEntries = entries.filter(isOutdated).sort((first, second) => second.revision - first.revision);
  let fetchedCount = 0;
  onProgress(fetchedCount, outdatedEntries.length);
  await runInBatches(outdatedEntries, (entry) =>
    runExclusive(entry.id, async () => {
      if (isOutdated(entry)) await pullProgram(context, client, entry.id);
      fetchedCount += 1;
      onProgress(fetchedCount, outdatedEntries.length);
    }),
  );
}
