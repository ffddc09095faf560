import { isWithinOnHours, powerTimerSchema } from './power';

test.each([
  ['06:59', false],
  ['07:00', true],
  ['22:59', true],
  ['23:00', false],
])('a timer from 07:00 to 23:00 is on at %s: %s', (time, expected) => {
  expect(isWithinOnHours({ onTime: '07:00', offTime: '23:00' }, time)).toBe(expected);
});

test.each([
  ['17:59', false],
  ['18:00', true],
  ['00:00', true],
  ['02:00', false],
])('an overnight timer from 18:00 to 02:00 is on at %s: %s', (time, expected) => {
  expect(isWithinOnHours({ onTime: '18:00', offTime: '02:00' }, time)).toBe(expected);
});

test.each([
  ['timed', false],
  ['manual', true],
])('equal times in %s mode are valid: %s', (mode, expected) => {
  expect(powerTimerSchema.safeParse({ mode, onTime: '09:00', offTime: '09:00' }).success).toBe(expected);
});
