import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { getEarningBlocker } from '../../../src/controllers/walk/walkTrackerState';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time/durations';
import { readWallet } from '../../../src/storage/walletRepository';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import {
  arrangeWalk,
  createCornerRoute,
  createWalkRequest,
  listStoredWalks,
  startWalk,
} from '../../support/walks';
import { waitForPendingWork } from '../../support/waitForPendingWork';

const WRITE_STATEMENTS = /^\s*(INSERT|UPDATE)/;

async function countTrackPoints({ database }: FakeServices): Promise<number> {
  return (await database.execute('SELECT id FROM trackPoints')).length;
}

async function readRays({ database }: FakeServices): Promise<number> {
  return (await readWallet(database)).rays;
}

describe('ending', () => {
  test('credits 17 rays for 12 minutes in sun', async () => {
    const { controllers, walkFor } = await arrangeWalk();
    await walkFor(720);

    await controllers.walkTracker.endWalk();

    expect(controllers.progress.store.getState().wallet.rays).toBe(17);
  });

  test('credits once when called twice', async () => {
    const { services, controllers, walkFor } = await arrangeWalk();
    const { endWalk } = controllers.walkTracker;
    await walkFor(720);

    await Promise.all([endWalk(), endWalk()]);
    await endWalk();

    expect(await readRays(services)).toBe(17);
  });

  test('discards a walk under 2 minutes with its track', async () => {
    const { services, controllers, walkFor } = await arrangeWalk();
    await walkFor(119);

    await controllers.walkTracker.endWalk();

    expect(await listStoredWalks(services)).toMatchObject([
      { status: 'discarded', raysEarned: 0 },
    ]);
    expect(await countTrackPoints(services)).toBe(0);
  });

  test('returns the location watch to map mode', async () => {
    const { services, controllers } = await arrangeWalk();

    await controllers.walkTracker.endWalk();

    expect(services.locationProvider.getWatchMode()).toBe('map');
  });

  test('keeps the minutes when the clock was set back', async () => {
    const { services, controllers, walkFor } = await arrangeWalk();
    await walkFor(300);

    services.clock.advanceBy(-HOUR_MS);
    await controllers.walkTracker.endWalk();

    expect(await readRays(services)).toBe(5);
  });
});

test('a second start leaves one walk', async () => {
  const services = await createTestServices();
  const { walkTracker } = await startControllers(services);
  const request = createWalkRequest(createCornerRoute(services.city.center));

  await Promise.all([request, request].map(walkTracker.startWalk));

  expect(await listStoredWalks(services)).toHaveLength(1);
});

test('keeps earning offline', async () => {
  const { services, getWalk, walkFor } = await arrangeWalk();

  services.network.setOnline(false);
  await walkFor(720);

  expect(getWalk()?.totals.sunSeconds).toBe(720);
});

test('reset stops the walk without credit', async () => {
  const { services, controllers, getWalk, walkFor } = await arrangeWalk();
  await walkFor(720);

  await controllers.walkTracker.reset();

  expect(getWalk()).toBeNull();
  expect(await readRays(services)).toBe(0);
});

describe('the daily limit', () => {
  test('caps the day at 200 rays', async () => {
    const { services, controllers, walkFor } = await arrangeWalk({
      scenarios: ['near-daily-limit'],
    });
    await walkFor(720);

    await controllers.walkTracker.endWalk();

    expect(await readRays(services)).toBe(200);
  });

  test('starts afresh on the next day', async () => {
    const services = await createTestServices({
      scenarios: ['near-daily-limit'],
    });
    services.clock.advanceBy(DAY_MS);
    const controllers = await startControllers(services);
    await startWalk(services, controllers);
    await services.locationProvider.walkFor(720);

    await controllers.walkTracker.endWalk();

    expect(await readRays(services)).toBe(197 + 17);
  });

  test('counts a walk across midnight toward its start date', async () => {
    const services = await createTestServices();
    services.clock.setNowMs(new Date(2026, 5, 21, 23, 55).getTime());
    await services.database.execute(
      `INSERT INTO walks VALUES ('earlier', 0, 0, '2026-06-21', 'sun', 0, 0,
       '', '', 0, 0, 0, 190, 0, NULL, NULL, 'completed')`,
    );
    const controllers = await startControllers(services);
    const midnightSunRoute = createCornerRoute([78, 15]);
    await startWalk(services, controllers, { route: midnightSunRoute });
    await services.locationProvider.walkFor(720);

    await controllers.walkTracker.endWalk();

    expect((await listStoredWalks(services))[1]).toMatchObject({
      localDate: '2026-06-21',
      sunSeconds: 720,
      raysEarned: 10,
    });
  });
});

describe('after a kill', () => {
  /** Walks 5 minutes, kills the app, and reopens it 30 s later. */
  async function restartAfterFiveMinutes() {
    const { services, controllers, walkFor } = await arrangeWalk();
    await walkFor(300);
    controllers.dispose();
    services.clock.advanceBy(30_000);
    return { services, ...(await startControllers(services)) };
  }

  test('the walk waits with its stored totals', async () => {
    const { walkTracker } = await restartAfterFiveMinutes();

    expect(walkTracker.store.getState().walk).toMatchObject({
      phase: 'interrupted',
      totals: { sunSeconds: 300 },
    });
  });

  test('finishing ends the walk at its last fix', async () => {
    const { services, walkTracker } = await restartAfterFiveMinutes();

    await walkTracker.endWalk();

    const [walk] = await listStoredWalks(services);
    expect(walk).toMatchObject({
      endedAt: walk.startedAt + 5 * MINUTE_MS,
      raysEarned: 5,
    });
  });

  test('resuming earns nothing for the time in between', async () => {
    const { services, walkTracker, tileLoader } =
      await restartAfterFiveMinutes();

    await tileLoader.pinPath(createCornerRoute(services.city.center).geometry);
    walkTracker.resumeWalk();
    await waitForPendingWork();
    await services.locationProvider.walkFor(120);
    await walkTracker.endWalk();

    expect(await listStoredWalks(services)).toMatchObject([
      { sunSeconds: 420, raysEarned: 7 + 5 },
    ]);
  });
});

describe('a forgotten walk', () => {
  async function standStillFor(durationS: number) {
    const arrangement = await arrangeWalk();
    arrangement.services.locationProvider.configure({
      speedMps: 0,
      gpsQuality: 'noisy',
    });
    await arrangement.walkFor(durationS);
    return arrangement;
  }

  test('continues for 19 minutes', async () => {
    const { getWalk } = await standStillFor(19 * 60);

    expect(getWalk()?.phase).toBe('tracking');
  });

  test('finishes after 20 minutes, even across a clock jump of days', async () => {
    const { services } = await standStillFor(4 * 24 * 3600);

    expect(await listStoredWalks(services)).toMatchObject([
      { status: 'completed', sunSeconds: 20 * 60 },
    ]);
  });

  test('finishes when no fix arrives', async () => {
    const { services, walkFor } = await arrangeWalk();
    await walkFor(300);

    services.locationProvider.configure({ hasSignal: false });
    await walkFor(20 * 60);

    expect(await readRays(services)).toBe(5);
  });

  test('keeps its summary for the next launch', async () => {
    const { services, controllers } = await standStillFor(21 * 60);

    controllers.dispose();
    const { walkTracker } = await startControllers(services);

    expect(walkTracker.store.getState().unreadSummary).toMatchObject({
      isAutomatic: true,
    });
  });
});

describe('a failed write', () => {
  test('is reported while tracking continues', async () => {
    const { services, getWalk, walkFor } = await arrangeWalk();

    services.database.setFailurePattern(WRITE_STATEMENTS);
    await walkFor(10);

    expect(getWalk()).toMatchObject({
      hasUnsavedFixes: true,
      totals: { sunSeconds: 10 },
    });
  });

  test('stores every fix on retry', async () => {
    const { services, controllers, walkFor } = await arrangeWalk();
    services.database.setFailurePattern(WRITE_STATEMENTS);
    await walkFor(10);

    services.database.setFailurePattern(null);
    await controllers.walkTracker.retrySave();

    expect(await countTrackPoints(services)).toBe(11);
  });

  test('of the wallet leaves the walk active', async () => {
    const { services, controllers, getWalk, walkFor } = await arrangeWalk();
    await walkFor(720);

    services.database.setFailurePattern(/INTO wallet/);
    await controllers.walkTracker.endWalk();

    expect(getWalk()?.phase).toBe('endFailed');
    expect(await listStoredWalks(services)).toMatchObject([
      { status: 'active', raysEarned: 0 },
    ]);
  });

  test('of the ending is retried with the original end time', async () => {
    const { services, controllers, walkFor } = await arrangeWalk();
    await walkFor(720);
    services.database.setFailurePattern(/INTO wallet/);
    await controllers.walkTracker.endWalk();
    await walkFor(70);

    services.database.setFailurePattern(null);
    await controllers.walkTracker.endWalk();

    expect(await readRays(services)).toBe(17);
  });
});

test.each([
  ['weakGps', { gpsQuality: 'weak' }],
  ['tooFast', { speedMps: 6 }],
  ['waitingForGps', { hasSignal: false }],
  [null, { gpsQuality: 'noisy' }],
] as const)('the earning blocker is %s with %j', async (expected, changes) => {
  const { services, getWalk, walkFor } = await arrangeWalk();

  services.locationProvider.configure(changes);
  await walkFor(80);

  expect(
    getEarningBlocker(getWalk()!, 'precise', services.clock.getNowMs()),
  ).toBe(expected);
});
