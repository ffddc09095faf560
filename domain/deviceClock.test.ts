import { compareClocks, toWeekTime } from './deviceClock';

const PHONE = { epochMs: Date.UTC(2027, 0, 11, 15), timeZone: 'America/New_York', utcOffsetMinutes: -300 };

test('Sunday is day 7', () => {
  expect(toWeekTime(Date.UTC(2027, 0, 10, 23, 59))).toEqual({ day: 7, minuteOfDay: 1439 });
});

test('a difference under one minute is no mismatch', () => {
  expect(compareClocks({ ...PHONE, epochMs: PHONE.epochMs + 59_000 }, PHONE)).toEqual({
    aheadMinutes: 0,
    isMismatched: false,
  });
});

test('the right instant in another zone differs by the offset', () => {
  expect(compareClocks({ ...PHONE, timeZone: 'UTC', utcOffsetMinutes: 0 }, PHONE)).toEqual({
    aheadMinutes: 300,
    isMismatched: true,
  });
});

test('another zone with the same offset is a mismatch, because its summer time may differ', () => {
  expect(compareClocks({ ...PHONE, timeZone: 'America/Bogota' }, PHONE)).toEqual({
    aheadMinutes: 0,
    isMismatched: true,
  });
});
