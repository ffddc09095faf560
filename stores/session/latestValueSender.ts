/**
 * Wraps `send` so that one call is in flight at a time, and the last value given meanwhile is sent next.
 * Only the call that started the sequence settles with its outcome. A failure drops the queued value.
 */
export function createLatestValueSender<Value>(send: (value: Value) => Promise<void>): (value: Value) => Promise<void> {
  let queued: { value: Value } | null = null;
  let isSending = false;

  return async (value) => {
    queued = { value };
    if (isSending) return;
    isSending = true;
    try {
      while (queued) {
        const next = queued;
        queued = null;
        await send(next.value);
      }
    } finally {
      isSending = false;
    }
  };
}
