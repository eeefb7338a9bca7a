import { DAY_MS } from '../src/lib/time/durations';
import { getPlot } from './support/island';
import { expect, getButton, openTab, test } from './support/preview';
import { startWalk, SUNNY_PLACE, walkFor } from './support/walk';

test('a new walker walks, buys a plant and finds both the next day', async ({
  page,
}) => {
  await test.step('first launch', async () => {
    await page.goto('/?insets');
    await getButton(page, 'Next').tap();
    await expect(page.getByLabel('Card 2 of 3')).toBeVisible();
    await getButton(page, 'Next').tap();
    await getButton(page, 'Get started').tap();
    await getButton(page, 'Use my location').tap();
  });

  await test.step('walk to the destination', async () => {
    await startWalk(page, SUNNY_PLACE);
    await walkFor(page, 780);
    await expect(
      page.getByRole('heading', { name: 'You’ve arrived' }),
    ).toBeVisible();
    await getButton(page, 'End walk').tap();
    await expect(page.getByRole('heading', { name: '+18 rays' })).toBeVisible();
  });

  await test.step('buy a plant', async () => {
    await getButton(page, 'Visit your island').tap();
    await getPlot(page, 1).tap();
    await getButton(page, 'Clover, 5 rays').tap();
    await getButton(page, 'Buy for 5 rays').tap();
    await expect(getButton(page, 'Plot 1, Clover, seed')).toBeVisible();
  });

  await test.step('reopen the app the next day', async () => {
    await page.evaluate(durationMs => {
      window.preview.restartApp();
      window.preview.clock.advanceBy(durationMs);
    }, DAY_MS);
    await expect(page.getByRole('status', { name: '13 rays' })).toBeVisible();
    await expect(
      page.getByRole('tab', { name: 'Map', selected: true }),
    ).toBeVisible();
    await openTab(page, 'Island');
    await expect(getButton(page, /^Plot 1, Clover, (?!seed)/)).toBeVisible();
    await openTab(page, 'Recap');
    await expect(page.getByLabel('Thursday, 13 min of sun')).toBeVisible();
  });
});
