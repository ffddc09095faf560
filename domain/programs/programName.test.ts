import { getUniqueName } from './programName';

const toPrograms = (...names: string[]) => names.map((name) => ({ name }));

test('an unused name is kept', () => {
  expect(getUniqueName('Menu', toPrograms('Sale'))).toBe('Menu');
});

test('a copy of a copy takes the next free number', () => {
  expect(getUniqueName('Menu (2)', toPrograms('Menu', 'Menu (2)'))).toBe('Menu (3)');
});

test('a name at the limit is shortened without splitting an emoji', () => {
  const name = `${'a'.repeat(32)}👨‍👩‍👧`;
  expect(getUniqueName(name, toPrograms(name))).toBe(`${'a'.repeat(32)} (2)`);
});
