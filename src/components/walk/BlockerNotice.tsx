import Bike from 'lucide-react-native/icons/bike';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import type { EarningBlocker } from '../../controllers/walk/walkTrackerState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocationAction } from '../../hooks/useLocationAction';
import { DAILY_RAY_LIMIT } from '../../lib/walk/rays';
import { Notice } from '../common/Notice';

const BLOCKER_ICONS = {
  noAccess: LocateOff,
  approximate: LocateOff,
  waitingForGps: Satellite,
  weakGps: SatelliteDish,
  tooFast: Bike,
  dailyLimit: CircleCheck,
  noBuildings: Building,
};

/** Says why the walk earns nothing. */
export function BlockerNotice({ blocker }: { blocker: EarningBlocker }) {
  const { t } = useTranslation();
  const locationAction = useLocationAction();
  const needsAccess = blocker === 'noAccess' || blocker === 'approximate';
  const title = t(`walk.blocker.${blocker}.title`, { limit: DAILY_RAY_LIMIT });
  useAnnouncement(title);
  return (
    <Notice
      icon={BLOCKER_ICONS[blocker]}
      title={title}
      body={t(`walk.blocker.${blocker}.body`)}
      tone={blocker === 'dailyLimit' ? 'positive' : 'neutral'}
      action={needsAccess ? locationAction : undefined}
      isFloating
    />
  );
}
