import type { ReactElement } from 'react';
import type { LayerOf } from '@/domain/layer';
import { TextLayerView } from '../text/TextLayerView';
import type { Motion } from '../types';

export function ScrollLayerView(props: { layer: LayerOf<'scroll'>; scale: number; motion: Motion }): ReactElement {
  return <TextLayerView layer={props.layer} scale={props.scale} />;
}
