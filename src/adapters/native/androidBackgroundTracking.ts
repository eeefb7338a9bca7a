import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import type { AppLifecycle } from '../../services/device';
import type {
  BackgroundTracking,
  Permissions,
  TrackingNotification,
} from '../../services/location';
import type { Notifier } from '../../services/Notifier';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotification';

const NOTIFICATION_ID = 'walk';
const CHANNEL_ID = 'walk-tracking';

interface Dependencies {
  appLifecycle: AppLifecycle;
  notifier: Notifier;
  permissions: Permissions;
}

async function displayServiceNotification({
  title,
  body,
}: TrackingNotification): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
    },
  });
}

/** Runs a location foreground service. Call once, while the entry point loads. */
export function createAndroidBackgroundTracking({
  appLifecycle,
  notifier,
  permissions,
}: Dependencies): BackgroundTracking {
  // An update that overtook `stop` would start the service again.
  const enqueue = pLimit(1);
  let isStarted = false;
  let finishServiceTask = () => {};

  // The task keeps JavaScript timers running. It can begin after `stop` was called.
  notifee.registerForegroundService(async () => {
    if (isStarted) {
      await new Promise<void>(resolve => {
        finishServiceTask = resolve;
      });
    }
  });

  async function startService(
    notification: TrackingNotification,
  ): Promise<boolean> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: notification.channelName,
      importance: AndroidImportance.LOW,
      vibration: false,
    });
    // Android 13 and later hide the notification without this. The service runs either way.
    if (appLifecycle.isForeground() && !(await notifier.hasPermission())) {
      await notifier.requestPermission();
    }
    const access = await permissions.checkLocationAccess();
    // Starting without access or from the background is a native crash, not a rejection.
    if (
      access === 'denied' ||
      access === 'undetermined' ||
      !appLifecycle.isForeground()
    ) {
      return false;
    }
    isStarted = true;
    try {
      await displayServiceNotification(notification);
    } catch {
      isStarted = false;
    }
    return isStarted;
  }

  return {
    start: notification =>
      enqueue(async () => isStarted || startService(notification)),
    update: notification =>
      enqueue(async () => {
        if (isStarted) {
          await displayServiceNotification(notification);
        }
      }),
    stop: () =>
      enqueue(async () => {
        if (isStarted) {
          isStarted = false;
          finishServiceTask();
          await notifee.stopForegroundService();
        }
      }),
  };
}
