import { playOptionsSchema, type PlayOptions } from '@/domain/playDraft';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRecordStorage, type RecordStorage } from './recordStorage';

/** One record for each device id. */
export function createPlayOptionsStorage(storage: KeyValueStorage): RecordStorage<PlayOptions> {
  return createRecordStorage(storage, { path: ['playOptions'], version: 1, schema: playOptionsSchema });
}
