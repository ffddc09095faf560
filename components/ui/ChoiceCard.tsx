import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

interface ChoiceCardProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  className?: string;
  /** A picture of the choice. */
  children: ReactNode;
}

export function ChoiceCard({ label, hint, isSelected, onPress, className = '', children }: ChoiceCardProps): ReactNode {
  const textProps = { maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE, className: 'text-center' };

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 items-center justify-center gap-1 rounded-field border px-1 py-2 active:opacity-70 ${isSelected ? 'border-accent bg-accent/15' : 'border-border bg-background'} ${className}`}
    >
      {children}
      <Text
        variant={hint ? 'detailStrong' : 'detail'}
        tone={isSelected || hint ? 'foreground' : 'secondary'}
        {...textProps}
      >
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" tone="secondary" {...textProps}>
          {hint}
        </Text>
      )}
    </Pressable>
  );
}
