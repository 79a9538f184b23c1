import { StyleSheet } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import { useTheme } from 'react-native-paper';
import { type ColorTokens, DARK_COLORS, LIGHT_COLORS } from './colors';

export const PAGE_PADDING = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const MIN_TARGET_SIZE = 48;
export const TAB_BAR_HEIGHT = 58;

type AppTheme = Pick<MD3Theme, 'dark' | 'roundness' | 'colors'> & { tokens: ColorTokens };

/**
 * Maps the tokens onto all of Paper's roles; PaperProvider adds the fonts. Importing Paper's own
 * themes as a base would put the whole library in the bundle.
 */
function createTheme(tokens: ColorTokens, dark: boolean): AppTheme {
  const { card } = tokens;
  return {
    dark,
    tokens,
    roundness: CONTROL_RADIUS / 3,
    colors: {
      primary: tokens.primary,
      onPrimary: tokens.onPrimary,
      primaryContainer: tokens.tonal,
      onPrimaryContainer: tokens.onTonal,
      secondary: tokens.primary,
      onSecondary: tokens.onPrimary,
      secondaryContainer: tokens.tonal,
      onSecondaryContainer: tokens.onTonal,
      tertiary: tokens.primary,
      onTertiary: tokens.onPrimary,
      tertiaryContainer: tokens.tonal,
      onTertiaryContainer: tokens.onTonal,
      background: tokens.background,
      onBackground: tokens.text,
      surface: card,
      onSurface: tokens.text,
      surfaceVariant: tokens.subtle,
      onSurfaceVariant: tokens.textMuted,
      surfaceDisabled: tokens.subtle,
      onSurfaceDisabled: tokens.textMuted,
      outline: tokens.fieldBorder,
      outlineVariant: tokens.border,
      inverseSurface: tokens.text,
      inverseOnSurface: tokens.background,
      inversePrimary: tokens.tonal,
      error: tokens.danger,
      onError: tokens.dangerTint,
      errorContainer: tokens.dangerTint,
      onErrorContainer: tokens.danger,
      shadow: tokens.header,
      scrim: tokens.header,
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

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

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
