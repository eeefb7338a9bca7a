import { StyleSheet, View } from 'react-native';
import { mixColors } from '../../lib/art/colors';
import type { Stage } from '../../lib/island/plant';
import { getSpecies, type SpeciesId } from '../../lib/island/species';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { PlantPortrait } from './PlantPortrait';

const BACKDROPS = {
  light: { baseColor: '#FFFFFF', accentFraction: 0.26 },
  dark: { baseColor: '#343B6B', accentFraction: 0.13 },
};
const PORTRAIT_RATIO = 0.9;

interface Props {
  speciesId: SpeciesId;
  stage: Stage;
  size: number;
}

/** A plant's portrait on a square tinted with the species' colour. */
export function PlantTile({ speciesId, stage, size }: Props) {
  const { baseColor, accentFraction } = BACKDROPS[useTheme().colorScheme];
  const backgroundColor = mixColors(
    baseColor,
    getSpecies(speciesId).model.accentColor,
    accentFraction,
  );
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <PlantPortrait
        speciesId={speciesId}
        stage={stage}
        size={size * PORTRAIT_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
