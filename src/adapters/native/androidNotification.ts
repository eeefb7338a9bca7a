import type { NotificationAndroid } from '@notifee/react-native';
import { DEFAULT_THEME_ID } from '../../lib/settings/settings';
import { PALETTES } from '../../styles/palettes';

/** The Android options that every notification of the app shares. */
export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: PALETTES[DEFAULT_THEME_ID].light.primary,
  // Without this action, a tap does not open the app.
  pressAction: { id: 'default' },
};
