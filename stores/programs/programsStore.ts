import { createStore, type StoreApi } from 'zustand/vanilla';
import { RequestCancelledError } from '@/api/errors';
import { createKeyedQueue } from '@/domain/keyedQueue';
import { isOnDevice, type ProgramRecord } from '@/domain/programs/programRecord';
import type { Services } from '@/services/services';
import { createProgramStorage } from '@/storage/programStorage';
import type { Connection } from '../session/connection';
import { watchRevision } from '../session/watchRevision';
import { createDeviceSummaryStore } from './deviceSummaryStore';
import { createProgramEdits } from './programEdits';
import { createProgramLister } from './programList';
import type { ProgramsState } from './programsState';
import { pullPrograms } from './pullPrograms';
import { deleteFromDevice, sendProgram } from './pushProgram';
import { createRecordTable, type RecordTable } from './recordTable';
import type { SyncContext } from './syncContext';

/** A reload shows one screenful at once and the rest in groups, so that 500 programs do not cost 500 renders. */
const FIRST_GROUP_SIZE = 8;
const GROUP_SIZE = 48;

export type ProgramsStore = StoreApi<ProgramsState>;

interface ProgramsStoreOptions {
  services: Pick<Services, 'storage' | 'createId'>;
  deviceId: string | null;
}

/** The programs of one device. The rules are in docs/programs-sync.md. */
export function createProgramsStore({ services, deviceId }: ProgramsStoreOptions): ProgramsStore {
  const table = createRecordTable(createProgramStorage(services.storage, deviceId));
  const summaryStore = createDeviceSummaryStore(services.storage, deviceId);
  const listPrograms = createProgramLister(table, deviceId);
  const runExclusive = createKeyedQueue();
  const deletionListeners = new Set<(programId: string) => void>();
  let hasDraft: SyncContext['hasDraft'] = async () => false;
  let activeConnection: Connection | null = null;

  function publishPrograms(changes?: Partial<ProgramsState>): void {
    const deviceSummary = summaryStore.getState().summary;
    store.setState({ ...listPrograms(deviceSummary?.resolution ?? null), deviceSummary, ...changes });
  }

  /** The table of the operator's own actions: each stored change shows at once. */
  const publishingTable: RecordTable = {
    ...table,
    upsert: (programId, transition) => table.upsert(programId, transition).then(() => publishPrograms()),
    update: (programId, transition) => table.update(programId, transition).then(() => publishPrograms()),
  };

  function announceDeletion(programId: string): void {
    publishPrograms();
    deletionListeners.forEach((listener) => listener(programId));
  }

  function getSyncContext(connection = activeConnection): SyncContext {
    if (!connection || connection.signal.aborted)
      throw new RequestCancelledError(`device ${deviceId} is not connected`);
    return { connection, table: publishingTable, runExclusive, hasDraft, onDeletedElsewhere: announceDeletion };
  }

  async function load(): Promise<void> {
    if (store.getState().isLoaded) return;
    try {
      await Promise.all([table.load(), summaryStore.getState().whenLoaded]);
      publishPrograms({ isLoaded: true, loadError: null });
    } catch (loadError) {
      store.setState({ loadError });
      throw loadError;
    }
  }

  async function reload(connection: Connection | null): Promise<void> {
    await load();
    const context = { ...getSyncContext(connection), table };
    summaryStore.getState().followConnection(context.connection, table);
    try {
      await pullPrograms(context, (fetchedCount, totalCount) => {
        const isGroupComplete = fetchedCount === FIRST_GROUP_SIZE || fetchedCount % GROUP_SIZE === 0;
        if (isGroupComplete && totalCount > FIRST_GROUP_SIZE)
          publishPrograms({ pendingCount: totalCount - fetchedCount });
      });
      publishPrograms({ pendingCount: 0, isReconciled: !context.connection.signal.aborted, loadError: null });
    } catch (error) {
      publishPrograms({ pendingCount: 0, loadError: error instanceof RequestCancelledError ? null : error });
      throw error;
    }
  }

  const store = createStore<ProgramsState>((set) => ({
    ...listPrograms(null),
    ...createProgramEdits(publishingTable, services.createId),
    isLoaded: false,
    isReconciled: false,
    pendingCount: 0,
    loadError: null,
    deviceSummary: null,

    load,
    reload: () => reload(activeConnection),

    attach: (connection) => {
      if (connection.device.id !== deviceId) {
        throw new RangeError(`connection to device ${connection.device.id} cannot serve programs of ${deviceId}`);
      }
      activeConnection = connection;
      connection.signal.addEventListener('abort', () => set({ isReconciled: false, loadError: null }));
      watchRevision(connection, 'programs', () => reload(connection));
    },

    sendProgram: async (programId, toSentContent) => sendProgram(getSyncContext(), programId, toSentContent),

    deleteProgram: async (programId) => {
      const isConnected = activeConnection?.signal.aborted === false;
      const needsDevice = (record: ProgramRecord): boolean =>
        isOnDevice(record) || (record.isRestorable && isConnected);
      await runExclusive(programId, () => table.update(programId, (record) => (needsDevice(record) ? record : null)));
      const outcome = table.records.has(programId) ? await deleteFromDevice(getSyncContext(), programId) : 'deleted';
      if (outcome === 'deleted') announceDeletion(programId);
      return outcome;
    },

    subscribeToDeletions: (listener) => {
      deletionListeners.add(listener);
      return () => deletionListeners.delete(listener);
    },
    setDraftCheck: (draftCheck) => {
      hasDraft = draftCheck;
    },
    rememberMediaNames: (addedNames) =>
      summaryStore.getState().updateSummary(({ mediaNames }) => ({ mediaNames: { ...addedNames, ...mediaNames } })),
    markRescaleAnswered: () => summaryStore.getState().updateSummary(() => ({ isRescaleAnswered: true })),
  }));

  summaryStore.subscribe(() => publishPrograms());
  // `loadError` reports a failure.
  load().catch(() => undefined);
  return store;
}
