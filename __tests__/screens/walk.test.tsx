import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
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

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a resumed walk shows the next turn', async () => {
  await reopenWalk(200);

  await pressButton('Resume walk');

  expect(screen.getByText('Turn left onto Lane')).toBeOnTheScreen();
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
