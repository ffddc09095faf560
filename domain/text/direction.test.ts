import { getBidiLevels, isRightToLeft, toVisualOrder } from './direction';

function reorderText(text) {
  const graphemes = [...text];
  const levels = getBidiLevels(graphemes);
  return toVisualOrder(graphemes.map((grapheme, index) => ({ grapheme, level: levels[index] }))).map(
    ({ grapheme }) => grapheme,
  );
}

test.each([
  ['Arabic', 'خصم 50% SALE', true],
  ['Hebrew after a number and an emoji', '🎉 50% הנחה', true],
  ['English that contains Arabic', 'SALE خصم', false],
  ['Chinese', '欢迎', false],
  ['digits only', '50%', false],
  ['empty text', '', false],
])('%s: isRightToLeft is decided by the first letter', (_name, text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('Latin words and a number inside right-to-left text keep their own order', () => {
  expect(reorderText('אב 1.5 ג go on')).toEqual([...'go on', ' ', 'ג', ' ', ...'1.5', ' ', 'ב', 'א']);
});

test('right-to-left words inside left-to-right text are reversed in place', () => {
  expect(reorderText('a אב ג b')).toEqual(['a', ' ', 'ג', ' ', 'ב', 'א', ' ', 'b']);
});

test('emoji in right-to-left text follow its direction', () => {
  expect(reorderText('א🍎🍐')).toEqual(['🍐', '🍎', 'א']);
});
