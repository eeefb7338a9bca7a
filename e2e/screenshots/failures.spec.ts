import { captureState } from '../support/captureState';
import { expect, getButton, openScenario } from '../support/preview';

captureState('storage-failure', async page => {
  await openScenario(page, 'storage-failure');
  await expect(getButton(page, 'Try again')).toBeVisible();
});
