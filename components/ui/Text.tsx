import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-bold text-[24px] leading-[30px] tracking-tight',
  heading: 'font-bold text-[18px] leading-[24px]',
  button: 'font-semibold text-[16px] leading-[22px]',
  strong: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  detailStrong: 'font-semibold text-[13px] leading-[18px]',
  detail: 'font-regular text-[13px] leading-[18px]',
  label: 'font-semibold text-[12px] uppercase leading-[16px] tracking-wider',
  captionStrong: 'font-semibold text-[11px] leading-[15px]',
  caption: 'font-regular text-[11px] leading-[15px]',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  muted: 'text-muted',
  link: 'text-link',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
};

/** The colour tokens that meet WCAG AA as text on every dark ground. */
export type Tone = keyof typeof TONE_CLASSES;

/** Font scale limit for text in fixed chrome, such as the header and the tab bar. */
export const MAX_CHROME_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Gives digits equal widths, for values that change or align in columns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  isTabular,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={[isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
