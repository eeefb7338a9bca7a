import Flatbush from 'flatbush';
import {
  getCumulativeLengthsM,
  getDistanceToSegmentM,
  getPointAtLength,
} from '../geo/polyline';
import { createProjection } from '../geo/projection';
import type { RoutePath } from './routeOption';

/** Less than the distance between the two sidewalks of a street. */
const SAME_LINE_TOLERANCE_M = 2.5;
const OVERLAP_SAMPLE_COUNT = 50;
export const MIN_SAME_ROUTE_OVERLAP = 0.9;

type Line = Pick<RoutePath, 'geometry' | 'distanceM'>;

/** Returns the share of `route` that runs on the same sidewalk as `other`. */
function getOverlapFraction(route: Line, other: Line): number {
  const { toPlanar } = createProjection(route.geometry[0]);
  const points = route.geometry.map(toPlanar);
  const lengthsM = getCumulativeLengthsM(points);
  const otherPoints = other.geometry.map(toPlanar);
  const segments = new Flatbush(otherPoints.length - 1);
  for (let index = 0; index < otherPoints.length - 1; index++) {
    const from = otherPoints[index];
    const to = otherPoints[index + 1];
    segments.add(
      Math.min(from[0], to[0]) - SAME_LINE_TOLERANCE_M,
      Math.min(from[1], to[1]) - SAME_LINE_TOLERANCE_M,
      Math.max(from[0], to[0]) + SAME_LINE_TOLERANCE_M,
      Math.max(from[1], to[1]) + SAME_LINE_TOLERANCE_M,
    );
  }
  segments.finish();

  let sharedCount = 0;
  for (let sampleIndex = 0; sampleIndex < OVERLAP_SAMPLE_COUNT; sampleIndex++) {
    const lengthM =
      (route.distanceM * (sampleIndex + 0.5)) / OVERLAP_SAMPLE_COUNT;
    const point = getPointAtLength(points, lengthsM, lengthM);
    const isShared = segments
      .search(point[0], point[1], point[0], point[1])
      .some(
        index =>
          getDistanceToSegmentM(
            otherPoints[index],
            otherPoints[index + 1],
            point,
          ) <= SAME_LINE_TOLERANCE_M,
      );
    sharedCount += isShared ? 1 : 0;
  }
  return sharedCount / OVERLAP_SAMPLE_COUNT;
}

/** Returns true when the routes share 90% of their length, sides included. */
export function isSameRoute(a: Line, b: Line): boolean {
  return (
    getOverlapFraction(a, b) >= MIN_SAME_ROUTE_OVERLAP ||
    getOverlapFraction(b, a) >= MIN_SAME_ROUTE_OVERLAP
  );
}

/** Returns the candidate that overlaps `route` most. `candidates` must not be empty. */
export function findMostSimilarRoute<Route extends Line>(
  candidates: readonly Route[],
  route: Line,
): Route {
  const overlaps = candidates.map(candidate =>
    getOverlapFraction(candidate, route),
  );
  return candidates[overlaps.indexOf(Math.max(...overlaps))];
}
