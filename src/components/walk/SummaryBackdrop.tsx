import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Walk } from '../../lib/walk/walk';
import { PALETTES } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';

const TINT_OPACITY = 0.42;

/** Tints the top of the screen like a sky: amber after a sunny walk, otherwise blue. */
export function SummaryBackdrop({ walk }: { walk: Walk }) {
  const { id, colors, colorScheme } = useTheme();
  const isSunny = walk.goal === 'sun' && walk.raysEarned > 0;
  // Thinned amber turns brown on a dark ground, and thinned navy turns grey on a light one.
  const color =
    isSunny && colorScheme === 'light' ? colors.sun : PALETTES[id].dark.shade;
  return (
    <Svg width="100%" height="55%" style={styles.backdrop}>
      <Defs>
        <LinearGradient id="summaryTint" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={TINT_OPACITY} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#summaryTint)" />
    </Svg>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute' } });
