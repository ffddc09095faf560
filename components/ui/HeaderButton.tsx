import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from './Button';
import type { IconSource } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  /** The narrowest window, in points at the default text size, that has room for the label. */
  minLabeledWidth?: number;
}

/** A header's main action. It shows only its icon where its label would cut off the title or the subtitle. */
export function HeaderButton({ variant = 'primary', minLabeledWidth = 360, ...props }: HeaderButtonProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale >= minLabeledWidth) return <Button shape="pill" variant={variant} {...props} />;
  return <IconButton variant={variant === 'primary' ? 'primary' : 'raised'} {...props} />;
}
