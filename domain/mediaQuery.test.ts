import { createMediaItem } from '@/tests/support/mediaItems';
import { DEFAULT_MEDIA_QUERY, queryMedia, type MediaQuery } from './mediaQuery';

const ITEMS = Object.freeze([
  createMediaItem('Menu 10', { bytes: 20 }),
  createMediaItem('Zebra', { bytes: 10, kind: 'video' }),
  createMediaItem('menu 2', { bytes: 40, kind: 'video' }),
  createMediaItem('Éclair', { bytes: 30 }),
]);

const listNames = (query: Partial<MediaQuery>) =>
  queryMedia(ITEMS, { ...DEFAULT_MEDIA_QUERY, ...query }, 'en').map(({ name }) => name);

test("the default query keeps the device's order", () => {
  expect(listNames({})).toEqual(['Menu 10', 'Zebra', 'menu 2', 'Éclair']);
});

test("oldest first reverses the device's order", () => {
  expect(listNames({ sortOrder: 'oldest' })).toEqual(['Éclair', 'menu 2', 'Zebra', 'Menu 10']);
});

test('largest first sorts by size', () => {
  expect(listNames({ sortOrder: 'largest' })).toEqual(['menu 2', 'Éclair', 'Menu 10', 'Zebra']);
});

test('sorting by name compares numbers by value and accented letters with their base letter', () => {
  expect(listNames({ sortOrder: 'name' })).toEqual(['Éclair', 'menu 2', 'Menu 10', 'Zebra']);
});

test('an item must match both the search and the kind', () => {
  expect(listNames({ searchText: 'menu', kind: 'video' })).toEqual(['menu 2']);
});
