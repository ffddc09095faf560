import { DarkTheme, type Theme } from '@react-navigation/native';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import tokens from './tokens.json';

export const { colors, radii, fonts } = tokens;

export const MOTION_DURATION_MS = 200;
/** Content is centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

/** Props of a `RefreshControl`: iOS reads the first, and Android the other two. */
export const refreshControlColors = {
  tintColor: colors.secondary,
  colors: [colors.link],
  progressBackgroundColor: colors.raised,
};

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

// Paper's Babel plugin cannot map MD3DarkTheme, and importing it would bundle all of Paper with its icon font.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  colors: { ...DefaultTheme.colors, primary: colors.link, outlineVariant: colors.border },
};
