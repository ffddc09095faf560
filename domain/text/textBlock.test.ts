import { measureFakeText } from '@/tests/support/fakeTextMeasure';
import { createTextLayer, SAMPLE_TEXTS } from '@/tests/support/rendererSamples';
import { layOutTextBlock } from './textBlock';

/** The frame is 10 em wide and 4 em high. */
const layOut = (fields) =>
  layOutTextBlock(createTextLayer({ w: 100, h: 40, fontSize: 10, ...fields }), measureFakeText);

test.each([
  ['left', 0.15],
  ['center', 4],
  ['right', 7.85],
])('a 2 em word aligned %s starts at %d em', (align, expectedLeft) => {
  expect(layOut({ text: 'Sale', align }).runs).toMatchObject([{ left: expect.closeTo(expectedLeft) }]);
});

test('lines that fit are centred vertically', () => {
  expect(layOut({ text: 'a\nb' })).toMatchObject({
    isOverflowing: false,
    runs: [{ centerY: 1.375 }, { centerY: 2.625 }],
  });
});

test('more lines than the frame holds overflow, starting at the top', () => {
  const { isOverflowing, runs } = layOut({ text: 'a\nb\nc\nd' });
  expect([isOverflowing, runs[0].centerY]).toEqual([true, 0.625]);
});

test('a letter wider than the frame overflows', () => {
  expect(layOut({ text: 'W', w: 8 }).isOverflowing).toBe(true);
});

test('of 2,000 characters, only the lines inside the frame are drawn', () => {
  expect(layOut({ text: SAMPLE_TEXTS.longest }).runs).toHaveLength(4);
});
