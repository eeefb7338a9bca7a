import type { Notifier } from '../../src/services/Notifier';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeNotifier(_environment: FakeEnvironment): Notifier {
  return {
    hasPermission: async () => false,
    requestPermission: async () => false,
    scheduleReminder: async () => {},
    cancelReminder: async () => {},
  };
}
