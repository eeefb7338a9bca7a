import { getBearingDeg, offsetPosition, type LatLon } from '../geo/coordinates';
import { GOALS } from '../sun/goal';
import { rankRoutes } from './ranking';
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

function isAcceptable(candidate: RouteOption, shortest: RouteOption): boolean {
  // A long detour can have a lower share of sun and still more minutes in it.
  const isFalselyShadier =
    candidate.sunFraction < shortest.sunFraction &&
    getSunDistanceM(candidate) > getSunDistanceM(shortest);
  return (
    !isFalselyShadier &&
    candidate.distanceM <= shortest.distanceM * MAX_OFFSET_DETOUR_RATIO
  );
}

function appendDistinctRoutes(
  routes: readonly RouteOption[],
  candidates: readonly RouteOption[],
): RouteOption[] {
  return candidates.reduce(
    (selected, candidate) =>
      selected.length < ROUTE_COUNT &&
      !selected.some(
        route => route === candidate || isSameRoute(route, candidate),
      )
        ? [...selected, candidate]
        : selected,
    [...routes],
  );
}

/**
 * Returns up to three distinct routes of `alternatives`, which starts with the
 * shortest. Of two that count as one, the better for a goal stands for both.
 */
export function selectDistinctRoutes(
  alternatives: readonly RouteOption[],
): RouteOption[] {
  const acceptable = alternatives.filter(route =>
    isAcceptable(route, alternatives[0]),
  );
  const extremes = GOALS.map(goal => rankRoutes(acceptable, goal)[0]);
  return appendDistinctRoutes([], [...extremes, ...acceptable]);
}

/** Fills `routes` up to three with the offset routes, the shorter one first. */
export function addOffsetRoutes(
  routes: readonly RouteOption[],
  offsetRoutes: readonly RouteOption[],
  shortest: RouteOption,
): RouteOption[] {
  return appendDistinctRoutes(
    routes,
    offsetRoutes
      .filter(route => isAcceptable(route, shortest))
      .sort((a, b) => a.distanceM - b.distanceM),
  );
}
