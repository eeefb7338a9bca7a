import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  createFill,
  createGroup,
  setOpacity,
  type Drawing,
} from '../../lib/art/drawing';
import { traceEllipse, type Box } from '../../lib/art/paths';
import { createPetDrawing } from '../../lib/art/pets/petPoses';
import type { Mood } from '../../lib/island/pets';
import { radii, spacing } from '../../styles/tokens';
import { SvgDrawing } from '../art/SvgDrawing';
import { SkyBackdrop } from './SkyBackdrop';
import { createThemeIslet } from './themeIslet';

const VIEW_BOX: Box = { x: 0, y: -6, width: 358, height: 204 };
const MAX_DRAWING_WIDTH = 420;

const HALO: Drawing = [92, 72, 52].map(radius =>
  setOpacity(0.22, createFill('#FFFDF2', traceEllipse([179, 84], radius))),
);

const ISLETS = [
  { themeId: 'autumn', petType: 'fox', x: 62, y: 132, scale: 0.92 },
  { themeId: 'aurora', petType: 'rabbit', x: 294, y: 140, scale: 0.92 },
  { themeId: 'blossom', petType: 'cat', x: 179, y: 116, scale: 1.16 },
] as const;

function createHeroDrawing(mood: Mood): Drawing {
  const islets = ISLETS.map(({ themeId, petType, ...placement }) =>
    createGroup(
      placement,
      ...createThemeIslet(themeId, -16),
      createGroup(
        { x: 19, y: 6, scale: 0.52 },
        ...createPetDrawing(petType, mood),
      ),
    ),
  );
  return [...HALO, ...islets];
}

/** The three premium themes, each with a pet in `mood`. */
export const PremiumHero = memo(function PremiumHeroView({
  mood,
}: {
  mood: Mood;
}) {
  const frame = useSafeAreaFrame();
  return (
    <View style={styles.hero}>
      <SkyBackdrop themeId="aurora" />
      <View>
        <SvgDrawing
          drawing={createHeroDrawing(mood)}
          viewBox={VIEW_BOX}
          width={Math.min(frame.width - 2 * spacing.lg, MAX_DRAWING_WIDTH)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  hero: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.sheet },
});
