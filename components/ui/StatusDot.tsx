import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import type { Tone } from './Text';

export function StatusDot({ tone }: { tone: Tone }): ReactNode {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[tone] }} />;
}
