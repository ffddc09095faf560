import { measureFakeText } from '@/tests/support/fakeTextMeasure';
import { createTextLayer, SAMPLE_TEXTS } from '@/tests/support/rendererSamples';
import { layOutTextBlock } from '../text/textBlock';
import { findFittingFontSize } from './fitText';

test('overflowing text fits at the size found, and not at the next', () => {
  const layer = createTextLayer({ fontSize: 150 });
  const fontSize = findFittingFontSize(layer, measureFakeText)!;

  expect(layOutTextBlock({ ...layer, fontSize }, measureFakeText).isOverflowing).toBe(false);
  expect(layOutTextBlock({ ...layer, fontSize: fontSize + 1 }, measureFakeText).isOverflowing).toBe(true);
});

test('text that overflows at the smallest size has no fitting size', () => {
  expect(
    findFittingFontSize(createTextLayer({ text: SAMPLE_TEXTS.longest, w: 64, h: 32 }), measureFakeText),
  ).toBeNull();
});
