import { useCallback, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

/** How often the offset from the phone's clock is read again, so that setting a device's clock shows promptly. */
const OFFSET_REFRESH_INTERVAL_MS = 500;
/** A device's time arrives with a varying network delay. Following that would make the seconds stutter. */
const OFFSET_TOLERANCE_MS = 1000;

/** Returns wall-clock milliseconds that advance on the UI thread while `isRunning`, and hold otherwise. */
export function useWallClock(getWallClockMs: () => number, isRunning: boolean): SharedValue<number> {
  const wallClockMs = useSharedValue(getWallClockMs());
  const offsetMs = useSharedValue<number | null>(null);

  const advanceClock = useCallback(() => {
    'worklet';
    const currentOffsetMs = offsetMs.get();
    if (currentOffsetMs !== null) wallClockMs.set(Date.now() + currentOffsetMs);
  }, [offsetMs, wallClockMs]);
  const frameCallback = useFrameCallback(advanceClock, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  useEffect(() => {
    if (!isRunning) return;
    let appliedOffsetMs = Infinity;
    const refreshOffset = (): void => {
      const nextOffsetMs = getWallClockMs() - Date.now();
      if (Math.abs(nextOffsetMs - appliedOffsetMs) < OFFSET_TOLERANCE_MS) return;
      appliedOffsetMs = nextOffsetMs;
      offsetMs.set(nextOffsetMs);
    };
    refreshOffset();
    const timer = setInterval(refreshOffset, OFFSET_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getWallClockMs, isRunning, offsetMs]);

  return wallClockMs;
}
