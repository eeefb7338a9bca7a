import { getBearingDeg, offsetPosition, type LatLon } from '../geo/coordinates';
import { GOALS } from '../sun/goal';
import { findShortestRoute, rankRoutes } from './ranking';
import { measureGeometry } from './routeGeometry';
import type { RouteOption, RoutePath } from './routeOption';
import { isSameRoute } from './routeOverlap';

export const ROUTE_COUNT = 3;
const WAYPOINT_OFFSET_M = 80;
export const MAX_OFFSET_DETOUR_RATIO = 1.5;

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

/** Returns the routes that deserve a card beside the shortest of them. */
function getAcceptableRoutes(routes: readonly RouteOption[]): RouteOption[] {
  const shortest = findShortestRoute(routes);
  return routes.filter(route => {
    // A long detour can have a lower share of sun and still more minutes in it.
    const isFalselyShadier =
      route.sunFraction < shortest.sunFraction &&
      getSunDistanceM(route) > getSunDistanceM(shortest);
    return (
      !isFalselyShadier &&
      route.distanceM <= shortest.distanceM * MAX_OFFSET_DETOUR_RATIO
    );
  });
}

/** Appends each candidate that differs from the routes so far and leaves all of them acceptable. */
function appendDistinctRoutes(
  routes: readonly RouteOption[],
  candidates: readonly RouteOption[],
): RouteOption[] {
  let selected = [...routes];
  for (const candidate of candidates) {
    const extended = [...selected, candidate];
    if (
      extended.length <= ROUTE_COUNT &&
      !selected.includes(candidate) &&
      getAcceptableRoutes(extended).length === extended.length &&
      !selected.some(route => isSameRoute(route, candidate))
    ) {
      selected = extended;
    }
  }
  return selected;
}

/**
 * Returns up to three distinct routes of `alternatives`. Of two that count as
 * one, the better for a goal stands for both.
 */
export function selectDistinctRoutes(
  alternatives: readonly RouteOption[],
): RouteOption[] {
  const acceptable = getAcceptableRoutes(alternatives);
  const extremes = GOALS.map(goal => rankRoutes(acceptable, goal)[0]);
  return appendDistinctRoutes([], [...extremes, ...acceptable]);
}

/** Fills `routes` up to three with the offset routes, the shorter one first. */
export function addOffsetRoutes(
  routes: readonly RouteOption[],
  offsetRoutes: readonly RouteOption[],
): RouteOption[] {
  return appendDistinctRoutes(
    routes,
    [...offsetRoutes].sort((a, b) => a.distanceM - b.distanceM),
  );
}
