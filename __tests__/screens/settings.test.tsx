import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

// The tab navigator updates its state on a timer after each change of tab.
jest.useFakeTimers();

async function pressControl(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(name));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function openSettings(...scenarios: ScenarioName[]) {
  const services = await createTestServices({ scenarios });
  await renderApp(services);
  await pressControl('Settings');
  return services;
}

async function openPremium(...scenarios: ScenarioName[]) {
  const services = await openSettings(...scenarios);
  await pressControl('Sunny Route Premium');
  return services;
}

function changeSubscription(
  { appLifecycle, billing }: FakeServices,
  state: 'active' | 'expired',
) {
  return act(() => {
    appLifecycle.setForeground(false);
    billing.setSubscription(state);
    appLifecycle.setForeground(true);
    return jest.advanceTimersByTimeAsync(0);
  });
}

describe('Settings', () => {
  test('a failed save is reported', async () => {
    const { keyValueStore } = await openSettings();
    jest
      .spyOn(keyValueStore, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await pressControl('Imperial');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test('the pet reverts on expiry and returns with the subscription', async () => {
    const services = await openSettings('premium');
    await pressControl('Rabbit');

    await changeSubscription(services, 'expired');
    expect(screen.getByLabelText('Fox')).toBeChecked();

    await changeSubscription(services, 'active');
    expect(screen.getByLabelText('Rabbit')).toBeChecked();
  });

  test('a locked theme that was not bought is not applied by a later subscription', async () => {
    const services = await openSettings();
    await pressControl('Autumn, needs Premium');
    await pressControl('Close');

    await changeSubscription(services, 'active');

    expect(screen.getByLabelText('Meadow')).toBeChecked();
  });

  test('refused notifications lead to the system settings', async () => {
    const { permissions } = await openSettings('notifications-denied');

    await pressControl('Quiet fox reminder');
    await pressControl('Open settings');

    expect(permissions.store.getState().settingsOpenCount).toBe(1);
  });

  test('Restore shows a retry message offline', async () => {
    await openSettings('offline');

    await pressControl('Restore purchases');

    expect(screen.getByText(/Tap to try again/)).toBeOnTheScreen();
  });

  test('announces the outcome of Restore to screen readers', async () => {
    await openSettings('premium');

    await pressControl('Restore purchases');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Premium is restored.',
    );
  });

  test('forgets the outcome of Restore on the next visit', async () => {
    await openSettings('premium');
    await pressControl('Restore purchases');

    await pressControl('Recap');
    await pressControl('Settings');

    expect(screen.queryByText('Premium is restored.')).toBeNull();
  });
});

describe('Premium', () => {
  test('states the trial and the price of the selected plan', async () => {
    await openPremium();

    await pressControl(/^Monthly/);

    expect(
      screen.getByText('7 days free, then €2.99 a month unless you cancel.'),
    ).toBeOnTheScreen();
  });

  test('a double tap starts one purchase', async () => {
    const { billing } = await openPremium();
    const purchase = jest.spyOn(billing, 'purchase');

    fireEvent.press(screen.getByLabelText('Start free trial'));
    await pressControl('Waiting for the store…');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('loads the plans when the connection returns', async () => {
    const { network } = await openPremium('offline');

    act(() => network.setOnline(true));

    expect(await screen.findByLabelText('Start free trial')).toBeOnTheScreen();
  });

  test('offers no Retry when the build has no store', async () => {
    await openPremium('store-unavailable');

    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retry')).toBeNull();
  });
});
