import fc from 'fast-check';
import { runSequence, sequenceArbitrary } from './runSequence';

// FAULT_SEQUENCE_COUNT=1000 runs more seeds. FAULT_SEED=17 runs one seed, and shrinks its sequence if it fails.
const { FAULT_SEQUENCE_COUNT = '100', FAULT_SEED } = process.env;
const SHRINK_TIMEOUT_MS = 600_000;

const seeds = FAULT_SEED
  ? [Number(FAULT_SEED)]
  : Array.from({ length: Number(FAULT_SEQUENCE_COUNT) }, (_, index) => index);

if (FAULT_SEED) jest.setTimeout(SHRINK_TIMEOUT_MS);

test.each(seeds)('under the faults of seed %i, no work is lost, duplicated or sent to the wrong device', (seed) =>
  fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: !FAULT_SEED,
  }),
);
