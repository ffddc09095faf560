import fc from 'fast-check';
import { runSequence } from './runSequence';
import { createSequenceArbitrary } from './steps';

// FAULT_SEQUENCE_COUNT=1000 runs more seeds. FAULT_SEED=17 runs one seed, and shrinks its sequence if it fails.
const sequenceCount = Number(process.env.FAULT_SEQUENCE_COUNT ?? 100);
const selectedSeed = process.env.FAULT_SEED;
const seeds = selectedSeed ? [Number(selectedSeed)] : [...Array(sequenceCount).keys()];

const SHRINK_TIMEOUT_MS = 600_000;
if (selectedSeed) jest.setTimeout(SHRINK_TIMEOUT_MS);

test.each(seeds)('under the faults of seed %i, no work is lost, duplicated or sent to the wrong device', (seed) => {
  const property = fc.asyncProperty(createSequenceArbitrary(seed), runSequence);
  return fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: !selectedSeed });
});
