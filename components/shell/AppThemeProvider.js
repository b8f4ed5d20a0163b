import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreference } from '../../lib/hooks/session/usePreference';
import { WindowSizeContext } from '../../lib/hooks/ui/useWindowSize';
import { logError } from '../../lib/logging/logger';
import { DARK_THEME, LIGHT_THEME } from '../../lib/theme';

function createNavigationTheme({ dark, colors }) {
  const { primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: { primary, background, card: surface, text, border, notification: primary },
  };
}

/** Provides what styles depend on: the theme and the window's size. */
export function AppThemeProvider({ children }) {
  const [themeMode] = usePreference('themeMode');
  const windowSize = useWindowDimensions();
  const systemColorScheme = useColorScheme();
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The keyboard, share sheet and system prompts follow the native color scheme, not the app's theme.
  useEffect(() => {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch((error) => logError('setBackgroundColor', error));
  }, [theme]);

  return (
    <WindowSizeContext value={windowSize}>
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <NavigationThemeProvider value={createNavigationTheme(theme)}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </WindowSizeContext>
  );
}
