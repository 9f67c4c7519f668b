import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type ColorRoles, type Scheme } from './colors';
import { fontFamilies } from './typography';

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular } });

/** Both schemes extend DefaultTheme: Paper's Babel plugin lacks MD3DarkTheme, and would bundle every component for it. */
function createPaperTheme(scheme: Scheme, colors: ColorRoles): MD3Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primaryText,
      onPrimary: colors.surface,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.onTint,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textMuted,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.dangerText,
      backdrop: colors.scrim,
      // Paper paints menus at level 2 and dialogs at level 3.
      elevation: { ...DefaultTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export const paperThemes: Record<Scheme, MD3Theme> = {
  light: createPaperTheme('light', lightColors),
  dark: createPaperTheme('dark', darkColors),
};
