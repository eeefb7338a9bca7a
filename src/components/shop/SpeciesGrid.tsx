import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { isSpeciesLocked } from '../../lib/island/purchase';
import { SPECIES_CATALOG, type Species } from '../../lib/island/species';
import { spacing } from '../../styles/tokens';
import { SpeciesCell } from './SpeciesCell';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_CELL_WIDTH = 130;
const GAP = spacing.sm;
const MARGIN = spacing.md;

interface Props {
  selectedSpecies: Species;
  rays: number;
  isPremium: boolean;
  header: ReactElement | null;
  onPressSpecies(species: Species): void;
}

export function SpeciesGrid({
  selectedSpecies,
  rays,
  isPremium,
  header,
  onPressSpecies,
}: Props) {
  const { width } = useSafeAreaFrame();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / PREFERRED_CELL_WIDTH),
  );
  const cellWidth =
    (width - 2 * MARGIN - (columnCount - 1) * GAP) / columnCount;
  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      data={SPECIES_CATALOG}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      columnWrapperStyle={styles.row}
      renderItem={({ item: species }) => (
        <SpeciesCell
          species={species}
          width={cellWidth}
          isSelected={species === selectedSpecies}
          isLocked={isSpeciesLocked(species, isPremium)}
          isAffordable={species.priceRays <= rays}
          onPress={onPressSpecies}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  row: { gap: GAP },
});
