import { useCallback, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

/** How often the offset from the phone's clock is read again, so that setting a device's clock shows promptly. */
const OFFSET_REFRESH_INTERVAL_MS = 500;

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
    const refreshOffset = (): void => offsetMs.set(getWallClockMs() - Date.now());
    refreshOffset();
    const timer = setInterval(refreshOffset, OFFSET_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getWallClockMs, isRunning, offsetMs]);

  return wallClockMs;
}
