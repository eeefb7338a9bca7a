import { captureState } from '../support/captureState';
import { expect, openScenario } from '../support/preview';

captureState(
  'launch',
  async page => {
    await openScenario(page, 'empty');
    await page.evaluate(() => {
      window.preview.openDatabase = () => new Promise(() => {});
      window.preview.restartApp();
    });
    await expect(
      page.getByRole('img', { name: 'Sunny Route Finder' }),
    ).toBeAttached();
  },
  { isMainScreen: true },
);
