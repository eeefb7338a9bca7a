import notifee, {
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import type { Notifier } from '../../services/Notifier';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotification';

/** A trigger replaces the earlier one with the same notification id. */
const REMINDER_ID = 'reminder';
const REMINDER_CHANNEL_ID = 'reminders';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNotifier(): Notifier {
  // Notifee warns about each background event that has no handler. None needs work.
  notifee.onBackgroundEvent(async () => {});

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    async scheduleReminder({ channelName, title, body, deliverAtMs }) {
      await notifee.createChannel({
        id: REMINDER_CHANNEL_ID,
        name: channelName,
      });
      await notifee.createTriggerNotification(
        {
          id: REMINDER_ID,
          title,
          body,
          android: {
            ...ANDROID_NOTIFICATION_DEFAULTS,
            channelId: REMINDER_CHANNEL_ID,
          },
        },
        // No `alarmManager`: an exact alarm needs a permission that the manifest removes.
        { type: TriggerType.TIMESTAMP, timestamp: deliverAtMs },
      );
    },
    cancelReminder: () => notifee.cancelNotification(REMINDER_ID),
  };
}
