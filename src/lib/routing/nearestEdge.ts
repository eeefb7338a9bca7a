import { findNearestPoint, getCumulativeLengthsM } from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import type { StreetEdge } from './streetGraph';

export const MAX_SNAP_DISTANCE_M = 200;
/** A tunnel or an avoided road is snapped to only when it is this much nearer. */
const UNSUITABLE_WAY_PENALTY_M = 25;

export interface EdgeMatch {
  edge: StreetEdge;
  alongEdgeM: number;
  /** The distance, plus the penalty of an unsuitable way. */
  costM: number;
}

/** Returns the point of `edges` that is nearest to `target`, within `maxDistanceM`. */
export function findNearestEdge(
  edges: readonly StreetEdge[],
  target: PlanarPoint,
  maxDistanceM: number,
): EdgeMatch | null {
  let match: EdgeMatch | null = null;
  let reachM = maxDistanceM;
  const x = target[0];
  const y = target[1];
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const start = edge.from.point;
    const dx = start[0] - x;
    const dy = start[1] - y;
    const boundM = reachM + edge.lengthM;
    if (dx * dx + dy * dy > boundM * boundM) {
      continue;
    }
    const nearest = findNearestPoint(edge.points, target);
    const isUnsuitable = edge.way.isCovered || edge.way.isAvoided;
    const costM =
      nearest.distanceM + (isUnsuitable ? UNSUITABLE_WAY_PENALTY_M : 0);
    if (
      nearest.distanceM <= reachM &&
      (match === null || costM < match.costM)
    ) {
      const alongEdgeM =
        getCumulativeLengthsM(edge.points)[nearest.segmentIndex] +
        nearest.alongSegmentM;
      match = { edge, alongEdgeM, costM };
      reachM = Math.min(costM, maxDistanceM);
    }
  }
  return match;
}
