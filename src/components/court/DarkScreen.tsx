import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ThemeProvider } from '@/theme';

/** Forces the dark scheme on a route. It stays mounted under a pushed screen, which must get the status bar back. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider scheme="dark" hasStatusBar={useIsFocused()}>
      {children}
    </ThemeProvider>
  );
}
