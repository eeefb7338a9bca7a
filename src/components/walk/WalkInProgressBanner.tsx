import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import {
  getRaysSoFar,
  isWalkRunning,
} from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { useUnits } from '../../hooks/useUnits';
import { formatDistance } from '../../i18n/formatters';
import { createStylesHook, useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Leads back to the active walk. Renders nothing without one. */
export function WalkInProgressBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const { walkTracker } = useControllers();
  const walk = useStore(walkTracker.store, state => state.walk);
  if (walk === null) {
    return null;
  }
  const destination = walk.destination.name;
  return (
    <Touchable
      aria-label={t('walk.inProgress.label', { destination })}
      onPress={() => navigation.navigate('ActiveWalk')}
      style={[styles.banner, style]}
    >
      <Footprints size={24} color={colors.onPrimary} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onPrimary" numberOfLines={1}>
          {t('walk.inProgress.title', { destination })}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {isWalkRunning(walk)
            ? t('walk.inProgress.body', {
                count: getRaysSoFar(walk),
                distance: formatDistance(walk.guidance.remainingM, units),
              })
            : t('walk.inProgress.stopped')}
        </AppText>
      </View>
      <ChevronRight size={22} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
}));
