import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Settings } from '../../lib/settings/settings';
import type { Database } from '../../services/Database';
import type { KeyValueStore } from '../../services/device';
import { generateUuid } from '../../storage/generateUuid';
import { readSettings, writeSettings } from '../../storage/settingsRepository';

interface Dependencies {
  database: Database;
  keyValueStore: KeyValueStore;
}

export async function createSettingsController({
  database,
  keyValueStore,
}: Dependencies) {
  const initialSettings = await readSettings(keyValueStore);
  const store = createStore<Settings>(() => initialSettings);
  const enqueueWrite = pLimit(1);

  /** Stores `changes`, then publishes them. A failed write rejects and changes nothing. */
  function update(changes: Partial<Settings>): Promise<void> {
    return enqueueWrite(async () => {
      await writeSettings(keyValueStore, { ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  if (initialSettings.installId === null) {
    await update({ installId: await generateUuid(database) });
  }

  return { store, update };
}

export type SettingsController = Awaited<
  ReturnType<typeof createSettingsController>
>;
