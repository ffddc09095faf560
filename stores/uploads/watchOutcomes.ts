import { isActive, type Upload } from '@/domain/upload/upload';
import type { UploadsStore } from './uploadsStore';

/**
 * Calls `listener` with each upload that fails while others continue, and with all results of a batch when its last
 * upload ends. Returns the function that stops watching.
 */
export function watchOutcomes(store: UploadsStore, listener: (results: Upload[]) => void): () => void {
  const batchIds = new Set<string>();

  return store.subscribe(({ uploads }, previous) => {
    const previousActiveIds = new Set(previous.uploads.filter(isActive).map(({ id }) => id));
    const ended = uploads.find((upload) => previousActiveIds.has(upload.id) && !isActive(upload));
    if (ended) batchIds.add(ended.id);

    if (uploads.some(isActive)) {
      if (ended?.phase === 'failed') listener([ended]);
      return;
    }
    if (ended) listener(uploads.filter(({ id }) => batchIds.has(id)));
    batchIds.clear();
  });
}
