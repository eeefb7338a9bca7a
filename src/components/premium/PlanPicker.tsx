import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLANS, type Plan } from '../../lib/entitlement/entitlement';
import type { Product } from '../../services/Billing';
import { createStylesHook, useTheme } from '../../styles/theme';
import { fonts, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface Props {
  products: readonly Product[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
}

export function PlanPicker({
  products,
  selectedPlan,
  isDisabled,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('premium.plans')}
      style={styles.plans}
    >
      {products.map(({ plan, displayPrice }) => {
        const isSelected = plan === selectedPlan;
        const Mark = isSelected ? CircleCheck : Circle;
        const name = t(`premium.plan.${plan}`);
        const period = t(`premium.period.${plan}`);
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-label={`${name}, ${displayPrice} ${period}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.nameRow}>
              <AppText variant="captionStrong">{name}</AppText>
              <Mark
                size={20}
                color={colors[isSelected ? 'primary' : 'foregroundMuted']}
              />
            </View>
            <View style={styles.priceRow}>
              <AppText variant="heading" style={styles.price}>
                {displayPrice}
              </AppText>
              <AppText variant="footnote" color="foregroundMuted">
                {period}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Reserves the picker's space while the prices load. */
export function PlanPickerSkeleton() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.plans}>
      {PLANS.map(plan => (
        <View key={plan} style={styles.plan}>
          <View style={[styles.skeletonLine, styles.shortLine]} />
          <View style={styles.skeletonLine} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  plans: { flexDirection: 'row', gap: spacing.md },
  plan: {
    flex: 1,
    gap: 2,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedPlan: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  // The heading font tucks a decimal point under the digit before it.
  price: { fontFamily: fonts.bold },
  skeletonLine: {
    height: 15,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  shortLine: { width: '50%' },
}));
