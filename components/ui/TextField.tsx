import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

const LABEL_HEIGHT = 15;

interface TextFieldProps extends FieldInputProps {
  label: string;
  /** Shown under the field. */
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  isInvalid,
  trailing,
  className = '',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const labelHeight = LABEL_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline';

  return (
    <View className={`gap-1.5 ${className}`}>
      <View
        className={`flex-row items-center rounded-field border bg-background ${error || isInvalid ? 'border-error' : validBorderClass}`}
      >
        <View className="flex-1">
          {/* The input extends under the label, so the whole field takes the tap. */}
          <FieldInput
            aria-label={label}
            style={[{ paddingHorizontal: 14, paddingTop: labelHeight + 8, paddingBottom: 7, minHeight: 50 }, style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
          <View aria-hidden className="pointer-events-none absolute inset-x-3.5 top-0 bg-background pt-1.5">
            <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {label}
            </Text>
          </View>
        </View>
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="detail" tone="error">
          {error}
        </Text>
      )}
    </View>
  );
}
