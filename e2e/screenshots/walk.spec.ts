import type { Page } from '@playwright/test';
import { captureState } from '../support/captureState';
import { expect, getButton, openScenario } from '../support/preview';
import { planRoute } from '../support/routes';
import {
  configureLocation,
  endWalk,
  planWalk,
  startWalk,
  startWorstWalk,
  SUNNY_PLACE,
  tapStart,
  walkFor,
  walkInBackground,
} from '../support/walk';

type ScenarioNames = Parameters<typeof openScenario>[1][];

const MAIN_SCREEN = { isMainScreen: true };

async function walkInScenario(
  page: Page,
  durationS: number,
  scenarios: ScenarioNames = ['empty'],
): Promise<void> {
  await openScenario(page, ...scenarios);
  await startWalk(page);
  await walkFor(page, durationS);
}

function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

captureState(
  'walk-in-sun',
  async page => {
    await walkInScenario(page, 250);
    await expectText(page, /^In sun/);
  },
  MAIN_SCREEN,
);

captureState('walk-in-shade', async page => {
  await walkInScenario(page, 280, ['shade-goal', 'imperial']);
  await expectText(page, /^In shade/);
});

captureState('walk-overcast', async page => {
  await walkInScenario(page, 250, ['overcast']);
  await expectText(page, 'Sunny side · overcast now');
});

captureState('walk-night', async page => {
  await walkInScenario(page, 250, ['night']);
  await expectText(page, 'After dark');
});

captureState('walk-waiting-for-gps', async page => {
  await openScenario(page, 'empty');
  await planWalk(page);
  await configureLocation(page, { hasSignal: false });
  await tapStart(page);
  await expectText(page, 'Waiting for GPS');
});

captureState('walk-weak-gps', async page => {
  await walkInScenario(page, 130);
  await configureLocation(page, { gpsQuality: 'weak' });
  await walkFor(page, 20);
  await expectText(page, 'Weak GPS');
});

captureState('walk-too-fast', async page => {
  await walkInScenario(page, 130);
  await configureLocation(page, { speedMps: 6 });
  await walkFor(page, 20);
  await expectText(page, 'Too fast');
});

captureState('walk-daily-limit', async page => {
  await walkInScenario(page, 290, ['near-daily-limit']);
  await expectText(page, 'You’ve earned today’s 200 rays');
});

captureState(
  'walk-better-route',
  async page => {
    await openScenario(page, 'empty');
    await startWorstWalk(page);
    await walkFor(page, 300);
    await expectText(page, 'Switch route');
  },
  MAIN_SCREEN,
);

captureState('walk-off-route', async page => {
  await walkInScenario(page, 200);
  await configureLocation(page, { isWrongTurn: true });
  await walkFor(page, 70);
  await expectText(page, 'You’re off the route');
});

captureState(
  'walk-paused',
  async page => {
    await walkInScenario(page, 130, ['background-denied']);
    await walkInBackground(page, 240);
    await expectText(page, 'Your walk paused for 4 min');
  },
  MAIN_SCREEN,
);

captureState('walk-arrived', async page => {
  await openScenario(page, 'empty');
  await startWalk(page, SUNNY_PLACE);
  await walkFor(page, 780);
  await expectText(page, 'You’ve arrived');
});

captureState('walk-confirm-end', async page => {
  await walkInScenario(page, 250);
  await getButton(page, 'End walk').tap();
  await expectText(page, 'End this walk?');
});

captureState('walk-save-failed', async page => {
  await walkInScenario(page, 250);
  await page.evaluate(() =>
    window.preview.database.setFailurePattern(/INTO wallet/),
  );
  await getButton(page, 'End walk').tap();
  await getButton(page, 'End now').tap();
  await expectText(page, 'We couldn’t save your walk');
});

captureState('walk-resume', async page => {
  await walkInScenario(page, 250);
  await page.evaluate(() => window.preview.restartApp());
  await expectText(page, 'Pick up your walk?');
  await expect(page.getByLabel('Your position').last()).toBeVisible();
});

captureState('walk-start-approximate', async page => {
  await openScenario(page, 'location-approximate');
  await planWalk(page);
  await getButton(page, 'Start').tap();
  await expectText(page, 'Rays need your precise location');
});

captureState('walk-start-failed', async page => {
  await openScenario(page, 'empty');
  await planWalk(page);
  await page.evaluate(() =>
    window.preview.database.setFailurePattern(/INTO walks/),
  );
  await getButton(page, 'Start').tap();
  await expectText(page, 'We couldn’t start your walk');
});

captureState(
  'map-walk-in-progress',
  async page => {
    await walkInScenario(page, 250);
    await getButton(page, 'Keep walking and leave this screen').tap();
    await expectText(page, 'Walking to Central Station');
  },
  MAIN_SCREEN,
);

captureState('walk-start-existing', async page => {
  await walkInScenario(page, 60);
  await getButton(page, 'Keep walking and leave this screen').tap();
  await planRoute(page, SUNNY_PLACE);
  await getButton(page, 'Start').tap();
  await expectText(page, 'You’re already on a walk');
});

function captureSummary(
  name: string,
  durationS: number,
  scenarios: ScenarioNames,
  expectedText: string,
): void {
  captureState(
    `summary-${name}`,
    async page => {
      await walkInScenario(page, durationS, scenarios);
      await endWalk(page);
      await expectText(page, expectedText);
    },
    { isMainScreen: name === 'sun' },
  );
}

captureSummary('sun', 780, ['empty'], 'A bright walk');
captureSummary('shade', 780, ['shade-goal'], 'minutes in shade');
captureSummary('limit', 780, ['near-daily-limit'], 'Daily limit');
captureSummary('too-short', 60, ['empty'], 'Too short to count');

captureState('summary-no-weather', async page => {
  await openScenario(page, 'empty');
  await planWalk(page);
  await page.evaluate(() => window.preview.network.setOnline(false));
  await tapStart(page);
  await walkFor(page, 200);
  await configureLocation(page, { gpsQuality: 'weak' });
  await walkFor(page, 130);
  await configureLocation(page, { gpsQuality: 'noisy' });
  await walkFor(page, 140);
  await endWalk(page);
  await expectText(page, 'No weather yet');
});

captureState('summary-finished-by-itself', async page => {
  await walkInScenario(page, 3600);
  await expectText(page, 'We finished this walk for you');
});

captureState('summary-load-failed', async page => {
  await walkInScenario(page, 250);
  await page.evaluate(() =>
    window.preview.database.setFailurePattern(/FROM trackPoints/),
  );
  await endWalk(page);
  await expectText(page, 'We can’t show this walk');
});
