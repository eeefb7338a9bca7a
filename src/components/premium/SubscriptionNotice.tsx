import { format } from 'date-fns/format';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useSubscriptionStatus } from '../../hooks/usePremium';
import { Notice } from '../common/Notice';

const STATUS_APPEARANCE = {
  trial: { icon: CalendarClock, tone: 'positive' },
  active: { icon: BadgeCheck, tone: 'positive' },
  grace: { icon: CreditCard, tone: 'error' },
  expired: { icon: CalendarX, tone: 'neutral' },
  unverified: { icon: CloudOff, tone: 'neutral' },
} as const;

/** Says where the subscription stands. Renders nothing for someone who never subscribed. */
export function SubscriptionNotice() {
  const { t } = useTranslation();
  const { entitlement } = useControllers();
  const { plan, expiresAt } = useStore(
    entitlement.store,
    state => state.entitlement,
  );
  const status = useSubscriptionStatus();
  if (status === 'none') {
    return null;
  }
  const needsDate = status === 'trial' || status === 'active';
  const wording = needsDate && expiresAt === null ? 'openEnded' : status;
  return (
    <Notice
      {...STATUS_APPEARANCE[status]}
      title={t(`premium.status.${wording}.title`, {
        date:
          expiresAt === null ? '' : format(expiresAt, t('premium.dateFormat')),
      })}
      body={t(`premium.status.${wording}.body`, {
        plan: t(`premium.planName.${plan ?? 'unknown'}`),
      })}
    />
  );
}
