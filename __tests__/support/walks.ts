import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import type { Controllers } from '../../src/controllers/createControllers';
import { offsetPosition, type LatLon } from '../../src/lib/geo/coordinates';
import type { RouteOption } from '../../src/lib/routing/routeOption';
import type { Goal } from '../../src/lib/sun/goal';
import type { Walk } from '../../src/lib/walk/walk';
import { createTestServices, startControllers } from './testServices';
import { waitForPendingWork } from './waitForPendingWork';

/** Returns a route in full sun that heads east for `legM`, then turns left for `legM`. */
export function createCornerRoute(
  origin: LatLon,
  legM = 1000,
  changes: Partial<RouteOption> = {},
): RouteOption {
  const corner = offsetPosition(origin, legM, 90);
  const step = { side: 'left', distanceM: legM } as const;
  return {
    id: 'corner-route',
    geometry: [origin, corner, offsetPosition(corner, legM, 0)],
    distanceM: 2 * legM,
    durationS: Math.round((2 * legM) / 1.3),
    sunFraction: 1,
    segments: [{ fromIdx: 0, toIdx: 2, inSun: true }],
    steps: [
      { ...step, maneuver: 'depart', streetName: 'Quay', startDistanceM: 0 },
      { ...step, maneuver: 'left', streetName: 'Lane', startDistanceM: legM },
      {
        maneuver: 'arrive',
        streetName: null,
        side: null,
        startDistanceM: 2 * legM,
        distanceM: 0,
      },
    ],
    viaName: 'Quay',
    computedAt: 0,
    ...changes,
  };
}

export function createWalkRequest(route: RouteOption, goal: Goal = 'sun') {
  const position = route.geometry[route.geometry.length - 1];
  return { route, destination: { name: 'Harbour', position }, goal };
}

interface WalkOptions {
  goal?: Goal;
  route?: RouteOption;
}

/** Starts a walk with its building tiles loaded, as they are after planning. */
export async function startWalk(
  services: FakeServices,
  controllers: Controllers,
  { goal, route = createCornerRoute(services.city.center) }: WalkOptions = {},
): Promise<void> {
  services.locationProvider.moveTo(route.geometry[0]);
  await controllers.tileLoader.pinPath(route.geometry);
  await controllers.walkTracker.startWalk(createWalkRequest(route, goal));
  await waitForPendingWork();
}

/** Starts the app on open ground in the afternoon sun, and a walk in it. */
export async function arrangeWalk({
  scenarios,
  ...options
}: WalkOptions & { scenarios?: ScenarioName[] } = {}) {
  const services = await createTestServices({ scenarios });
  const controllers = await startControllers(services);
  await startWalk(services, controllers, options);
  return {
    services,
    controllers,
    getWalk: () => controllers.walkTracker.store.getState().walk,
    async walkFor(durationS: number): Promise<void> {
      await services.locationProvider.walkFor(durationS);
      await waitForPendingWork();
    },
  };
}

export function listStoredWalks({ database }: FakeServices): Promise<Walk[]> {
  return database.execute<Walk>('SELECT * FROM walks ORDER BY startedAt');
}
