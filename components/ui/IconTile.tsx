import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import type { Tone } from './Text';
import { TINT_CLASSES } from './tint';

export function IconTile({ icon, tone = 'link' }: { icon: IconSource; tone?: Tone }): ReactNode {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-field ${TINT_CLASSES[tone]}`}>
      <Icon icon={icon} size={22} tone={tone} />
    </View>
  );
}
