import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubscriptionStatus } from '../../hooks/usePremium';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { PetPortrait } from '../art/PetPortrait';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export function PremiumBanner({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const status = useSubscriptionStatus();
  const summary = t(`premium.summary.${status}`);
  return (
    <Touchable
      aria-label={t('premium.title')}
      accessibilityHint={summary}
      onPress={onPress}
      style={styles.banner}
    >
      <View style={styles.petDisc}>
        <PetPortrait petType="cat" mood="calm" size={52} />
      </View>
      <View style={styles.text}>
        <AppText variant="button" color="onPrimary">
          {t('premium.title')}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {summary}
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
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  petDisc: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1, gap: 2 },
}));
