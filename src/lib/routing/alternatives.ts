import { getBearingDeg, offsetPosition, type LatLon } from '../geo/coordinates';
import { measureGeometry } from './routeGeometry';
import type { RouteOption, RoutePath } from './routeOption';
import { isSameRoute } from './routeOverlap';

export const ROUTE_COUNT = 3;
const WAYPOINT_OFFSET_M = 80;
const MAX_OFFSET_DETOUR_RATIO = 1.5;

/** Returns the waypoints 80 m to the left and to the right of the path's midpoint. */
export function getOffsetWaypoints({ geometry }: RoutePath): LatLon[] {
  const line = measureGeometry(geometry);
  const midpoint = line.getPositionAt(line.distanceM / 2);
  const bearingDeg = getBearingDeg(geometry[0], geometry[geometry.length - 1]);
  return [-90, 90].map(turnDeg =>
    offsetPosition(midpoint, WAYPOINT_OFFSET_M, bearingDeg + turnDeg),
  );
}

function getSunDistanceM({ sunFraction, distanceM }: RouteOption): number {
  return sunFraction * distanceM;
}

/**
 * Returns up to three distinct routes. `candidates` starts with the shortest,
 * and an earlier candidate wins over a later one that counts as the same.
 */
export function selectDistinctRoutes(
  candidates: readonly RouteOption[],
): RouteOption[] {
  const [shortest] = candidates;
  const selected: RouteOption[] = [];
  for (const candidate of candidates) {
    // A long detour can have the lowest share of sun and still more minutes in it.
    const isFalselyShadiest =
      selected.every(route => candidate.sunFraction < route.sunFraction) &&
      getSunDistanceM(candidate) > getSunDistanceM(shortest);
    if (
      selected.length < ROUTE_COUNT &&
      candidate.distanceM <= shortest.distanceM * MAX_OFFSET_DETOUR_RATIO &&
      !isFalselyShadiest &&
      !selected.some(route => isSameRoute(route, candidate))
    ) {
      selected.push(candidate);
    }
  }
  return selected;
}
