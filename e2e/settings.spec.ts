import { expectEmptyApp } from './support/emptyApp';
import {
  expect,
  getButton,
  openScenario,
  openTab,
  test,
} from './support/preview';
import { getRouteCards, planRoute } from './support/routes';

test('acceptance 12: Delete all data returns the app to the empty state', async ({
  page,
}) => {
  await openScenario(page, 'sun-history', 'grown-island', 'rays-50');
  await openTab(page, 'Recap');
  await expect(page.getByLabel(/^Walks: /)).toBeVisible();
  await openTab(page, 'Island');
  await expect(getButton(page, /^Plot \d+, (?!empty)/).first()).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('All your data has been deleted.')).toBeVisible();
  await expectEmptyApp(page);
});

test('the map plans routes again after Delete all data', async ({ page }) => {
  await openScenario(page, 'empty');
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').tap();
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('All your data has been deleted.')).toBeVisible();

  await openTab(page, 'Map');
  await planRoute(page);

  await expect(getRouteCards(page)).toHaveCount(3);
});

test('cancelling the deletion keeps the walks', async ({ page }) => {
  await openScenario(page, 'sun-history');
  await openTab(page, 'Settings');

  await getButton(page, 'Delete all data').tap();
  await getButton(page, 'Cancel').tap();

  await openTab(page, 'Recap');
  await expect(page.getByLabel(/^Walks: 4,/)).toBeVisible();
});

test('imperial units survive a restart and apply to the recap', async ({
  page,
}) => {
  await openScenario(page, 'sun-history');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).tap();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();

  await page.evaluate(() => window.preview.restartApp());
  await expect(
    page.getByRole('tab', { name: 'Map', selected: true }),
  ).toBeVisible();
  await openTab(page, 'Recap');

  await expect(page.getByText(/^63°F on average/)).toBeVisible();
});

test('Export shares a file with every walk', async ({ page }) => {
  await openScenario(page, 'sun-history');
  await openTab(page, 'Settings');

  await getButton(page, 'Export my data').tap();

  const json = await page.waitForFunction(() =>
    window.preview.fileSharer.store.getState().sharedFile?.chunks.join(''),
  );
  expect(JSON.parse((await json.jsonValue())!).walks).toHaveLength(10);
});
