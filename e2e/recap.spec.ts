import { expectEmptyApp } from './support/emptyApp';
import {
  expect,
  getButton,
  openScenario,
  openTab,
  test,
} from './support/preview';

test('acceptance 1: a fresh install has an empty week, no plants, no rays and a quiet fox', async ({
  page,
}) => {
  await openScenario(page, 'empty');

  await expectEmptyApp(page);
});

test('shows the week’s minutes, streak, walks and weather', async ({
  page,
}) => {
  await openScenario(page, 'sun-history');

  await openTab(page, 'Recap');

  await expect(page.getByLabel('Wednesday, 41 min of sun')).toBeVisible();
  await expect(page.getByLabel('Friday, still to come')).toBeVisible();
  await expect(page.getByLabel(/^Sun streak: 3 days/)).toBeVisible();
  await expect(page.getByLabel(/^Walks: 4,/)).toBeVisible();
  await expect(page.getByText('Partly cloudy most often')).toBeVisible();
});

test('with motion on, a bar rises to its full height', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openScenario(page, 'sun-history');

  await openTab(page, 'Recap');

  const bar = page.getByLabel('Wednesday, 41 min of sun').locator('rect');
  await expect(bar).toHaveAttribute('y', '0');
});

test('goes back a week and returns to this week', async ({ page }) => {
  await openScenario(page, 'sun-history');
  await openTab(page, 'Recap');

  await getButton(page, 'Previous week').tap();
  await expect(page.getByLabel('Friday, 35 min of sun')).toBeVisible();

  await getButton(page, 'This week').tap();
  await expect(page.getByText('7 – 13 September')).toBeVisible();
});

test('a shade walker’s chart leads with shade and can show sun', async ({
  page,
}) => {
  await openScenario(page, 'shade-history');
  await openTab(page, 'Recap');
  await expect(page.getByLabel('Wednesday, 41 min of shade')).toBeVisible();

  await page.getByRole('radio', { name: 'Sun, 24 min' }).tap();

  await expect(page.getByLabel('Wednesday, 9 min of sun')).toBeVisible();
});
