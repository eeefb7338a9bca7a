import type { LatLon } from '../../lib/geo/coordinates';
import {
  addOffsetRoutes,
  getOffsetWaypoints,
  ROUTE_COUNT,
  selectDistinctRoutes,
} from '../../lib/routing/alternatives';
import type { RouteOption } from '../../lib/routing/routeOption';
import { RoutingError } from '../../lib/routing/RoutingError';
import type { RoutingMap } from '../../lib/routing/routingMap';
import { scoreRoute } from '../../lib/routing/scoring';
import { chooseViaNames } from '../../lib/routing/streetNames';
import type { Trip } from '../../lib/routing/trip';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { Clock } from '../../services/device';
import type { Directions } from '../../services/Directions';
import type { TimeSlicer } from '../../services/timeSlicer';

export interface RouteOptionsDependencies {
  clock: Pick<Clock, 'getNowMs'>;
  directions: Directions;
  timeSlicer: Pick<TimeSlicer, 'yieldIfDue'>;
}

/** Asks for alternatives, fills up through the offset waypoints, and scores the result. */
export async function requestRouteOptions(
  { clock, directions, timeSlicer }: RouteOptionsDependencies,
  trip: Trip,
  map: RoutingMap,
  parentSignal?: AbortSignal,
): Promise<RouteOption[]> {
  const { yieldIfDue } = timeSlicer;

  async function requestScoredRoutes(via?: LatLon): Promise<RouteOption[]> {
    const paths = await callWithTimeout(
      signal =>
        directions.findRoutes({ ...trip, via, map, signal, yieldIfDue }),
      parentSignal,
    );
    await yieldIfDue();
    return paths.map(path =>
      scoreRoute(path, trip.departureAt, map, clock.getNowMs()),
    );
  }

  const alternatives = await requestScoredRoutes();
  const [shortest] = alternatives;
  if (shortest === undefined) {
    throw new RoutingError('noRoute', 'directions returned no path');
  }
  let routes = selectDistinctRoutes(alternatives);
  if (routes.length < ROUTE_COUNT) {
    const offsetRoutes: RouteOption[] = [];
    for (const via of getOffsetWaypoints(shortest)) {
      offsetRoutes.push(...(await requestScoredRoutes(via)));
    }
    routes = addOffsetRoutes(routes, offsetRoutes);
  }
  const viaNames = chooseViaNames(routes);
  return routes.map((route, index) => ({ ...route, viaName: viaNames[index] }));
}
