import type { LocationAccess } from '../../src/services/location';
import type { FakeServices } from '../fakes/createFakeServices';
import type { StoreAccount } from '../fakes/fakeBilling';
import type { NotificationPermission } from '../fakes/fakeNotifier';
import type { SqlJsDatabase } from '../fakes/sqlJsDatabase';

const STATE_KEY = 'previewSession';
const DATABASE_CACHE_NAME = 'preview';
const DATABASE_PATH = '/preview.sqlite';
const SAVE_INTERVAL_MS = 1000;

interface SavedState {
  cityName: string;
  nowMs: number;
  access: LocationAccess;
  notificationPermission: NotificationPermission;
  storeAccount: StoreAccount;
  entries: [string, string][];
}

interface SavedSession extends SavedState {
  databaseBytes: Uint8Array;
}

/** Returns the session saved for `cityName` by an earlier page load, or null. */
export async function readSavedSession(
  cityName: string,
): Promise<SavedSession | null> {
  const state: SavedState | null = JSON.parse(
    localStorage.getItem(STATE_KEY) ?? 'null',
  );
  const response = await caches.match(DATABASE_PATH);
  if (state?.cityName !== cityName || !response) {
    return null;
  }
  return {
    ...state,
    databaseBytes: new Uint8Array(await response.arrayBuffer()),
  };
}

export function restoreSession(
  services: FakeServices,
  session: SavedSession,
): void {
  services.clock.setNowMs(session.nowMs);
  services.permissions.setAccess(session.access);
  services.notifier.setPermission(session.notificationPermission);
  services.billing.store.setState({ account: session.storeAccount });
  for (const [key, value] of session.entries) {
    services.keyValueStore.entries.set(key, value);
  }
}

/** Saves the fakes' state every SAVE_INTERVAL_MS, and the database when rows changed. */
export function startSavingSession(
  services: FakeServices & { database: SqlJsDatabase },
): void {
  function saveState(): void {
    const state: SavedState = {
      cityName: services.city.name,
      nowMs: services.clock.getNowMs(),
      access: services.permissions.store.getState().access,
      notificationPermission: services.notifier.store.getState().permission,
      storeAccount: services.billing.store.getState().account,
      entries: [...services.keyValueStore.entries],
    };
    localStorage.setItem(STATE_KEY, JSON.stringify(state));
  }

  let hasSavedDatabase = false;
  async function saveDatabase(): Promise<void> {
    // Exporting reopens the connection, so total_changes() restarts at 0.
    const [{ changeCount }] = await services.database.execute<{
      changeCount: number;
    }>('SELECT total_changes() AS changeCount');
    if (changeCount > 0 || !hasSavedDatabase) {
      const bytes = await services.database.exportBytes();
      const cache = await caches.open(DATABASE_CACHE_NAME);
      await cache.put(
        DATABASE_PATH,
        new Response(bytes as Uint8Array<ArrayBuffer>),
      );
      hasSavedDatabase = true;
    }
  }

  window.addEventListener('pagehide', saveState);
  setInterval(() => {
    saveState();
    // While the database simulates a failure, the save waits for a later interval.
    saveDatabase().catch(() => {});
  }, SAVE_INTERVAL_MS);
}
