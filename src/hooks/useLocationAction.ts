import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useControllers } from './useControllers';

/** Returns the way to more location access: the system's prompt while it can still appear, else its settings. */
export function useLocationAction() {
  const { t } = useTranslation();
  const { location } = useControllers();
  const access = useStore(location.store, state => state.access);
  return access === 'undetermined'
    ? { label: t('map.allowLocation'), onPress: location.requestAccess }
    : { label: t('common.openSettings'), onPress: location.openSystemSettings };
}
