import { openCityChoice } from './support/places';
import { expect, getButton, openScenario, test } from './support/preview';
import { getMarker, pickPlace } from './support/routes';

test('the three cards and location lead to the map', async ({ page }) => {
  await openScenario(page, 'first-launch');

  await getButton(page, 'Next').tap();
  await expect(page.getByLabel('Card 2 of 3')).toBeVisible();
  await getButton(page, 'Next').tap();
  await getButton(page, 'Get started').tap();
  await getButton(page, 'Use my location').tap();

  await expect(getMarker(page, 'Your position')).toBeVisible();
});

test('a swipe shows the next card', async ({ page }) => {
  await openScenario(page, 'first-launch');
  await expect(page.getByLabel('Card 1 of 3')).toBeVisible();
  const session = await page.context().newCDPSession(page);

  for (const x of [340, 280, 220, 160, 100, 40]) {
    await session.send('Input.dispatchTouchEvent', {
      type: x === 340 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: 300 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(
    page.getByRole('heading', { name: 'Or stay in the shade' }),
  ).toBeInViewport({ ratio: 1 });
});

test('refused location and a typed city lead to the map with its banner', async ({
  page,
}) => {
  await openCityChoice(page);

  await pickPlace(page, 'Amblewick');

  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  await expect(
    page.getByText('Location is off', { exact: true }),
  ).toBeVisible();
});
