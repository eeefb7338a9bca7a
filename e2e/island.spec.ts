import type { Page } from '@playwright/test';
import { FULL_ISLAND_SPECIES } from '../dev/scenarios/islandScenarios';
import { species } from '../src/i18n/en/species';
import { getSpecies } from '../src/lib/island/species';
import { HOUR_MS, MINUTE_MS } from '../src/lib/time/durations';
import { getPlot, openIsland } from './support/island';
import { expect, getButton, openTab, test } from './support/preview';

async function buyLavenderOnPlot8(page: Page): Promise<void> {
  await openIsland(page, 'rays-50');
  await getPlot(page, 8).tap();
  await getButton(page, 'Lavender, 30 rays').tap();
  await getButton(page, 'Buy for 30 rays').tap();
  await expect(getButton(page, 'Plot 8, Lavender, seed')).toBeVisible();
}

test('acceptance 7: buying a plant debits the wallet and places a seed', async ({
  page,
}) => {
  await buyLavenderOnPlot8(page);

  await expect(page.getByRole('status', { name: '20 rays' })).toHaveText('20');
});

test('acceptance 8: a seed sprouts while the app is closed', async ({
  page,
}) => {
  await buyLavenderOnPlot8(page);
  const closedMs = getSpecies('lavender').stageHours[0] * HOUR_MS + MINUTE_MS;

  await page.evaluate(durationMs => {
    window.preview.restartApp();
    window.preview.clock.advanceBy(durationMs);
  }, closedMs);
  await expect(
    page.getByRole('tab', { name: 'Map', selected: true }),
  ).toBeVisible();
  await openTab(page, 'Island');

  await expect(getButton(page, 'Plot 8, Lavender, sprout')).toBeVisible();
});

test('acceptance 9: the fox is present and quiet 4 days after the last walk', async ({
  page,
}) => {
  await openIsland(page, 'pet-quiet');

  await expect(getButton(page, 'Your fox is quiet')).toBeVisible();
});

test('moves a plant to another plot', async ({ page }) => {
  await openIsland(page, 'grown-island');
  await getPlot(page, 22).tap();
  await getButton(page, 'Move').tap();

  await getPlot(page, 2).tap();

  await expect(getButton(page, 'Plot 2, Daisy, seed')).toBeVisible();
});

test('removes a plant after a confirmation', async ({ page }) => {
  await openIsland(page, 'grown-island');
  await getPlot(page, 22).tap();
  await getButton(page, 'Remove').tap();

  await getButton(page, 'Remove plant').tap();

  await expect(getButton(page, 'Plot 22, empty')).toBeVisible();
});

test('a tap on the top of a tall plant selects that plant', async ({
  page,
}) => {
  await openIsland(page, 'full-island');
  const { x, y, width, height } = (await getPlot(page, 6).boundingBox())!;

  await page.touchscreen.tap(x + width / 2, y - height / 4);

  await expect(page.getByRole('heading', { name: 'Sunflower' })).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a tap on each plot of a full island shows that plot’s plant', async ({
    page,
  }) => {
    await openIsland(page, 'full-island', 'pet-bouncy');

    for (const [plotIndex, speciesId] of FULL_ISLAND_SPECIES.entries()) {
      const { x, y, width, height } = (await getPlot(
        page,
        plotIndex + 1,
      ).boundingBox())!;
      await page.touchscreen.tap(x + width / 2, y + height / 2);

      await expect(
        page.getByRole('heading', {
          name: species[speciesId].name,
          exact: true,
        }),
      ).toBeVisible();
    }
  });
});
