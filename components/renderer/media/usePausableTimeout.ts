import { useEffect, useRef } from 'react';

interface PausableTimeout {
  /** The elapsed time returns to 0 when this changes. */
  resetKey: number;
  durationMs: number;
  isRunning: boolean;
  onTimeout: () => void;
}

/** Calls `onTimeout` once `isRunning` has been true for a total of `durationMs`. */
export function usePausableTimeout({ resetKey, durationMs, isRunning, onTimeout }: PausableTimeout): void {
  const elapsedMs = useRef(0);

  useEffect(() => {
    elapsedMs.current = 0;
  }, [resetKey]);

  useEffect(() => {
    if (!isRunning) return;
    const startMs = performance.now();
    const timer = setTimeout(onTimeout, durationMs - elapsedMs.current);
    return () => {
      clearTimeout(timer);
      elapsedMs.current += performance.now() - startMs;
    };
  }, [resetKey, durationMs, isRunning, onTimeout]);
}
