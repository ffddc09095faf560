import fc from 'fast-check';

const MAX_STEP_COUNT = 70;
const MAX_CONCURRENT_EVENT_COUNT = 14;

const DISRUPTIONS = { restartApp: 2, restartDevice: 1, resetDevice: 2 };

/** Relative frequencies. A narrow mix makes operations meet on the same program or week often enough to race. */
const OPERATION_MIXES = [
  {
    ...DISRUPTIONS,
    addProgram: 1,
    editProgram: 3,
    editDraft: 3,
    editAndSendProgram: 5,
    renameProgram: 2,
    deleteProgram: 2,
    sendPrograms: 8,
    restorePrograms: 1,
    otherPhoneEditsProgram: 6,
    otherPhoneDeletesProgram: 2,
  },
  {
    ...DISRUPTIONS,
    addSlot: 5,
    editSlot: 2,
    deleteSlot: 4,
    sendWeek: 10,
    discardWeekChanges: 1,
    sendPrograms: 3,
    deleteProgram: 1,
    otherPhoneAddsSlot: 3,
    otherPhoneDeletesSlot: 1,
    otherPhoneDeletesProgram: 1,
  },
  {
    ...DISRUPTIONS,
    switchDevice: 4,
    swapAddresses: 3,
    uploadVideo: 4,
    playProgram: 2,
    addProgram: 1,
    duplicateProgram: 1,
    editAndSendProgram: 4,
    deleteProgram: 1,
    sendPrograms: 3,
    restorePrograms: 2,
    addSlot: 2,
    sendWeek: 3,
    otherPhoneAddsProgram: 1,
    otherPhoneEditsProgram: 1,
  },
];

export interface Step {
  operation: string;
  /** The time since the previous step. A long delay starts a status poll, and times out a slow request. */
  delayMs: number;
  /** The chance that a request or a write fails during this step. */
  faultPercent: number;
  /** The next step starts after this many events, and so runs concurrently with what is left. */
  maxEventCount: number;
  randomSeed: number;
}

export function createSequenceArbitrary(seed: number): fc.Arbitrary<Step[]> {
  const mix = Object.entries(OPERATION_MIXES[seed % OPERATION_MIXES.length]);
  const stepArbitrary = fc.record({
    operation: fc.oneof(...mix.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
    delayMs: fc.constantFrom(10, 10, 10, 2000),
    faultPercent: fc.constantFrom(0, 0, 10, 30),
    maxEventCount: fc.oneof(fc.constant(Infinity), fc.nat(MAX_CONCURRENT_EVENT_COUNT)),
    randomSeed: fc.noShrink(fc.nat()),
  });
  return fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
}
