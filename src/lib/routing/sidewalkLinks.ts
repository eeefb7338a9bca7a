import type { PlanarPoint } from '../geo/projection';
import { getArmDirection } from './junctionLayout';
import { offsetPolyline, slicePolyline } from './polyline';
import type { StreetSide } from './routeOption';
import type { Junction, StreetEdge } from './streetGraph';

/** The length over which a link leaves its corner and reaches its own line. */
const TRANSITION_LENGTH_M = 3;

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

/** Returns how far along `edge` from `corner` the link's own line begins. */
function getSetbackM({ point, junction }: Corner, edge: StreetEdge): number {
  if (point === junction.point) {
    return 0;
  }
  const direction = getArmDirection(junction, edge);
  const alongM =
    (point[0] - junction.point[0]) * direction[0] +
    (point[1] - junction.point[1]) * direction[1];
  return Math.max(alongM, 0) + TRANSITION_LENGTH_M;
}

/** Returns the line between two corners that runs `leftM` to the left of `edge`. */
export function getLinkPoints(
  edge: StreetEdge,
  from: Corner,
  to: Corner,
  leftM: number,
): PlanarPoint[] {
  const startM = getSetbackM(from, edge);
  const endM = edge.lengthM - getSetbackM(to, edge);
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
