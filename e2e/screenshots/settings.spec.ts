import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { captureState } from '../support/captureState';
import { expect, getButton, openScenario, openTab } from '../support/preview';

async function openSettings(
  page: Page,
  ...names: ScenarioName[]
): Promise<void> {
  await openScenario(page, ...names);
  await openTab(page, 'Settings');
  await expect(page.getByText('Default goal')).toBeVisible();
}

/** Taps the row named `name` with the end of the list in view, and waits for `expectedText`. */
async function tapRow(
  page: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await page.getByText(/^Sunny Route Finder \d/).scrollIntoViewIfNeeded();
  await getButton(page, name).tap();
  await expect(page.getByText(expectedText)).toBeVisible();
}

captureState('settings', page => openSettings(page, 'empty'), {
  isMainScreen: true,
});

captureState(
  'settings-unlocked',
  async page => {
    await openSettings(page, 'premium');
    await page.getByRole('radio', { name: 'Blossom' }).tap();
    await page.getByRole('radio', { name: 'Cat' }).tap();
    await page.getByRole('switch').tap();
    await page
      .getByText('Theme', { exact: true })
      .evaluate(label => label.scrollIntoView());
  },
  { isMainScreen: true },
);

for (const themeName of ['Autumn', 'Aurora']) {
  captureState(`settings-${themeName.toLowerCase()}`, async page => {
    await openSettings(page, 'premium-trial');
    await page.getByRole('radio', { name: themeName }).tap();
  });
}

captureState('settings-notifications-refused', async page => {
  await openSettings(page, 'notifications-denied');
  await page.getByRole('switch').tap();
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
});

captureState('settings-exporting', async page => {
  await openSettings(page, 'sun-history');
  await page.evaluate(() => {
    window.preview.fileSharer.createJsonFile = () => new Promise(() => {});
  });
  await tapRow(page, 'Export my data', 'Preparing your file…');
});

captureState('settings-export-failed', async page => {
  await openSettings(page, 'sun-history');
  await page.evaluate(() => window.preview.fileSharer.setDiskFull(true));
  await tapRow(page, 'Export my data', /The export didn’t finish/);
});

captureState(
  'settings-confirm-deletion',
  async page => {
    await openSettings(page, 'sun-history');
    await tapRow(page, 'Delete all data', 'Delete all data?');
  },
  { isMainScreen: true },
);

captureState('settings-deleted', async page => {
  await openSettings(page, 'sun-history');
  await tapRow(page, 'Delete all data', 'Delete all data?');
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('All your data has been deleted.')).toBeVisible();
});

captureState('settings-deletion-failed', async page => {
  await openSettings(page, 'sun-history');
  await page.evaluate(() =>
    window.preview.database.setFailurePattern(/DELETE/),
  );
  await tapRow(page, 'Delete all data', 'Delete all data?');
  await getButton(page, 'Delete').tap();
  await expect(page.getByText(/^Not everything/)).toBeVisible();
});

captureState('settings-restoring', async page => {
  await openSettings(page, 'empty');
  await page.evaluate(() => window.preview.network.setLatencyMs(60_000));
  await tapRow(page, 'Restore purchases', 'Asking the store…');
});

captureState('settings-restored', async page => {
  await openSettings(page, 'premium');
  await tapRow(page, 'Restore purchases', 'Premium is restored.');
});

captureState('settings-nothing-to-restore', async page => {
  await openSettings(page, 'empty');
  await tapRow(page, 'Restore purchases', /no subscription to restore/);
});

captureState('settings-restore-failed', async page => {
  await openSettings(page, 'offline');
  await tapRow(page, 'Restore purchases', /Tap to try again/);
});

captureState('settings-about', async page => {
  await openSettings(page, 'empty');
  await getButton(page, 'Privacy').tap();
  await getButton(page, 'Data credits').tap();
  await page.getByText(/^Sunny Route Finder \d/).scrollIntoViewIfNeeded();
});
