import { estimateRate, getChunkBytes } from './chunkSize';

test.each([
  [1000, 128 * 2 ** 10],
  [500_000, 500_000],
  [50_000_000, 4 * 2 ** 20],
])('at %i bytes per second a chunk has %i bytes', (bytesPerSec, expected) => {
  expect(getChunkBytes(bytesPerSec)).toBe(expected);
});

test('one slow chunk brings a high estimate close to the new rate', () => {
  expect(estimateRate(10_000_000, 4_000_000, 20_000)).toBeLessThan(500_000);
});

test('a chunk that takes under a millisecond gives a finite rate', () => {
  expect(estimateRate(null, 100, 0)).toBe(100_000);
});
