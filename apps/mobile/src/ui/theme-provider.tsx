import type { Settings } from '@pcos/core';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { THEMES } from './theme';

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;

  const navigationTheme = useMemo(() => {
    const { primary, background, surface, text, outline, menstrual } = theme.colors;
    return {
      ...DefaultTheme,
      dark: theme.dark,
      colors: {
        primary,
        background,
        text,
        card: surface,
        border: outline,
        notification: menstrual,
      },
    };
  }, [theme]);

  return (
    <PaperThemeProvider theme={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </PaperThemeProvider>
  );
}
