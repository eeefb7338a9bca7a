import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_THEME_ID, type ThemeId } from '../lib/settings/settings';
import { PALETTES, type ColorScheme, type Palette } from './palettes';

export interface Theme {
  id: ThemeId;
  colorScheme: ColorScheme;
  colors: Palette;
}

export function createTheme(id: ThemeId, colorScheme: ColorScheme): Theme {
  return { id, colorScheme, colors: PALETTES[id][colorScheme] };
}

export const ThemeContext = createContext(
  createTheme(DEFAULT_THEME_ID, 'light'),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the style sheet once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles =
      stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
