import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { getPhoneWallClockMs } from '@/domain/clock/clockTime';
import { getDial } from '@/domain/clock/dial';
import type { LayerOf } from '@/domain/layer';
import { ClockDial } from './clock/ClockDial';
import { LiveHands, StillHands } from './clock/ClockHands';
import type { PlaybackProps } from './types';

type Appearance = Pick<
  LayerOf<'clock'>,
  'clockFace' | 'font' | 'color' | 'backgroundColor' | 'secondHandColor' | 'showSeconds'
>;

interface AnalogClockProps extends Partial<Pick<PlaybackProps, 'motion' | 'getWallClockMs'>> {
  /** A clock layer, or its appearance fields. `backgroundColor` fills the dial only. */
  appearance: Appearance;
  /** The diameter in points. */
  size: number;
  /** The diameter in LED pixels, which selects the level of detail. Defaults to full detail. */
  diameterPx?: number;
}

const FULL_DETAIL_DIAMETER_PX = 300;

export function AnalogClock({
  appearance,
  size,
  diameterPx = FULL_DETAIL_DIAMETER_PX,
  motion = 'still',
  getWallClockMs = getPhoneWallClockMs,
}: AnalogClockProps): ReactElement {
  const { clockFace, font, color, backgroundColor, secondHandColor, showSeconds } = appearance;
  const dial = useMemo(() => getDial(clockFace, diameterPx), [clockFace, diameterPx]);
  const hands = { dial, size, color, backgroundColor, secondHandColor: showSeconds ? secondHandColor : null };
  return (
    <View style={{ width: size, height: size }} testID={`analog-clock-${clockFace}`} aria-hidden>
      <ClockDial dial={dial} size={size} font={font} color={color} backgroundColor={backgroundColor} />
      {motion === 'still' ? (
        <StillHands {...hands} />
      ) : (
        <LiveHands {...hands} getWallClockMs={getWallClockMs} isRunning={motion === 'playing'} />
      )}
    </View>
  );
}
