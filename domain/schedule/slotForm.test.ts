import { createSlotDraft, getDraftFocusMinute } from './slotDraft';
import { getEndForStart, slotFormSchema, splitAtMidnight, suggestSlotTimes, toEndTime } from './slotForm';

const createSlot = (start, end) => ({ id: start, days: [1], start, end, programId: 'program' });

test('Sunday 16:00–01:00 splits into Sunday until 24:00 and Monday from 00:00', () => {
  expect(splitAtMidnight({ days: [7], start: '16:00', end: '01:00' })).toEqual([
    { days: [7], start: '16:00', end: '24:00' },
    { days: [1], start: '00:00', end: '01:00' },
  ]);
});

test('an end of 00:00 is 24:00 and needs no split', () => {
  const times = { days: [1], start: '16:00', end: toEndTime('00:00') };

  expect(splitAtMidnight(times)).toEqual([{ days: [1], start: '16:00', end: '24:00' }]);
});

test.each([
  ['equal times', { end: '09:00' }],
  ['no days', { days: [] }],
  ['no program', { programId: '' }],
])('the form refuses %s', (_name, changes) => {
  expect(slotFormSchema.safeParse({ ...createSlot('09:00', '10:00'), ...changes }).success).toBe(false);
});

test.each([
  ['before the end keeps the end', '10:00', '11:00'],
  ['past the end keeps the duration', '14:00', '16:00'],
  ['near midnight ends at 24:00', '23:00', '24:00'],
])('a start moved %s', (_name, newStart, expectedEnd) => {
  expect(getEndForStart({ start: '09:00', end: '11:00' }, newStart)).toBe(expectedEnd);
});

test.each([
  ['in free time starts at the half hour before it', 7 * 60 + 40, '07:30', '08:30'],
  ['just before a slot ends where that starts', 8 * 60 + 40, '08:30', '09:00'],
  ['just after a slot starts where that ends', 12 * 60 + 20, '12:10', '13:10'],
  ['inside a slot starts after it', 10 * 60, '12:10', '13:10'],
  ['before midnight ends at 24:00', 23 * 60 + 45, '23:30', '24:00'],
])('a suggestion for a time %s', (_name, minuteOfDay, start, end) => {
  expect(suggestSlotTimes([createSlot('09:00', '12:10')], 1, minuteOfDay)).toEqual({ days: [1], start, end });
});

test('a draft that touches a slot has no conflict', () => {
  expect(
    createSlotDraft({ days: [1], start: '12:00', end: '13:00' }, [createSlot('09:00', '12:00')]).conflicts,
  ).toEqual([]);
});

test('a conflict after midnight is found on the next day and takes the focus', () => {
  const draft = createSlotDraft({ days: [7], start: '22:00', end: '03:00' }, [createSlot('02:00', '04:00')]);

  expect(draft.conflicts).toMatchObject([{ days: [1] }]);
  expect(getDraftFocusMinute(draft)).toBe(2 * 60);
});
