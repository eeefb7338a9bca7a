import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { Notifier } from '../../services/Notifier';
import { systemClock } from '../systemClock';
import { createAndroidBackgroundTracking } from './androidBackgroundTracking';
import { createAndroidPermissions } from './androidPermissions';
import { appLifecycle } from './appLifecycle';
import { createConnectivity } from './connectivity';
import { fileSharer } from './fileSharer';
import { createIosBackgroundTracking } from './iosBackgroundTracking';
import { iosPermissions } from './iosPermissions';
import { keyValueStore } from './keyValueStore';
import { locationProvider } from './locationProvider';
import { createNotifier } from './notifier';
import { createDatabaseOpener } from './sqliteDatabase';

function createPlatformServices(notifier: Notifier) {
  if (Platform.OS === 'ios') {
    return {
      backgroundTracking: createIosBackgroundTracking(appLifecycle),
      permissions: iosPermissions,
    };
  }
  const permissions = createAndroidPermissions(keyValueStore);
  return {
    backgroundTracking: createAndroidBackgroundTracking({
      appLifecycle,
      notifier,
      permissions,
    }),
    permissions,
  };
}

/** Returns the services that the phone itself provides. */
export function createDeviceServices() {
  const notifier = createNotifier();
  return {
    ...createPlatformServices(notifier),
    appInfo: { version: getVersion() },
    appLifecycle,
    clock: systemClock,
    connectivity: createConnectivity(appLifecycle),
    fileSharer,
    keyValueStore,
    locationProvider,
    notifier,
    openDatabase: createDatabaseOpener(),
  };
}
