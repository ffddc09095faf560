import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS } from '@/constants/theme';
import { clampNumber } from '@/domain/clampNumber';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: 'accent' | 'warning' | 'error';
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-track"
    >
      <Animated.View
        style={{
          height: '100%',
          width: `${percent}%`,
          backgroundColor: colors[color],
          transitionProperty: 'width',
          transitionDuration: MOTION_DURATION_MS,
        }}
      />
    </View>
  );
}
