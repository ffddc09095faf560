import { createSearchMatcher } from './textSearch';

test.each([
  ['SALE', 'Summer sale.png'],
  ['cafe', 'Café.jpg'],
  ['café', 'CAFE.jpg'],
  ['caf\u00e9', 'Cafe\u0301.jpg'],
  ['café’s', "Café's 50% & more.mp4"],
  ['  sale summer ', 'Summer sale.png'],
  ['菜单 ＃２', '菜单 #2.png'],
  ['', 'Anything.png'],
])('the search %j matches %j', (searchText, name) => {
  expect(createSearchMatcher(searchText)(name)).toBe(true);
});

test.each([
  ['summer menu', 'Summer sale.png'],
  ['s.le', 'Sale.png'],
  ['(', 'Sale.png'],
])('the search %j does not match %j', (searchText, name) => {
  expect(createSearchMatcher(searchText)(name)).toBe(false);
});
