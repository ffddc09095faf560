const WINDOW_MS = 50;
/** 21 windows can touch one second, so at most 483 datagrams leave in it. */
const MAX_DATAGRAMS_PER_WINDOW = 23;

export interface RateLimiter {
  /** Takes the right to send one datagram and returns 0, or returns how long to wait before asking again. */
  reserveSend: () => number;
}

export function createRateLimiter(): RateLimiter {
  let windowStartMs = -Infinity;
  let sentCount = 0;

  return {
    reserveSend: () => {
      const nowMs = performance.now();
      if (nowMs - windowStartMs >= WINDOW_MS) {
        windowStartMs = nowMs;
        sentCount = 0;
      }
      if (sentCount === MAX_DATAGRAMS_PER_WINDOW) return Math.ceil(windowStartMs + WINDOW_MS - nowMs);
      sentCount += 1;
      return 0;
    },
  };
}
