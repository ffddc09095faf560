import type { LifecycleService } from '@/services/lifecycle';
import type { StatusStore } from './statusStore';

const POLL_INTERVAL_MS = 2000;

/** Refreshes `status` while the app is in the foreground, until `signal` aborts. */
export function pollStatus(status: StatusStore, lifecycle: LifecycleService, signal: AbortSignal): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedulePoll(delayMs: number): void {
    clearTimeout(timer);
    if (signal.aborted || !lifecycle.isForeground()) return;
    const scheduleNextPoll = (): void => schedulePoll(POLL_INTERVAL_MS);
    // The device link counts and reports a failed poll.
    timer = setTimeout(() => status.getState().refresh().then(scheduleNextPoll, scheduleNextPoll), delayMs);
  }

  const unsubscribe = lifecycle.subscribe(() => schedulePoll(0));
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
  schedulePoll(POLL_INTERVAL_MS);
}
