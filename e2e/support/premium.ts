import type { Page } from '@playwright/test';
import { getButton, openTab } from './preview';

export async function openPremiumScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'Sunny Route Premium').tap();
}

/** Starts the trial on the Premium screen and answers the store's sheet with `answer`. */
export async function requestTrial(
  page: Page,
  answer: 'Confirm purchase' | 'Refuse payment' | 'Cancel purchase',
): Promise<void> {
  await getButton(page, 'Start free trial').tap();
  await getButton(page, answer).tap();
}
