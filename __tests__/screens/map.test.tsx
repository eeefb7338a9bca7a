import { act, screen } from '@testing-library/react-native';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import type { LatLon } from '../../src/lib/geo/coordinates';
import { pressButton } from '../support/buttons';
import {
  getMapProps,
  getOverlay,
  renderMapTab,
  waitForShadows,
} from '../support/mapScreens';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const TROMSO: LatLon = [69.65, 18.96];

async function renderInTromso(isoTime: string): Promise<void> {
  const city = { name: 'Tromsø', center: TROMSO, elements: [] };
  const services = await createTestServices({ city });
  services.clock.setNowMs(Date.parse(isoTime));
  await renderApp(services);
  await waitForShadows();
}

test.each<[ScenarioName, string | RegExp]>([
  ['empty', 'You’re in the sun'],
  ['overcast', 'Sunny side · overcast now'],
  ['night', /^Sunrise at/],
  ['no-fix', 'Finding your position…'],
  ['location-approximate', 'Your location is approximate'],
  ['location-denied-no-city', 'Choose a city'],
  ['offline', 'Routes need a connection'],
  ['map-token-refused', 'No street map, but routes still work'],
])('in scenario %s the map says "%s"', async (scenario, expectedText) => {
  await renderMapTab(scenario);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('does not claim sun without building data', async () => {
  await renderMapTab('buildings-refused');
  await screen.findByText('Shadows didn’t load');

  expect(screen.getByText(/^The sun is \d+° up$/)).toBeOnTheScreen();
});

test('Retry draws the shadows that failed to load', async () => {
  const services = await renderMapTab('buildings-refused');
  await screen.findByText('Shadows didn’t load');

  act(() => services.network.setFailure('buildings', undefined));
  await pressButton('Retry');
  await waitForShadows();

  expect(getOverlay(services, 'shadows').shape.features).not.toHaveLength(0);
});

test('names no sunset in polar day', async () => {
  await renderInTromso('2026-06-21T22:45Z');

  expect(
    await screen.findByText('Sun in the north · up all day'),
  ).toBeOnTheScreen();
});

test('names no sunrise in polar night', async () => {
  await renderInTromso('2026-12-21T10:45Z');

  expect(
    await screen.findByText('No sunrise in the next 24 hours'),
  ).toBeOnTheScreen();
});

test('the location banner opens the system settings', async () => {
  const { permissions } = await renderMapTab('location-denied');

  await pressButton('Open settings');

  expect(permissions.store.getState().settingsOpenCount).toBe(1);
});

test('the camera stays where the user moved it when the walker moves', async () => {
  const services = await renderMapTab('empty');
  act(() => getMapProps(services).onUserMove?.());
  const expectedCamera = getMapProps(services).camera;

  await act(async () => services.locationProvider.moveTo([52.002, 0]));

  expect(getMapProps(services).camera).toBe(expectedCamera);
});

test('the centre button returns the camera to the walker', async () => {
  const services = await renderMapTab('empty');
  act(() => getMapProps(services).onUserMove?.());
  await act(async () => services.locationProvider.moveTo([52.002, 0]));

  await pressButton('Centre on my position');

  expect(getMapProps(services).camera.target).toMatchObject({
    center: [52.002, 0],
  });
});
