import { startFakeNetwork } from '@/dev/fake-device/fakeNetwork';
import { BAR_TICKER, LOBBY_WALL } from '@/dev/fake-device/profiles';
import { assertConvergence } from './convergence';
import { otherPhoneOperations } from './otherPhoneOperations';
import { programOperations } from './programOperations';
import { connectToDevice, sessionOperations } from './sessionOperations';
import type { Step } from './steps';
import { weekOperations } from './weekOperations';
import { createWorld, type Target, type World } from './world';

const START_TIME = new Date('2027-01-04T09:00:00Z');

const operatorOperations = { ...programOperations, ...weekOperations, ...sessionOperations, connect: connectToDevice };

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

/** Every sequence starts connected to the first device, which has two programs and a slot. */
const SETUP_STEPS = ['otherPhoneAddsProgram', 'otherPhoneAddsProgram', 'otherPhoneAddsSlot', 'connect'].map(
  (operation) => ({ operation, delayMs: 10, faultPercent: 0, maxEventCount: Infinity, randomSeed: 0 }),
);

async function runSteps(world: World, steps: Step[], log: (line: string) => void) {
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
export async function runSequence(steps: Step[]) {
  const trace: string[] = [];
  const log = (line: string) => void trace.push(line);
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });
  const network = await startFakeNetwork({ profiles: [BAR_TICKER, LOBBY_WALL] });
  try {
    const world = createWorld(network.devices, log);
    await runSteps(world, [...SETUP_STEPS, ...steps], log);

    log('the faults stop');
    world.scheduler.configure({ randomSeed: 0, faultPercent: 0 });
    for (const device of network.devices) await assertConvergence(world, device);
    // Proves that the phone's storage holds every required value too.
    log('restartApp');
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
