import { createContext, use } from 'react';

import { brandColors, darkColors, lightColors, type ColorRoles, type Scheme } from './colors';

export type Theme = { scheme: Scheme; colors: ColorRoles };

export const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

/** Provided to the content of a green gradient, so that components need no "on dark" prop. */
export const brandTheme: Theme = { scheme: 'dark', colors: brandColors };

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
