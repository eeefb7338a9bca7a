import {
  findNearestPoint,
  getCrossProduct,
  getDirection,
  getDotProduct,
  getPointAtLength,
} from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import { findNearestEdge } from './nearestEdge';
import type { PlacedTraversal, RouteLine } from './routeLine';
import type { DistanceRange, RouteStep, StreetSide } from './routeOption';
import type { StreetEdge } from './streetGraph';

/** A shorter link is part of a junction, and says nothing about the street. */
const MIN_DESCRIBED_LINK_LENGTH_M = 8;
/** An unnamed path this close to a street, and about parallel, is its sidewalk. */
const MAX_SIDEWALK_DISTANCE_M = 20;
const MIN_PARALLEL_COSINE = 0.85;

type Street = Pick<RouteStep, 'streetName' | 'side'>;
export type Stretch = Street & DistanceRange;

export function getStretchLengthM({ startM, endM }: DistanceRange): number {
  return endM - startM;
}

export function getPointAt(line: RouteLine, distanceM: number): PlanarPoint {
  return getPointAtLength(line.points, line.lengthsM, distanceM);
}

function getOppositeSide(side: StreetSide): StreetSide {
  return side === 'left' ? 'right' : 'left';
}

/** Narrows `edges` to a strip around `line`, so that each lookup scans few of them. */
function findEdgesNearLine(
  edges: readonly StreetEdge[],
  { points }: RouteLine,
): StreetEdge[] {
  const axis = getDirection(points[0], points[points.length - 1]);
  const getLeftM = (point: PlanarPoint) => getCrossProduct(axis, point);
  const minLeftM = Math.min(...points.map(getLeftM)) - MAX_SIDEWALK_DISTANCE_M;
  const maxLeftM = Math.max(...points.map(getLeftM)) + MAX_SIDEWALK_DISTANCE_M;
  return edges.filter(({ from, lengthM }) => {
    const leftM = getLeftM(from.point);
    return leftM + lengthM >= minLeftM && leftM - lengthM <= maxLeftM;
  });
}

function findParallelStreet(
  line: RouteLine,
  { startM, endM }: DistanceRange,
  namedEdges: readonly StreetEdge[],
): Street {
  const middle = getPointAt(line, (startM + endM) / 2);
  const edge = findNearestEdge(
    namedEdges,
    middle,
    MAX_SIDEWALK_DISTANCE_M,
  )?.edge;
  if (edge) {
    const { point, segmentIndex } = findNearestPoint(edge.points, middle);
    const heading = getDirection(
      getPointAt(line, startM),
      getPointAt(line, endM),
    );
    const axis = getDirection(
      edge.points[segmentIndex],
      edge.points[segmentIndex + 1],
    );
    if (Math.abs(getDotProduct(heading, axis)) >= MIN_PARALLEL_COSINE) {
      const outward = getDirection(point, middle);
      const side = getCrossProduct(heading, outward) > 0 ? 'left' : 'right';
      return {
        streetName: edge.way.name,
        side: edge.way.sidewalks === 'centerline' ? null : side,
      };
    }
  }
  return { streetName: null, side: null };
}

function describeTraversal(
  line: RouteLine,
  traversal: PlacedTraversal,
  namedEdges: readonly StreetEdge[],
): Stretch {
  const { link, isForward, startM, endM } = traversal;
  const { name, isCovered } = link.edge.way;
  if (name === null && link.side === null && !isCovered) {
    return { ...findParallelStreet(line, traversal, namedEdges), startM, endM };
  }
  const side =
    link.side && (isForward ? link.side : getOppositeSide(link.side));
  return { streetName: name, side, startM, endM };
}

/** Returns the street and side of each link of `line`, leaving out crossings and junctions. */
export function getStretches(
  line: RouteLine,
  namedEdges: readonly StreetEdge[],
): Stretch[] {
  const described = line.traversals.filter(
    traversal =>
      !traversal.link.isCrossing &&
      getStretchLengthM(traversal) >= MIN_DESCRIBED_LINK_LENGTH_M,
  );
  const nearbyEdges = findEdgesNearLine(namedEdges, line);
  return (described.length > 0 ? described : line.traversals).map(traversal =>
    describeTraversal(line, traversal, nearbyEdges),
  );
}
