import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/constants/theme';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing block; `className` gives it the shape of the content that it stands for. */
export function Skeleton({ className }: { className: string }): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.surface }, !isMotionReduced && PULSE]} />
    </View>
  );
}
