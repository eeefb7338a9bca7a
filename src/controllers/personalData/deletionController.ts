import { settingsSchema } from '../../lib/settings/settings';
import type { Database } from '../../services/Database';
import type { KeyValueStore } from '../../services/device';
import { deleteAllRows, vacuumDatabase } from '../../storage/deleteAllRows';
import { writeEntitlement } from '../../storage/entitlementRepository';
import { generateUuid } from '../../storage/generateUuid';
import type { GoalController } from '../core/goalController';
import type { ProgressController } from '../core/progressController';
import type { SettingsController } from '../core/settingsController';
import type { EntitlementController } from '../premium/entitlementController';
import type { ReminderController } from './reminderController';

/** A controller that holds the walker's data in memory, or has work that stores it. */
export interface Resettable {
  reset(): unknown;
}

interface Dependencies {
  database: Database;
  entitlement: EntitlementController;
  goalSwitch: GoalController;
  keyValueStore: KeyValueStore;
  progress: ProgressController;
  reminder: ReminderController;
  /** Reset after the deletion, so that a failed one leaves their rows on screen. */
  rowCaches: readonly Resettable[];
  settings: SettingsController;
  /** Reset in this order before the deletion, so that none stores anything after it. */
  workers: readonly Resettable[];
}

async function resetControllers(
  controllers: readonly Resettable[],
): Promise<void> {
  for (const controller of controllers) {
    await controller.reset();
  }
}

export function createDeletionController({
  database,
  entitlement,
  goalSwitch,
  keyValueStore,
  progress,
  reminder,
  rowCaches,
  settings,
  workers,
}: Dependencies) {
  async function resetKeyValueStore(): Promise<void> {
    const defaultSettings = settingsSchema.parse({
      hasCompletedFirstLaunch: true,
      installId: await generateUuid(database),
    });
    await keyValueStore.clear();
    await settings.update(defaultSettings);
    goalSwitch.setGoal(defaultSettings.defaultGoal);
    // The subscription belongs to the store account, and must also hold offline.
    await writeEntitlement(
      keyValueStore,
      entitlement.store.getState().entitlement,
    );
  }

  /** Every step is idempotent, so a second call completes a deletion that failed. */
  async function deleteAllData(): Promise<void> {
    await resetControllers(workers);
    await deleteAllRows(database);
    await resetControllers(rowCaches);
    await progress.reload();
    await reminder.setEnabled(false);
    await resetKeyValueStore();
    await vacuumDatabase(database);
  }

  return { deleteAllData };
}
