import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import tokens from './tokens.json';

export const { colors, radii, fonts } = tokens;

export const MOTION_DURATION_MS = 200;
/** Content is centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.link,
    background: colors.background,
    card: colors.background,
    text: colors.foreground,
    border: colors.border,
    notification: colors.primary,
  },
};

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.link,
    onPrimary: colors.background,
    primaryContainer: colors.primary,
    onPrimaryContainer: colors.foreground,
    secondaryContainer: colors.primary,
    onSecondaryContainer: colors.foreground,
    tertiaryContainer: colors.primary,
    onTertiaryContainer: colors.foreground,
    background: colors.background,
    onBackground: colors.foreground,
    surface: colors.card,
    onSurface: colors.foreground,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
    error: colors.error,
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.card,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.raised,
    },
  },
};
