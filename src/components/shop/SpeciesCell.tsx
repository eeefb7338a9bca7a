import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Species } from '../../lib/island/species';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { PlantTile } from '../art/PlantTile';
import { AppText } from '../common/AppText';
import { RayIcon } from '../common/RayIcon';
import { Touchable } from '../common/Touchable';

const BORDER_WIDTH = 2;
const PADDING = 3;
/** Below this, the longest word of a name fits only in the smaller type. */
const NARROW_WIDTH = 104;

interface Props {
  species: Species;
  width: number;
  isSelected: boolean;
  isLocked: boolean;
  isAffordable: boolean;
  onPress(species: Species): void;
}

export const SpeciesCell = memo(function SpeciesCellView({
  species,
  width,
  isSelected,
  isLocked,
  isAffordable,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const name = t(`species.${species.id}.name`);
  const price = t('common.rays', { count: species.priceRays });
  return (
    <Touchable
      aria-label={t(
        isLocked ? 'shop.lockedSpeciesLabel' : 'shop.speciesLabel',
        { name, price },
      )}
      aria-selected={isSelected}
      onPress={() => onPress(species)}
      style={[styles.cell, { width }, isSelected && styles.selected]}
    >
      <PlantTile
        speciesId={species.id}
        stage="blooming"
        size={width - 2 * (BORDER_WIDTH + PADDING)}
      />
      <View style={styles.name}>
        <AppText
          variant={width < NARROW_WIDTH ? 'footnote' : 'captionStrong'}
          isCentered
        >
          {name}
        </AppText>
      </View>
      <View style={styles.price}>
        <RayIcon size={13} />
        <AppText
          variant={isAffordable ? 'captionStrong' : 'caption'}
          color={isAffordable ? 'sunText' : 'foregroundMuted'}
        >
          {species.priceRays}
        </AppText>
      </View>
      {isLocked && (
        <View style={styles.lockBadge}>
          <Lock size={13} strokeWidth={2.5} color={colors.surface} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  cell: {
    alignItems: 'center',
    padding: PADDING,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  name: {
    flexGrow: 1,
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginHorizontal: -PADDING,
  },
  price: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: 2,
  },
  lockBadge: {
    position: 'absolute',
    top: spacing.xs + 2,
    right: spacing.xs + 2,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.foreground,
  },
}));
