import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { DAY_MS } from '../../src/lib/time/durations';
import { captureState } from '../support/captureState';
import { openPremiumScreen, requestTrial } from '../support/premium';
import { expect, getButton, openScenario } from '../support/preview';

async function openPremium(page: Page, name: ScenarioName): Promise<void> {
  await openScenario(page, name);
  await openPremiumScreen(page);
  await expect(getButton(page, 'Close')).toBeVisible();
}

captureState('premium', page => openPremium(page, 'empty'), {
  isMainScreen: true,
});

for (const [stateName, scenarioName] of [
  ['offline', 'offline'],
  ['store-unavailable', 'store-unavailable'],
  ['trial', 'premium-trial'],
  ['active', 'premium'],
  ['grace', 'premium-grace'],
  ['expired', 'premium-expired'],
] as const) {
  captureState(`premium-${stateName}`, page => openPremium(page, scenarioName));
}

captureState(
  'premium-monthly',
  async page => {
    await openPremium(page, 'empty');
    await page.getByRole('radio', { name: 'Monthly' }).tap();
  },
  { isMainScreen: true },
);

captureState('premium-unverified', async page => {
  await openScenario(page, 'premium', 'offline');
  await openPremiumScreen(page);
  await page.evaluate(
    durationMs => window.preview.clock.advanceBy(durationMs),
    7 * DAY_MS,
  );
  await expect(
    page.getByText('We couldn’t confirm your subscription'),
  ).toBeVisible();
});

captureState('premium-loading', async page => {
  await openScenario(page, 'empty');
  await page.evaluate(() => window.preview.network.setLatencyMs(60_000));
  await openPremiumScreen(page);
  await expect(getButton(page, 'Loading plans…')).toBeVisible();
});

captureState('premium-purchasing', async page => {
  await openPremium(page, 'empty');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await page.evaluate(() => window.preview.network.setLatencyMs(60_000));
  await getButton(page, 'Start free trial').tap();
});

captureState('premium-store-sheet', async page => {
  await openPremium(page, 'empty');
  await getButton(page, 'Start free trial').tap();
  await expect(getButton(page, 'Confirm purchase')).toBeVisible();
});

captureState(
  'premium-purchased',
  async page => {
    await openPremium(page, 'empty');
    await requestTrial(page, 'Confirm purchase');
  },
  { isMainScreen: true },
);

captureState('premium-cancelled', async page => {
  await openPremium(page, 'empty');
  await requestTrial(page, 'Cancel purchase');
});

captureState(
  'premium-refused',
  async page => {
    await openPremium(page, 'empty');
    await requestTrial(page, 'Refuse payment');
  },
  { isMainScreen: true },
);
