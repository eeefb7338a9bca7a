import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { openTab } from '../support/tabs';
import { createTestServices } from '../support/testServices';

jest.useFakeTimers();

async function pressInput(
  role: 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  const input = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(input));
}

async function openSettings(...scenarios: ScenarioName[]) {
  const services = await createTestServices({ scenarios });
  await renderApp(services);
  await openTab('Settings');
  return services;
}

async function openPremium(...scenarios: ScenarioName[]) {
  const services = await openSettings(...scenarios);
  await pressButton('Sunny Route Premium');
  return services;
}

function changeSubscription(
  { appLifecycle, billing }: FakeServices,
  state: 'active' | 'expired',
) {
  return act(async () => {
    appLifecycle.setForeground(false);
    billing.setSubscription(state);
    appLifecycle.setForeground(true);
  });
}

describe('Settings', () => {
  test('a failed save is reported', async () => {
    const { keyValueStore } = await openSettings();
    jest
      .spyOn(keyValueStore, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await pressInput('radio', 'Imperial');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test('the pet reverts on expiry and returns with the subscription', async () => {
    const services = await openSettings('premium');
    await pressInput('radio', 'Rabbit');

    await changeSubscription(services, 'expired');
    expect(screen.getByLabelText('Fox')).toBeChecked();

    await changeSubscription(services, 'active');
    expect(screen.getByLabelText('Rabbit')).toBeChecked();
  });

  test('a locked theme that was not bought is not applied by a later subscription', async () => {
    const services = await openSettings();
    await pressInput('radio', 'Autumn, needs Premium');
    await pressButton('Close');

    await changeSubscription(services, 'active');

    expect(screen.getByLabelText('Meadow')).toBeChecked();
  });

  test('refused notifications lead to the system settings', async () => {
    const { permissions } = await openSettings('notifications-denied');

    await pressInput('switch', 'Quiet fox reminder');
    await pressButton('Open settings');

    expect(permissions.store.getState().settingsOpenCount).toBe(1);
  });

  test('Restore shows a retry message offline', async () => {
    await openSettings('offline');

    await pressButton('Restore purchases');

    expect(screen.getByText(/Tap to try again/)).toBeOnTheScreen();
  });

  test('announces the outcome of Restore to screen readers', async () => {
    await openSettings('premium');

    await pressButton('Restore purchases');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Premium is restored.',
    );
  });

  test('forgets the outcome of Restore on the next visit', async () => {
    await openSettings('premium');
    await pressButton('Restore purchases');

    await openTab('Recap');
    await openTab('Settings');

    expect(screen.queryByText('Premium is restored.')).toBeNull();
  });
});

describe('Premium', () => {
  test('states the trial and the price of the selected plan', async () => {
    await openPremium();

    await pressInput('radio', /^Monthly/);

    expect(
      screen.getByText('7 days free, then €2.99 a month unless you cancel.'),
    ).toBeOnTheScreen();
  });

  test('a double tap starts one purchase', async () => {
    const { billing } = await openPremium();
    const purchase = jest.spyOn(billing, 'purchase');

    fireEvent.press(screen.getByLabelText('Start free trial'));
    await pressButton('Waiting for the store…');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('loads the plans when the connection returns', async () => {
    const { network } = await openPremium('offline');

    act(() => network.setOnline(true));

    expect(await screen.findByLabelText('Start free trial')).toBeOnTheScreen();
  });

  test('reports a purchase that fails after the connection drops', async () => {
    const { network } = await openPremium();
    await act(async () => network.setOnline(false));

    await pressButton('Start free trial');

    expect(screen.getByText('The store didn’t answer')).toBeOnTheScreen();
  });

  test('offers no Retry when the build has no store', async () => {
    await openPremium('store-unavailable');

    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retry')).toBeNull();
  });
});
