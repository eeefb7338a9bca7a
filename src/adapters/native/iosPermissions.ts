import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationAccess, Permissions } from '../../services/location';

async function resolveAccess(
  status: PermissionStatus,
): Promise<LocationAccess> {
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'precise' : 'approximate';
  }
  // The library's 'denied' means not asked yet. A refusal is 'blocked'.
  return status === 'denied' ? 'undetermined' : 'denied';
}

export const iosPermissions: Permissions = {
  checkLocationAccess: async () =>
    resolveAccess(await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)),
  requestLocationAccess: async () =>
    resolveAccess(await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)),
  openSystemSettings: () => openSettings(),
};
