import type { Page } from '@playwright/test';
import { expect, getButton, openTab } from './preview';

/** Visits Recap and Island and expects no walk, no plant, no rays and a quiet fox. */
export async function expectEmptyApp(page: Page): Promise<void> {
  await openTab(page, 'Recap');
  await expect(page.getByText('No walks this week yet.')).toBeVisible();
  await expect(getButton(page, 'Previous week')).toBeDisabled();

  await openTab(page, 'Island');
  await expect(getButton(page, /^Plot \d+, empty$/)).toHaveCount(24);
  await expect(
    page.getByRole('status', { name: '0 rays', exact: true }),
  ).toBeVisible();
  await expect(getButton(page, 'Your fox is quiet')).toBeVisible();
}
