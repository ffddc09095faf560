import fc from 'fast-check';
import { findSlotsInOffHours } from './offHours';
import { isWithinOnHours } from './power';
import { toTimeOfDay } from './timeOfDay';

const createSlot = (startHour, endHour) => ({
  id: 'slot',
  days: [1],
  start: toTimeOfDay(startHour * 60),
  end: toTimeOfDay(endHour * 60),
  programId: 'program',
});
const createHourPair = (maxHour) =>
  fc.uniqueArray(fc.integer({ min: 0, max: maxHour }), { minLength: 2, maxLength: 2 });

test('a slot is listed exactly when the timer has the screen off in one of its hours', () => {
  fc.assert(
    fc.property(createHourPair(24), createHourPair(23), (slotHours, [onHour, offHour]) => {
      const [startHour, endHour] = slotHours.sort((left, right) => left - right);
      const timer = { onTime: toTimeOfDay(onHour * 60), offTime: toTimeOfDay(offHour * 60) };
      const times = Array.from({ length: endHour - startHour }, (_, index) => toTimeOfDay((startHour + index) * 60));
      const slot = createSlot(startHour, endHour);

      expect(findSlotsInOffHours([slot], { mode: 'timed', on: true, ...timer })).toEqual(
        times.every((time) => isWithinOnHours(timer, time)) ? [] : [slot],
      );
    }),
    { numRuns: 1000 },
  );
});

test('manual power has no off hours, whatever times it remembers', () => {
  const power = { mode: 'manual', on: true, onTime: '08:00', offTime: '20:00' } as const;

  expect(findSlotsInOffHours([createSlot(0, 24)], power)).toEqual([]);
});
