import type { RunExclusive } from '@/domain/keyedQueue';
import type { Connection } from '../session/connection';
import type { RecordTable } from './recordTable';

/** What an exchange with the device works on. */
export interface SyncContext {
  connection: Connection;
  table: RecordTable;
  /** Keyed by program id: requests about one program never overlap. A save on the phone does not wait for it. */
  runExclusive: RunExclusive;
  hasDraft: (programId: string) => Promise<boolean>;
  onDeletedElsewhere: (programId: string) => void;
}

/**
 * Read this before the request whose reply it labels. An outdated id only makes a program look erased by a reset,
 * whereas an id newer than the reply would make it look deleted.
 */
export function getStorageId({ status }: Connection): string {
  return status.getState().status.storage.storageId;
}
