import { createOnDeviceDirections } from '../../../src/adapters/onDeviceDirections';
import { SERVICE_TIMEOUT_MS } from '../../../src/services/callWithTimeout';
import { createFootway } from '../../support/planarStreets';
import {
  createPlace,
  MUSEUM,
  PARK,
  startPlanner,
} from '../../support/plannerSetup';

afterEach(() => jest.useRealTimers());

test.each([
  [29, 'alreadyHere'],
  [5050, 'tooFar'],
])('fails a destination %i m away as %s', async (distanceM, expectedKind) => {
  const { routePlanner, getState } = await startPlanner();

  await routePlanner.planTo(createPlace('Spot', [0, distanceM]));

  expect(getState().failure?.kind).toBe(expectedKind);
});

test('loads nothing for a destination that is too far', async () => {
  const { routePlanner, services } = await startPlanner();
  const fetchTile = jest.spyOn(services.streets, 'fetchTile');

  await routePlanner.planTo(createPlace('Airport', [0, 5050]));

  expect(fetchTile).not.toHaveBeenCalled();
});

test('fails a destination far from every way as noRoute', async () => {
  const { routePlanner, getState } = await startPlanner({
    directions: createOnDeviceDirections(),
  });

  await routePlanner.planTo(MUSEUM);

  expect(getState().failure?.kind).toBe('noRoute');
});

test('widens the corridor to reach a distant bridge', async () => {
  const { routePlanner, getState } = await startPlanner({
    directions: createOnDeviceDirections(),
    elements: [createFootway('0,0 0,500 400,500 400,0')],
  });

  await routePlanner.planTo(PARK);

  expect(getState().routes[0].distanceM).toBeCloseTo(1400, 0);
});

test('widens the corridor rather than end on the wrong bank of a river', async () => {
  const { routePlanner, getState } = await startPlanner({
    directions: createOnDeviceDirections(),
    elements: [
      createFootway('0,0 300,0'),
      createFootway('300,0 300,400'),
      createFootway('300,400 300,500 400,500 400,400'),
      createFootway('400,400 400,0'),
    ],
  });

  await routePlanner.planTo(PARK);

  expect(getState().routes[0].distanceM).toBeCloseTo(1400, 0);
});

test('fails offline although every tile is cached', async () => {
  const { routePlanner, services, getState } = await startPlanner();
  await routePlanner.planTo(PARK);
  services.network.setOnline(false);

  await routePlanner.planTo(PARK);

  expect(getState().failure?.kind).toBe('connection');
});

test.each([
  ['buildings', 'timeout', 'connection'],
  ['buildings', 'malformed', 'connection'],
  ['streets', 'refused', 'connection'],
  ['streets', 'notConfigured', 'notConfigured'],
] as const)(
  'shows no route when %s fails with %s',
  async (serviceName, errorKind, expectedKind) => {
    const { routePlanner, services, getState } = await startPlanner();
    services.network.setFailure(serviceName, errorKind);

    await routePlanner.planTo(PARK);

    expect(getState()).toMatchObject({
      routes: [],
      failure: { kind: expectedKind },
    });
  },
);

test('keeps the routes when the search on releasing the slider fails', async () => {
  const { routePlanner, services, getState } = await startPlanner();
  await routePlanner.planTo(PARK);
  services.network.setOnline(false);

  await routePlanner.commitDepartureOffset(30);

  expect(getState().failure?.kind).toBe('connection');
  expect(getState().routes).toHaveLength(3);
});

test('fails when directions do not answer in 10 s', async () => {
  const { routePlanner, findRoutes, getState } = await startPlanner();
  await routePlanner.planTo(PARK);
  findRoutes.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();

  routePlanner.planTo(PARK);
  await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS + 100);

  expect(getState().failure?.kind).toBe('connection');
});

describe('after a failure', () => {
  async function failSecondPlan() {
    const planner = await startPlanner();
    await planner.routePlanner.planTo(PARK);
    const lastRouteIds = planner.getState().routes.map(route => route.id);
    planner.services.network.setOnline(false);
    await planner.routePlanner.planTo(MUSEUM);
    return { ...planner, lastRouteIds };
  }

  test('the last routes stay, with their own destination', async () => {
    const { getState, lastRouteIds } = await failSecondPlan();

    expect(getState()).toMatchObject({
      destination: PARK,
      routes: lastRouteIds.map(id => ({ id })),
      failure: { destination: MUSEUM },
    });
  });

  test('the failed destination is planned once the connection returns', async () => {
    const { services, getState, waitForRoutes } = await failSecondPlan();

    services.network.setOnline(true);
    await waitForRoutes();

    expect(getState()).toMatchObject({ status: 'ready', destination: MUSEUM });
  });

  test('retry fetches only the missing tiles', async () => {
    const { routePlanner, services, getState } = await startPlanner();
    await routePlanner.planTo(PARK);
    const farther = createPlace('Lake', [1500, 0]);
    const fetchTile = jest.spyOn(services.streets, 'fetchTile');
    services.network.setFailure('buildings', 'refused');
    await routePlanner.planTo(farther);
    services.network.setFailure('buildings', undefined);

    await routePlanner.retry();

    const tileKeys = fetchTile.mock.calls.map(([{ x, y }]) => `${x}/${y}`);
    expect([getState().status, tileKeys]).toEqual([
      'ready',
      [...new Set(tileKeys)],
    ]);
  });
});
