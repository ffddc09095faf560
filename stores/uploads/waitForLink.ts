import type { LifecycleService } from '@/services/lifecycle';
import type { Connection } from '../session/connection';

/**
 * Resolves when the app is in the foreground and the device has replied since the last failure, or when `signal`
 * aborts. The status poll provides that reply, so waiting here spends none of the session's allowed failures.
 */
export function waitForLink({ link }: Connection, lifecycle: LifecycleService, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribeLink = link.subscribe(resolveIfReady);
    const unsubscribeLifecycle = lifecycle.subscribe(resolveIfReady);
    signal.addEventListener('abort', resolveIfReady);
    resolveIfReady();

    function resolveIfReady(): void {
      const isReady = link.getState().phase === 'connected' && lifecycle.isForeground();
      if (!isReady && !signal.aborted) return;
      unsubscribeLink();
      unsubscribeLifecycle();
      signal.removeEventListener('abort', resolveIfReady);
      resolve();
    }
  });
}
