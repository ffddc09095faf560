import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconSource }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field border border-border bg-background px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'foreground' : 'secondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 px-px py-[3px] active:opacity-70"
          >
            <View
              // Android drops the radius of a flattened view that gains a background.
              collapsable={false}
              className={`grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-1 ${isSelected ? 'bg-raised' : ''}`}
            >
              {option.icon && <Icon icon={option.icon} size={16} tone={tone} />}
              <Text
                variant="detailStrong"
                tone={tone}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                className="shrink text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
