import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { MAX_CHROME_FONT_SCALE, Text, type Tone } from './Text';
import { TINT_CLASSES } from './tint';

const SOLID_CLASSES = { primary: 'bg-primary', scrim: 'bg-background/75' };

interface BadgeProps {
  label: string;
  icon?: IconSource;
  tone?: Tone;
  /** An opaque ground, for a badge over a picture. */
  ground?: keyof typeof SOLID_CLASSES;
}

export function Badge({ label, icon, tone = 'foreground', ground }: BadgeProps): ReactNode {
  const groundClass = ground ? SOLID_CLASSES[ground] : TINT_CLASSES[tone];

  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2 py-1 ${groundClass}`}>
      {icon && <Icon icon={icon} size={12} tone={tone} />}
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} className="shrink">
        {label}
      </Text>
    </View>
  );
}
