import { storeCompletedWalk } from '../../../dev/scenarios/storeCompletedWalk';
import { DAY_MS } from '../../../src/lib/time/durations';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import { arrangeWalk, listStoredWalks } from '../../support/walks';
import { waitForPendingWork } from '../../support/waitForPendingWork';

/** Launches the app with one walk that has no weather and started `ageDays` ago. */
async function launchWithBlankWalk(ageDays: number) {
  const services = await createTestServices();
  const fetchPast = jest.spyOn(services.weather, 'fetchPast');
  const { startedAt } = await storeCompletedWalk(services, {
    startedAt: services.clock.getNowMs() - ageDays * DAY_MS,
    destLat: 52.123456,
    destLon: 4.987654,
    weatherTempC: null,
    weatherCondition: null,
    cloudCoverPct: null,
  });
  await startControllers(services);
  await waitForPendingWork();
  return { fetchPast, startedAt };
}

test('stores the weather when a walk starts', async () => {
  const { services } = await arrangeWalk();

  expect(await listStoredWalks(services)).toMatchObject([
    { weatherTempC: 17, weatherCondition: 'partlyCloudy', cloudCoverPct: 35 },
  ]);
});

test('fills in the weather once the connection returns', async () => {
  const { services, controllers, walkFor } = await arrangeWalk({
    scenarios: ['offline'],
  });
  await walkFor(180);
  await controllers.walkTracker.endWalk();
  const [offlineWalk] = await listStoredWalks(services);

  services.network.setOnline(true);
  await waitForPendingWork();

  expect(offlineWalk.weatherTempC).toBeNull();
  expect(await listStoredWalks(services)).toMatchObject([{ weatherTempC: 17 }]);
});

test('requests the start time of an older walk at a rounded position', async () => {
  const { fetchPast, startedAt } = await launchWithBlankWalk(3);

  expect(fetchPast).toHaveBeenCalledWith(
    [52.12, 4.99],
    startedAt,
    expect.anything(),
  );
});

test('gives up beyond the provider’s history', async () => {
  const { fetchPast } = await launchWithBlankWalk(94);

  expect(fetchPast).not.toHaveBeenCalled();
});
