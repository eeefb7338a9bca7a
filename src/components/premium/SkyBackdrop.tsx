import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ISLAND_PALETTES } from '../../lib/art/island/islandPalettes';
import type { ThemeId } from '../../lib/settings/settings';
import { useTheme } from '../../styles/theme';

/** Fills its parent with the sky of `themeId`: by day in light mode, at dusk in dark mode. */
export function SkyBackdrop({ themeId }: { themeId: ThemeId }) {
  const gradientId = useId();
  const { colorScheme } = useTheme();
  const phase = colorScheme === 'dark' ? 'dusk' : 'day';
  const [top, middle, bottom] = ISLAND_PALETTES[themeId].skies[phase];
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={top} />
          <Stop offset={0.6} stopColor={middle} />
          <Stop offset={1} stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
