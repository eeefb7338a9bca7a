import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { PurchaseBlocker } from '../../lib/island/purchase';
import type { Species } from '../../lib/island/species';
import { HOUR_MS } from '../../lib/time/durations';
import { createStylesHook } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { formatWait } from '../island/islandText';
import { GrowthTimeline } from './GrowthTimeline';

interface Props {
  species: Species;
  blocker: PurchaseBlocker | null;
  rays: number;
  isBuying: boolean;
  hasFailed: boolean;
  onBuy(): void;
  onUnlock(): void;
}

function PurchaseButton({
  species,
  blocker,
  rays,
  isBuying,
  onBuy,
  onUnlock,
}: Props) {
  const { t } = useTranslation();
  if (blocker === null || isBuying) {
    return (
      <Button
        label={t('shop.buy', { count: species.priceRays })}
        isBusy={isBuying}
        onPress={onBuy}
      />
    );
  }
  if (blocker === 'locked') {
    return <Button label={t('shop.unlock')} onPress={onUnlock} />;
  }
  const label =
    blocker === 'islandFull'
      ? t('shop.noEmptyPlot')
      : t('shop.missingRays', { count: species.priceRays - rays });
  return <Button label={label} isDisabled onPress={onBuy} />;
}

/** The selected species and its Buy button, fixed under the grid. */
export function PurchasePanel(props: Props) {
  const { species, hasFailed } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [sprout, , bloom] = species.stageHours.map(hours =>
    formatWait(hours * HOUR_MS),
  );
  return (
    <View
      style={[
        styles.panel,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View aria-live="polite">
        <AppText role="heading" variant="heading">
          {t(`species.${species.id}.name`)}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {isShortScreen
            ? t('shop.schedule', { sprout, bloom })
            : t(`species.${species.id}.description`)}
        </AppText>
      </View>
      {!isShortScreen && <GrowthTimeline species={species} />}
      {hasFailed && (
        <Notice
          tone="error"
          icon={CircleAlert}
          title={t('shop.purchaseFailed')}
        />
      )}
      <PurchaseButton {...props} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    marginTop: -spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
