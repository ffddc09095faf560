import { draftSchema, type Draft } from '@/domain/editor/draft';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRecordStorage, type RecordStorage } from './recordStorage';

/** One device's drafts, by program id. */
export function createDraftStorage(storage: KeyValueStorage, deviceId: string | null): RecordStorage<Draft> {
  const path = deviceId === null ? ['unassigned-drafts'] : ['drafts', deviceId];
  return createRecordStorage(storage, { path, version: 1, schema: draftSchema });
}
