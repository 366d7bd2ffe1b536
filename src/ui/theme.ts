import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { fontFamilies } from './fonts';
import { darkColors, lightColors, type ColorTokens } from './tokens';

type TextVariant = MD3Theme['fonts']['bodyLarge'];

// Each weight is its own family, so `fontWeight` stays normal to prevent synthetic bolding.
function createVariant(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
): TextVariant {
  const font = { fontFamily: fontFamilies[weight], fontVariant: ['tabular-nums'] };
  return { ...font, fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 };
}

const fonts = {
  ...configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
  headlineLarge: createVariant('extraBold', 30, 36),
  headlineMedium: createVariant('extraBold', 26, 32),
  headlineSmall: createVariant('extraBold', 22, 28),
  titleLarge: createVariant('extraBold', 20, 26),
  titleMedium: createVariant('bold', 17, 23),
  titleSmall: createVariant('bold', 15, 20),
  bodyLarge: createVariant('regular', 17, 24),
  bodyMedium: createVariant('regular', 15, 21),
  bodySmall: createVariant('regular', 13, 18),
  labelLarge: createVariant('bold', 16, 21),
  labelMedium: createVariant('bold', 14, 18),
  labelSmall: createVariant('bold', 12, 16),
};

function createTheme(base: MD3Theme, colors: ColorTokens): MD3Theme {
  const { action, danger, neutral, surface, text } = colors;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: action.main,
      onPrimary: action.onMain,
      primaryContainer: action.container,
      onPrimaryContainer: text,
      secondary: action.main,
      secondaryContainer: action.container,
      onSecondaryContainer: text,
      error: danger.main,
      onError: danger.onMain,
      background: colors.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: neutral.container,
      onSurfaceVariant: colors.mutedText,
      outline: colors.outline,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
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

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function useColors(): ColorTokens {
  return useTheme().dark ? darkColors : lightColors;
}
