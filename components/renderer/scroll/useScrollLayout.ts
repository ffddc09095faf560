import { useCallback } from 'react';
import type { LayerOf } from '@/domain/layer';
import { layOutScrollLayer, type ScrollLayout } from '@/domain/scroll/scrollLayout';
import type { MeasureSpan } from '@/domain/text/spans';
import { type MeasuredLayout, useMeasuredLayout } from '../text/useMeasuredLayout';

/** The layout survives a change of position or colour, which the editor makes many times a second. */
export function useScrollLayout(layer: LayerOf<'scroll'>): MeasuredLayout<ScrollLayout> {
  const { w, h, text, font, fontSize, scrollPath, speed } = layer;
  const computeLayout = useCallback(
    (measure: MeasureSpan) => layOutScrollLayer({ w, h, text, font, fontSize, scrollPath, speed }, measure),
    [w, h, text, font, fontSize, scrollPath, speed],
  );
  return useMeasuredLayout(layer, computeLayout);
}
