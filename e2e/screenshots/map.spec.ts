import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { captureState } from '../support/captureState';
import { expect, getButton, openScenario } from '../support/preview';
import { waitForShadows } from '../support/routes';

function captureScenario(
  name: string,
  scenarios: ScenarioName[],
  expectedText: string,
  isMainScreen = false,
): void {
  captureState(
    name,
    async page => {
      await openScenario(page, ...scenarios);
      await expect(page.getByText(expectedText)).toBeVisible();
      await waitForShadows(page);
    },
    { isMainScreen },
  );
}

captureScenario('map', ['empty'], 'You’re in the sun', true);
captureScenario('map-dusk', ['dusk', 'shade-goal'], 'You’re in the');
captureScenario('map-night', ['night'], 'The sun is down');
captureScenario('map-overcast', ['overcast'], 'Sunny side · overcast', true);
captureScenario('map-locating', ['no-fix'], 'Finding your position');
captureScenario('map-no-city', ['location-denied-no-city'], 'Where do you');
captureScenario('map-location-off', ['location-denied'], 'is off', true);
captureScenario('map-approximate', ['location-approximate'], 'is approximate');
captureScenario('map-shadows-failed', ['buildings-refused'], 'didn’t load');
captureScenario(
  'map-token-refused',
  ['map-token-refused'],
  'routes still work',
);

captureState('map-shadows-loading', async page => {
  await openScenario(page, 'slow-network');
  await page.evaluate(() => window.preview.network.setLatencyMs(9000));
  await expect(page.getByText('Loading shadows')).toBeVisible();
});

captureState('map-offline', async page => {
  await openScenario(page, 'empty');
  await waitForShadows(page);
  await page.evaluate(() => window.preview.network.setOnline(false));
  await expect(page.getByText('Routes need a connection')).toBeVisible();
});

captureState('map-zoomed-out', async page => {
  await openScenario(page, 'empty');
  await waitForShadows(page);
  await expect(async () => {
    await page.getByRole('region', { name: 'Map' }).press('-');
    await expect(page.getByText('Zoom in to see shadows')).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
});

captureState('map-changing-city', async page => {
  await openScenario(page, 'location-denied');
  await getButton(page, /^Change city/).tap();
  await expect(page.getByRole('textbox')).toBeVisible();
});
