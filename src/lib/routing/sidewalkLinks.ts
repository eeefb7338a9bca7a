import { offsetPolyline, slicePolyline } from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import { getArmDirection } from './junctionLayout';
import type { StreetSide } from './routeOption';
import type { Junction, StreetEdge } from './streetGraph';

/** A link moves from its corner onto its own line over this many metres per metre sideways. */
const TRANSITION_RATIO = 2;
const MIN_TRANSITION_LENGTH_M = 3;

/** The pavement between two neighbouring streets at a junction. */
export interface Corner {
  /** Unique within the graph. */
  index: number;
  junction: Junction;
  point: PlanarPoint;
  links: Link[];
}

/** A sidewalk, a path or a street crossing. It is walkable in both directions. */
export interface Link {
  /** Unique within the graph. */
  index: number;
  /** The edge that the link follows, or the one that it crosses. */
  edge: StreetEdge;
  isCrossing: boolean;
  /** The side of `edge`, looking from `from` to `to`. Null for a path or a crossing. */
  side: StreetSide | null;
  from: Corner;
  to: Corner;
  points: PlanarPoint[];
  lengthM: number;
  /** The unit vector from `from` to `to`. */
  direction: PlanarPoint;
}

/**
 * Returns how far along `edge` from `corner` the link's own line begins.
 * That line runs `leftM` to the left, looking away from the junction.
 */
function getSetbackM(
  { point, junction }: Corner,
  edge: StreetEdge,
  leftM: number,
): number {
  if (point === junction.point) {
    return Math.abs(leftM) * TRANSITION_RATIO;
  }
  const direction = getArmDirection(junction, edge);
  const x = point[0] - junction.point[0];
  const y = point[1] - junction.point[1];
  const alongM = x * direction[0] + y * direction[1];
  const sidewaysM = Math.abs(y * direction[0] - x * direction[1] - leftM);
  return (
    Math.max(alongM, 0) +
    Math.max(sidewaysM * TRANSITION_RATIO, MIN_TRANSITION_LENGTH_M)
  );
}

/** Returns the line between two corners that runs `leftM` to the left of `edge`. */
export function getLinkPoints(
  edge: StreetEdge,
  from: Corner,
  to: Corner,
  leftM: number,
): PlanarPoint[] {
  const startM = getSetbackM(from, edge, leftM);
  const endM = edge.lengthM - getSetbackM(to, edge, -leftM);
  if (leftM === 0 && startM === 0 && endM === edge.lengthM) {
    return edge.points;
  }
  if (startM >= endM) {
    return [from.point, to.point];
  }
  const centerline = slicePolyline(edge.points, startM, endM);
  const points = leftM === 0 ? centerline : offsetPolyline(centerline, leftM);
  points.unshift(from.point);
  points.push(to.point);
  return points;
}
