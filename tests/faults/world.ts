import { setImmediate as flushPromises } from 'node:timers/promises';
import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import { DeviceRefusedError, DeviceUnreachableError, NotPlayerError, RequestCancelledError } from '@/api/errors';
import { StorageWriteError } from '@/storage/recordStorage';
import { createFaultyNetwork } from './faultyNetwork';
import { assertInvariants } from './invariants';
import { createModel } from './model';
import { createPhone } from './phone';
import { createScheduler } from './scheduler';

/** What the app reports to the operator. Any other rejection is a defect. */
const EXPECTED_ERRORS = [
  DeviceRefusedError,
  DeviceUnreachableError,
  NotPlayerError,
  RequestCancelledError,
  StorageWriteError,
];
const IDLE_TICK_MS = 100;
const MAX_IDLE_TICK_COUNT = 200;

export type World = ReturnType<typeof createWorld>;
/** The world, as seen by an operation on one device. */
export type Target = ReturnType<World['getTarget']>;

/** One phone, `devices` and a model of each, with the invariants checked after every event. */
export function createWorld(devices: FakeDevice[], log: (line: string) => void) {
  const scheduler = createScheduler(assertState);
  const network = createFaultyNetwork(devices, scheduler, log);
  const phone = createPhone(network, scheduler, log);
  const models = new Map(devices.map((device) => [device, createModel(device.info.id)]));
  const unexpectedErrors: unknown[] = [];

  function getTarget(device: FakeDevice) {
    const workspace = phone.stores.getWorkspace(device.info.id);
    return { device, workspace, model: models.get(device)!, phone, network, log, pickItem: scheduler.pickItem };
  }

  function assertState() {
    if (unexpectedErrors.length > 0) throw unexpectedErrors[0];
    devices.map(getTarget).forEach(assertInvariants);
  }

  /** Runs at most `maxEventCount` events, and lets time pass while there is none and `isWaiting` returns true. */
  async function runEvents(maxEventCount: number, isWaiting: () => boolean) {
    for (let eventCount = 0, idleTickCount = 0; eventCount < maxEventCount;) {
      if (await scheduler.runNextEvent()) eventCount += 1;
      else if (!isWaiting()) return;
      else if (++idleTickCount <= MAX_IDLE_TICK_COUNT) jest.advanceTimersByTime(IDLE_TICK_MS);
      else throw new Error(`an operation is still pending after ${MAX_IDLE_TICK_COUNT * IDLE_TICK_MS} ms`);
    }
  }

  return {
    devices,
    scheduler,
    phone,
    getTarget,

    restartApp: () => {
      models.forEach((model) => model.cancelRemovals());
      phone.restartApp();
    },

    /** Starts `operation`, and leaves it pending if it needs more than `maxEventCount` events. */
    runOperation: async (operation: () => unknown, maxEventCount = Infinity) => {
      // Tasks that a timer has just woken reach their next event first, or they would survive an app restart.
      await flushPromises();
      let isPending = true;
      void (async () => operation())()
        .catch((error) => {
          log(`  operation rejects: ${error}`);
          if (!EXPECTED_ERRORS.some((errorClass) => error instanceof errorClass)) unexpectedErrors.push(error);
        })
        .finally(() => (isPending = false));
      await flushPromises();
      assertState();
      await runEvents(maxEventCount, () => isPending);
      assertState();
    },

    /** An operator is slower than the phone's storage, so a tap never lands between a write and its result. */
    flushStorage: async () => {
      devices.forEach(getTarget);
      while (await scheduler.runNextEvent('storage'));
    },
  };
}
