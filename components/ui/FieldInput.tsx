import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts } from '@/constants/theme';

export interface FieldInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  // The field's border shows focus.
  input: {
    color: colors.foreground,
    fontFamily: fonts.semibold,
    fontSize: 16,
    minHeight: 44,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

/** The bare input of every field. */
export function FieldInput({ style, ...props }: FieldInputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}
