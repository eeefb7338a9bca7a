import Bike from 'lucide-react-native/icons/bike';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  getEarningBlocker,
  type ActiveWalk,
} from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { DAILY_RAY_LIMIT } from '../../lib/walk/rays';
import { Notice } from '../common/Notice';
import { ExposureChip } from './ExposureChip';

const BLOCKER_ICONS = {
  noAccess: LocateOff,
  approximate: LocateOff,
  waitingForGps: Satellite,
  weakGps: SatelliteDish,
  tooFast: Bike,
  dailyLimit: CircleCheck,
  noBuildings: Building,
};

/** Shows sun or shade while the walk earns, and the reason whenever it does not. */
export function EarningStatus({ walk }: { walk: ActiveWalk }) {
  const { t } = useTranslation();
  const { deviceStatus, location } = useControllers();
  const access = useStore(location.store, state => state.access);
  const blocker = useStore(deviceStatus.store, ({ nowMs }) =>
    getEarningBlocker(walk, access, nowMs),
  );
  if (blocker === null) {
    const { lastPoint, guidance } = walk;
    return lastPoint && <ExposureChip point={lastPoint} guidance={guidance} />;
  }
  const accessAction =
    access === 'undetermined'
      ? {
          label: t('walk.blocker.noAccess.action'),
          onPress: location.requestAccess,
        }
      : {
          label: t('common.openSettings'),
          onPress: location.openSystemSettings,
        };
  return (
    <Notice
      icon={BLOCKER_ICONS[blocker]}
      title={t(`walk.blocker.${blocker}.title`, { limit: DAILY_RAY_LIMIT })}
      body={t(`walk.blocker.${blocker}.body`)}
      tone={blocker === 'dailyLimit' ? 'positive' : 'neutral'}
      action={access === 'precise' ? undefined : accessAction}
      isFloating
    />
  );
}
