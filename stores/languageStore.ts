import { createStore, type StoreApi } from 'zustand/vanilla';
import { languagePreferenceSchema, type LanguagePreference } from '@/domain/language';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRecordStorage } from '@/storage/recordStorage';

const RECORD_ID = 'language';

interface LanguageState {
  /** `null` until storage has been read. */
  preference: LanguagePreference | null;
  /** Applies at once, and rejects if the choice cannot be stored. */
  setPreference: (preference: LanguagePreference) => Promise<void>;
}

export type LanguageStore = StoreApi<LanguageState>;

export function createLanguageStore(storage: KeyValueStorage): LanguageStore {
  const records = createRecordStorage(storage, { path: ['preferences'], version: 1, schema: languagePreferenceSchema });
  const store = createStore<LanguageState>((set) => ({
    preference: null,
    setPreference: (preference) => {
      set({ preference });
      return records.write(RECORD_ID, preference);
    },
  }));
  void records
    .read(RECORD_ID)
    .then((record) => store.setState({ preference: record.state === 'loaded' ? record.data : 'system' }));
  return store;
}
