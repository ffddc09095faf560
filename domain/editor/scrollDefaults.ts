import isEqual from 'fast-deep-equal';
import type { Layer } from '../layer';
import { getDefaultScrollGeometry, getDefaultScrollPath, type Canvas } from '../layerDefaults';
import { getFrame } from './frame';

/**
 * Lets the values of scrolling text that are still at their default follow an edit: the path follows the reading
 * direction, and the frame and font size follow the path. A value that the operator has set stays.
 */
export function followScrollDefaults(previous: Layer, next: Layer, canvas: Canvas): Layer {
  if (previous.type !== 'scroll' || next.type !== 'scroll') return next;

  if (next.text !== previous.text && previous.scrollPath === getDefaultScrollPath(previous.text)) {
    return { ...next, scrollPath: getDefaultScrollPath(next.text) };
  }

  const previousDefaults = getDefaultScrollGeometry(previous.scrollPath, canvas);
  if (next.scrollPath === previous.scrollPath || !isEqual(getFrame(previous), previousDefaults.frame)) return next;
  const { frame, fontSize } = getDefaultScrollGeometry(next.scrollPath, canvas);
  return { ...next, ...frame, fontSize: previous.fontSize === previousDefaults.fontSize ? fontSize : next.fontSize };
}
