import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../src/components/common/AppText';
import { Button } from '../src/components/common/Button';
import { Card } from '../src/components/common/Card';
import { DoubleTapGuard } from '../src/components/common/DoubleTapGuard';
import { createStylesHook } from '../src/styles/theme';
import { radii, spacing } from '../src/styles/tokens';
import type { FakeBilling } from './fakes/fakeBilling';

/** Stands in for the app store's purchase sheet. Render it as a sibling after App. */
export function StoreSheet({ billing }: { billing: FakeBilling }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useStore(billing.store, state => state.sheet);
  if (sheet === null) {
    return null;
  }
  const { plan, displayPrice, trialDays } = sheet.product;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        role="dialog"
        aria-modal
        aria-label="Test store"
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <AppText variant="heading">Test store</AppText>
        <Card>
          <AppText variant="bodyStrong">Sunny Route Premium, {plan}</AppText>
          <AppText>
            {trialDays > 0 && `${trialDays} days free, then `}
            {displayPrice}
          </AppText>
          <AppText variant="caption" color="foregroundMuted">
            This sheet is a simulation. Nothing is charged.
          </AppText>
        </Card>
        <Button
          label="Confirm purchase"
          onPress={() => sheet.close('purchased')}
        />
        <Button
          variant="secondary"
          label="Refuse payment"
          onPress={() => sheet.close('refused')}
        />
        <Button
          variant="text"
          label="Cancel purchase"
          onPress={() => sheet.close('cancelled')}
        />
      </View>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
