import fc from 'fast-check';
import { MINUTES_PER_DAY, toTimeOfDay } from '../timeOfDay';
import { layOutDayRows } from './dayRows';

const MIN_ROW_MINUTES = 27;

const createSlot = (start, end) => ({ id: start, days: [1], start, end, programId: 'program' });

// Alternate intervals between random minutes, some of them within one hour of midnight.
const daySlotsArbitrary = fc
  .uniqueArray(fc.oneof(fc.integer({ min: 0, max: 1440 }), fc.integer({ min: 1380, max: 1440 })), { maxLength: 40 })
  .map((minutes) => minutes.sort((left, right) => left - right).map(toTimeOfDay))
  .map((times) => times.flatMap((end, index) => (index % 3 === 0 ? [] : [createSlot(times[index - 1], end)])));

test('every slot is in exactly one row', () => {
  fc.assert(
    fc.property(daySlotsArbitrary, (slots) => {
      expect(layOutDayRows(slots, MIN_ROW_MINUTES).flatMap((row) => row.slots)).toEqual(slots);
    }),
  );
});

test('rows start within the day and never overlap', () => {
  fc.assert(
    fc.property(daySlotsArbitrary, (slots) => {
      layOutDayRows(slots, MIN_ROW_MINUTES).forEach(({ startMinute }, index, rows) => {
        expect(startMinute).toBeGreaterThanOrEqual(rows[index - 1]?.endMinute ?? 0);
        expect(startMinute).toBeLessThan(MINUTES_PER_DAY);
      });
    }),
  );
});

test('a one-minute slot gets a row of the minimum length, and the next slot yields to it', () => {
  const rows = layOutDayRows([createSlot('00:00', '00:01'), createSlot('00:01', '24:00')], MIN_ROW_MINUTES);

  expect(rows).toMatchObject([
    { startMinute: 0, endMinute: 27 },
    { startMinute: 27, endMinute: 1440 },
  ]);
});

test('an empty day has one free row for each hour', () => {
  expect(layOutDayRows([], MIN_ROW_MINUTES)).toHaveLength(24);
});
