import { test as baseTest, expect, type Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';

export { expect };

/** Fails any test during which the page throws or logs an error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(message.text());
      }
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export async function openScenario(
  page: Page,
  ...names: ScenarioName[]
): Promise<void> {
  await page.goto(`/?insets&scenario=${names.join()}`);
  await page.waitForFunction(() => window.preview !== undefined);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(
  page: Page,
  name: 'Map' | 'Island' | 'Recap' | 'Settings',
): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}
