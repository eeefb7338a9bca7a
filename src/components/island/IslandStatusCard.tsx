import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isLocationGranted } from '../../controllers/core/locationController';
import { useControllers } from '../../hooks/useControllers';
import type { Companion } from '../../lib/island/companion';
import type { PetType } from '../../lib/island/pets';
import { PLOT_COUNT } from '../../lib/island/plant';
import { SPECIES_CATALOG } from '../../lib/island/species';
import { createStylesHook } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { BrightnessMeter } from './BrightnessMeter';
import { formatCompanionSummary, formatMood } from './islandText';

interface Props {
  companion: Companion;
  petType: PetType;
  plantCount: number;
  /** Keeps the card low enough to fit under the island of a short screen. */
  isCompact: boolean;
  onFindRoute(): void;
}

/** Returns the way to a first ray: a walk, or before that, access to the location. */
function useInvitation(onFindRoute: () => void) {
  const { t } = useTranslation();
  const { location } = useControllers();
  const access = useStore(location.store, state => state.access);
  if (isLocationGranted(access)) {
    return {
      message: t('island.empty.firstWalk'),
      action: {
        icon: Footprints,
        label: t('island.empty.findRoute'),
        onPress: onFindRoute,
      },
    };
  }
  const action =
    access === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: location.openSystemSettings,
        }
      : {
          label: t('island.empty.allowLocation'),
          onPress: location.requestAccess,
        };
  return {
    message: t('island.empty.needsLocation'),
    action: { icon: MapPin, ...action },
  };
}

/** The pet's mood, and on an empty or a full island, what to do next. */
export function IslandStatusCard({
  companion,
  petType,
  plantCount,
  isCompact,
  onFindRoute,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { progress } = useControllers();
  const canAffordSeed = useStore(
    progress.store,
    state => state.wallet.rays >= SPECIES_CATALOG[0].priceRays,
  );
  const invitation = useInvitation(onFindRoute);
  const cardStyle = [styles.card, isCompact && styles.compactCard];
  const title = (
    <AppText role="heading" variant="bodyStrong">
      {formatMood(petType, companion.mood)}
    </AppText>
  );

  if (plantCount === 0 && !canAffordSeed) {
    return (
      <Card isFloating style={cardStyle}>
        <View style={styles.row}>
          <View style={styles.text}>
            {title}
            <AppText variant="caption" color="foregroundMuted">
              {invitation.message}
            </AppText>
          </View>
          {isCompact && (
            <IconButton
              {...invitation.action}
              color="onPrimary"
              style={styles.compactAction}
            />
          )}
        </View>
        {!isCompact && <Button {...invitation.action} style={styles.action} />}
      </Card>
    );
  }

  const isFull = plantCount === PLOT_COUNT;
  return (
    <Card isFloating style={cardStyle}>
      <View style={styles.row}>
        <View style={styles.text}>{title}</View>
        <AppText
          variant="captionStrong"
          color={isFull ? 'primary' : 'foregroundMuted'}
        >
          {t(
            `island.${isFull ? 'fullPlots' : 'usedPlots'}.${
              isCompact ? 'short' : 'long'
            }`,
            { plantCount, plotCount: PLOT_COUNT },
          )}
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

const useStyles = createStylesHook(colors => ({
  card: { gap: 2, paddingVertical: spacing.md },
  compactCard: { gap: 0, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.sm },
  compactAction: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
