import type { Page } from '@playwright/test';
import { expect, openScenario, test } from './support/preview';
import {
  getMarker,
  getRouteCards,
  longPressMap,
  waitForMapInput,
  type ScreenPoint,
} from './support/routes';

const STEP_COUNT = 8;

async function getMarkerCenter(page: Page): Promise<ScreenPoint> {
  const box = (await getMarker(page, 'Your position').boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves each finger from the first point of its pair to the second. */
async function dragFingers(page: Page, paths: [ScreenPoint, ScreenPoint][]) {
  await waitForMapInput(page, paths[0][0]);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEP_COUNT,
        y: from.y + ((to.y - from.y) * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'map-token-refused');
  await expect(getMarker(page, 'Your position')).toBeVisible();
});

test('a drag pans the plain map', async ({ page }) => {
  const start = await getMarkerCenter(page);

  await dragFingers(page, [
    [
      { x: 100, y: 400 },
      { x: 220, y: 400 },
    ],
  ]);

  await expect
    .poll(async () => (await getMarkerCenter(page)).x)
    .toBeGreaterThan(start.x + 80);
});

test('a pinch zooms the plain map around the fingers', async ({ page }) => {
  const start = await getMarkerCenter(page);
  const y = start.y - 60;

  await dragFingers(page, [
    [
      { x: 155, y },
      { x: 75, y },
    ],
    [
      { x: 235, y },
      { x: 315, y },
    ],
  ]);

  await expect
    .poll(async () => (await getMarkerCenter(page)).y)
    .toBeGreaterThan(start.y + 30);
});

test('a long press on the plain map plans a route', async ({ page }) => {
  await longPressMap(page, { x: 300, y: 300 });

  await expect(getRouteCards(page).first()).toBeVisible();
});
