import { isKeyRepeat } from './remoteKey';

test('the first press is not a repeat', () => {
  expect(isKeyRepeat({ key: 'up', timestampMs: 0 }, null)).toBe(false);
});

test.each([
  [199, true],
  [200, false],
])('the same key after %i ms is a repeat: %s', (timestampMs, expected) => {
  expect(isKeyRepeat({ key: 'up', timestampMs }, { key: 'up', timestampMs: 0 })).toBe(expected);
});

test('another key is never a repeat', () => {
  expect(isKeyRepeat({ key: 'ok', timestampMs: 1 }, { key: 'up', timestampMs: 0 })).toBe(false);
});
