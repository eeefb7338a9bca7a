import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { captureState } from '../support/captureState';
import { expect, getButton, openScenario, openTab } from '../support/preview';

async function openRecap(page: Page, ...names: ScenarioName[]): Promise<void> {
  await openScenario(page, ...names);
  await openTab(page, 'Recap');
  await expect(getButton(page, 'Previous week')).toBeVisible();
}

captureState('recap', page => openRecap(page, 'sun-history'), {
  isMainScreen: true,
});

captureState('recap-empty', page => openRecap(page, 'empty'), {
  isMainScreen: true,
});

captureState('recap-shade', page =>
  openRecap(page, 'shade-history', 'imperial'),
);

captureState('recap-overcast', page => openRecap(page, 'overcast-history'));

captureState(
  'recap-past-week',
  async page => {
    await openRecap(page, 'sun-history');
    await getButton(page, 'Previous week').tap();
    await page.getByText(/joins your sun streak/).scrollIntoViewIfNeeded();
  },
  { isMainScreen: true },
);

captureState('recap-past-week-empty', async page => {
  await openRecap(page, 'sun-history');
  await getButton(page, 'Previous week').tap();
  await expect(page.getByText('31 Aug – 6 Sep')).toBeVisible();
  await getButton(page, 'Previous week').tap();
  await expect(page.getByText('No walks that week.')).toBeVisible();
});

captureState('recap-failed', async page => {
  await openRecap(page, 'sun-history');
  await page.evaluate(() =>
    window.preview.database.setFailurePattern(/localDate/),
  );
  await getButton(page, 'Previous week').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
});
