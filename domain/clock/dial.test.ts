import fc from 'fast-check';
import { CLOCK_FACES } from '../layer';
import { getDial } from './dial';

const countMarks = (dial) => dial.markGroups.flatMap((group) => group.minutes).length;

function checkEveryDial(check) {
  fc.assert(
    fc.property(fc.constantFrom(...CLOCK_FACES), fc.integer({ min: 32, max: 400 }), (face, diameterPx) =>
      check(getDial(face, diameterPx), diameterPx / 100),
    ),
    { numRuns: 500 },
  );
}

test('no stroke is thinner than one LED pixel', () => {
  checkEveryDial(({ markGroups, hands, rimWidth }, pixelsPerUnit) => {
    const widths = [rimWidth, ...[...markGroups, ...Object.values(hands)].map(({ width }) => width)];
    expect(Math.min(...widths) * pixelsPerUnit).toBeGreaterThan(0.999);
  });
});

test('no numeral is smaller than 8 LED pixels', () => {
  checkEveryDial(({ numerals }, pixelsPerUnit) => {
    expect(numerals.hours.filter(() => numerals.fontSize * pixelsPerUnit < 8)).toEqual([]);
  });
});

test('the ticks face drops its minute marks at 32 px', () => {
  expect([300, 32].map((diameterPx) => countMarks(getDial('ticks', diameterPx)))).toEqual([60, 12]);
});

test('the numerals face keeps fewer numerals as it shrinks', () => {
  expect([300, 64, 32].map((diameterPx) => getDial('numerals', diameterPx).numerals.hours.length)).toEqual([12, 4, 1]);
});
