const WINDOW_MS = 50;
/** 21 windows can touch one second, so at most 483 datagrams leave in it. */
const MAX_DATAGRAMS_PER_WINDOW = 23;
/** A sweep leaves part of each window free, so that it never holds up the other probes. */
const MAX_SWEEP_DATAGRAMS_PER_WINDOW = 21;

export type ProbeKind = 'broadcast' | 'direct' | 'sweep';

export interface RateLimiter {
  /** Takes the right to send one datagram and returns 0, or returns how long to wait before asking again. */
  reserveSend: (kind: ProbeKind) => number;
}

export function createRateLimiter(): RateLimiter {
  let windowStartMs = -Infinity;
  let sentCount = 0;

  return {
    reserveSend: (kind) => {
      const nowMs = performance.now();
      if (nowMs - windowStartMs >= WINDOW_MS) {
        windowStartMs = nowMs;
        sentCount = 0;
      }
      const maxCount = kind === 'sweep' ? MAX_SWEEP_DATAGRAMS_PER_WINDOW : MAX_DATAGRAMS_PER_WINDOW;
      if (sentCount >= maxCount) return Math.ceil(windowStartMs + WINDOW_MS - nowMs);
      sentCount += 1;
      return 0;
    },
  };
}
