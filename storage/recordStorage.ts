import { z } from 'zod';
import { createKeyedQueue } from '@/domain/keyedQueue';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

export type RecordReadResult<Data> =
  | { state: 'loaded'; data: Data }
  | { state: 'absent' }
  /** `newer` is a record written by a later release. Neither kind is ever overwritten. */
  | { state: 'unreadable' | 'newer' };

export interface RecordStorage<Data> {
  /** Lists the ids of every record in this collection. */
  listIds: () => Promise<string[]>;
  read: (id: string) => Promise<RecordReadResult<Data>>;
  /** Rejects with `StorageWriteError`, also when the stored record under `id` cannot be read. */
  write: (id: string, data: Data) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

interface RecordFormat<Data> {
  /** Key segments of the collection, such as `['programs', deviceId]`. */
  path: string[];
  version: number;
  schema: z.ZodType<Data>;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** A collection of `{version, data}` JSON records, one key each. Reads and writes of one id run in call order. */
export function createRecordStorage<Data>(
  storage: KeyValueStorage,
  { path, version, schema }: RecordFormat<Data>,
): RecordStorage<Data> {
  const prefix = `${['dotcast', ...path].map(encodeURIComponent).join('/')}/`;
  const getKey = (id: string): string => prefix + encodeURIComponent(id);
  const runExclusive = createKeyedQueue();

  async function readRecord(id: string): Promise<RecordReadResult<Data>> {
    try {
      const text = await storage.getItem(getKey(id));
      if (text === null) return { state: 'absent' };
      const envelope = envelopeSchema.parse(JSON.parse(text));
      return envelope.version > version ? { state: 'newer' } : { state: 'loaded', data: schema.parse(envelope.data) };
    } catch {
      return { state: 'unreadable' };
    }
  }

  function enqueueWrite(id: string, applyWrite: () => Promise<void>): Promise<void> {
    return runExclusive(id, async () => {
      const { state } = await readRecord(id);
      if (state === 'unreadable' || state === 'newer') {
        throw new StorageWriteError(`record ${getKey(id)} is ${state} and is kept untouched`);
      }
      await applyWrite().catch((cause: unknown) => {
        throw new StorageWriteError(`write to key ${getKey(id)} failed`, { cause });
      });
    });
  }

  return {
    listIds: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => decodeURIComponent(key.slice(prefix.length))),
    read: (id) => runExclusive(id, () => readRecord(id)),
    // Parsing first guarantees that whatever is written can be read back.
    write: (id, data) =>
      enqueueWrite(id, async () => storage.setItem(getKey(id), JSON.stringify({ version, data: schema.parse(data) }))),
    remove: (id) => enqueueWrite(id, () => storage.removeItem(getKey(id))),
  };
}
