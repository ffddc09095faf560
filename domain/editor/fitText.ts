import type { LayerOf } from '../layer';
import type { MeasureSpan } from '../text/spans';
import { layOutTextBlock } from '../text/textBlock';

export const MIN_FONT_SIZE_PX = 6;

/** Finds the largest size, up to the layer's own, at which its text fits. Returns `null` if none does. */
export function findFittingFontSize(layer: LayerOf<'text'>, measure: MeasureSpan): number | null {
  let fittingSize: number | null = null;
  let [low, high] = [MIN_FONT_SIZE_PX, layer.fontSize];
  while (low <= high) {
    const fontSize = Math.floor((low + high) / 2);
    if (layOutTextBlock({ ...layer, fontSize }, measure).isOverflowing) {
      high = fontSize - 1;
    } else {
      fittingSize = fontSize;
      low = fontSize + 1;
    }
  }
  return fittingSize;
}
