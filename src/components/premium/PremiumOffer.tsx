import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useProducts } from '../../hooks/useProducts';
import type { Plan } from '../../lib/entitlement/entitlement';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumLayout } from './PremiumLayout';
import { PurchaseControls, type PurchaseAction } from './PurchaseControls';
import { RestoreRow } from './RestoreRow';
import { SubscriptionNotice } from './SubscriptionNotice';

interface Props {
  purchase: PurchaseAction;
  onClose(): void;
}

/** The Premium screen of a walker without premium. */
export function PremiumOffer({ purchase, onClose }: Props) {
  const { t } = useTranslation();
  const { state, retry } = useProducts();
  const isShortScreen = useIsShortScreen();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const products = state.status === 'ready' ? state.products : [];
  const product =
    products.find(({ plan }) => plan === selectedPlan) ?? products[0];

  function renderFooter(): ReactNode {
    if (state.status === 'ready') {
      return <PurchaseControls product={product} purchase={purchase} />;
    }
    if (state.status === 'loading') {
      return (
        <Button
          variant="secondary"
          label={t('premium.loadingPlans')}
          isBusy
          onPress={retry}
        />
      );
    }
    return (
      <>
        <Notice
          icon={Store}
          title={t(`premium.storeError.${state.status}.title`)}
          body={t(`premium.storeError.${state.status}.body`)}
        />
        {state.status === 'unreachable' && (
          <Button label={t('common.retry')} onPress={retry} />
        )}
      </>
    );
  }

  return (
    <PremiumLayout heading="offer" footer={renderFooter()} onClose={onClose}>
      <SubscriptionNotice />
      {/* On a short screen the plans come first, so that both show above the button. */}
      {!isShortScreen && <PremiumBenefits />}
      {state.status === 'loading' && <PlanPickerSkeleton />}
      {state.status === 'ready' && (
        <PlanPicker
          products={products}
          selectedPlan={product.plan}
          isDisabled={purchase.isPending}
          onSelect={setSelectedPlan}
        />
      )}
      {isShortScreen && <PremiumBenefits />}
      {state.status === 'ready' && (
        <AppText variant="footnote" color="foregroundMuted" isCentered>
          {t('premium.howToCancel')}
          {product.trialDays > 0 && ` ${t('premium.trialCancellation')}`}
        </AppText>
      )}
      {state.status !== 'notConfigured' && (
        <Card style={styles.restoreCard}>
          <RestoreRow />
        </Card>
      )}
    </PremiumLayout>
  );
}

const styles = StyleSheet.create({ restoreCard: { paddingVertical: 0 } });
