import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { colors, navigationTheme, paperTheme } from '@/constants/theme';
import { OverlayHost } from './OverlayHost';
import { ToastProvider } from './ToastProvider';

/** Everything that the design system needs above a screen. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <PaperThemeProvider theme={paperTheme}>
          <NavigationThemeProvider value={navigationTheme}>
            <StatusBar style="light" />
            <ToastProvider>
              <OverlayHost>{children}</OverlayHost>
            </ToastProvider>
          </NavigationThemeProvider>
        </PaperThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
