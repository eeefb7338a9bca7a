import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { Product, PurchaseResult } from '../../services/Billing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export interface PurchaseAction {
  run(plan: Product['plan']): void;
  isPending: boolean;
  outcome: PurchaseResult['status'] | 'failed' | null;
  clearOutcome(): void;
}

interface Props {
  product: Product;
  purchase: PurchaseAction;
}

/** The subscribe button, with what it costs and how the last attempt ended. */
export function PurchaseControls({ product, purchase }: Props) {
  const { t } = useTranslation();
  const { plan, displayPrice, trialDays } = product;
  const { outcome, isPending } = purchase;
  const hasTrial = trialDays > 0;
  const idleLabel = t(hasTrial ? 'premium.startTrial' : 'premium.subscribe');
  return (
    <>
      {outcome !== null && outcome !== 'purchased' && (
        <Notice
          icon={outcome === 'cancelled' ? Info : CircleAlert}
          tone={outcome === 'cancelled' ? 'neutral' : 'error'}
          title={t(`premium.purchase.${outcome}.title`)}
          body={t(`premium.purchase.${outcome}.body`)}
          onDismiss={purchase.clearOutcome}
        />
      )}
      <Button
        label={isPending ? t('premium.purchasing') : idleLabel}
        isBusy={isPending}
        onPress={() => purchase.run(plan)}
      />
      <AppText variant="caption" isCentered>
        {t(`premium.terms.${hasTrial ? 'trial' : 'paid'}`, {
          trial: t('premium.trialDays', { count: trialDays }),
          price: displayPrice,
          period: t(`premium.period.${plan}`),
        })}
      </AppText>
    </>
  );
}
