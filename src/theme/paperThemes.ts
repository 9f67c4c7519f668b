import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type ColorRoles, type Scheme } from './colors';
import { fontFamilies } from './typography';

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular } });

function createPaperTheme(base: MD3Theme, colors: ColorRoles): MD3Theme {
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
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
      elevation: { ...base.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export const paperThemes: Record<Scheme, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, lightColors),
  dark: createPaperTheme(MD3DarkTheme, darkColors),
};
