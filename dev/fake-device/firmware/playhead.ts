import type { Clock } from './clock';

/** The play time of the current source, which stands still during a pause. */
interface Playhead {
  isPaused: () => boolean;
  getPositionMs: () => number;
  setPositionMs: (positionMs: number) => void;
  setPaused: (isPaused: boolean) => void;
}

export function createPlayhead(clock: Clock): Playhead {
  let isPaused = false;
  let anchor = { positionMs: 0, uptimeMs: clock.getUptimeMs() };

  const getPositionMs = (): number => anchor.positionMs + (isPaused ? 0 : clock.getUptimeMs() - anchor.uptimeMs);
  const setPositionMs = (positionMs: number): void => {
    anchor = { positionMs, uptimeMs: clock.getUptimeMs() };
  };

  return {
    isPaused: () => isPaused,
    getPositionMs,
    setPositionMs,
    setPaused: (value) => {
      setPositionMs(getPositionMs());
      isPaused = value;
    },
  };
}
