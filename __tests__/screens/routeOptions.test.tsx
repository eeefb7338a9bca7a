import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCityPlace } from '../../dev/city/cityPlaces';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import type { LatLon } from '../../src/lib/geo/coordinates';
import { findButton, pressButton } from '../support/buttons';
import { getMapProps, getOverlay, renderMapTab } from '../support/mapScreens';

const PLAN_TIMEOUT = { timeout: 20_000 };
const CARD_QUERY = { name: /^Via / };

async function longPressAt(services: FakeServices, position: LatLon) {
  await act(async () => getMapProps(services).onLongPress?.(position));
}

function longPressPlace(services: FakeServices, placeName: string) {
  return longPressAt(services, getCityPlace(services.city, placeName).position);
}

function findCards() {
  return screen.findAllByRole('radio', CARD_QUERY, PLAN_TIMEOUT);
}

async function renderRoutes(scenario: ScenarioName = 'empty') {
  const services = await renderMapTab(scenario);
  await longPressPlace(services, 'Lantern Books');
  await findCards();
  return services;
}

async function renderDirections(): Promise<void> {
  const services = await renderMapTab('location-denied');
  await longPressPlace(services, 'Lantern Books');
  await longPressAt(services, services.city.center);
  await findCards();
  await pressButton('Show directions');
}

function waitForSearch(): Promise<void> {
  return waitFor(
    () => expect(screen.getByLabelText('Routes')).not.toBeBusy(),
    PLAN_TIMEOUT,
  );
}

async function releaseSliderAt(offsetMin: number): Promise<void> {
  const slider = screen.getByLabelText('Departure time');
  await act(async () => fireEvent(slider, 'slidingComplete', offsetMin));
  await waitForSearch();
}

test('a tap on a grey route selects its card', async () => {
  const services = await renderRoutes();
  await pressButton('Show all routes');
  const { shape, onPressFeature } = getOverlay(services, 'otherRoutes');

  act(() => onPressFeature?.(shape.features[1].properties?.id));

  expect(screen.getAllByRole('radio', CARD_QUERY)[2]).toBeChecked();
});

test('a goal flip sends no camera command', async () => {
  const services = await renderRoutes();
  const expectedCamera = getMapProps(services).camera;

  fireEvent.press(screen.getByRole('radio', { name: 'Shade' }));

  expect(getMapProps(services).camera).toBe(expectedCamera);
});

test('shade cards give the minutes in sun', async () => {
  await renderRoutes('shade-goal');

  expect(screen.getAllByText(/^\d+ min in sun$/)).toHaveLength(3);
});

test('cards claim no sunshine when it is overcast', async () => {
  await renderRoutes('overcast');

  expect(screen.getByText('Sunny side · overcast now')).toBeOnTheScreen();
  expect(screen.queryByText(/(^|more |in )sun$/)).toBeNull();
});

test('shadows follow the slider while it is dragged', async () => {
  const services = await renderRoutes();
  const shadowsNow = getOverlay(services, 'shadows').shape;

  fireEvent(screen.getByLabelText('Departure time'), 'valueChange', 60);
  await screen.findByRole('button', { name: 'Plan for now' });

  expect(getOverlay(services, 'shadows').shape).not.toBe(shadowsNow);
});

test('the covered Map tab receives no shadows', async () => {
  const services = await renderRoutes();
  const expectedOverlay = getOverlay(services, 'shadows', 0);

  await releaseSliderAt(60);

  expect(getOverlay(services, 'shadows', 0)).toBe(expectedOverlay);
});

test('"Plan for now" returns the slider', async () => {
  await renderRoutes();
  await releaseSliderAt(60);

  await pressButton('Plan for now');
  await waitForSearch();

  expect(screen.getByText('Leave now')).toBeOnTheScreen();
});

test('the Map tab returns to the present after a later departure', async () => {
  const services = await renderRoutes('dusk');
  await releaseSliderAt(120);
  expect(getOverlay(services, 'night').shape.features).toHaveLength(1);

  await pressButton('Back');

  await waitFor(() =>
    expect(getOverlay(services, 'night', 0).shape.features).toHaveLength(0),
  );
});

test('a failed search keeps the last cards', async () => {
  const services = await renderRoutes();
  act(() => services.network.setOnline(false));

  await longPressPlace(services, 'Central Station');
  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getAllByRole('radio', CARD_QUERY)).toHaveLength(3);
});

test('a service that is not configured offers no Retry', async () => {
  const services = await renderMapTab('map-data-not-configured');

  await longPressPlace(services, 'Lantern Books');
  await screen.findByText('Routes aren’t set up');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('"Show directions" lists the steps', async () => {
  await renderDirections();

  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/^Start /);
});

test('Back leaves the directions for the cards', async () => {
  await renderDirections();

  await pressButton('Back');

  expect(screen.getAllByRole('radio', CARD_QUERY)).toHaveLength(3);
});

test('says why a zoomed-out map has no shadows', async () => {
  const services = await renderRoutes();
  const bounds = { south: 51.9, west: -0.1, north: 52.1, east: 0.1 };

  act(() => getMapProps(services).onUserMove?.());
  act(() => getMapProps(services).onViewportChange({ bounds, zoom: 11 }));

  expect(await screen.findByText('Zoom in to see shadows')).toBeOnTheScreen();
});

describe('when the walk cannot be stored', () => {
  async function renderFailedStart() {
    const services = await renderRoutes();
    services.database.setFailurePattern(/INTO walks/);
    await pressButton('Start');
    await screen.findByText('We couldn’t start your walk');
    return services;
  }

  test('Retry starts it', async () => {
    const { database } = await renderFailedStart();
    database.setFailurePattern(null);

    await pressButton('Retry');

    expect(await findButton('End walk')).toBeOnTheScreen();
  });

  test('the dialog stays open during Retry', async () => {
    await renderFailedStart();

    fireEvent.press(await findButton('Retry'));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
    await screen.findByRole('button', { name: 'Retry', busy: false });
  });
});

test('a fix at the same position renders no map', async () => {
  const services = await renderRoutes();
  const expectedProps = getMapProps(services);

  act(() => services.locationProvider.moveTo(services.city.center));

  expect(getMapProps(services)).toBe(expectedProps);
});
