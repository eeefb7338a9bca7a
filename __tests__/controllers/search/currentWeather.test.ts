import { setImmediate as flushPromises } from 'node:timers/promises';
import { WEATHER_PRESETS } from '../../../dev/fakes/fakeWeather';
import type { ScenarioName } from '../../../dev/scenarios/arrangeScenarios';
import { MINUTE_MS } from '../../../src/lib/time/durations';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';

const { partlyCloudy, rain } = WEATHER_PRESETS;

async function startWeather(...scenarios: ScenarioName[]) {
  const services = await createTestServices({
    city: { name: 'Empty', center: [52.12345, 4.56789], elements: [] },
    scenarios,
  });
  const fetchCurrent = jest.spyOn(services.weather, 'fetchCurrent');
  const { currentWeather, settings } = await startControllers(services);
  await flushPromises();
  return {
    ...services,
    settings,
    fetchCurrent,
    getSnapshot: () => currentWeather.store.getState().snapshot,
    async advanceMinutes(minuteCount: number) {
      services.clock.advanceBy(minuteCount * MINUTE_MS);
      await flushPromises();
    },
  };
}

test('requests the weather at the rounded position', async () => {
  const { fetchCurrent } = await startWeather();

  expect(fetchCurrent.mock.calls.map(([position]) => position)).toEqual([
    [52.12, 4.57],
  ]);
});

test('uses the chosen city without location', async () => {
  const { getSnapshot } = await startWeather('location-denied');

  expect(getSnapshot()).toEqual(partlyCloudy);
});

test('requests nothing without a position', async () => {
  const { fetchCurrent } = await startWeather('first-launch');

  expect(fetchCurrent).not.toHaveBeenCalled();
});

test.each([
  [14, partlyCloudy],
  [15, rain],
])('after %i minutes has the snapshot %o', async (minutes, expected) => {
  const { weather, advanceMinutes, getSnapshot } = await startWeather();
  weather.setPreset('rain');

  await advanceMinutes(minutes);

  expect(getSnapshot()).toEqual(expected);
});

test('refreshes at once for a distant city', async () => {
  const { weather, settings, getSnapshot } = await startWeather(
    'location-denied',
  );
  weather.setPreset('rain');

  await settings.update({ city: { name: 'Bergen', position: [60.39, 5.32] } });
  await flushPromises();

  expect(getSnapshot()).toEqual(rain);
});

test('does not refresh in the background', async () => {
  const { appLifecycle, advanceMinutes, fetchCurrent } = await startWeather();
  appLifecycle.setForeground(false);

  await advanceMinutes(30);

  expect(fetchCurrent).toHaveBeenCalledTimes(1);
});

test('keeps the snapshot when a refresh fails', async () => {
  const { network, advanceMinutes, getSnapshot } = await startWeather();
  network.setFailure('weather', 'refused');

  await advanceMinutes(15);

  expect(getSnapshot()).toEqual(partlyCloudy);
});

test('retries two minutes after a failure', async () => {
  const { network, advanceMinutes, fetchCurrent } = await startWeather();
  network.setFailure('weather', 'refused');
  await advanceMinutes(15);
  fetchCurrent.mockClear();

  await advanceMinutes(1);
  await advanceMinutes(1);

  expect(fetchCurrent).toHaveBeenCalledTimes(1);
});

test('drops a snapshot that is an hour old', async () => {
  const { network, advanceMinutes, getSnapshot } = await startWeather();
  network.setOnline(false);

  await advanceMinutes(60);

  expect(getSnapshot()).toBeNull();
});

test('fetches when the connection returns', async () => {
  const { network, getSnapshot } = await startWeather('offline');

  network.setOnline(true);
  await flushPromises();

  expect(getSnapshot()).toEqual(partlyCloudy);
});
