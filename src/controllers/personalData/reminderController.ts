import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { i18n } from '../../i18n/i18n';
import { getAppliedPetType } from '../../lib/entitlement/premiumChoices';
import { getReminderTimeMs } from '../../lib/reminder/reminderTime';
import type { AppLifecycle, Clock, KeyValueStore } from '../../services/device';
import type { Notifier } from '../../services/Notifier';
import {
  readReminderEnabledAt,
  writeReminderEnabledAt,
} from '../../storage/reminderRepository';
import type { ProgressController } from '../core/progressController';
import type { SettingsController } from '../core/settingsController';
import type { Lifetime } from '../lifetime';
import type { EntitlementController } from '../premium/entitlementController';

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  entitlement: EntitlementController;
  keyValueStore: KeyValueStore;
  lifetime: Lifetime;
  notifier: Notifier;
  progress: ProgressController;
  settings: SettingsController;
}

/** Keeps the system's one scheduled quiet-pet reminder synchronised with the walks. */
export function createReminderController({
  appLifecycle,
  clock,
  entitlement,
  keyValueStore,
  lifetime,
  notifier,
  progress,
  settings,
}: Dependencies) {
  /** `isRefused`: the walker wants the reminder and the system does not allow it. */
  const store = createStore(() => ({ isRefused: false }));
  const enqueue = pLimit(1);

  async function scheduleReminder(): Promise<void> {
    const deliverAtMs = getReminderTimeMs({
      enabledAt: await readReminderEnabledAt(keyValueStore),
      lastWalkAt: progress.store.getState().lastWalkAt,
      nowMs: clock.getNowMs(),
    });
    if (deliverAtMs === null) {
      return;
    }
    const petType = getAppliedPetType(
      settings.store.getState().petType,
      entitlement.store.getState().isPremium,
    );
    await notifier.scheduleReminder({
      channelName: i18n.t('settings.reminder.channelName'),
      title: i18n.t('settings.reminder.notificationTitle', {
        pet: i18n.t(`common.pet.${petType}`),
      }),
      body: i18n.t('settings.reminder.notificationBody'),
      deliverAtMs,
    });
  }

  async function synchronizeReminder(): Promise<void> {
    const hasPermission = await notifier.hasPermission();
    const { notifyQuiet } = settings.store.getState();
    store.setState(({ isRefused }) => ({
      isRefused: !hasPermission && (notifyQuiet || isRefused),
    }));
    await (notifyQuiet ? scheduleReminder() : notifier.cancelReminder());
  }

  /** Ignores a failure, because the next change or launch tries again. */
  function synchronizeInBackground(): void {
    enqueue(synchronizeReminder).catch(() => {});
  }

  /** Asks for permission when switching on, and stays off if it is refused. */
  async function setEnabled(isEnabled: boolean): Promise<void> {
    const isRefused = isEnabled && !(await notifier.requestPermission());
    store.setState({ isRefused });
    if (isRefused) {
      return;
    }
    if (isEnabled) {
      await writeReminderEnabledAt(keyValueStore, clock.getNowMs());
    }
    await settings.update({ notifyQuiet: isEnabled });
    await enqueue(synchronizeReminder);
  }

  for (const source of [settings, progress, entitlement]) {
    source.store.subscribe(synchronizeInBackground);
  }
  // The permission and the time zone can change while the app is in the background.
  lifetime.addCleanup(appLifecycle.subscribe(synchronizeInBackground));
  synchronizeInBackground();

  return { store, setEnabled };
}

export type ReminderController = ReturnType<typeof createReminderController>;
