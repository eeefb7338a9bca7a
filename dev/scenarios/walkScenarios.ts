import { HOUR_MS } from '../../src/lib/time/durations';
import { DAILY_RAY_LIMIT } from '../../src/lib/walk/rays';
import { creditRays } from '../../src/storage/walletRepository';
import type { Scenario } from './scenario';
import { storeCompletedWalk } from './storeCompletedWalk';

export const WALK_SCENARIOS = {
  'no-fix': ({ locationProvider }) =>
    locationProvider.configure({ hasSignal: false }),
  'background-denied': ({ backgroundTracking }) =>
    backgroundTracking.setAllowed(false),
  'near-daily-limit': async services => {
    const raysEarned = DAILY_RAY_LIMIT - 3;
    await storeCompletedWalk(services, {
      startedAt: services.clock.getNowMs() - 4 * HOUR_MS,
      sunSeconds: 192 * 60,
      distanceM: 15_000,
      raysEarned,
    });
    await creditRays(services.database, raysEarned);
  },
} satisfies Record<string, Scenario>;
