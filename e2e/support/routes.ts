import type { Page } from '@playwright/test';
import { expect, getButton } from './preview';

export interface ScreenPoint {
  x: number;
  y: number;
}

export function getRouteCards(page: Page) {
  return page.getByRole('radiogroup', { name: 'Routes' }).getByRole('radio');
}

/** Returns a marker of the map on screen. Screens below it keep theirs, hidden. */
export function getMarker(
  page: Page,
  name: 'Your position' | 'Destination' | 'Start point',
) {
  return page.getByRole('img', { name, exact: true });
}

/** Resolves once the map takes input at `point`. A screen takes none just after it opens. */
export function waitForMapInput(page: Page, point: ScreenPoint): Promise<void> {
  return page.getByRole('region', { name: 'Map' }).hover({ position: point });
}

/** Holds one finger on `point` until the map shows the marker that the press drops. */
export async function longPressMap(
  page: Page,
  point: ScreenPoint,
  markerName: 'Destination' | 'Start point' = 'Destination',
): Promise<void> {
  await waitForMapInput(page, point);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [point],
  });
  await expect(getMarker(page, markerName)).toBeAttached();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Picks `placeName` on the Search screen, which must be open. */
export async function pickPlace(page: Page, placeName: string): Promise<void> {
  await page.getByRole('textbox').fill(placeName);
  await getButton(page, new RegExp(`^${placeName}(,|$)`))
    .first()
    .tap();
}

/** Goes from the Map tab to Route Options for `placeName`, without waiting for routes. */
export async function chooseDestination(
  page: Page,
  placeName: string,
): Promise<void> {
  await getButton(page, 'Where to?').tap();
  await pickPlace(page, placeName);
}

/** Goes from the Map tab to the route cards. The default place is about 1 km away. */
export async function planRoute(
  page: Page,
  placeName = 'Central Station',
): Promise<void> {
  await chooseDestination(page, placeName);
  await expect(getRouteCards(page).first()).toBeVisible();
}

/** Taps the departure slider at `fraction` of its track. */
export async function tapDepartureSlider(
  page: Page,
  fraction: number,
): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Departure time' });
  const { width, height } = (await slider.boundingBox())!;
  await slider.tap({ position: { x: width * fraction, y: height / 2 } });
}

/** Resolves once the map on screen is not loading buildings. */
export async function waitForShadows(page: Page): Promise<void> {
  await expect(
    page.getByRole('radio', { name: 'Sun', exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('status').filter({ hasText: 'Loading shadows' }),
  ).toHaveCount(0);
}

export async function selectGoal(
  page: Page,
  name: 'Sun' | 'Shade',
): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}
