import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/theme';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className={`w-12 items-start rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-track'}`}>
        <Animated.View
          style={{
            transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: MOTION_DURATION_MS,
          }}
        >
          <View className="h-[22px] w-[22px] rounded-full bg-foreground" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
