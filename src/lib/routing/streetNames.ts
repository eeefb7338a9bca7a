import type { LatLon } from '../geo/coordinates';
import { findNearestPoint } from '../geo/polyline';
import { createProjection } from '../geo/projection';
import type { StreetWay } from '../osm/streets';
import { MAX_SNAP_DISTANCE_M } from './nearestEdge';
import type { RoutePath } from './routeOption';

/** Bus platforms and parking aisles have names such as B15, which mean nothing on a pin. */
const CODE_NAME_PATTERN = /^[a-z]?\d+$/i;

/** Returns the name of the nearest named street above ground, within snapping distance. */
export function findNearestStreetName(
  streets: readonly StreetWay[],
  position: LatLon,
): string | null {
  const { toPlanar } = createProjection(position);
  let nearestName: string | null = null;
  let nearestM = MAX_SNAP_DISTANCE_M;
  for (const { name, isCovered, positions } of streets) {
    if (name !== null && !isCovered && !CODE_NAME_PATTERN.test(name)) {
      const { distanceM } = findNearestPoint(positions.map(toPlanar), [0, 0]);
      if (distanceM < nearestM) {
        nearestName = name;
        nearestM = distanceM;
      }
    }
  }
  return nearestName;
}

function getLengthsByName({ steps }: RoutePath): Map<string, number> {
  const lengthsM = new Map<string, number>();
  for (const { streetName, distanceM } of steps) {
    if (streetName !== null) {
      lengthsM.set(streetName, (lengthsM.get(streetName) ?? 0) + distanceM);
    }
  }
  return lengthsM;
}

/**
 * Returns a street name for each path, preferring a long street that the other
 * paths use little. A name is repeated only for a path that has no other.
 */
export function chooseViaNames(paths: readonly RoutePath[]): (string | null)[] {
  const lengthsByPath = paths.map(getLengthsByName);
  const claims = lengthsByPath.flatMap((lengthsM, pathIndex) =>
    [...lengthsM].map(([name, lengthM]) => {
      const totalM = lengthsByPath.reduce(
        (sumM, other) => sumM + (other.get(name) ?? 0),
        0,
      );
      return { pathIndex, name, score: lengthM * (lengthM / totalM) ** 2 };
    }),
  );
  const viaNames: (string | null)[] = paths.map(() => null);
  claims.sort((a, b) => b.score - a.score);
  for (const { pathIndex, name } of claims) {
    if (viaNames[pathIndex] === null && !viaNames.includes(name)) {
      viaNames[pathIndex] = name;
    }
  }
  for (const { pathIndex, name } of claims) {
    viaNames[pathIndex] ??= name;
  }
  return viaNames;
}
