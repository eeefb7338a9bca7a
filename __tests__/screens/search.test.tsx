import { act, fireEvent, screen } from '@testing-library/react-native';
import type { City } from '../../dev/city/city';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { listDestinations } from '../../src/storage/destinationRepository';
import { findButton, pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const CITY: City = {
  name: 'Testville',
  center: [52, 0],
  elements: [
    {
      type: 'node',
      id: 1,
      lat: 52.009,
      lon: 0,
      tags: { amenity: 'cafe', name: 'Café Nord' },
    },
    {
      type: 'node',
      id: 2,
      lat: 51.999,
      lon: 0,
      tags: { leisure: 'park', name: 'South Park' },
    },
  ],
};

function typeText(text: string, placeholder = 'Where to?'): void {
  fireEvent.changeText(screen.getByPlaceholderText(placeholder), text);
}

async function openSearch(...scenarios: ScenarioName[]) {
  const services = await createTestServices({ city: CITY, scenarios });
  await renderApp(services);
  await pressButton('Where to?');
  return services;
}

async function pickCafe(): Promise<void> {
  typeText('cafe');
  await pressButton(/^Café Nord/);
}

test.each([
  ['empty', 'Café Nord, Testville, 1.0 km'],
  ['imperial', 'Café Nord, Testville, 0.6 mi'],
  ['location-denied', 'Café Nord, Testville'],
] as const)(
  'labels a match in scenario %s "%s"',
  async (scenario, expectedLabel) => {
    await openSearch(scenario);

    typeText('cafe');

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  },
);

test('finds the place on Retry after a refusal', async () => {
  const { network } = await openSearch();
  network.setFailure('geocoder', 'refused');
  typeText('cafe');
  await screen.findByText('Routes need a connection');

  network.setFailure('geocoder', undefined);
  await pressButton('Retry');

  expect(await findButton(/^Café Nord/)).toBeOnTheScreen();
});

test('offers no Retry when search is not configured', async () => {
  const { network } = await openSearch();
  network.setFailure('geocoder', 'notConfigured');

  typeText('cafe');
  await screen.findByText('Search isn’t available');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('shows no earlier matches when opened again', async () => {
  await openSearch();
  typeText('cafe');
  await findButton(/^Café Nord/);

  await pressButton('Back');
  await pressButton('Where to?');

  expect(screen.getByText('Where shall we walk?')).toBeOnTheScreen();
});

test('opens the routes although the recent list cannot be saved', async () => {
  const { database } = await openSearch('location-denied');
  database.setFailurePattern(/recentDestinations/);

  await pickCafe();

  expect(await screen.findByText('To Café Nord')).toBeOnTheScreen();
});

test('clears the recent destinations', async () => {
  const { database } = await openSearch('location-denied');
  await pickCafe();
  await pressButton('Back');
  await pressButton('Where to?');

  await pressButton('Clear');
  await screen.findByText('Where shall we walk?');

  expect(await listDestinations(database)).toEqual([]);
});

test('returns a picked start to the routes', async () => {
  await openSearch('location-denied');
  await pickCafe();
  await pressButton('From: Choose a start');

  typeText('park', 'Start from');
  await pressButton(/^South Park/);

  expect(await findButton('From: South Park')).toBeOnTheScreen();
});

test('offers "My location" as the start once there is a fix', async () => {
  const { appLifecycle, permissions } = await openSearch('location-denied');
  await pickCafe();
  await pressButton('From: Choose a start');

  await act(async () => {
    appLifecycle.setForeground(false);
    permissions.setAccess('precise');
    appLifecycle.setForeground(true);
  });

  expect(await findButton(/^My location/)).toBeOnTheScreen();
});

test('does not suggest the destination as the start', async () => {
  await openSearch('location-denied');
  await pickCafe();

  await pressButton('From: Choose a start');

  expect(screen.getByText('Where does your walk begin?')).toBeOnTheScreen();
});
