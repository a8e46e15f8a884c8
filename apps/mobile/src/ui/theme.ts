import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import palette from './palette.json';
import { TYPOGRAPHY, type Colors } from './tokens';

export type AppTheme = MD3Theme & { colors: Colors };

// Every Material role maps to the palette, so that no Paper component shows its default purple.
function createTheme(base: MD3Theme, colors: Colors): AppTheme {
  const { surface, surfaceMuted, text, textMuted, primary, onPrimary, primaryContainer } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: TYPOGRAPHY.body.fontFamily, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      onBackground: text,
      onSurface: text,
      surfaceVariant: surfaceMuted,
      onSurfaceVariant: textMuted,
      outlineVariant: colors.outline,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: primaryContainer,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, palette.light),
  dark: createTheme(MD3DarkTheme, palette.dark),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useColors(): Colors {
  return useAppTheme().colors;
}

/** Returns a hook that gives the styles of the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(createStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
