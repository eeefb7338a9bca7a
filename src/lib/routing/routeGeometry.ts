import type { LatLon } from '../geo/coordinates';
import {
  findNearestPoint,
  getCumulativeLengthsM,
  getPointAtLength,
} from '../geo/polyline';
import { createProjection } from '../geo/projection';
import {
  WALKING_SPEED_MPS,
  type DistanceRange,
  type RouteOption,
  type RoutePath,
} from './routeOption';

/** Vertices closer than this along a route count as one. */
export const VERTEX_TOLERANCE_M = 0.05;

interface RouteMatch {
  /** The point of the route that is nearest to the position. */
  position: LatLon;
  distanceAlongM: number;
  /** Distance from the position to the route. */
  offsetM: number;
}

interface ExposureRange extends DistanceRange {
  inSun: boolean;
}

/** Projects `geometry` once, for repeated queries by distance or position. */
export function measureGeometry(geometry: readonly LatLon[]) {
  const projection = createProjection(geometry[0]);
  const points = geometry.map(projection.toPlanar);
  const vertexDistancesM = getCumulativeLengthsM(points);

  /** `distanceM` is clamped to the geometry. */
  function getPositionAt(distanceM: number): LatLon {
    return projection.toLatLon(
      getPointAtLength(points, vertexDistancesM, distanceM),
    );
  }

  return {
    vertexDistancesM,
    distanceM: vertexDistancesM[vertexDistancesM.length - 1],
    getPositionAt,
    matchPosition(position: LatLon): RouteMatch {
      const nearest = findNearestPoint(points, projection.toPlanar(position));
      return {
        position: projection.toLatLon(nearest.point),
        distanceAlongM:
          vertexDistancesM[nearest.segmentIndex] + nearest.alongSegmentM,
        offsetM: nearest.distanceM,
      };
    },
    /** Returns the line between two distances. It has at least two positions. */
    slice(startM: number, endM: number): LatLon[] {
      const innerPositions = geometry.filter(
        (_position, index) =>
          vertexDistancesM[index] > startM + VERTEX_TOLERANCE_M &&
          vertexDistancesM[index] < endM - VERTEX_TOLERANCE_M,
      );
      return [getPositionAt(startM), ...innerPositions, getPositionAt(endM)];
    },
  };
}

export type MeasuredGeometry = ReturnType<typeof measureGeometry>;

export function getWalkingDurationS(distanceM: number): number {
  return Math.round(distanceM / WALKING_SPEED_MPS);
}

/** Returns the route's segments in metres from its start. */
export function getExposureRanges({
  geometry,
  segments,
}: Pick<RouteOption, 'geometry' | 'segments'>): ExposureRange[] {
  const { vertexDistancesM } = measureGeometry(geometry);
  return segments.map(({ fromIdx, toIdx, inSun }) => ({
    startM: vertexDistancesM[fromIdx],
    endM: vertexDistancesM[toIdx],
    inSun,
  }));
}

/** Returns what remains of `path` after `walkedM`, measured from there. */
export function getRemainingPath(path: RoutePath, walkedM: number): RoutePath {
  const line = measureGeometry(path.geometry);
  const cutM = Math.min(Math.max(walkedM, 0), line.distanceM);
  return {
    geometry: line.slice(cutM, line.distanceM),
    distanceM: line.distanceM - cutM,
    steps: path.steps.flatMap(step => {
      const startDistanceM = Math.max(step.startDistanceM - cutM, 0);
      const endM = step.startDistanceM + step.distanceM - cutM;
      return endM > 0 || step.maneuver === 'arrive'
        ? {
            ...step,
            startDistanceM,
            distanceM: Math.max(endM - startDistanceM, 0),
          }
        : [];
    }),
    coveredRanges: path.coveredRanges?.map(({ startM, endM }) => ({
      startM: startM - cutM,
      endM: endM - cutM,
    })),
  };
}
