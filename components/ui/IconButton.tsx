import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Spinner } from './Spinner';
import type { Tone } from './Text';

const VARIANT_CLASSES = { plain: '', raised: 'bg-raised', primary: 'bg-primary' };

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** 60 points instead of 44. */
  isLarge?: boolean;
  isIconFilled?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    icon,
    label,
    onPress,
    variant = 'plain',
    tone = 'foreground',
    isLarge,
    isBusy = false,
    isDisabled = false,
  } = props;
  const sizeClass = isLarge ? 'h-[60px] w-[60px]' : 'h-11 w-11';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${sizeClass} ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : 'active:opacity-70'} ${props.className ?? ''}`}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        <Icon icon={icon} size={isLarge ? 26 : 20} tone={tone} isFilled={props.isIconFilled} />
      )}
    </Pressable>
  );
}
