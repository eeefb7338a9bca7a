import pLimit from 'p-limit';
import { Linking } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type { KeyValueStore } from '../../services/device';
import type { LocationAccess, Permissions } from '../../services/location';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
/** Android 12 and later ignore a request for fine location alone. */
const LOCATION_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

/** Android's check cannot tell "not asked" from "refused", so the last answer is stored. */
const WAS_REFUSED_KEY = 'locationPermissionRefused';

async function checkGrantedAccess(): Promise<LocationAccess | null> {
  const statuses = await checkMultiple(LOCATION_PERMISSIONS);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'precise';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted' ? 'approximate' : null;
}

export function createAndroidPermissions(
  keyValueStore: KeyValueStore,
): Permissions {
  // Closing the prompt resumes the activity. The check that follows has to see the answer.
  const enqueue = pLimit(1);

  async function checkAccess(): Promise<LocationAccess> {
    const grantedAccess = await checkGrantedAccess();
    if (grantedAccess !== null) {
      return (await isLocationEnabled()) ? grantedAccess : 'denied';
    }
    const wasRefused = await keyValueStore.getItem(WAS_REFUSED_KEY);
    return wasRefused === 'true' ? 'denied' : 'undetermined';
  }

  async function requestAccess(): Promise<LocationAccess> {
    await requestMultiple(LOCATION_PERMISSIONS);
    const wasRefused = (await checkGrantedAccess()) === null;
    await keyValueStore.setItem(WAS_REFUSED_KEY, String(wasRefused));
    return checkAccess();
  }

  return {
    checkLocationAccess: () => enqueue(checkAccess),
    requestLocationAccess: () => enqueue(requestAccess),
    async openSystemSettings() {
      const isGranted = (await checkGrantedAccess()) !== null;
      // The device's location switch is not on the app's settings page.
      if (isGranted && !(await isLocationEnabled())) {
        await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      } else {
        await openSettings();
      }
    },
  };
}
