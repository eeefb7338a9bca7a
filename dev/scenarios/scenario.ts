import {
  readSettings,
  writeSettings,
} from '../../src/storage/settingsRepository';
import type { Settings } from '../../src/lib/settings/settings';
import { migrateDatabase } from '../../src/storage/migrations/migrateDatabase';
import type { FakeServices } from '../fakes/createFakeServices';

/** Sets up the fakes and the stored data before the app starts. */
export type Scenario = (services: FakeServices) => unknown;

export async function storeSettings(
  { keyValueStore }: FakeServices,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = await readSettings(keyValueStore);
  await writeSettings(keyValueStore, { ...settings, ...changes });
}

/** The base of every scenario: first launch completed, location granted, no data. */
export async function arrangeReturningWalker(
  services: FakeServices,
): Promise<void> {
  await migrateDatabase(services.database);
  await storeSettings(services, { hasCompletedFirstLaunch: true });
  services.permissions.setAccess('precise');
}
