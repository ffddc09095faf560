import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { type FrameInfo, useAnimatedReaction, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ScrollLayout } from '@/domain/scroll/scrollLayout';
import { getPageIndex, isItemOnPage } from '@/domain/scroll/scrollTrack';
import type { TextAppearance } from '../text/spanStyle';
import { MovingScrollItem } from './ScrollItemView';

interface MovingScrollTextProps {
  layout: ScrollLayout;
  appearance: TextAppearance;
  isRunning: boolean;
}

/**
 * A frame callback advances one shared value, from which every item derives its pose on the UI thread. Unlike a timing
 * animation, it keeps its position through a pause or an edit, and the phone's reduced motion setting does not stop it.
 */
export function MovingScrollText({ layout, appearance, isRunning }: MovingScrollTextProps): ReactElement {
  const { track, items, velocity } = layout;
  const { period } = track;
  const shift = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);

  const advanceShift = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      // The remainder keeps its sign, so typing at the end of the text does not move what is in view.
      shift.set((shift.get() + (velocity * (timeSincePreviousFrame ?? 0)) / 1000) % period);
    },
    [shift, velocity, period],
  );
  const frameCallback = useFrameCallback(advanceShift, false);
  const isMoving = isRunning && items.length > 0;
  useEffect(() => frameCallback.setActive(isMoving), [frameCallback, isMoving]);

  useAnimatedReaction(
    () => getPageIndex(track, shift.get()),
    (currentPageIndex, previousPageIndex) => {
      if (currentPageIndex !== previousPageIndex) scheduleOnRN(setPageIndex, currentPageIndex);
    },
  );

  return (
    <>
      {items.map(
        (item, index) =>
          isItemOnPage(track, item, pageIndex) && (
            <MovingScrollItem key={index} item={item} track={track} appearance={appearance} shift={shift} />
          ),
      )}
    </>
  );
}
