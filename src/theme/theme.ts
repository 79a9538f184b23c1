import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { type ColorTokens, DARK_COLORS, LIGHT_COLORS } from './colors';

export const PAGE_PADDING = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const MIN_TARGET_SIZE = 48;
export const TAB_BAR_HEIGHT = 58;

type AppTheme = MD3Theme & { tokens: ColorTokens };

/** Maps the tokens onto Paper's roles, so that none of Paper's default purple shows. */
function createTheme(base: MD3Theme, tokens: ColorTokens): AppTheme {
  const { card } = tokens;
  return {
    ...base,
    tokens,
    roundness: CONTROL_RADIUS / 3,
    colors: {
      ...base.colors,
      primary: tokens.primary,
      onPrimary: tokens.onPrimary,
      primaryContainer: tokens.tonal,
      onPrimaryContainer: tokens.onTonal,
      secondary: tokens.primary,
      onSecondary: tokens.onPrimary,
      secondaryContainer: tokens.tonal,
      onSecondaryContainer: tokens.onTonal,
      background: tokens.background,
      onBackground: tokens.text,
      surface: card,
      onSurface: tokens.text,
      surfaceVariant: tokens.subtle,
      onSurfaceVariant: tokens.textMuted,
      outline: tokens.fieldBorder,
      outlineVariant: tokens.border,
      inverseSurface: tokens.text,
      inverseOnSurface: tokens.background,
      inversePrimary: tokens.tonal,
      error: tokens.danger,
      backdrop: tokens.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useColors(): ColorTokens {
  return useAppTheme().tokens;
}

/** Builds a style sheet once per colour scheme and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ColorTokens) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
