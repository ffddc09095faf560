import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Spinner } from './Spinner';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

const VARIANT_CLASSES = { primary: 'bg-primary', secondary: 'bg-raised', danger: 'bg-danger', link: '' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  /** `block` is the 52-point form button; `pill` is the 44-point one for headers and rows. */
  shape?: 'block' | 'pill';
  icon?: IconSource;
  isIconFilled?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', shape = 'block', icon, isBusy = false, isDisabled = false } = props;
  const isLink = variant === 'link';
  const enabledTone = isLink ? 'link' : 'foreground';
  const tone = isDisabled ? 'muted' : enabledTone;
  const isBlock = shape === 'block' && !isLink;
  const shapeClass = isBlock ? 'min-h-[52px] rounded-button' : 'min-h-11 min-w-11 rounded-full';
  const groundClass = isDisabled && !isLink ? 'bg-surface' : VARIANT_CLASSES[variant];

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-1.5 active:opacity-70 ${isLink ? 'px-2' : 'px-4'} ${shapeClass} ${groundClass} ${props.className ?? ''}`}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && icon && <Icon icon={icon} size={isBlock ? 20 : 16} tone={tone} isFilled={props.isIconFilled} />}
      <Text
        variant={isBlock ? 'button' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={isBlock ? 2 : MAX_CHROME_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
