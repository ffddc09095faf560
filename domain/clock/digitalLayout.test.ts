import fc from 'fast-check';
import { measureFakeText } from '@/tests/support/fakeTextMeasure';
import { createClockLayer } from '@/tests/support/rendererSamples';
import { getTimeDigits, layOutDigitalClock } from './digitalLayout';

const parseTime = (time) => Date.parse(`2027-03-09T${time}Z`);
const layOut = (fields, time = '10:08:35') =>
  layOutDigitalClock(createClockLayer(fields), parseTime(time), (text) => measureFakeText({ text }));

test.each([
  ['24', '00:30:09', '003009'],
  ['24', '23:59:59', '235959'],
  ['12', '00:30:00', '123000'],
  ['12', '12:30:00', '123000'],
  ['12', '13:05:00', '010500'],
])('a %s-hour clock at %s has the digits %s', (hourFormat, time, expectedDigits) => {
  expect(getTimeDigits(parseTime(time), hourFormat).join('')).toBe(expectedDigits);
});

test.each([
  ['11:59:59', 'AM'],
  ['12:00:00', 'PM'],
])('a 12-hour clock at %s shows %s', (time, expectedText) => {
  expect(layOut({ hourFormat: '12' }, time).labels.at(-1).text).toBe(expectedText);
});

test('a 12-hour clock has no leading zero', () => {
  const { digitCells } = layOut({ hourFormat: '12', showSeconds: false }, '21:00:00');
  expect(digitCells.map((cell) => cell.digitIndex)).toEqual([1, 2, 3]);
});

test('narrow and wide digits take the same positions', () => {
  expect(layOut({}, '11:11:11').digitCells).toEqual(layOut({}, '20:08:08').digitCells);
});

test.each([
  ['beside the time on a strip', { w: 1024, h: 64 }, true],
  ['below the time in a square', { w: 200, h: 200 }, false],
])('the date is %s', (_name, frame, isBeside) => {
  const { labels, digitCells } = layOut({ ...frame, showDate: true });
  const date = labels.find((label) => label.text === '2027-03-09');
  expect(date.centerY === digitCells[0].centerY).toBe(isBeside);
});

test('the clock fills at least 70% of one side of any frame and exceeds neither', () => {
  const fields = fc.record({
    w: fc.integer({ min: 8, max: 1920 }),
    h: fc.integer({ min: 8, max: 1080 }),
    hourFormat: fc.constantFrom('12', '24'),
    showSeconds: fc.boolean(),
    showDate: fc.boolean(),
  });
  fc.assert(
    fc.property(fields, (layer) => {
      const { digitCells, labels } = layOut(layer);
      const extentRatios = [...digitCells, ...labels].flatMap(({ centerX, centerY, width, fontSize }) => [
        (2 * Math.abs(centerX - layer.w / 2) + width) / layer.w,
        (2 * Math.abs(centerY - layer.h / 2) + 0.72 * fontSize) / layer.h,
      ]);
      expect(Math.max(...extentRatios)).toBeGreaterThan(0.7);
      expect(Math.max(...extentRatios)).toBeLessThan(1);
    }),
  );
});
