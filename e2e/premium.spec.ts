import { getPlot, openIsland } from './support/island';
import { openPremiumScreen, requestTrial } from './support/premium';
import {
  expect,
  getButton,
  openScenario,
  openTab,
  test,
} from './support/preview';

test('acceptance 10: a premium species opens Premium and is buyable after a trial purchase', async ({
  page,
}) => {
  await openIsland(page, 'rays-500');
  await getPlot(page, 3).tap();

  await page.getByLabel('Cherry tree, 180 rays, Premium').tap();
  await expect(page.getByText('Grow a rarer island')).toBeVisible();
  await requestTrial(page, 'Confirm purchase');
  await expect(page.getByText(/^Free trial until 17 September/)).toBeVisible();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Buy for 180 rays').tap();

  await expect(getButton(page, 'Plot 3, Cherry tree, seed')).toBeVisible();
});

test('the locked theme that led to a purchase is applied on return', async ({
  page,
}) => {
  await openScenario(page, 'empty');
  await openTab(page, 'Settings');

  await page.getByRole('radio', { name: 'Aurora, needs Premium' }).tap();
  await requestTrial(page, 'Confirm purchase');
  await getButton(page, 'Continue').tap();

  await expect(page.getByRole('radio', { name: 'Aurora' })).toBeChecked();
});

test('a refused payment can be tried again', async ({ page }) => {
  await openScenario(page, 'empty');
  await openPremiumScreen(page);

  await requestTrial(page, 'Refuse payment');
  await expect(page.getByText('The store refused the payment')).toBeVisible();
  await requestTrial(page, 'Confirm purchase');

  await expect(page.getByText('Welcome to Premium')).toBeVisible();
});
