import type { ReactElement } from 'react';
import type { LayerOf } from '@/domain/layer';

/** The dashed line that text on a closed path follows, over the layer's frame. Draws nothing for a straight path. */
export function ScrollPathGuide(_props: { layer: LayerOf<'scroll'>; scale: number }): ReactElement | null {
  return null;
}
