import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconSource;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactNode {
  const tone = isSelected === false ? 'secondary' : 'foreground';
  const unselectedClass = isSelected === undefined ? 'border-raised bg-raised' : 'border-border';

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-accent bg-accent/15' : unselectedClass}`}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="detailStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
