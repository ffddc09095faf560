import { getAutoScrollVelocity, getDragPosition, getShiftedIndex } from './sortableRows';

const DRAG = {
  rowHeight: 50,
  rowCount: 200,
  fromIndex: 2,
  listTop: 20,
  viewportHeight: 300,
  startY: 120,
  translationY: 0,
};

describe('getDragPosition', () => {
  test('the row follows the finger', () => {
    expect(getDragPosition({ ...DRAG, translationY: 75 }, 0)).toBe(3.5);
  });

  test('the row stays under the finger while the list scrolls', () => {
    expect(getDragPosition(DRAG, 500)).toBe(12);
  });

  test('a finger below the viewport leaves the row at its bottom edge', () => {
    expect(getDragPosition({ ...DRAG, translationY: 900 }, 20)).toBe(5);
  });

  test('the row stops at the first index', () => {
    expect(getDragPosition({ ...DRAG, translationY: -900 }, 0)).toBe(0);
  });
});

describe('getAutoScrollVelocity', () => {
  test.each([
    ['in the middle of the viewport', { translationY: 10 }, 500, 0],
    ['halfway into the bottom edge', { translationY: 110 }, 500, 300],
    ['past the top edge', { translationY: -900 }, 500, -600],
    ['that starts at the top edge and moves down', { startY: 0, translationY: 5 }, 500, 0],
    ['at the last index', { translationY: 900 }, 9720, 0],
  ])('a row %s scrolls the list at the expected velocity', (_, fields, scrollOffset, expectedVelocity) => {
    expect(getAutoScrollVelocity({ ...DRAG, ...fields }, scrollOffset)).toBe(expectedVelocity);
  });
});

describe('getShiftedIndex', () => {
  test('the rows that a row passes on its way down move up', () => {
    expect([0, 2, 3, 4].map((index) => getShiftedIndex(index, 1, 3))).toEqual([0, 1, 2, 4]);
  });

  test('the rows that a row passes on its way up move down', () => {
    expect([0, 1, 2, 4].map((index) => getShiftedIndex(index, 3, 1))).toEqual([0, 2, 3, 4]);
  });
});
