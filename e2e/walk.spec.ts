import type { Page } from '@playwright/test';
import { expect, getButton, openScenario, test } from './support/preview';
import {
  configureLocation,
  endWalk,
  getFigure,
  startWalk,
  startWorstWalk,
  SUNNY_PLACE,
  walkFor,
} from './support/walk';

async function expectWallet(page: Page, name: string): Promise<void> {
  await getButton(page, 'Visit your island').tap();
  await expect(page.getByRole('tab', { name: 'Island' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByRole('status', { name, exact: true })).toBeVisible();
}

test('acceptance 5: 12 minutes and 900 m in sun earn 17 rays', async ({
  page,
}) => {
  await openScenario(page, 'empty');
  await configureLocation(page, { speedMps: 1.25 });
  await startWalk(page, SUNNY_PLACE);

  await walkFor(page, 720);
  await endWalk(page);

  await expect(page.getByRole('heading', { name: '+17 rays' })).toBeVisible();
  await expect(getFigure(page, 'Distance: 900 m')).toBeVisible();
  await expect(getFigure(page, 'In sun: 12 min')).toBeVisible();
  await expectWallet(page, '17 rays');
});

test('acceptance 6: a track at 6 m/s earns no rays', async ({ page }) => {
  await openScenario(page, 'empty');
  await configureLocation(page, { speedMps: 6 });
  await startWalk(page, SUNNY_PLACE);

  await walkFor(page, 150);
  await expect(page.getByText('Too fast · rays paused')).toBeVisible();
  await endWalk(page);

  await expect(page.getByText('No rays this time')).toBeVisible();
  await expectWallet(page, '0 rays');
});

test('a killed walk resumes with its rays', async ({ page }) => {
  await openScenario(page, 'empty');
  await startWalk(page, SUNNY_PLACE);
  await walkFor(page, 180);
  await expect(getFigure(page, 'Rays: 3')).toBeVisible();

  await page.evaluate(() => window.preview.restartApp());
  await getButton(page, 'Resume walk').tap();
  await expect(page.getByText(/^In sun/)).toBeVisible();
  await walkFor(page, 60);

  await expect(getFigure(page, 'Rays: 4')).toBeVisible();
});

test('a wrong turn leads to a new route', async ({ page }) => {
  await openScenario(page, 'empty');
  await startWalk(page, SUNNY_PLACE);
  await configureLocation(page, { isWrongTurn: true });
  await walkFor(page, 90);

  await getButton(page, 'New route').tap();

  await expect(page.getByRole('heading', { name: /^\d+ m$/ })).toBeVisible();
});

test('the 5-minute check offers a sunnier route', async ({ page }) => {
  await openScenario(page, 'empty');
  await startWorstWalk(page);

  await walkFor(page, 300);

  await expect(getButton(page, 'Switch route')).toBeVisible();
});
