import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { DAY_MS } from '../../src/lib/time/durations';
import { pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { openTab } from '../support/tabs';
import { createTestServices } from '../support/testServices';

jest.useFakeTimers();

const STAGE_LAYOUT = { x: 0, y: 100, width: 390, height: 550 };

async function openIsland(...scenarios: ScenarioName[]) {
  const services = await createTestServices({ scenarios });
  await renderApp(services);
  await openTab('Island');
  fireEvent(await screen.findByLabelText('Your island'), 'layout', {
    nativeEvent: { layout: STAGE_LAYOUT },
  });
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('invites the first walk on an empty island', async () => {
  await openIsland();

  expect(screen.getByLabelText('Find a route')).toBeOnTheScreen();
});

test('explains that rays need location when it is denied', async () => {
  await openIsland('location-denied');

  expect(
    screen.getByText('Earning rays needs your location.'),
  ).toBeOnTheScreen();
});

test('says that a shade walker’s pet is resting', async () => {
  await openIsland('rays-50', 'grown-island', 'pet-resting-in-shade');

  expect(screen.getByText('Resting after 40 shady minutes.')).toBeOnTheScreen();
});

test('shows the pet going quiet while the app stays open', async () => {
  const { clock } = await openIsland('pet-bouncy');

  await act(async () => clock.advanceBy(4 * DAY_MS));

  expect(screen.getByText('Your fox is quiet')).toBeOnTheScreen();
});

test('shows the time to a plant’s next stage', async () => {
  await openIsland('grown-island');

  await pressButton('Plot 22, Daisy, seed');

  expect(screen.getByText('Seed · sprouts in 2 hours')).toBeOnTheScreen();
});

test('marks the tapped plot as selected', async () => {
  await openIsland('grown-island');

  await pressButton('Plot 22, Daisy, seed');

  expect(screen.getByLabelText('Plot 22, Daisy, seed')).toBeSelected();
});

test('keeps a plant whose removal is declined', async () => {
  await openIsland('grown-island');
  await pressButton('Plot 22, Daisy, seed');
  await pressButton('Remove');

  await pressButton('Keep it');

  expect(screen.getByLabelText('Plot 22, Daisy, seed')).toBeOnTheScreen();
});

test('reports a move that cannot be saved', async () => {
  const { database } = await openIsland('grown-island');
  await pressButton('Plot 22, Daisy, seed');
  await pressButton('Move');
  database.setFailurePattern(/plants/);

  await pressButton('Move to Plot 2, empty');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});

test('Android’s back button clears the selection', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openIsland('grown-island');
  await pressButton('Plot 22, Daisy, seed');
  const [, handleBackPress] = addListener.mock.lastCall!;

  act(() => {
    expect(handleBackPress({} as never)).toBe(true);
  });

  expect(screen.queryByLabelText('Move')).toBeNull();
});

test('disables Buy with the number of missing rays', async () => {
  await openIsland();
  await pressButton('Plot 1, empty');

  await pressButton('Crocus, 12 rays');

  expect(screen.getByLabelText('12 more rays')).toBeDisabled();
});

test('blocks a purchase on a full island with a message', async () => {
  await openIsland('full-island', 'rays-50');

  await pressButton('Plant shop');

  expect(await screen.findByText('Your island is full')).toBeOnTheScreen();
  expect(screen.getByLabelText('No empty plot')).toBeDisabled();
});

test('reports a purchase that cannot be saved', async () => {
  const { database } = await openIsland('rays-50');
  await pressButton('Plot 1, empty');
  database.setFailurePattern(/INSERT INTO plants/);

  await pressButton('Buy for 5 rays');

  expect(await screen.findByText(/Your rays are safe/)).toBeOnTheScreen();
});

test('clears a failed purchase when another species is selected', async () => {
  const { database } = await openIsland('rays-50');
  await pressButton('Plot 1, empty');
  database.setFailurePattern(/INSERT INTO plants/);
  await pressButton('Buy for 5 rays');

  await pressButton('Crocus, 12 rays');

  expect(screen.queryByText(/Your rays are safe/)).toBeNull();
});
