import type { KeyValueStorage } from '@/services/keyValueStorage';

interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While set, writes and removals reject as they do on a full phone. */
  isWriteFailing: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const assertWritable = (key: string): void => {
    if (storage.isWriteFailing) throw new Error(`database or disk is full (key ${key})`);
  };
  const storage: MemoryStorage = {
    entries: new Map(),
    isWriteFailing: false,
    getItem: async (key) => storage.entries.get(key) ?? null,
    getAllKeys: async () => [...storage.entries.keys()],
    setItem: async (key, value) => {
      assertWritable(key);
      storage.entries.set(key, value);
    },
    removeItem: async (key) => {
      assertWritable(key);
      storage.entries.delete(key);
    },
  };
  return storage;
}
