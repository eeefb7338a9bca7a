import {
  getBearingDeg,
  getDistanceM,
  offsetPosition,
  type LatLon,
} from '../../src/lib/geo/coordinates';
import { measureGeometry } from '../../src/lib/routing/routeGeometry';
import type { RoutePath } from '../../src/lib/routing/routeOption';
import type { Directions } from '../../src/services/Directions';

/** Each path bends this share of the trip's length to the right of the straight line. */
const CANNED_PATHS = [
  { streetName: 'Middle Street', bendRatio: 0 },
  { streetName: 'Left Street', bendRatio: -0.15 },
  { streetName: 'Right Street', bendRatio: 0.2 },
];

/** Returns a path along `geometry` that follows one street. */
export function createCannedPath(
  geometry: LatLon[],
  streetName: string | null = null,
): RoutePath {
  const { distanceM } = measureGeometry(geometry);
  return {
    geometry,
    distanceM,
    steps: [
      {
        maneuver: 'depart',
        streetName,
        side: null,
        startDistanceM: 0,
        distanceM,
      },
      {
        maneuver: 'arrive',
        streetName: null,
        side: null,
        startDistanceM: distanceM,
        distanceM: 0,
      },
    ],
  };
}

/** Creates Directions that ignore the streets. A `via` request gets the path through it. */
export function createFakeDirections(
  pathCount = CANNED_PATHS.length,
): Directions {
  return {
    async findRoutes({ origin, destination, via }) {
      if (via) {
        return [createCannedPath([origin, via, destination])];
      }
      const distanceM = getDistanceM(origin, destination);
      const bearingDeg = getBearingDeg(origin, destination);
      const midpoint = offsetPosition(origin, distanceM / 2, bearingDeg);
      return CANNED_PATHS.slice(0, pathCount).map(
        ({ streetName, bendRatio }) => {
          const bend = offsetPosition(
            midpoint,
            distanceM * bendRatio,
            bearingDeg + 90,
          );
          return createCannedPath([origin, bend, destination], streetName);
        },
      );
    },
  };
}
