import type { Page } from '@playwright/test';
import type { Preview } from '../../dev/preview/createPreview';
import { expect, getButton } from './preview';
import { getRouteCards, planRoute } from './routes';

type Simulation = Parameters<Preview['locationProvider']['configure']>[0];

/** 960 m away along a promenade that is in the sun all afternoon. */
export const SUNNY_PLACE = 'Boathouse Café';

export function getFigure(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name, exact: true });
}

export function configureLocation(
  page: Page,
  changes: Simulation,
): Promise<void> {
  return page.evaluate(
    value => window.preview.locationProvider.configure(value),
    changes,
  );
}

/** Goes from the Map tab to the route cards, and stops the clock so that only walkFor moves it. */
export async function planWalk(page: Page, placeName?: string): Promise<void> {
  await page.evaluate(() => window.preview.clock.setSpeedFactor(0));
  await planRoute(page, placeName);
}

export async function tapStart(page: Page): Promise<void> {
  await getButton(page, 'Start').tap();
  await expect(getButton(page, 'End walk')).toBeVisible();
}

/** Goes from the Map tab to Active Walk on the best route, with the clock stopped. */
export async function startWalk(page: Page, placeName?: string): Promise<void> {
  await planWalk(page, placeName);
  await tapStart(page);
}

/** Starts a walk on the route that serves the goal least. */
export async function startWorstWalk(page: Page): Promise<void> {
  await planWalk(page);
  await getRouteCards(page).last().tap();
  await tapStart(page);
}

export function walkFor(page: Page, durationS: number): Promise<void> {
  return page.evaluate(
    value => window.preview.locationProvider.walkFor(value),
    durationS,
  );
}

export async function walkInBackground(
  page: Page,
  durationS: number,
): Promise<void> {
  await page.evaluate(() => window.preview.appLifecycle.setForeground(false));
  await walkFor(page, durationS);
  await page.evaluate(() => window.preview.appLifecycle.setForeground(true));
}

/** Ends a walk that has not arrived, and waits for its summary. */
export async function endWalk(page: Page): Promise<void> {
  await getButton(page, 'End walk').tap();
  await getButton(page, 'End now').tap();
  await expect(getButton(page, 'Close')).toBeVisible();
}
