import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { PremiumBenefits } from '../components/premium/PremiumBenefits';
import { PremiumLayout } from '../components/premium/PremiumLayout';
import { PremiumOffer } from '../components/premium/PremiumOffer';
import { SubscriptionNotice } from '../components/premium/SubscriptionNotice';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useControllers } from '../hooks/useControllers';
import { useIsPremium } from '../hooks/usePremium';
import type { StackScreenProps } from '../navigation/routes';

export function PremiumScreen({ navigation }: StackScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const { entitlement } = useControllers();
  const isPremium = useIsPremium();
  const purchase = useAsyncAction(entitlement.purchase);

  function closeScreen(): void {
    // A second tap during the closing animation would also pop the caller's screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!isPremium) {
    return <PremiumOffer purchase={purchase} onClose={closeScreen} />;
  }
  const hasPurchased = purchase.isPending || purchase.outcome === 'purchased';
  return (
    <PremiumLayout
      heading={hasPurchased ? 'purchased' : 'subscribed'}
      footer={<Button label={t('premium.continue')} onPress={closeScreen} />}
      onClose={closeScreen}
    >
      <SubscriptionNotice />
      <PremiumBenefits />
      <AppText variant="footnote" color="foregroundMuted" isCentered>
        {t('premium.howToCancel')}
      </AppText>
    </PremiumLayout>
  );
}
