import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { captureState } from '../support/captureState';
import { getPlot, openIsland, openShop } from '../support/island';
import { expect, getButton } from '../support/preview';

const MAIN_SCREEN = { isMainScreen: true };

function captureIsland(
  name: string,
  scenarios: ScenarioName[],
  options = {},
): void {
  captureState(
    `island-${name}`,
    page => openIsland(page, ...scenarios),
    options,
  );
}

captureIsland('empty', ['empty'], MAIN_SCREEN);
captureIsland('empty-without-location', ['location-denied']);
captureIsland('first-seed', ['rays-50', 'pet-calm']);
captureIsland('quiet', ['grown-island', 'pet-quiet']);
captureIsland('resting-in-shade', [
  'grown-island',
  'pet-resting-in-shade',
  'overcast',
]);
captureIsland('calm', ['grown-island', 'pet-calm', 'rays-50'], MAIN_SCREEN);
captureIsland('bright-at-dusk', ['dusk', 'grown-island', 'pet-bright']);
captureIsland('bouncy-at-night', ['night', 'grown-island', 'pet-bouncy']);
captureIsland('full', ['full-island', 'pet-bouncy', 'rays-500'], MAIN_SCREEN);
captureIsland('blossom', [
  'premium',
  'blossom-theme',
  'rabbit',
  'grown-island',
  'pet-calm',
]);
captureIsland('autumn', [
  'dusk',
  'premium',
  'autumn-theme',
  'cat',
  'grown-island',
  'pet-bright',
]);
captureIsland('aurora', ['night', 'premium', 'aurora-theme', 'grown-island']);

captureState(
  'island-plant-details',
  async page => {
    await openIsland(page, 'grown-island', 'pet-calm');
    await getPlot(page, 20).tap();
    await expect(getButton(page, 'Move')).toBeVisible();
  },
  MAIN_SCREEN,
);

captureState(
  'island-moving',
  async page => {
    await openIsland(page, 'grown-island', 'pet-calm');
    await getPlot(page, 11).tap();
    await getButton(page, 'Move').tap();
    await expect(getButton(page, 'Cancel')).toBeVisible();
  },
  MAIN_SCREEN,
);

captureState('island-confirm-removal', async page => {
  await openIsland(page, 'grown-island');
  await getPlot(page, 11).tap();
  await getButton(page, 'Remove').tap();
  await expect(getButton(page, 'Remove plant')).toBeVisible();
});

captureState(
  'island-save-failed',
  async page => {
    await openIsland(page, 'grown-island');
    await getPlot(page, 11).tap();
    await getButton(page, 'Move').tap();
    await page.evaluate(() =>
      window.preview.database.setFailurePattern(/plants/),
    );
    await getButton(page, 'Move to Plot 2, empty').tap();
    await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  },
  MAIN_SCREEN,
);

captureState(
  'shop-affordable',
  async page => {
    await openShop(page, 'rays-50');
    await getButton(page, 'Tulip, 15 rays').tap();
  },
  MAIN_SCREEN,
);

captureState('shop-more-rays', async page => {
  await openShop(page, 'rays-50');
  await getButton(page, 'Hydrangea, 60 rays').tap();
  await expect(getButton(page, '10 more rays')).toBeVisible();
});

captureState(
  'shop-locked',
  async page => {
    await openShop(page, 'rays-500');
    await getButton(page, 'Cherry tree, 180 rays, Premium').tap();
    await getButton(page, 'Close').tap();
    await expect(getButton(page, 'Unlock with Premium')).toBeVisible();
  },
  MAIN_SCREEN,
);

captureState('shop-island-full', page =>
  openShop(page, 'full-island', 'rays-500'),
);

captureState('shop-save-failed', async page => {
  await openShop(page, 'rays-50');
  await page.evaluate(() =>
    window.preview.database.setFailurePattern(/INSERT INTO plants/),
  );
  await getButton(page, 'Buy for 5 rays').tap();
  await expect(page.getByText(/Your rays are safe/)).toBeVisible();
});
