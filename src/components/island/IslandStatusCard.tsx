import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isLocationGranted } from '../../controllers/core/locationController';
import { useControllers } from '../../hooks/useControllers';
import type { Companion } from '../../lib/island/companion';
import type { PetType } from '../../lib/island/pets';
import { PLOT_COUNT } from '../../lib/island/plant';
import { SPECIES_CATALOG } from '../../lib/island/species';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { BrightnessMeter } from './BrightnessMeter';
import { formatCompanionSummary } from './islandText';

interface Props {
  companion: Companion;
  petType: PetType;
  plantCount: number;
  onFindRoute(): void;
}

/** The pet's mood, and on an empty or a full island, what to do next. */
export function IslandStatusCard({
  companion,
  petType,
  plantCount,
  onFindRoute,
}: Props) {
  const { t } = useTranslation();
  const { location, progress } = useControllers();
  const access = useStore(location.store, state => state.access);
  const canAffordSeed = useStore(
    progress.store,
    state => state.wallet.rays >= SPECIES_CATALOG[0].priceRays,
  );
  const title = (
    <AppText role="heading" variant="bodyStrong">
      {t(`island.mood.${companion.mood}`, { pet: t(`common.pet.${petType}`) })}
    </AppText>
  );

  if (plantCount === 0 && !canAffordSeed) {
    const hasLocation = isLocationGranted(access);
    const locationAction =
      access === 'denied'
        ? {
            label: t('common.openSettings'),
            onPress: location.openSystemSettings,
          }
        : {
            label: t('island.empty.allowLocation'),
            onPress: location.requestAccess,
          };
    return (
      <Card isFloating style={styles.card}>
        {title}
        <AppText variant="caption" color="foregroundMuted">
          {t(
            hasLocation
              ? 'island.empty.firstWalk'
              : 'island.empty.needsLocation',
          )}
        </AppText>
        <Button
          {...(hasLocation
            ? { label: t('island.empty.findRoute'), onPress: onFindRoute }
            : locationAction)}
          style={styles.action}
        />
      </Card>
    );
  }

  return (
    <Card isFloating style={styles.card}>
      <View style={styles.titleRow}>
        {title}
        <AppText
          variant="captionStrong"
          color={plantCount === PLOT_COUNT ? 'primary' : 'foregroundMuted'}
        >
          {plantCount === PLOT_COUNT
            ? t('island.full')
            : t('island.plotsUsed', { plantCount, plotCount: PLOT_COUNT })}
        </AppText>
      </View>
      <BrightnessMeter brightness={companion.brightness} />
      <AppText
        variant="caption"
        color={plantCount === 0 ? 'primary' : 'foregroundMuted'}
      >
        {plantCount === 0
          ? t('island.empty.firstSeed')
          : formatCompanionSummary(companion)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  action: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.xs },
});
