import { createFakeDirections } from '../../../dev/fakes/fakeDirections';
import { getSelectedRoute } from '../../../src/controllers/routes/routePlannerState';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/durations';
import { formatPoints, NOON_MS, toLatLon } from '../../support/planarStreets';
import {
  createPlace,
  MUSEUM,
  PARK,
  startPlanner,
} from '../../support/plannerSetup';
import { waitForPendingWork } from '../../support/waitForPendingWork';

async function startWithPlan() {
  const planner = await startPlanner();
  await planner.routePlanner.planTo(PARK);
  planner.findRoutes.mockClear();
  return planner;
}

describe('a plan', () => {
  test('ranks three routes by sun', async () => {
    const { getViaNames } = await startWithPlan();

    expect(getViaNames()).toEqual([
      'Left Street',
      'Middle Street',
      'Right Street',
    ]);
  });

  test('selects the top route', async () => {
    const { getState } = await startWithPlan();

    expect(getSelectedRoute(getState())?.viaName).toBe('Left Street');
  });

  test('reports the progress of its tiles', async () => {
    const { routePlanner } = await startPlanner();
    const fractions = new Set<number>();
    routePlanner.store.subscribe(({ progress }) => fractions.add(progress));

    await routePlanner.planTo(PARK);

    expect([...fractions].some(value => value > 0 && value < 1)).toBe(true);
  });

  test('labels a dropped pin from the nearest street', async () => {
    const { routePlanner, getState } = await startPlanner();

    await routePlanner.dropPin(toLatLon([400, 20]), 'Dropped pin');

    expect(getState().destination?.name).toBe('Park Road');
  });

  test('keeps the default name of a pin far from a named street', async () => {
    const { routePlanner, getState } = await startPlanner();

    await routePlanner.dropPin(MUSEUM.position, 'Dropped pin');

    expect(getState().destination?.name).toBe('Dropped pin');
  });

  test('ignores the late answer to an older request', async () => {
    const { routePlanner, findRoutes, getState } = await startPlanner();
    let answerOlderRequest = () => {};
    const isOlderRequestSent = new Promise<void>(onSent =>
      findRoutes.mockImplementationOnce(async request => {
        onSent();
        await new Promise<void>(resolve => (answerOlderRequest = resolve));
        return createFakeDirections().findRoutes(request);
      }),
    );
    routePlanner.planTo(PARK);
    await isOlderRequestSent;

    await routePlanner.planTo(MUSEUM);
    answerOlderRequest();
    await waitForPendingWork();

    expect(getState()).toMatchObject({ status: 'ready', destination: MUSEUM });
  });

  test('stays closed when it is cleared while loading', async () => {
    const { routePlanner, getState } = await startPlanner();

    const planning = routePlanner.planTo(PARK);
    routePlanner.clear();
    await planning;

    expect(getState()).toMatchObject({ status: 'idle', routes: [] });
  });
});

describe('the start', () => {
  const HOME = createPlace('Home', [0, 100]);

  test('is the picked place rather than the fix', async () => {
    const { routePlanner, getState } = await startWithPlan();

    await routePlanner.setStart(HOME);

    expect(formatPoints(getState().routes[0])).toMatch(/^0,100 /);
  });

  test('is asked for without location access', async () => {
    const { routePlanner, getState } = await startPlanner({
      scenarios: ['location-denied'],
    });

    await routePlanner.planTo(PARK);

    expect(getState().status).toBe('needsStart');
  });

  test('is awaited until the first fix arrives', async () => {
    const { routePlanner, services, getState, waitForRoutes } =
      await startPlanner({ scenarios: ['no-fix'] });
    await routePlanner.planTo(PARK);
    const statusWithoutFix = getState().status;

    services.locationProvider.configure({ hasSignal: true });
    await waitForRoutes();

    expect([statusWithoutFix, getState().status]).toEqual([
      'locating',
      'ready',
    ]);
  });

  test('returns to the fix when the plan is closed', async () => {
    const { routePlanner, getState } = await startPlanner();
    await routePlanner.setStart(HOME);

    routePlanner.clear();

    expect(getState().start).toBeNull();
  });

  test('returns to the fix when one arrives between plans', async () => {
    const { routePlanner, location, getState } = await startPlanner({
      scenarios: ['no-fix'],
    });
    await routePlanner.setStart(HOME);

    location.store.setState({
      fix: { t: NOON_MS, lat: 45, lon: 0, accuracyM: 5, speedMps: null },
    });

    expect(getState().start).toBeNull();
  });

  test('survives closing the plan without location access', async () => {
    const { routePlanner, getState } = await startPlanner({
      scenarios: ['location-denied'],
    });
    await routePlanner.setStart(HOME);

    routePlanner.clear();

    expect(getState().start).toEqual(HOME);
  });

  test('is forgotten on reset', async () => {
    const { routePlanner, getState } = await startPlanner({
      scenarios: ['location-denied'],
    });
    await routePlanner.setStart(HOME);

    routePlanner.reset();

    expect(getState().start).toBeNull();
  });
});

describe('the goal switch', () => {
  test('reorders the same routes', async () => {
    const { goalSwitch, getState } = await startWithPlan();
    const expectedRoutes = [...getState().routes].reverse();

    goalSwitch.setGoal('shade');

    expect(getState().routes).toEqual(expectedRoutes);
  });

  test('selects the new top route', async () => {
    const { goalSwitch, getState } = await startWithPlan();

    goalSwitch.setGoal('shade');

    expect(getSelectedRoute(getState())?.viaName).toBe('Right Street');
  });
});

describe('the slider', () => {
  test.each([
    [12, 10],
    [-5, 0],
    [500, 120],
  ])('moves %i min to %i min', async (offsetMin, expectedMin) => {
    const { routePlanner, getState } = await startPlanner();

    routePlanner.previewDepartureOffset(offsetMin);

    expect(getState().departureOffsetMin).toBe(expectedMin);
  });

  test('rescores the routes while it is dragged', async () => {
    const { routePlanner, services, getState } = await startPlanner();
    services.clock.advanceBy(5 * HOUR_MS);
    await routePlanner.planTo(PARK);
    const sunFractionNow = getState().routes[0].sunFraction;

    routePlanner.previewDepartureOffset(120);

    expect([sunFractionNow > 0, getState().routes[0].sunFraction]).toEqual([
      true,
      0,
    ]);
  });

  test('does not search while it is dragged', async () => {
    const { routePlanner, findRoutes } = await startWithPlan();

    routePlanner.previewDepartureOffset(60);
    await waitForPendingWork();

    expect(findRoutes).not.toHaveBeenCalled();
  });

  test('searches for the later departure on release', async () => {
    const { routePlanner, findRoutes } = await startWithPlan();

    await routePlanner.commitDepartureOffset(60);

    expect(findRoutes.mock.calls[0][0].departureAt).toBe(NOON_MS + HOUR_MS);
  });
});

describe('refreshing', () => {
  test('rescores after a minute', async () => {
    const { services, getState } = await startWithPlan();

    services.clock.advanceBy(MINUTE_MS);

    expect(getState().routes[0].computedAt).toBe(NOON_MS + MINUTE_MS);
  });

  test('does not search after four minutes', async () => {
    const { services, findRoutes } = await startWithPlan();

    services.clock.advanceBy(4 * MINUTE_MS);
    await waitForPendingWork();

    expect(findRoutes).not.toHaveBeenCalled();
  });

  test('searches after five minutes', async () => {
    const { services, findRoutes, waitForRoutes } = await startWithPlan();

    services.clock.advanceBy(5 * MINUTE_MS);
    await waitForRoutes();

    expect(findRoutes).toHaveBeenCalledTimes(1);
  });

  test('keeps the selected card although the walker has moved', async () => {
    const { routePlanner, services, getState, waitForRoutes } =
      await startWithPlan();
    routePlanner.selectRoute(getState().routes[2].id);
    services.locationProvider.moveTo(toLatLon([2, 0]));

    services.clock.advanceBy(5 * MINUTE_MS);
    await waitForRoutes();

    expect(getSelectedRoute(getState())?.viaName).toBe('Right Street');
  });

  test('pauses in the background', async () => {
    const { services, getState } = await startWithPlan();
    const { routes } = getState();
    services.appLifecycle.setForeground(false);

    services.clock.advanceBy(10 * MINUTE_MS);
    await waitForPendingWork();

    expect(getState().routes).toBe(routes);
  });

  test('stops once the plan is closed', async () => {
    const { routePlanner, services, findRoutes } = await startWithPlan();
    routePlanner.clear();

    services.clock.advanceBy(10 * MINUTE_MS);
    await waitForPendingWork();

    expect(findRoutes).not.toHaveBeenCalled();
  });
});
