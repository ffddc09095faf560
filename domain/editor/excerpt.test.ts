import { getExcerpt } from './excerpt';

test.each([
  ['Sale', 'Sale'],
  [' A\n\nB ', 'A B'],
  ['Big sale', 'Big…'],
  ['abc👨‍👩‍👧d', 'abc👨‍👩‍👧…'],
])('the four-grapheme excerpt of %j is %j', (text, expected) => {
  expect(getExcerpt(text, 4)).toBe(expected);
});
