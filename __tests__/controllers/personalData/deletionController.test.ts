import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../../dev/scenarios/arrangeScenarios';
import { storeCompletedWalk } from '../../../dev/scenarios/storeCompletedWalk';
import { storeStraightTrack } from '../../../dev/scenarios/storeStraightTrack';
import type { Resettable } from '../../../src/controllers/personalData/deletionController';
import { NO_ENTITLEMENT } from '../../../src/lib/entitlement/entitlement';
import { settingsSchema } from '../../../src/lib/settings/settings';
import { saveDestination } from '../../../src/storage/destinationRepository';
import { creditRays } from '../../../src/storage/walletRepository';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import { waitForPendingWork } from '../../support/waitForPendingWork';
import { arrangeWalk } from '../../support/walks';

const PRIVATE_PLACE_NAME = 'Grandma’s house';

/** Starts the app for a walker with a walk, a track, rays, a plant, settings, a reminder and an export. */
async function startUsedApp(...scenarios: ScenarioName[]) {
  const services = await createTestServices({ scenarios });
  const { city, clock, database } = services;
  const walk = await storeCompletedWalk(services, {
    startedAt: clock.getNowMs(),
    destLabel: PRIVATE_PLACE_NAME,
  });
  await storeStraightTrack(services, walk, 10);
  await saveDestination(
    database,
    { name: PRIVATE_PLACE_NAME, position: city.center },
    1,
  );
  await creditRays(database, 100);
  const controllers = await startControllers(services);
  await controllers.island.buyPlant('daisy', 0);
  await controllers.settings.update({
    defaultGoal: 'shade',
    units: 'imperial',
    city: { name: PRIVATE_PLACE_NAME, position: city.center },
  });
  await controllers.reminder.setEnabled(true);
  await controllers.dataExport.exportData();
  return {
    services,
    controllers,
    deleteAllData: controllers.dataDeletion.deleteAllData,
  };
}

async function listTablesWithRows({
  database,
}: FakeServices): Promise<string[]> {
  await waitForPendingWork();
  const tables = await database.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const names: string[] = [];
  for (const { name } of tables) {
    if ((await database.execute(`SELECT 1 FROM ${name}`)).length > 0) {
      names.push(name);
    }
  }
  return names;
}

test('leaves no row in any table', async () => {
  const { services, deleteAllData } = await startUsedApp();

  await deleteAllData();

  expect(await listTablesWithRows(services)).toEqual([]);
});

test('stops an active walk, whose later fixes and tiles are not stored', async () => {
  const { services, controllers, getWalk, walkFor } = await arrangeWalk();
  await walkFor(180);

  await controllers.dataDeletion.deleteAllData();
  await walkFor(60);

  expect(getWalk()).toBeNull();
  expect(await listTablesWithRows(services)).toEqual([]);
});

test('empties a table that a later migration adds', async () => {
  const { services, deleteAllData } = await startUsedApp();
  await services.database.execute(
    'CREATE TABLE notes (walkId TEXT REFERENCES walks (id))',
  );
  await services.database.execute('INSERT INTO notes SELECT id FROM walks');

  await deleteAllData();

  expect(await listTablesWithRows(services)).toEqual([]);
});

test('leaves no deleted text in the database file', async () => {
  const { services, deleteAllData } = await startUsedApp();

  await deleteAllData();

  const bytes = Buffer.from(await services.database.exportBytes());
  expect(bytes.includes(PRIVATE_PLACE_NAME)).toBe(false);
});

test('leaves only default settings and the entitlement in the key-value store', async () => {
  const { services, deleteAllData } = await startUsedApp();

  await deleteAllData();

  const records = [...services.keyValueStore.entries].map(([key, json]) => [
    key,
    JSON.parse(json),
  ]);
  expect(Object.fromEntries(records)).toEqual({
    settings: {
      ...settingsSchema.parse({}),
      hasCompletedFirstLaunch: true,
      installId: expect.any(String),
    },
    entitlement: { ...NO_ENTITLEMENT, lastVerifiedAt: expect.any(Number) },
  });
});

test('makes a new installId', async () => {
  const { controllers, deleteAllData } = await startUsedApp();
  const { installId } = controllers.settings.store.getState();

  await deleteAllData();

  expect(controllers.settings.store.getState().installId).not.toBe(installId);
});

test('deletes the exported file', async () => {
  const { services, deleteAllData } = await startUsedApp();

  await deleteAllData();

  expect(services.fileSharer.store.getState().files).toEqual([]);
});

test('cancels an export that is still running', async () => {
  const { services, controllers, deleteAllData } = await startUsedApp();

  await Promise.all([controllers.dataExport.exportData(), deleteAllData()]);

  expect(services.fileSharer.store.getState()).toMatchObject({
    files: [],
    sharedFile: null,
  });
});

test('cancels the reminder', async () => {
  const { services, deleteAllData } = await startUsedApp();

  await deleteAllData();
  await waitForPendingWork();

  expect(services.notifier.store.getState().reminder).toBeNull();
});

test('empties the wallet and the recent walks in memory', async () => {
  const { controllers, deleteAllData } = await startUsedApp();

  await deleteAllData();

  expect(controllers.progress.store.getState()).toEqual({
    wallet: { rays: 0, lifetimeRays: 0 },
    recentWalks: [],
    lastWalkAt: null,
  });
});

test('resets every controller that has a reset method', async () => {
  const { controllers, deleteAllData } = await startUsedApp();
  const resets = Object.entries(controllers)
    .filter(([, controller]) => 'reset' in controller)
    .map(([name, controller]) => ({
      name,
      spy: jest.spyOn(controller as Resettable, 'reset'),
    }));

  await deleteAllData();

  const skipped = resets.filter(({ spy }) => spy.mock.calls.length === 0);
  expect(skipped.map(({ name }) => name)).toEqual([]);
});

test('a subscriber stays premium, also after an offline restart', async () => {
  const { services, controllers, deleteAllData } = await startUsedApp(
    'premium',
    'offline',
  );

  await deleteAllData();
  controllers.dispose();
  const { entitlement } = await startControllers(services);

  expect(entitlement.store.getState().isPremium).toBe(true);
});

test('a second attempt finishes a deletion that failed', async () => {
  const { services, deleteAllData } = await startUsedApp();
  services.database.setFailurePattern(/DELETE FROM "walks"/);
  await expect(deleteAllData()).rejects.toThrow();

  services.database.setFailurePattern(null);
  await deleteAllData();

  expect(await listTablesWithRows(services)).toEqual([]);
});

test('keeps the plants and the destinations on screen when their rows remain', async () => {
  const { services, controllers, deleteAllData } = await startUsedApp();
  services.database.setFailurePattern(/./);

  await expect(deleteAllData()).rejects.toThrow();

  expect(controllers.island.store.getState().plants).toHaveLength(1);
  expect(controllers.recentDestinations.store.getState().places).toHaveLength(
    1,
  );
});

test('empties the island when only the rebuild of the file fails', async () => {
  const { services, controllers, deleteAllData } = await startUsedApp();
  services.database.setFailurePattern(/VACUUM/);

  await expect(deleteAllData()).rejects.toThrow();

  expect(controllers.island.store.getState().plants).toEqual([]);
});

test('leaves no plant from a purchase that is still pending', async () => {
  const { controllers, deleteAllData } = await startUsedApp();
  const { island } = controllers;

  await Promise.all([island.buyPlant('clover', 2), deleteAllData()]);

  expect(island.store.getState().plants).toEqual([]);
});
