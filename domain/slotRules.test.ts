import fc from 'fast-check';
import { findActiveSlot, findNextSlot, findSlotConflicts, findSlotOverlap } from './slotRules';
import { MINUTES_PER_DAY, toMinuteOfDay, toTimeOfDay } from './timeOfDay';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const createSlot = (id, days, start, end) => ({ id, days, start, end, programId: 'program' });

// Half-hour steps make touching slots and exact boundaries common.
const slotArbitrary = fc
  .record({
    days: fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1, maxLength: 3 }),
    startStep: fc.integer({ min: 0, max: 47 }),
    stepCount: fc.integer({ min: 1, max: 16 }),
  })
  .map(({ days, startStep, stepCount }) =>
    createSlot('', days, toTimeOfDay(startStep * 30), toTimeOfDay(Math.min(48, startStep + stepCount) * 30)),
  );
const slotsArbitrary = fc
  .array(slotArbitrary, { minLength: 1, maxLength: 6 })
  .map((slots) => slots.map((slot, index) => ({ ...slot, id: `slot-${index}` })));
const weekMinuteArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 7 * 48 - 1 }), fc.constantFrom(0, 1, 29))
  .map(([step, minute]) => step * 30 + minute);

const toWeekTime = (weekMinute) => ({
  day: Math.floor(weekMinute / MINUTES_PER_DAY) + 1,
  minuteOfDay: weekMinute % MINUTES_PER_DAY,
});

/** The reference: every minute of the week that `slot` covers. */
function listWeekMinutes({ days, start, end }) {
  const length = toMinuteOfDay(end) - toMinuteOfDay(start);
  return days.flatMap((day) =>
    Array.from({ length }, (_, index) => (day - 1) * MINUTES_PER_DAY + toMinuteOfDay(start) + index),
  );
}

describe('against a minute-by-minute reference', () => {
  test('findActiveSlot returns the slot that covers the minute', () => {
    fc.assert(
      fc.property(slotsArbitrary, weekMinuteArbitrary, (slots, weekMinute) => {
        const expected = slots.find((slot) => listWeekMinutes(slot).includes(weekMinute));
        expect(findActiveSlot(slots, toWeekTime(weekMinute))).toBe(expected);
      }),
      { numRuns: 300 },
    );
  });

  test('findNextSlot returns the first start reached by stepping forward', () => {
    fc.assert(
      fc.property(slotsArbitrary, weekMinuteArbitrary, (slots, weekMinute) => {
        let expected;
        for (let minutesUntilStart = 1; !expected; minutesUntilStart += 1) {
          const { day, minuteOfDay } = toWeekTime((weekMinute + minutesUntilStart) % MINUTES_PER_WEEK);
          const slot = slots.find(({ days, start }) => days.includes(day) && toMinuteOfDay(start) === minuteOfDay);
          expected = slot && { slot, day, minutesUntilStart };
        }
        expect(findNextSlot(slots, toWeekTime(weekMinute))).toEqual(expected);
      }),
    );
  });

  test('findSlotConflicts lists the slots that share a minute with the candidate', () => {
    fc.assert(
      fc.property(slotArbitrary, slotsArbitrary, (candidate, slots) => {
        const minutes = new Set(listWeekMinutes(candidate));
        const expected = slots.filter((slot) => listWeekMinutes(slot).some((minute) => minutes.has(minute)));
        expect(findSlotConflicts(candidate, slots).map(({ slot }) => slot)).toEqual(expected);
      }),
    );
  });

  test('findSlotOverlap finds a pair exactly when a minute is covered twice', () => {
    fc.assert(
      fc.property(slotsArbitrary, (slots) => {
        const minutes = slots.flatMap(listWeekMinutes);
        expect(findSlotOverlap(slots) !== undefined).toBe(new Set(minutes).size < minutes.length);
      }),
    );
  });
});

describe('boundaries', () => {
  const morning = createSlot('morning', [1, 2], '09:00', '12:00');

  test('a slot that starts where another ends has no conflict', () => {
    expect(findSlotConflicts(createSlot('noon', [1], '12:00', '13:00'), [morning])).toEqual([]);
  });

  test('a conflict names only the shared days', () => {
    const candidate = createSlot('late', [2, 3], '11:00', '13:00');
    expect(findSlotConflicts(candidate, [morning])).toEqual([{ slot: morning, days: [2] }]);
  });

  test('an edited slot does not conflict with its stored version', () => {
    expect(findSlotConflicts({ ...morning, end: '13:00' }, [morning])).toEqual([]);
  });

  test('a slot that ends at 24:00 is active at 23:59', () => {
    const evening = createSlot('evening', [7], '16:00', '24:00');
    expect(findActiveSlot([evening], { day: 7, minuteOfDay: 1439 })).toBe(evening);
  });

  test('at its own start, the only slot is next in a full week', () => {
    const slots = [createSlot('only', [3], '09:00', '10:00')];
    expect(findNextSlot(slots, { day: 3, minuteOfDay: 540 }).minutesUntilStart).toBe(MINUTES_PER_WEEK);
  });

  test('an empty schedule has no next slot', () => {
    expect(findNextSlot([], { day: 1, minuteOfDay: 0 })).toBeUndefined();
  });
});
