import type { LayerOf } from '../layer';
import { isRightToLeft } from '../text/direction';
import type { MeasureSpan } from '../text/spans';
import { layOutClosed } from './closedLayout';
import type { ScrollText, TrackLayout } from './scrollItems';
import { layOutHorizontal, layOutVertical } from './straightLayout';

type ScrollLayer = ScrollText & Pick<LayerOf<'scroll'>, 'scrollPath' | 'speed'>;

export interface ScrollLayout extends TrackLayout {
  /** In em per second. Positive is right, down or clockwise. */
  velocity: number;
}

function layOutTrack(layer: ScrollLayer, measure: MeasureSpan): TrackLayout & { direction: 1 | -1 } {
  switch (layer.scrollPath) {
    case 'left':
    case 'right':
      return { ...layOutHorizontal(layer, measure), direction: layer.scrollPath === 'right' ? 1 : -1 };
    case 'up':
    case 'down':
      return { ...layOutVertical(layer, measure), direction: layer.scrollPath === 'down' ? 1 : -1 };
    default:
      // Along the top of a closed path, text moves against its reading direction, as it does on a ticker.
      return { ...layOutClosed(layer, layer.scrollPath, measure), direction: isRightToLeft(layer.text) ? 1 : -1 };
  }
}

export function layOutScrollLayer(layer: ScrollLayer, measure: MeasureSpan): ScrollLayout {
  const { direction, ...layout } = layOutTrack(layer, measure);
  const pixelsPerSecond = (layer.speed * layer.fontSize) / 2;
  return { ...layout, velocity: (direction * pixelsPerSecond) / layout.fontSize };
}
