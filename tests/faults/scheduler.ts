import { createHash } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

interface PendingEvent {
  kind: 'storage' | 'network';
  run: () => unknown;
}

export type Scheduler = ReturnType<typeof createScheduler>;

/**
 * Runs the phone's I/O one event at a time, in a seeded order. Together with fake timers, this makes a sequence
 * depend on its seed alone, and never on the speed of the machine.
 */
export function createScheduler(afterEvent: () => void) {
  const events = new Set<PendingEvent>();
  let randomSeed = 0;
  let drawCount = 0;
  let faultPercent = 0;

  function drawInteger(limit: number) {
    drawCount += 1;
    return createHash('sha256').update(`${randomSeed}/${drawCount}`).digest().readUInt32BE() % limit;
  }

  /** Returns `undefined` for an empty list. */
  const pickItem = <Item>(items: readonly Item[]): Item => items[drawInteger(items.length)];

  /** AsyncStorage serves calls in order, whereas requests and replies can overtake each other. */
  function listRunnableEvents() {
    const firstStorageEvent = [...events].find(({ kind }) => kind === 'storage');
    return [...events].filter((event) => event.kind === 'network' || event === firstStorageEvent);
  }

  return {
    pickItem,
    drawFault: () => drawInteger(100) < faultPercent,

    configure: (options: { randomSeed: number; faultPercent: number }) => {
      ({ randomSeed, faultPercent } = options);
      drawCount = 0;
    },

    /** Returns the function that cancels the event. */
    addEvent: (kind: PendingEvent['kind'], run: PendingEvent['run']) => {
      const event = { kind, run };
      events.add(event);
      return () => events.delete(event);
    },

    clearEvents: () => events.clear(),

    /** Resolves to `false` if no event of `kind` is pending. */
    runNextEvent: async (kind?: PendingEvent['kind']) => {
      await flushPromises();
      const event = pickItem(listRunnableEvents().filter((candidate) => !kind || candidate.kind === kind));
      if (!event) return false;
      events.delete(event);
      await event.run();
      await flushPromises();
      afterEvent();
      return true;
    },
  };
}
