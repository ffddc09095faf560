import type { DeviceStatus } from '@/domain/deviceStatus';
import type { StatusStore } from './statusStore';

/**
 * Calls `reload` now, and again when the device reports another revision of `collection` or another storage.
 * Calls never overlap. A rejected `reload` is repeated at the next status, so the caller records its error for display.
 */
export function watchRevision(
  { status, signal }: { status: StatusStore; signal: AbortSignal },
  collection: keyof DeviceStatus['revisions'],
  reload: () => Promise<void>,
): void {
  let loadedKey: string | null = null;
  let isReloading = false;

  async function reloadIfStale(): Promise<void> {
    const { storage, revisions } = status.getState().status;
    const key = `${storage.storageId}/${revisions[collection]}`;
    if (isReloading || signal.aborted || key === loadedKey) return;

    isReloading = true;
    try {
      await reload();
      loadedKey = key;
    } catch {
      return;
    } finally {
      isReloading = false;
    }
    await reloadIfStale();
  }

  signal.addEventListener('abort', status.subscribe(reloadIfStale));
  void reloadIfStale();
}
