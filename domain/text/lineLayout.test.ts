import fc from 'fast-check';
import { measureFakeText } from '@/tests/support/fakeTextMeasure';
import { SAMPLE_TEXTS } from '@/tests/support/rendererSamples';
import { wrapText } from './lineLayout';

const wrapLines = (text, maxWidth, font = 'inter') => wrapText(text, font, maxWidth, measureFakeText);
const toStrings = (lines) => lines.map(({ runs }) => runs.map(({ text }) => text.replace(/\s/g, ' ')).join('|'));

test('a word that does not fit moves to the next line', () => {
  expect(toStrings(wrapLines('open all day', 4))).toEqual(['open all', 'day']);
});

test('a word wider than the line continues on the next', () => {
  expect(toStrings(wrapLines('at Hamburg', 2))).toEqual(['at', 'Hamb', 'urg']);
});

test('line breaks of every kind start a line, and a blank line is kept', () => {
  expect(toStrings(wrapLines('a\r\nb\n\nc\u2028d', 10))).toEqual(['a', 'b', '', 'c', 'd']);
});

test('Chinese wraps between characters, but not before closing punctuation', () => {
  expect(toStrings(wrapLines('欢迎光临，请进', 2))).toEqual(['欢迎光', '临，请进']);
});

test('right-to-left text wraps in reading order, and each line reads from the right', () => {
  expect(toStrings(wrapLines('אב גד הו', 2.5))).toEqual(['גד|אב', 'הו']);
});

test('markup is kept literally', () => {
  expect(toStrings(wrapLines(SAMPLE_TEXTS.markup, 20))).toEqual([SAMPLE_TEXTS.markup]);
});

test('spaces alone make no line', () => {
  expect(wrapLines(SAMPLE_TEXTS.spacesOnly, 10)).toEqual([]);
});

test.each([
  ['inter', false],
  ['lobster-two', true],
])('Cyrillic in %s has isFallback %s', (font, expected) => {
  expect(wrapLines('Скидка', 10, font)[0].runs).toMatchObject([{ isFallback: expected }]);
});

test('a line of 2,000 letters is split into runs that a phone can rasterize', () => {
  const [{ runs }] = wrapLines('W'.repeat(2000), 3000);
  expect(Math.max(...runs.map((run) => run.width))).toBeLessThanOrEqual(24);
});

test('no line of any text exceeds the width', () => {
  const text = fc.string({ unit: fc.constantFrom(...'Wia  \n欢，א1👨'), maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 30 }), (value, maxWidth) => {
      expect(wrapLines(value, maxWidth).filter((line) => line.width > maxWidth + 1e-9)).toEqual([]);
    }),
  );
});
