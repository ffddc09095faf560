import { createFormatters } from './formatters';
import { createI18n } from './i18n';

const createFormat = (language = 'en', uses24HourClock = false) =>
  createFormatters(createI18n(language).t, language, uses24HourClock);

test.each([
  ['00:30', '12:30 AM'],
  ['12:30', '12:30 PM'],
  ['24:00', '12:00 AM'],
])('%s on a 12-hour phone reads %s', (time, expected) => {
  expect(createFormat().formatTime(time)).toBe(expected);
});

test('Chinese puts the day period first', () => {
  expect(createFormat('zh').formatTime('15:05')).toBe('下午3:05');
});

test.each([
  [0, '0 B'],
  [420 * 1024, '420 KB'],
  [2 ** 31, '2 GB'],
])('%i bytes read %s', (bytes, expected) => {
  expect(createFormat().formatBytes(bytes)).toBe(expected);
});

test('Spanish uses a decimal comma', () => {
  expect(createFormat('es').formatBytes(1.5 * 2 ** 20)).toBe('1,5 MB');
});

test.each([
  [0, '0 s'],
  [125, '2 min 5 s'],
  [5430, '1 h 30 min'],
])('a duration of %i s reads %s', (durationSec, expected) => {
  expect(createFormat().formatDuration(durationSec)).toBe(expected);
});

test.each([
  [59.6, '1:00'],
  [3725, '1:02:05'],
])('a video of %d s reads %s', (durationSec, expected) => {
  expect(createFormat().formatTimecode(durationSec)).toBe(expected);
});

test('names past the fifth are counted', () => {
  expect(createFormat().formatNames([...'abcdefg'])).toBe('“a”, “b”, “c”, “d”, “e” and 2 more');
});
