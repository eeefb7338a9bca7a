import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import type { Entitlement } from '../../src/lib/entitlement/entitlement';
import type { Walk } from '../../src/lib/walk/walk';
import { writeEntitlement } from '../../src/storage/entitlementRepository';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Scenario } from './scenario';
import { storeCompletedWalk } from './storeCompletedWalk';

const WALK_START_HOUR = 9;
const WALKING_SPEED_M_PER_MINUTE = 78;

/** Days before today, minutes in the goal condition, and minutes out of it. */
const HISTORY = [
  [0, 18, 6],
  [1, 41, 9],
  [2, 14, 5],
  [2, 12, 4],
  [5, 22, 12],
  [6, 35, 8],
  [7, 16, 10],
  [8, 27, 3],
  [10, 9, 14],
  [22, 31, 7],
];

async function storeHistory(
  services: FakeServices,
  fields: Pick<Walk, 'goal'> & Partial<Walk>,
): Promise<void> {
  const today = setHours(services.clock.getNowMs(), WALK_START_HOUR);
  for (const [ageDays, goalMinutes, otherMinutes] of HISTORY) {
    const [sunMinutes, shadeMinutes] =
      fields.goal === 'sun'
        ? [goalMinutes, otherMinutes]
        : [otherMinutes, goalMinutes];
    await storeCompletedWalk(services, {
      startedAt: addDays(today, -ageDays).getTime(),
      sunSeconds: sunMinutes * 60,
      shadeSeconds: shadeMinutes * 60,
      distanceM: (sunMinutes + shadeMinutes) * WALKING_SPEED_M_PER_MINUTE,
      raysEarned: goalMinutes + 5,
      ...fields,
    });
  }
}

/** Puts the subscription in `state` both at the store and in the app's cache. */
function createSubscriptionScenario(state: Entitlement['state']): Scenario {
  return ({ billing, keyValueStore }) => {
    billing.setSubscription(state);
    return writeEntitlement(keyValueStore, billing.getEntitlement());
  };
}

export const HISTORY_SCENARIOS = {
  'sun-history': services => storeHistory(services, { goal: 'sun' }),
  'shade-history': services =>
    storeHistory(services, {
      goal: 'shade',
      weatherCondition: 'clear',
      weatherTempC: 31,
      cloudCoverPct: 5,
    }),
  'overcast-history': services =>
    storeHistory(services, {
      goal: 'sun',
      weatherCondition: 'overcast',
      weatherTempC: 9,
      cloudCoverPct: 95,
    }),
  premium: createSubscriptionScenario('active'),
  'premium-trial': createSubscriptionScenario('trial'),
  'premium-grace': createSubscriptionScenario('grace'),
  'premium-expired': createSubscriptionScenario('expired'),
  'store-unavailable': ({ network }) =>
    network.setFailure('billing', 'notConfigured'),
  'notifications-denied': ({ notifier }) => notifier.setPermission('denied'),
} satisfies Record<string, Scenario>;
