import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { type ClockHand, getHandAngle, getStillWallClockMs } from '@/domain/clock/clockTime';
import type { Dial } from '@/domain/clock/dial';
import { DIAL_VIEW_BOX } from './ClockDial';
import { useWallClock } from './useWallClock';

interface HandsProps {
  dial: Dial;
  size: number;
  color: string;
  backgroundColor: string | null;
  /** `null` omits the second hand. */
  secondHandColor: string | null;
}

function listHands({ secondHandColor }: HandsProps): ClockHand[] {
  return secondHandColor === null ? ['hour', 'minute'] : ['hour', 'minute', 'second'];
}

/** An outline in the dial's colour separates a hand from the numerals and the other hand beneath it. */
const OUTLINE_WIDTH = 0.7;

/** Draws one hand pointing at 12 o'clock. */
function HandShape(props: HandsProps & { hand: ClockHand }): ReactElement {
  const { hand, dial, color, backgroundColor, secondHandColor } = props;
  const { length, tailLength, width, neckLength, neckWidth } = dial.hands[hand];
  const handColor = hand === 'second' ? (secondHandColor ?? color) : color;
  const blade = { y1: tailLength - neckLength, y2: -length, strokeLinecap: 'round' } as const;
  return (
    <>
      {backgroundColor !== null && hand !== 'second' && (
        <Line {...blade} stroke={backgroundColor} strokeWidth={width + 2 * OUTLINE_WIDTH} />
      )}
      {neckLength > 0 && <Line y2={-neckLength} stroke={handColor} strokeWidth={neckWidth} />}
      <Line {...blade} stroke={handColor} strokeWidth={width} />
      <Circle r={dial.hubRadius * (hand === 'second' ? 0.7 : 1)} fill={handColor} />
    </>
  );
}

export function StillHands(props: HandsProps): ReactElement {
  const wallClockMs = getStillWallClockMs();
  return (
    <Svg width={props.size} height={props.size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {listHands(props).map((hand) => (
        <G key={hand} transform={`rotate(${getHandAngle(hand, wallClockMs)})`}>
          <HandShape hand={hand} {...props} />
        </G>
      ))}
    </Svg>
  );
}

interface RotatingHandProps {
  hand: ClockHand;
  wallClockMs: DerivedValue<number>;
  children: ReactNode;
}

/** Rotates a view instead of an SVG group, so the drawing is rasterized once. */
function RotatingHand({ hand, wallClockMs, children }: RotatingHandProps): ReactElement {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${getHandAngle(hand, wallClockMs.get()).toFixed(3)}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]} testID={`clock-hand-${hand}`}>
      {children}
    </Animated.View>
  );
}

interface LiveHandsProps extends HandsProps {
  getWallClockMs: () => number;
  isRunning: boolean;
}

/** The minute hand turns 0.025° in this time, far less than a pixel, so updating it more often shows nothing. */
const SLOW_HAND_STEP_MS = 250;

export function LiveHands({ getWallClockMs, isRunning, ...props }: LiveHandsProps): ReactElement {
  const wallClockMs = useWallClock(getWallClockMs, isRunning);
  const steppedMs = useDerivedValue(() => Math.floor(wallClockMs.get() / SLOW_HAND_STEP_MS) * SLOW_HAND_STEP_MS);
  return (
    <>
      {listHands(props).map((hand) => (
        <RotatingHand key={hand} hand={hand} wallClockMs={hand === 'second' ? wallClockMs : steppedMs}>
          <Svg width={props.size} height={props.size} viewBox={DIAL_VIEW_BOX}>
            <HandShape hand={hand} {...props} />
          </Svg>
        </RotatingHand>
      ))}
    </>
  );
}
