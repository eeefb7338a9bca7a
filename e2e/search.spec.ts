import { getPlaceRow, openSearch, typeSearchText } from './support/places';
import { expect, getButton, openScenario, test } from './support/preview';
import { getRouteCards, planRoute } from './support/routes';

test('acceptance 11: searching offline says that routes need a connection', async ({
  page,
}) => {
  await openScenario(page, 'offline');
  await openSearch(page);

  await typeSearchText(page, 'Central Station');

  await expect(
    page.getByRole('heading', { name: 'Routes need a connection' }),
  ).toBeVisible();
});

test('text typed without accents leads to routes', async ({ page }) => {
  await openScenario(page, 'empty');
  await openSearch(page);

  await page.keyboard.type('  BOATHOUSE cafe');
  await getPlaceRow(page, 'Boathouse Café').tap();

  await expect(getRouteCards(page).first()).toBeVisible();
});

test('a destination is offered again after a restart', async ({ page }) => {
  await openScenario(page, 'empty');
  await planRoute(page, 'Town Hall');

  await page.evaluate(() => window.preview.restartApp());
  await openSearch(page);

  await expect(getPlaceRow(page, 'Town Hall')).toBeVisible();
});

test('500 characters with emoji find nothing and stay inside the screen', async ({
  page,
}) => {
  await openScenario(page, 'empty');
  await openSearch(page);

  await page.keyboard.insertText('é🌳&%'.repeat(125));

  await expect(page.getByText('No places found')).toBeVisible();
  await expect(getButton(page, 'Clear the search')).toBeInViewport({
    ratio: 1,
  });
});
