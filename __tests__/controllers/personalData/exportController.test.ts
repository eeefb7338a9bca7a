import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { storeCompletedWalk } from '../../../dev/scenarios/storeCompletedWalk';
import { storeStraightTrack } from '../../../dev/scenarios/storeStraightTrack';
import { insertPlant } from '../../../src/storage/plantRepository';
import { creditRays } from '../../../src/storage/walletRepository';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import { waitForPendingWork } from '../../support/waitForPendingWork';

function parseSharedFile({ fileSharer }: FakeServices) {
  return JSON.parse(fileSharer.store.getState().sharedFile!.chunks.join(''));
}

async function exportDocument(services: FakeServices) {
  const { dataExport } = await startControllers(services);
  await dataExport.exportData();
  return parseSharedFile(services);
}

async function storeTrackedWalk(
  services: FakeServices,
  startedAt: number,
  pointCount: number,
) {
  const walk = await storeCompletedWalk(services, { startedAt });
  await storeStraightTrack(services, walk, pointCount);
  return walk;
}

test('an empty app exports a valid document', async () => {
  expect(await exportDocument(await createTestServices())).toEqual({
    formatVersion: 1,
    appVersion: expect.any(String),
    exportedAt: expect.any(Number),
    settings: expect.objectContaining({ units: 'metric' }),
    wallet: { rays: 0, lifetimeRays: 0 },
    plants: [],
    recentDestinations: [],
    walks: [],
  });
});

test('holds the wallet and the plants', async () => {
  const services = await createTestServices();
  const plant = {
    id: 'plant',
    speciesId: 'daisy',
    plotIndex: 3,
    plantedAt: services.clock.getNowMs(),
    stage: 'seed',
    driftSeed: 1,
  } as const;
  await insertPlant(services.database, plant);
  await creditRays(services.database, 17);

  expect(await exportDocument(services)).toMatchObject({
    wallet: { rays: 17 },
    plants: [plant],
  });
});

test('holds each walk with its whole track, oldest first', async () => {
  const services = await createTestServices();
  const laterWalk = await storeTrackedWalk(services, 2_000_000, 1500);
  const earlierWalk = await storeTrackedWalk(services, 1_000_000, 2);

  const { walks } = await exportDocument(services);

  expect(walks).toMatchObject([
    { ...earlierWalk, track: { length: 2 } },
    { ...laterWalk, track: { length: 1500 } },
  ]);
});

test('keeps quotes, line breaks and emoji in a destination', async () => {
  const services = await createTestServices();
  const destLabel = 'Café "Sól" ]}\n🌞';
  await storeCompletedWalk(services, { startedAt: 0, destLabel });

  expect((await exportDocument(services)).walks[0].destLabel).toBe(destLabel);
});

test('writes each track before it reads the next', async () => {
  const services = await createTestServices();
  await storeTrackedWalk(services, 1_000_000, 2);
  await storeTrackedWalk(services, 2_000_000, 2);
  const { dataExport } = await startControllers(services);
  const { execute } = services.database;
  const chunkCountsAtRead: number[] = [];
  jest
    .spyOn(services.database, 'execute')
    .mockImplementation((sql, parameters) => {
      if (sql.includes('FROM trackPoints')) {
        chunkCountsAtRead.push(
          services.fileSharer.store.getState().files[0].chunks.length,
        );
      }
      return execute(sql, parameters);
    });

  await dataExport.exportData();

  expect(chunkCountsAtRead).toEqual([1, 2]);
});

test('replaces the file of the previous export', async () => {
  const services = await createTestServices();
  const { dataExport } = await startControllers(services);

  await dataExport.exportData();
  await dataExport.exportData();

  expect(services.fileSharer.store.getState().files).toHaveLength(1);
});

test('the next launch deletes the exported file', async () => {
  const services = await createTestServices();
  const { dataExport, dispose } = await startControllers(services);
  await dataExport.exportData();

  dispose();
  await startControllers(services);
  await waitForPendingWork();

  expect(services.fileSharer.store.getState().files).toEqual([]);
});

test('a full disk rejects and leaves no partial file', async () => {
  const services = await createTestServices();
  services.fileSharer.setDiskFull(true);

  await expect(exportDocument(services)).rejects.toThrow('full disk');
  await waitForPendingWork();

  expect(services.fileSharer.store.getState().files).toEqual([]);
});
