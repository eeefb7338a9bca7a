import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { arrangeWalk } from '../support/walks';

/** Walks for `durationS`, kills the app, and renders it again. */
async function reopenWalk(durationS: number, scenarios?: ScenarioName[]) {
  const { services, controllers, walkFor } = await arrangeWalk({ scenarios });
  await walkFor(durationS);
  controllers.dispose();
  await renderApp(services);
  return services;
}

test('a resumed walk shows the next turn', async () => {
  await reopenWalk(200);

  await pressButton('Resume walk');

  expect(screen.getByText('Turn left onto Lane')).toBeOnTheScreen();
});

test.each([
  [200, 'Further ahead: Turn left onto Lane'],
  [750, 'Turn left onto Lane'],
  [1540, 'You’ve arrived'],
])('after %d s a screen reader hears "%s"', async (durationS, expectedText) => {
  await reopenWalk(durationS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expectedText,
  );
});

test('End warns before discarding a short walk', async () => {
  await reopenWalk(30);
  await pressButton('Resume walk');

  await pressButton('End walk');

  expect(screen.getByText(/^Walks under 2 min/)).toBeOnTheScreen();
});

test('the summary of a short walk says why it does not count', async () => {
  await reopenWalk(30);

  await pressButton('Finish walk');

  expect(await screen.findByText('Too short to count')).toBeOnTheScreen();
});

test('the summary shows what the daily limit took', async () => {
  await reopenWalk(300, ['near-daily-limit']);

  await pressButton('Finish walk');

  expect(await screen.findByText('−2')).toBeOnTheScreen();
});

test('the summary of an overcast walk claims no sunshine', async () => {
  await reopenWalk(300, ['overcast']);

  await pressButton('Finish walk');

  expect(
    await screen.findByText('5 minutes on the sunny side'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/bright|in sun$/i)).toBeNull();
});

test('Retry stores a walk whose ending failed', async () => {
  const { database } = await reopenWalk(300);
  database.setFailurePattern(/INTO wallet/);
  await pressButton('Finish walk');
  database.setFailurePattern(null);

  await pressButton('Retry');

  expect(await screen.findByLabelText('+5 rays')).toBeOnTheScreen();
});

test('a walk that finished by itself opens its summary at launch', async () => {
  await reopenWalk(3600);

  expect(
    await screen.findByText('We finished this walk for you'),
  ).toBeOnTheScreen();
});

test('Retry loads a summary that could not be read', async () => {
  const { database } = await reopenWalk(300);
  database.setFailurePattern(/FROM trackPoints/);
  await pressButton('Finish walk');
  await screen.findByText('We can’t show this walk');
  database.setFailurePattern(null);

  await pressButton('Retry');

  expect(await screen.findByLabelText('+5 rays')).toBeOnTheScreen();
});

test('a walk without location leads to the system settings', async () => {
  const { appLifecycle, permissions } = await reopenWalk(200);
  await pressButton('Resume walk');
  act(() => {
    appLifecycle.setForeground(false);
    permissions.setAccess('denied');
    appLifecycle.setForeground(true);
  });

  await pressButton('Open settings');

  expect(permissions.store.getState().settingsOpenCount).toBe(1);
});
