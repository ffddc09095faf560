import type { Tone } from './Text';

/** The translucent ground behind text or an icon of each tone. */
export const TINT_CLASSES: Record<Tone, string> = {
  foreground: 'bg-raised',
  secondary: 'bg-raised',
  muted: 'bg-surface',
  link: 'bg-accent/15',
  success: 'bg-success/15',
  warning: 'bg-warning/15',
  error: 'bg-error/15',
};
