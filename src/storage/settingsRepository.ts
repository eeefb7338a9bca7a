import { settingsSchema, type Settings } from '../lib/settings/settings';
import type { KeyValueStore } from '../services/device';
import { readJsonRecord } from './jsonRecord';

const SETTINGS_KEY = 'settings';

export async function readSettings(
  keyValueStore: KeyValueStore,
): Promise<Settings> {
  const stored = await readJsonRecord(
    keyValueStore,
    SETTINGS_KEY,
    settingsSchema,
  );
  return stored ?? settingsSchema.parse({});
}

export function writeSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
