import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS } from '@/constants/theme';

const BACKDROP_OPACITY = 0.7;
const FADE_IN = { from: { opacity: 0 } };

/** Dims the screen behind an overlay. Screen readers use the overlay's own Close or Cancel button. */
export function Backdrop({ isVisible, onPress }: { isVisible: boolean; onPress: () => void }): ReactNode {
  return (
    <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={() => onPress()} className="absolute inset-0">
      <Animated.View
        style={{
          ...StyleSheet.absoluteFillObject,
          backgroundColor: colors.background,
          opacity: isVisible ? BACKDROP_OPACITY : 0,
          animationName: FADE_IN,
          animationDuration: MOTION_DURATION_MS,
          transitionProperty: 'opacity',
          transitionDuration: MOTION_DURATION_MS,
        }}
      />
    </Pressable>
  );
}
