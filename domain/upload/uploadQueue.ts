import { isActive, isTransferring, type Upload } from './upload';

export interface QueueSummary {
  activeCount: number;
  doneCount: number;
  failedCount: number;
  /** The upload that represents the queue: the one in progress, else the first failure, else the last one done. */
  featuredId: string | null;
}

export function summarizeQueue(uploads: Upload[]): QueueSummary {
  const active = uploads.filter(isActive);
  const done = uploads.filter(({ phase }) => phase === 'done');
  const failed = uploads.filter(({ phase }) => phase === 'failed');
  const featured = active.find(isTransferring) ?? active[0] ?? failed[0] ?? done[done.length - 1];
  return {
    activeCount: active.length,
    doneCount: done.length,
    failedCount: failed.length,
    featuredId: featured?.id ?? null,
  };
}

export function sumPreparedBytes(uploads: Upload[]): number {
  return uploads.reduce((sum, { prepared }) => sum + (prepared?.metadata.bytes ?? 0), 0);
}

/** The bytes of the accepted uploads for which the device has not reserved storage yet. */
export function getUnreservedBytes(uploads: Upload[]): number {
  return sumPreparedBytes(uploads.filter(({ phase, progress }) => phase === 'queued' && progress === null));
}
