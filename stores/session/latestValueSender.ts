/**
 * Wraps `send` so that one call is in flight at a time, and the last value given meanwhile is sent next.
 * Every call settles when its sequence ends. A failure rejects them all and drops the queued value.
 */
export function createLatestValueSender<Value>(send: (value: Value) => Promise<void>): (value: Value) => Promise<void> {
  let queued: { value: Value } | null = null;
  let sequence: Promise<void> | null = null;

  async function drainQueue(): Promise<void> {
    try {
      while (queued) {
        const { value } = queued;
        queued = null;
        await send(value);
      }
    } finally {
      sequence = null;
    }
  }

  return (value) => {
    queued = { value };
    sequence ??= drainQueue();
    return sequence;
  };
}
