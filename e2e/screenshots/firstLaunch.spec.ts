import { captureState } from '../support/captureState';
import { getPlaceRow, openCityChoice, typeSearchText } from '../support/places';
import { expect, getButton, openScenario } from '../support/preview';

const MAIN_SCREEN = { isMainScreen: true };

for (const cardNumber of [1, 2, 3]) {
  captureState(
    `first-launch-card-${cardNumber}`,
    async page => {
      await openScenario(page, 'first-launch');
      for (let number = 2; number <= cardNumber; number++) {
        await getButton(page, 'Next').tap();
        await expect(page.getByLabel(`Card ${number} of 3`)).toBeVisible();
      }
      await expect(page.getByLabel(`Card ${cardNumber} of 3`)).toBeVisible();
    },
    MAIN_SCREEN,
  );
}

captureState(
  'first-launch-location',
  async page => {
    await openScenario(page, 'first-launch');
    await getButton(page, 'Skip').tap();
    await expect(getButton(page, 'Use my location')).toBeVisible();
  },
  MAIN_SCREEN,
);

captureState('first-launch-city', openCityChoice, MAIN_SCREEN);

captureState('first-launch-city-found', async page => {
  await openCityChoice(page);
  await typeSearchText(page, 'Amble');
  await expect(getPlaceRow(page, 'Amblewick')).toBeVisible();
});

captureState('first-launch-city-not-found', async page => {
  await openCityChoice(page);
  await typeSearchText(page, 'Atlantis');
  await expect(page.getByText('We couldn’t find that city')).toBeVisible();
});

captureState('first-launch-city-offline', async page => {
  await openCityChoice(page);
  await page.evaluate(() => window.preview.network.setOnline(false));
  await typeSearchText(page, 'Amblewick');
  await expect(getButton(page, 'Retry')).toBeVisible();
});

captureState('first-launch-city-not-configured', async page => {
  await openCityChoice(page);
  await page.evaluate(() =>
    window.preview.network.setFailure('geocoder', 'notConfigured'),
  );
  await typeSearchText(page, 'Amblewick');
  await expect(page.getByText('City search isn’t available')).toBeVisible();
});
