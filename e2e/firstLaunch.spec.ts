import { openCityChoice } from './support/places';
import { expect, openScenario, test } from './support/preview';
import { pickPlace } from './support/routes';

test('a swipe shows the next card', async ({ page }) => {
  await openScenario(page, 'first-launch');
  await page.getByRole('heading', { name: 'Walk on the sunny side' }).hover();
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
