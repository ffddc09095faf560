import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import type { Tone } from './Text';

export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
}

/** A decorative icon: the control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, tone = 'foreground', isFilled }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} fill={isFilled ? colors[tone] : 'none'} />
    </View>
  );
}
