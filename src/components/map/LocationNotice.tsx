import LocateOff from 'lucide-react-native/icons/locate-off';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationAction } from '../../hooks/useLocationAction';
import type { LocationAccess } from '../../services/location';
import { Notice } from '../common/Notice';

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
