import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { createStylesHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ROUTE_CARD_HEIGHT } from './RouteOptionCard';

/** The bar is never empty, so it reads as started. */
const MIN_BAR_PERCENT = 6;
const PLACEHOLDER_OPACITIES = [0.9, 0.5];

export function RouteProgress({ isLocating }: { isLocating: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { routePlanner } = useControllers();
  const progress = useStore(routePlanner.store, state => state.progress);
  const phase = progress < 1 ? 'loading' : 'searching';
  const label = t(`routes.progress.${isLocating ? 'locating' : phase}`);
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.list}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.card}
      >
        <AppText variant="bodyStrong">{label}</AppText>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${Math.max(percent, MIN_BAR_PERCENT)}%` },
            ]}
          />
        </View>
      </View>
      {PLACEHOLDER_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.track, styles.titleLine]} />
          <View style={[styles.track, styles.detailLine]} />
          <View style={styles.track} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { gap: spacing.sm, paddingBottom: spacing.xl },
  card: {
    justifyContent: 'center',
    gap: 10,
    minHeight: ROUTE_CARD_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
  titleLine: { width: '55%', height: 14 },
  detailLine: { width: '35%', height: 10 },
}));
