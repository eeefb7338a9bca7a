import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useCountUp } from '../../hooks/useCountUp';
import { createStylesHook } from '../../styles/theme';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../styles/tokens';
import { AppText } from './AppText';
import { RayIcon } from './RayIcon';

export function WalletBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { progress } = useControllers();
  const rays = useStore(progress.store, state => state.wallet.rays);
  const shownRays = useCountUp(rays);
  return (
    <View
      accessible
      role="status"
      aria-label={t('common.rays', { count: rays })}
      style={styles.badge}
    >
      <RayIcon />
      <AppText variant="bodyStrong">{shownRays}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
