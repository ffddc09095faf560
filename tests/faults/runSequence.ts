import fc from 'fast-check';
import { startFakeNetwork } from '@/dev/fake-device/fakeNetwork';
import { BAR_TICKER, LOBBY_WALL } from '@/dev/fake-device/profiles';
import { assertConvergence } from './convergence';
import { otherPhoneOperations } from './otherPhoneOperations';
import { programOperations } from './programOperations';
import { connectToDevice, sessionOperations } from './sessionOperations';
import { weekOperations } from './weekOperations';
import { createWorld, type Target, type World } from './world';

const MAX_STEP_COUNT = 100;
const START_TIME = new Date('2027-01-04T09:00:00Z');

const operatorOperations = { ...programOperations, ...weekOperations, ...sessionOperations };

const externalOperations = {
  ...otherPhoneOperations,
  restartDevice: ({ device }: Target) => device.restart(),
  swapAddresses: ({ network }: Target) => network.swapAddresses(),
  resetDevice: ({ device, model }: Target) => {
    device.factoryReset();
    model.releaseDeviceValues();
  },
};

/** Without a connection, the operator connects instead. */
const ONLINE_OPERATIONS = [
  'sendPrograms',
  'restorePrograms',
  'sendWeek',
  'discardWeekChanges',
  'uploadVideo',
  'playProgram',
];
const OPERATION_WEIGHTS = {
  sendPrograms: 6,
  sendWeek: 5,
  addSlot: 3,
  editAndSendProgram: 3,
  otherPhoneEditsProgram: 3,
  restartApp: 2,
  resetDevice: 2,
};
const OPERATION_NAMES = [
  ...Object.keys({ ...operatorOperations, ...externalOperations }),
  'switchDevice',
  'restartApp',
];

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...OPERATION_NAMES.flatMap((name) => Array(OPERATION_WEIGHTS[name] ?? 1).fill(name))),
  delayMs: fc.constantFrom(10, 10, 2000),
  /** The chance that a request or a write fails during this step. */
  faultPercent: fc.constantFrom(0, 0, 0, 10, 30),
  /** The next step starts after this many events, and so runs concurrently with what is left. */
  maxEventCount: fc.constantFrom(Infinity, Infinity, Infinity, Infinity, 0, 2, 4, 7, 11),
  randomSeed: fc.noShrink(fc.nat()),
});

export const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });

async function runSteps(world: World, steps, log: (line: string) => void) {
  const { phone, devices } = world;
  let [device] = devices;

  function startOperation(name: string) {
    if (name === 'restartApp') return world.restartApp();
    if (name === 'switchDevice') device = devices.find((other) => other !== device)!;
    const target = world.getTarget(device);
    if (name in externalOperations) return externalOperations[name](target);
    const isConnected = phone.getConnection()?.device.id === device.info.id;
    if (name === 'switchDevice' || (!isConnected && ONLINE_OPERATIONS.includes(name))) return connectToDevice(target);
    return operatorOperations[name](target);
  }

  for (const step of steps) {
    world.scheduler.configure(step);
    if (step.operation in operatorOperations) await world.flushStorage();
    jest.advanceTimersByTime(step.delayMs);
    log(`${step.operation} on ${device.info.id}`);
    await world.runOperation(() => startOperation(step.operation), step.maxEventCount);
  }
}

/** Runs `steps` on a new phone and two new devices. A failure lists every operation, request and write. */
export async function runSequence(steps) {
  const trace: string[] = [];
  const log = (line: string) => void trace.push(line);
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });
  const network = await startFakeNetwork({ profiles: [BAR_TICKER, LOBBY_WALL] });
  try {
    const world = createWorld(network.devices, log);
    await runSteps(world, steps, log);

    log('the faults stop');
    world.scheduler.configure({ randomSeed: 0, faultPercent: 0 });
    for (const device of network.devices) await assertConvergence(world, device);
    // Proves that the phone's storage holds every required value too.
    await world.runOperation(world.restartApp);
    await world.flushStorage();
  } catch (cause) {
    throw new Error(`${trace.join('\n')}\n\n${(cause as Error).message}`, { cause });
  } finally {
    await network.close();
    jest.clearAllTimers();
    jest.useRealTimers();
  }
}
