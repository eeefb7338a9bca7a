import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../../dev/scenarios/arrangeScenarios';
import {
  getSubscriptionStatus,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../../../src/lib/entitlement/entitlement';
import { DAY_MS, MINUTE_MS } from '../../../src/lib/time/durations';
import type { PurchaseResult } from '../../../src/services/Billing';
import { SERVICE_TIMEOUT_MS } from '../../../src/services/callWithTimeout';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import { waitForPendingWork } from '../../support/waitForPendingWork';

async function launchApp(services: FakeServices) {
  const { entitlement, dispose } = await startControllers(services);
  await waitForPendingWork();
  return {
    services,
    entitlement,
    dispose,
    isPremium: () => entitlement.store.getState().isPremium,
    getStatus() {
      const state = entitlement.store.getState();
      return getSubscriptionStatus(state.entitlement, state.isPremium);
    },
    async purchasePlan(answer: PurchaseResult['status']) {
      const purchase = entitlement.purchase('monthly');
      await waitForPendingWork();
      services.billing.store.getState().sheet?.close(answer);
      return purchase;
    },
  };
}

async function startApp(...scenarios: ScenarioName[]) {
  return launchApp(await createTestServices({ scenarios }));
}

/** Makes verifications wait, and returns the function that answers the latest one. */
function holdVerification({ billing }: FakeServices) {
  let resolveVerification: (entitlement: Entitlement) => void;
  billing.currentEntitlement = () =>
    new Promise(resolve => (resolveVerification = resolve));
  return (entitlement: Entitlement) => resolveVerification(entitlement);
}

afterEach(() => jest.useRealTimers());

test.each<[ScenarioName, boolean]>([
  ['empty', false],
  ['store-unavailable', false],
  ['premium-trial', true],
  ['premium', true],
  ['premium-grace', true],
  ['premium-expired', false],
])('in the scenario %s, isPremium is %s', async (scenario, expected) => {
  const { isPremium } = await startApp(scenario);

  expect(isPremium()).toBe(expected);
});

describe('cache', () => {
  test('start-up uses the cache and does not wait for the store', async () => {
    const services = await createTestServices({ scenarios: ['premium'] });
    const answerVerification = holdVerification(services);

    const { isPremium } = await launchApp(services);

    expect(isPremium()).toBe(true);
    answerVerification(NO_ENTITLEMENT);
  });

  test('holds offline until just before it is 7 days old', async () => {
    const { services, isPremium } = await startApp('premium', 'offline');

    services.clock.advanceBy(7 * DAY_MS - 1);

    expect(isPremium()).toBe(true);
  });

  test('lapses offline when it is 7 days old', async () => {
    const { services, getStatus } = await startApp('premium', 'offline');

    services.clock.advanceBy(7 * DAY_MS);

    expect(getStatus()).toBe('unverified');
  });

  test('lapses offline at expiresAt, even when recently verified', async () => {
    const services = await createTestServices({ scenarios: ['premium-trial'] });
    services.clock.advanceBy(6 * DAY_MS);
    const { isPremium } = await launchApp(services);

    services.network.setOnline(false);
    services.clock.advanceBy(DAY_MS);

    expect(isPremium()).toBe(false);
  });

  test('is verified again when the connection returns', async () => {
    const { services, isPremium } = await startApp('premium', 'offline');
    services.clock.advanceBy(8 * DAY_MS);

    services.network.setOnline(true);
    await waitForPendingWork();

    expect(isPremium()).toBe(true);
  });

  test('is verified again when the app returns to the foreground', async () => {
    const { services, getStatus } = await startApp('premium');

    services.appLifecycle.setForeground(false);
    services.billing.setSubscription('expired');
    services.appLifecycle.setForeground(true);
    await waitForPendingWork();

    expect(getStatus()).toBe('expired');
  });

  test('grants nothing when it is corrupt', async () => {
    const services = await createTestServices({ scenarios: ['offline'] });
    await services.keyValueStore.setItem('entitlement', '{"premium":true}');

    const { isPremium } = await launchApp(services);

    expect(isPremium()).toBe(false);
  });
});

describe('purchase', () => {
  test('a first purchase starts the trial', async () => {
    const { purchasePlan, getStatus } = await startApp();

    await purchasePlan('purchased');

    expect(getStatus()).toBe('trial');
  });

  test('a former subscriber gets no second trial', async () => {
    const { purchasePlan, getStatus } = await startApp('premium-expired');

    await purchasePlan('purchased');

    expect(getStatus()).toBe('active');
  });

  test.each(['cancelled', 'refused'] as const)(
    'a %s purchase grants nothing',
    async answer => {
      const { purchasePlan, isPremium } = await startApp();

      expect(await purchasePlan(answer)).toBe(answer);
      expect(isPremium()).toBe(false);
    },
  );

  test('survives an offline restart', async () => {
    const { services, purchasePlan, dispose } = await startApp();
    await purchasePlan('purchased');

    dispose();
    services.network.setOnline(false);
    const { isPremium } = await launchApp(services);

    expect(isPremium()).toBe(true);
  });

  test('succeeds when the cache cannot be written', async () => {
    const { services, purchasePlan } = await startApp();
    jest
      .spyOn(services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    expect(await purchasePlan('purchased')).toBe('purchased');
  });

  test('is not undone by the late answer to an earlier verification', async () => {
    const services = await createTestServices();
    const answerVerification = holdVerification(services);
    const { purchasePlan, isPremium } = await launchApp(services);
    await purchasePlan('purchased');

    answerVerification(NO_ENTITLEMENT);
    await waitForPendingWork();

    expect(isPremium()).toBe(true);
  });

  test('the sheet may stay open beyond the service timeout', async () => {
    const { services, entitlement } = await startApp();
    jest.useFakeTimers();

    const purchase = entitlement.purchase('yearly');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    services.billing.store.getState().sheet?.close('purchased');

    expect(await purchase).toBe('purchased');
  });
});

describe('at the end of the trial', () => {
  test('the subscription becomes paid', async () => {
    const { services, getStatus } = await startApp('premium-trial');

    services.clock.advanceBy(7 * DAY_MS);
    await waitForPendingWork();

    expect(getStatus()).toBe('active');
  });

  test('a cancelled subscription expires', async () => {
    const { services, getStatus } = await startApp('premium-trial');
    services.billing.setRenewing(false);

    services.clock.advanceBy(7 * DAY_MS);
    await waitForPendingWork();

    expect(getStatus()).toBe('expired');
  });
});

describe('restore', () => {
  test('finds the subscription of the store account', async () => {
    const { services, entitlement } = await startApp();
    services.billing.setSubscription('active');

    expect(await entitlement.restore()).toBe('restored');
  });

  test('finds nothing in an expired subscription', async () => {
    const { entitlement } = await startApp('premium-expired');

    expect(await entitlement.restore()).toBe('nothingToRestore');
  });

  test('times out on a slow store and keeps the cached entitlement', async () => {
    const { services, entitlement, isPremium } = await startApp('premium');
    jest.useFakeTimers();
    services.network.setLatencyMs(2 * SERVICE_TIMEOUT_MS);

    const failure = entitlement.restore().catch(error => error);
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(await failure).toMatchObject({ kind: 'timeout' });
    expect(isPremium()).toBe(true);
  });
});
