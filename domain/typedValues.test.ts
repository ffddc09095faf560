import { parseHexColor, parsePixelCount, parseRoundedPixels } from './typedValues';

test.each([
  [' 120 ', 120],
  ['0120', 120],
  ['120px', 120],
  ['120 PX', 120],
  ['１２０', 120],
  ['١٢٠', 120],
  ['۱۲۰', 120],
  ['1,024', 1024],
  ['1.024', 1024],
  ['1 024', 1024],
  ['12,5', 13],
  ['12.4', 12],
  ['12.', 12],
  ['-5', -5],
  ['', null],
  ['wide', null],
  ['1e3', null],
  ['50%', null],
  ['1.2.3', null],
])('parseRoundedPixels reads %j as %s', (text, expected) => {
  expect(parseRoundedPixels(text)).toBe(expected);
});

test.each(['1920', ' 1920 ', '1,920', '1.920', '1 920', '1920 px', '01920', '１９２０', '١٩٢٠'])(
  '"%s" is the pixel count 1920',
  (text) => {
    expect(parsePixelCount(text)).toBe(1920);
  },
);

test.each(['', '19.2', '-64', '1e3', '640x360', 'wide'])('"%s" is not a pixel count', (text) => {
  expect(parsePixelCount(text)).toBeNull();
});

test.each([
  ['#FFAA00', '#ffaa00'],
  [' ffaa00 ', '#ffaa00'],
  ['#fa0', '#ffaa00'],
  ['＃ＦＡ０', '#ffaa00'],
  ['#ffaa0', null],
  ['orange', null],
])('parseHexColor reads %j as %s', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});
