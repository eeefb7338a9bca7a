import type { Page } from '@playwright/test';
import { expect, getButton, openScenario } from './preview';

export function getPlaceRow(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}(,|$)`));
}

export function typeSearchText(page: Page, text: string): Promise<void> {
  return page.getByRole('textbox').fill(text);
}

/** Opens the Search screen from the map. */
export async function openSearch(page: Page): Promise<void> {
  await getButton(page, 'Where to?').tap();
  await expect(page.getByRole('textbox')).toBeFocused();
}

/** Starts a first launch and refuses location at the system prompt. */
export async function openCityChoice(page: Page): Promise<void> {
  await openScenario(page, 'first-launch');
  await page.evaluate(() =>
    window.preview.permissions.setPromptAnswer('denied'),
  );
  await getButton(page, 'Skip').tap();
  await getButton(page, 'Use my location').tap();
  await expect(page.getByRole('textbox')).toBeVisible();
}
