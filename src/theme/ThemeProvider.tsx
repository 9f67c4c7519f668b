import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Scheme } from './colors';
import { paperThemes } from './paperThemes';
import { ThemeContext, themes } from './ThemeContext';

type ThemeProviderProps = {
  /** Overrides the system scheme for `children`. */
  scheme?: Scheme;
  /** Whether the status bar follows this provider's scheme. */
  hasStatusBar?: boolean;
  children: ReactNode;
};

export function ThemeProvider({ scheme, hasStatusBar = true, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = scheme ?? systemScheme;

  return (
    <ThemeContext value={themes[activeScheme]}>
      {hasStatusBar && <StatusBar style={activeScheme === 'dark' ? 'light' : 'dark'} />}
      <PaperProvider theme={paperThemes[activeScheme]}>{children}</PaperProvider>
    </ThemeContext>
  );
}
