import { captureState } from '../support/captureState';
import { expect, getButton, openScenario } from '../support/preview';

captureState('storage-failure', async page => {
  await openScenario(page, 'storage-failure');
  await expect(getButton(page, 'Try again')).toBeVisible();
});

captureState('crash', async page => {
  await openScenario(page, 'empty');
  await page.evaluate(() => {
    // React logs the error that the boundary catches, which would fail the test.
    console.error = () => {};
    window.preview.MapRenderer = () => {
      throw new Error('Simulated render failure');
    };
    window.preview.restartApp();
  });
  await expect(getButton(page, 'Back to the map')).toBeVisible();
});
