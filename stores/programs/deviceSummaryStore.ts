import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { listProgramMediaIds } from '@/domain/program';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createDeviceSummaryStorage, type DeviceSummary } from '@/storage/programStorage';
import type { Connection } from '../session/connection';
import type { RecordTable } from './recordTable';

interface DeviceSummaryState {
  /** `null` for a device that has never been connected. */
  summary: DeviceSummary | null;
  /** Resolves once the stored summary is read. */
  whenLoaded: Promise<void>;
  updateSummary: (getChanges: (summary: DeviceSummary) => Partial<DeviceSummary>) => void;
  /** Follows the device's name, resolution and media names until the connection ends. `table` must be loaded. */
  followConnection: (connection: Connection, table: RecordTable) => void;
}

export function createDeviceSummaryStore(
  storage: KeyValueStorage,
  deviceId: string | null,
): StoreApi<DeviceSummaryState> {
  const summaries = createDeviceSummaryStorage(storage);
  let isWritePending = false;
  let followedSignal: AbortSignal | null = null;

  return createStore<DeviceSummaryState>((set, get) => {
    async function readSummary(): Promise<void> {
      const result = deviceId === null ? null : await summaries.read(deviceId);
      if (result?.state === 'loaded') set({ summary: result.data });
    }

    function storeSummary(summary: DeviceSummary): void {
      const isChanged = !isEqual(summary, get().summary);
      if (isChanged) set({ summary });
      if (deviceId === null || !(isChanged || isWritePending)) return;
      isWritePending = false;
      // The summary is a copy of what the device reports, so a failed write is repeated at the next status.
      summaries.write(deviceId, summary).catch(() => (isWritePending = true));
    }

    const updateSummary: DeviceSummaryState['updateSummary'] = (getChanges) => {
      const { summary } = get();
      if (summary) storeSummary({ ...summary, ...getChanges(summary) });
    };

    return {
      summary: null,
      whenLoaded: readSummary(),
      updateSummary,

      followConnection: ({ device, status, media, signal }, table) => {
        function recordStatus(): void {
          const { resolution } = status.getState().status;
          const { summary } = get();
          storeSummary({
            name: device.name,
            resolution,
            isRescaleAnswered: summary !== null && summary.isRescaleAnswered && isEqual(summary.resolution, resolution),
            mediaNames: summary?.mediaNames ?? {},
          });
        }

        function recordMediaNames(): void {
          const { items } = media.getState();
          if (!items) return;
          const usedIds = new Set([...table.records.values()].flatMap(({ content }) => listProgramMediaIds(content)));
          updateSummary(({ mediaNames }) => ({
            mediaNames: Object.fromEntries([
              ...Object.entries(mediaNames).filter(([mediaId]) => usedIds.has(mediaId)),
              ...items.map(({ id, name }) => [id, name]),
            ]),
          }));
        }

        if (signal.aborted || signal === followedSignal) return;
        followedSignal = signal;
        signal.addEventListener('abort', status.subscribe(recordStatus));
        signal.addEventListener('abort', media.subscribe(recordMediaNames));
        recordStatus();
        recordMediaNames();
      },
    };
  });
}
