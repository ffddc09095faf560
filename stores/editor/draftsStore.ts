import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Draft } from '@/domain/editor/draft';
import type { Services } from '@/services/services';
import { createDraftStorage } from '@/storage/draftStorage';
import type { ProgramsStore } from '../programs/programsStore';

interface DraftsState {
  isLoaded: boolean;
  /** By program id. */
  draftsById: ReadonlyMap<string, Draft>;
  /** Programs whose draft is in memory only, because its last write failed. */
  unwrittenIds: ReadonlySet<string>;
  /** Applies at once and writes in the background. `null` removes the draft. */
  setDraft: (programId: string, draft: Draft | null) => void;
  /** Applies only once storage has accepted `draft`, and otherwise rejects with `StorageWriteError`. */
  commitDraft: (programId: string, draft: Draft) => Promise<void>;
}

export type DraftsStore = StoreApi<DraftsState>;

interface DraftsStoreOptions {
  services: Services;
  deviceId: string | null;
  programs: ProgramsStore;
}

export function createDraftsStore({ services, deviceId, programs }: DraftsStoreOptions): DraftsStore {
  const records = createDraftStorage(services.storage, deviceId);
  const writingIds = new Set<string>();

  /** Edits that arrive during a write are covered by one more write, so a slider never builds up a queue. */
  async function writeLatestDraft(programId: string): Promise<void> {
    if (writingIds.has(programId)) return;
    writingIds.add(programId);
    const draft = store.getState().draftsById.get(programId);
    const isWritten = await (draft ? records.write(programId, draft) : records.remove(programId)).then(
      () => true,
      () => false,
    );
    writingIds.delete(programId);

    const unwrittenIds = new Set(store.getState().unwrittenIds);
    if (isWritten || !draft) unwrittenIds.delete(programId);
    else unwrittenIds.add(programId);
    store.setState({ unwrittenIds });
    if (store.getState().draftsById.get(programId) !== draft) await writeLatestDraft(programId);
  }

  async function loadDrafts(): Promise<void> {
    const draftsById = new Map<string, Draft>();
    for (const programId of await records.listIds().catch(() => [])) {
      const record = await records.read(programId);
      if (record.state === 'loaded') draftsById.set(programId, record.data);
    }
    store.setState({ isLoaded: true, draftsById });
  }

  const store = createStore<DraftsState>((set, get) => ({
    isLoaded: false,
    draftsById: new Map(),
    unwrittenIds: new Set(),
    setDraft: (programId, draft) => {
      if (isEqual(draft, get().draftsById.get(programId) ?? null)) return;
      const draftsById = new Map(get().draftsById);
      if (draft) draftsById.set(programId, draft);
      else draftsById.delete(programId);
      set({ draftsById });
      void writeLatestDraft(programId);
    },
    commitDraft: async (programId, draft) => {
      await whenLoaded;
      await records.write(programId, draft);
      set({ draftsById: new Map(get().draftsById).set(programId, draft) });
    },
  }));

  const whenLoaded = loadDrafts();
  programs.getState().setDraftCheck((programId) => whenLoaded.then(() => store.getState().draftsById.has(programId)));
  programs.getState().subscribeToDeletions((programId) => {
    void whenLoaded.then(() => store.getState().setDraft(programId, null));
  });
  return store;
}
