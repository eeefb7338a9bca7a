import { offsetPosition } from '../../../src/lib/geo/coordinates';
import { ServiceError } from '../../../src/services/ServiceError';
import { arrangeWalk, createCornerRoute } from '../../support/walks';

/** Starts a shade walk in full sun, whose searches find one route with `shadePercent`. */
async function arrangeCandidate(shadePercent: number) {
  const arrangement = await arrangeWalk({ goal: 'shade' });
  const { services, controllers } = arrangement;
  const origin = services.city.center;
  const candidate = createCornerRoute(offsetPosition(origin, 20, 0), 900, {
    id: 'candidate',
    sunFraction: 1 - shadePercent / 100,
  });
  const findRoutes = jest
    .spyOn(controllers.routeFinder, 'findScoredRoutes')
    .mockResolvedValue([candidate]);
  const { routeAdvisor } = controllers;
  const getOffer = () => routeAdvisor.store.getState().offer;
  return { ...arrangement, routeAdvisor, findRoutes, getOffer };
}

test('does not search before 5 minutes', async () => {
  const { walkFor, findRoutes } = await arrangeCandidate(50);

  await walkFor(299);

  expect(findRoutes).not.toHaveBeenCalled();
});

test('offers nothing for a gain of 9 points', async () => {
  const { walkFor, findRoutes, getOffer } = await arrangeCandidate(9);

  await walkFor(300);

  expect(findRoutes).toHaveBeenCalledTimes(1);
  expect(getOffer()).toBeNull();
});

test('offers a gain of 10 points without switching', async () => {
  const { walkFor, getOffer, getWalk } = await arrangeCandidate(10);

  await walkFor(300);

  expect(getOffer()).toMatchObject({ goalPercent: 10, currentGoalPercent: 0 });
  expect(getWalk()?.route.id).toBe('corner-route');
});

test('follows an accepted offer and keeps the totals', async () => {
  const { walkFor, routeAdvisor, getWalk } = await arrangeCandidate(10);
  await walkFor(300);

  routeAdvisor.acceptOffer();

  expect(getWalk()).toMatchObject({
    route: { id: 'candidate' },
    totals: { sunSeconds: 300 },
  });
});

test('does not repeat a dismissed offer', async () => {
  const { walkFor, routeAdvisor, getOffer } = await arrangeCandidate(10);
  await walkFor(300);

  routeAdvisor.dismissOffer();
  await walkFor(300);

  expect(getOffer()).toBeNull();
});

test('withdraws an offer once the walker has passed its way', async () => {
  const { walkFor, getOffer } = await arrangeCandidate(10);
  await walkFor(600);

  await walkFor(150);

  expect(getOffer()).toBeNull();
});

test('follows a new route on request', async () => {
  const { routeAdvisor, getWalk } = await arrangeCandidate(0);

  await routeAdvisor.reroute();

  expect(getWalk()?.route.id).toBe('candidate');
});

test('keeps the route and reports a failed request', async () => {
  const { routeAdvisor, findRoutes, getWalk } = await arrangeCandidate(0);
  findRoutes.mockRejectedValue(new ServiceError('offline', 'No connection'));

  await routeAdvisor.reroute();

  expect(routeAdvisor.store.getState().rerouteFailure).toBe('connection');
  expect(getWalk()?.route.id).toBe('corner-route');
});

test('clears a connection failure on reconnection', async () => {
  const { routeAdvisor, findRoutes, services } = await arrangeCandidate(0);
  services.network.setOnline(false);
  findRoutes.mockRejectedValue(new ServiceError('offline', 'No connection'));
  await routeAdvisor.reroute();

  services.network.setOnline(true);

  expect(routeAdvisor.store.getState().rerouteFailure).toBeNull();
});
