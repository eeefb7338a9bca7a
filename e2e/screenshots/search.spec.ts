import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { captureState } from '../support/captureState';
import { getPlaceRow, openSearch, typeSearchText } from '../support/places';
import { expect, getButton, openScenario } from '../support/preview';
import { chooseDestination } from '../support/routes';

const MAIN_SCREEN = { isMainScreen: true };

async function searchFor(
  page: Page,
  text: string,
  scenario: ScenarioName = 'empty',
) {
  await openScenario(page, scenario);
  await openSearch(page);
  await typeSearchText(page, text);
}

async function showResults(page: Page): Promise<void> {
  await searchFor(page, 'Ca');
  await expect(getPlaceRow(page, 'Café Zénith')).toBeVisible();
}

async function openStartSearch(page: Page): Promise<void> {
  await openScenario(page, 'location-denied');
  await chooseDestination(page, 'Town Hall');
  await getButton(page, /^From:/).tap();
  await expect(page.getByRole('textbox')).toBeVisible();
}

captureState('search-empty', page => searchFor(page, ''), MAIN_SCREEN);

captureState('search-recent', async page => {
  await openScenario(page, 'empty');
  for (const name of ['Town Hall', 'Crêperie du Pont', 'Market Square']) {
    await chooseDestination(page, name);
    await expect(page.getByRole('textbox')).toBeHidden();
    await getButton(page, 'Back').tap();
  }
  await openSearch(page);
});

captureState('search-loading', async page => {
  await searchFor(page, '');
  await page.evaluate(() => window.preview.network.setLatencyMs(9000));
  await typeSearchText(page, 'Garden');
});

captureState('search-results', showResults, MAIN_SCREEN);

captureState('search-no-match', async page => {
  await searchFor(page, 'Atlantis');
  await expect(page.getByText('No places found')).toBeVisible();
});

captureState('search-offline-empty', page => searchFor(page, '', 'offline'));

captureState(
  'search-offline',
  async page => {
    await searchFor(page, 'Garden', 'offline');
    await expect(getButton(page, 'Retry')).toBeVisible();
  },
  MAIN_SCREEN,
);

captureState('search-failed-with-last-results', async page => {
  await showResults(page);
  await page.evaluate(() =>
    window.preview.network.setFailure('geocoder', 'refused'),
  );
  await typeSearchText(page, 'Cafe');
  await expect(getButton(page, 'Retry')).toBeVisible();
});

captureState('search-not-configured', async page => {
  await searchFor(page, '');
  await page.evaluate(() =>
    window.preview.network.setFailure('geocoder', 'notConfigured'),
  );
  await typeSearchText(page, 'Garden');
  await expect(page.getByText('Search isn’t available')).toBeVisible();
});

captureState('search-start', openStartSearch);

captureState('search-start-with-location', async page => {
  await openStartSearch(page);
  await page.evaluate(() => {
    const { appLifecycle, permissions } = window.preview;
    appLifecycle.setForeground(false);
    permissions.setAccess('precise');
    appLifecycle.setForeground(true);
  });
  await expect(getPlaceRow(page, 'My location')).toBeVisible();
});

captureState('search-city', async page => {
  await openScenario(page, 'location-denied');
  await getButton(page, /^Change city/).tap();
  await expect(page.getByRole('textbox')).toBeVisible();
});
