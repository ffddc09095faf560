/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const finish = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, durationMs);
    signal.addEventListener('abort', finish);
  });
}

/** Resolves to whether `operation` succeeded within `timeoutMs`. The operation itself is not cancelled. */
export function succeedsWithin(operation: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const finish = (hasSucceeded: boolean): void => {
      clearTimeout(timer);
      resolve(hasSucceeded);
    };
    const timer = setTimeout(() => finish(false), timeoutMs);
    operation.then(
      () => finish(true),
      () => finish(false),
    );
  });
}
