import { createStore } from 'zustand/vanilla';
import type { Notifier, Reminder } from '../../src/services/Notifier';
import type { FakeEnvironment } from './createFakeServices';

/** 'undetermined' becomes 'granted' at the prompt; 'denied' stays. */
export const NOTIFICATION_PERMISSIONS = [
  'undetermined',
  'granted',
  'denied',
] as const;

export type NotificationPermission = (typeof NOTIFICATION_PERMISSIONS)[number];

interface NotifierState {
  permission: NotificationPermission;
  reminder: Reminder | null;
}

export function createFakeNotifier({ clock }: Pick<FakeEnvironment, 'clock'>) {
  const store = createStore<NotifierState>(() => ({
    permission: 'undetermined',
    reminder: null,
  }));
  const notifier: Notifier = {
    hasPermission: async () => store.getState().permission === 'granted',
    requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: 'granted' });
      }
      return notifier.hasPermission();
    },
    async scheduleReminder(reminder) {
      if (reminder.deliverAtMs <= clock.getNowMs()) {
        throw new Error(`deliverAtMs ${reminder.deliverAtMs} is in the past`);
      }
      store.setState({ reminder });
    },
    cancelReminder: async () => store.setState({ reminder: null }),
  };
  return {
    ...notifier,
    store,
    setPermission: (permission: NotificationPermission) =>
      store.setState({ permission }),
  };
}
