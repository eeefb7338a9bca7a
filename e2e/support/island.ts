import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { expect, getButton, openScenario, openTab } from './preview';

/** `plotNumber` counts from 1, as the label does. */
export function getPlot(page: Page, plotNumber: number) {
  return getButton(page, new RegExp(`Plot ${plotNumber},`));
}

export async function openIsland(
  page: Page,
  ...scenarios: ScenarioName[]
): Promise<void> {
  await openScenario(page, ...scenarios);
  await openTab(page, 'Island');
  await expect(getPlot(page, 1)).toBeVisible();
}

export async function openShop(
  page: Page,
  ...scenarios: ScenarioName[]
): Promise<void> {
  await openIsland(page, ...scenarios);
  await getButton(page, 'Plant shop').tap();
  await expect(getButton(page, 'Clover, 5 rays')).toBeVisible();
  // Waits out the double-tap guard, because Playwright scrolls the grid on each blocked tap.
  await page.getByRole('heading', { name: 'Plant shop' }).hover();
}
