import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { captureState } from '../support/captureState';
import { expect, getButton, openScenario } from '../support/preview';
import {
  chooseDestination,
  getRouteCards,
  longPressMap,
  pickPlace,
  planRoute,
  tapDepartureSlider,
  waitForShadows,
} from '../support/routes';

const MAIN_SCREEN = { isMainScreen: true };

async function showRoutes(
  page: Page,
  scenario: ScenarioName = 'empty',
  placeName = 'Orchard Avenue',
): Promise<void> {
  await openScenario(page, scenario);
  await planRoute(page, placeName);
  await waitForShadows(page);
}

async function showRoutesWithoutLocation(page: Page): Promise<void> {
  await openScenario(page, 'location-denied');
  await chooseDestination(page, 'Orchard Avenue');
  await getButton(page, /^From/).tap();
  await pickPlace(page, 'Market Square');
  await expect(getRouteCards(page).first()).toBeVisible();
  await waitForShadows(page);
}

/** Plans from `latOffsetDeg` north of the city's centre. */
async function planFromOutside(page: Page, latOffsetDeg: number) {
  await openScenario(page, 'empty');
  await page.evaluate(offsetDeg => {
    const [lat, lon] = window.preview.city.center;
    window.preview.locationProvider.moveTo([lat + offsetDeg, lon]);
  }, latOffsetDeg);
  await chooseDestination(page, 'Orchard Avenue');
}

function captureNote(
  name: string,
  scenario: ScenarioName,
  placeName: string,
  expectedNote: string,
): void {
  captureState(name, async page => {
    await showRoutes(page, scenario, placeName);
    await expect(
      page.getByRole('status').filter({ hasText: expectedNote }),
    ).toBeVisible();
  });
}

captureNote('routes-night', 'night', 'Orchard Avenue', 'The sun is down');
captureNote('routes-no-sun', 'dusk', 'Orchard Avenue', 'No sun on any route');
captureNote(
  'routes-no-shade',
  'shade-goal',
  'Sunflower Florist',
  'No shade on',
);
captureNote(
  'routes-about-the-same',
  'empty',
  'Old Stone Bridge',
  'about the same',
);
captureNote('routes-one', 'empty', 'Lantern Row', 'just one route');
captureNote('routes-two', 'empty', 'Cypress Street', 'just two routes');

captureState('routes', page => showRoutes(page), MAIN_SCREEN);
captureState(
  'routes-shade',
  page => showRoutes(page, 'shade-goal'),
  MAIN_SCREEN,
);
captureState(
  'routes-overcast',
  page => showRoutes(page, 'overcast'),
  MAIN_SCREEN,
);
captureState('routes-token-refused', page =>
  showRoutes(page, 'map-token-refused'),
);
captureState('routes-without-location', showRoutesWithoutLocation, MAIN_SCREEN);

captureState(
  'routes-sheet-toggled',
  async page => {
    await showRoutes(page);
    await getButton(page, /^Show (all routes|more of the map)$/).tap();
  },
  MAIN_SCREEN,
);

captureState('routes-later', async page => {
  await showRoutes(page);
  await tapDepartureSlider(page, 0.8);
  await expect(getButton(page, 'Plan for now')).toBeVisible();
});

captureState('routes-loading', async page => {
  await openScenario(page, 'empty');
  await waitForShadows(page);
  await page.evaluate(() => window.preview.network.setLatencyMs(9000));
  await longPressMap(page, { x: 300, y: 240 });
  await expect(page.getByText('Loading streets and buildings')).toBeVisible();
});

captureState('routes-locating', async page => {
  await openScenario(page, 'no-fix');
  await chooseDestination(page, 'Orchard Avenue');
  await expect(
    page.getByRole('progressbar', { name: 'Finding' }),
  ).toBeVisible();
});

captureState('routes-choosing-start', async page => {
  await openScenario(page, 'location-denied');
  await chooseDestination(page, 'Orchard Avenue');
  await expect(getButton(page, 'From: Choose a start')).toBeVisible();
  await waitForShadows(page);
});

captureState(
  'routes-directions',
  async page => {
    await showRoutesWithoutLocation(page);
    await getButton(page, 'Show directions').tap();
  },
  MAIN_SCREEN,
);

captureState('routes-no-route', async page => {
  await planFromOutside(page, 0.016);
  await expect(page.getByText('No walking route to that spot')).toBeVisible();
});

captureState(
  'routes-too-far',
  async page => {
    await planFromOutside(page, 0.06);
    await expect(page.getByText('That’s too far to plan')).toBeVisible();
  },
  MAIN_SCREEN,
);

captureState('routes-offline', async page => {
  await openScenario(page, 'offline');
  await longPressMap(page, { x: 300, y: 260 });
  await expect(getButton(page, 'Retry')).toBeVisible();
});

captureState('routes-offline-last-results', async page => {
  await showRoutes(page);
  await page.evaluate(() => window.preview.network.setOnline(false));
  await tapDepartureSlider(page, 0.3);
  await expect(getButton(page, 'Retry')).toBeVisible();
});

captureState('routes-not-configured', async page => {
  await openScenario(page, 'map-data-not-configured');
  await chooseDestination(page, 'Orchard Avenue');
  await expect(page.getByText('Routes aren’t set up')).toBeVisible();
});
