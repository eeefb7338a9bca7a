import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { ThemeId } from '../lib/settings/settings';
import { createTheme, ThemeContext } from '../styles/theme';

/** Provides `themeId` in the system's light or dark scheme. */
export function ThemeProvider({
  themeId,
  children,
}: PropsWithChildren<{ themeId: ThemeId }>) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(
    () => createTheme(themeId, colorScheme),
    [themeId, colorScheme],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
