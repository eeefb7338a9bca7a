import { act, fireEvent, screen } from '@testing-library/react-native';
import type { LocationAccess } from '../../src/services/location';
import { readSettings } from '../../src/storage/settingsRepository';
import { findButton, pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

async function typeCity(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('City or town'), text);
}

function findMapTab() {
  return screen.findByRole('tab', { name: 'Map' });
}

async function openLocationStep(promptAnswer: LocationAccess) {
  const services = await createTestServices({
    city: { name: 'Tromsø', center: [69.65, 18.96], elements: [] },
    scenarios: ['first-launch'],
  });
  services.permissions.setPromptAnswer(promptAnswer);
  await renderApp(services);
  await pressButton('Skip');
  return services;
}

async function openCityStep() {
  const services = await openLocationStep('denied');
  await pressButton('Use my location');
  return services;
}

test('opens the map with approximate location', async () => {
  await openLocationStep('approximate');

  await pressButton('Use my location');

  expect(await findMapTab()).toBeOnTheScreen();
});

test('does not prompt a walker who chooses a city instead', async () => {
  const { permissions } = await openLocationStep('precise');

  await pressButton('Choose a city instead');
  await screen.findByLabelText('City or town');

  expect(permissions.store.getState().access).toBe('undetermined');
});

test('stores the picked city', async () => {
  const { keyValueStore } = await openCityStep();

  await typeCity('troms');
  await pressButton('Tromsø');
  await findMapTab();

  expect(await readSettings(keyValueStore)).toMatchObject({
    hasCompletedFirstLaunch: true,
    city: { name: 'Tromsø', position: [69.65, 18.96] },
  });
});

test('says that a city was not found', async () => {
  await openCityStep();

  await typeCity('Atlantis');

  expect(
    await screen.findByText('We couldn’t find that city'),
  ).toBeOnTheScreen();
});

test('continues without a city when offline', async () => {
  const { network } = await openCityStep();
  await typeCity('Tromsø');
  act(() => network.setOnline(false));
  await screen.findByText('Finding a city needs a connection');

  await pressButton('Continue without a city');

  expect(await findMapTab()).toBeOnTheScreen();
});

test('reports a failed save and keeps the match', async () => {
  const { keyValueStore } = await openCityStep();
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await typeCity('Tromsø');
  await pressButton('Tromsø');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(await findButton('Tromsø')).toBeOnTheScreen();
});
