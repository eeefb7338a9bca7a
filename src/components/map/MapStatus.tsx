import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { ShadowLayerState } from '../../controllers/tiles/shadowLayer';
import { useControllers } from '../../hooks/useControllers';
import { useStateWhileFocused } from '../../hooks/useStateWhileFocused';
import type { BaseMapStatus } from '../../services/MapRenderer';
import { StatusPill } from './StatusPill';

/** Cached tiles load within this delay, so panning does not flash the pill. */
const DELAYED_FADE_IN = FadeIn.delay(400);

function selectStatus({ status, failure }: ShadowLayerState) {
  return { status, failure };
}

function ShadowStatus() {
  const { t } = useTranslation();
  const { deviceStatus, shadowLayer } = useControllers();
  const isOnline = useStore(deviceStatus.store, state => state.isOnline);
  const { status, failure } = useStateWhileFocused(
    shadowLayer.store,
    selectStatus,
  );

  if (!isOnline) {
    return <StatusPill icon={WifiOff} label={t('common.needsConnection')} />;
  }
  switch (status) {
    case 'loading':
      return (
        <Animated.View entering={DELAYED_FADE_IN}>
          <StatusPill label={t('map.status.loading')} />
        </Animated.View>
      );
    case 'zoomedOut':
      return <StatusPill icon={ZoomIn} label={t('map.status.zoomedOut')} />;
    case 'failed':
      return failure === 'notConfigured' ? (
        <StatusPill icon={CloudAlert} label={t('map.status.notConfigured')} />
      ) : (
        <StatusPill
          icon={CloudAlert}
          label={t('map.status.failed')}
          action={{ label: t('common.retry'), onPress: shadowLayer.retry }}
        />
      );
    default:
      return null;
  }
}

/** Says what the map is missing, and why. */
export function MapStatus({ baseMapStatus }: { baseMapStatus: BaseMapStatus }) {
  const { t } = useTranslation();
  return (
    <>
      {baseMapStatus !== 'ready' && (
        <StatusPill icon={MapIcon} label={t('map.status.noBaseMap')} />
      )}
      <ShadowStatus />
    </>
  );
}
