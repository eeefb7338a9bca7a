import LocateOff from 'lucide-react-native/icons/locate-off';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import type { LocationAccess } from '../../services/location';
import { Notice } from '../common/Notice';

/** Returns the way to more location access: the system's prompt while it can still appear, else its settings. */
export function useLocationAction() {
  const { t } = useTranslation();
  const { location } = useControllers();
  const access = useStore(location.store, state => state.access);
  return access === 'undetermined'
    ? { label: t('map.allowLocation'), onPress: location.requestAccess }
    : { label: t('common.openSettings'), onPress: location.openSystemSettings };
}

export function LocationNotice({ access }: { access: LocationAccess }) {
  const { t } = useTranslation();
  const action = useLocationAction();
  const [dismissedAccess, setDismissedAccess] = useState<LocationAccess>();
  if (access === 'precise' || access === dismissedAccess) {
    return null;
  }
  const isApproximate = access === 'approximate';
  const messageKey = isApproximate ? 'approximate' : 'locationOff';
  return (
    <Notice
      isFloating
      icon={isApproximate ? CircleDotDashed : LocateOff}
      title={t(`map.${messageKey}.title`)}
      body={t(`map.${messageKey}.body`)}
      action={action}
      onDismiss={() => setDismissedAccess(access)}
    />
  );
}
