import type { Page } from '@playwright/test';
import { expect, getButton, openScenario, test } from './support/preview';
import {
  chooseDestination,
  getMarker,
  getRouteCards,
  longPressMap,
  pickPlace,
  planRoute,
  selectGoal,
  tapDepartureSlider,
  waitForShadows,
} from './support/routes';

/** Returns the cards from the top. */
async function readCards(page: Page) {
  const texts = await getRouteCards(page).allInnerTexts();
  return texts.map(text => {
    const [, title, percent, goal] = text.match(/^(.+)\s+(\d+)%\s+(\w+)/)!;
    return { title, percent: Number(percent), goal };
  });
}

async function readMarkerBoxes(page: Page) {
  return [
    await getMarker(page, 'Your position').boundingBox(),
    await getMarker(page, 'Destination').boundingBox(),
  ];
}

test('acceptance 2: a destination 1 km away gives three cards by descending sun', async ({
  page,
}) => {
  await openScenario(page, 'empty');

  await planRoute(page);

  const cards = await readCards(page);
  expect(cards.map(card => card.goal)).toEqual(['sun', 'sun', 'sun']);
  expect(cards[0].percent).toBeGreaterThan(cards[1].percent);
  expect(cards[1].percent).toBeGreaterThan(cards[2].percent);
});

test('acceptance 3: Shade reorders the same routes and leaves the map in place', async ({
  page,
}) => {
  await openScenario(page, 'empty');
  await page.evaluate(() => window.preview.clock.setSpeedFactor(0));
  await planRoute(page);
  await waitForShadows(page);
  const sunCards = await readCards(page);
  const expectedBoxes = await readMarkerBoxes(page);

  await selectGoal(page, 'Shade');

  const expectedCards = sunCards
    .map(({ title, percent }) => ({
      title,
      percent: 100 - percent,
      goal: 'shade',
    }))
    .reverse();
  await expect.poll(() => readCards(page)).toEqual(expectedCards);
  expect(await readMarkerBoxes(page)).toEqual(expectedBoxes);
});

test('acceptance 4: after sunset every card shows 0% sun', async ({ page }) => {
  await openScenario(page, 'night');

  await planRoute(page);

  const expectedCard = { percent: 0, goal: 'sun' };
  expect(await readCards(page)).toMatchObject([
    expectedCard,
    expectedCard,
    expectedCard,
  ]);
});

test('a long press with a finger plans routes to the pin', async ({ page }) => {
  await openScenario(page, 'empty');

  await longPressMap(page, { x: 300, y: 240 });

  await expect(getRouteCards(page).first()).toBeVisible();
});

test('the slider changes the scores', async ({ page }) => {
  await openScenario(page, 'empty');
  await planRoute(page);
  const [topCardNow] = await readCards(page);

  await tapDepartureSlider(page, 0.98);

  await expect(getButton(page, 'Plan for now')).toBeVisible();
  const [topCardLater] = await readCards(page);
  expect(topCardLater.percent).toBeLessThan(topCardNow.percent);
});

test('the middle of the slider is an hour from now', async ({ page }) => {
  await openScenario(page, 'empty');
  await planRoute(page);

  await tapDepartureSlider(page, 0.5);

  await expect(page.getByText(/^Leave 16:0\d$/)).toBeVisible();
});

test('without location, a long press sets the start', async ({ page }) => {
  await openScenario(page, 'location-denied');
  await chooseDestination(page, 'Central Station');

  await longPressMap(page, { x: 80, y: 300 }, 'Start point');

  await expect(getButton(page, 'Show directions')).toBeVisible();
});

test('the sheet is still expanded after searching for a start', async ({
  page,
}) => {
  await openScenario(page, 'location-denied');
  await chooseDestination(page, 'Town Hall');

  await getButton(page, /^From/).tap();
  await pickPlace(page, 'Market Square');

  await expect(page.getByText(/^Estimated from/)).toBeInViewport({ ratio: 1 });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the selected card and Start are in view', async ({ page }) => {
    await openScenario(page, 'empty');

    await planRoute(page);

    await expect(getRouteCards(page).first()).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Start')).toBeInViewport({ ratio: 1 });
  });
});
