import {
  findNearestPoint,
  getCumulativeLengthsM,
  getLengthM,
} from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import { RoutingError } from './RoutingError';
import {
  getOtherEnd,
  splitEdge,
  type Junction,
  type StreetEdge,
  type StreetGraph,
} from './streetGraph';

export const MAX_SNAP_DISTANCE_M = 200;
/** A component shorter than this share of the longest one is an isolated fragment. */
const MIN_NETWORK_SHARE = 0.25;
/** A tunnel or an avoided road is snapped to only when it is this much nearer. */
const UNSUITABLE_WAY_PENALTY_M = 25;
/** A snapped point this close to a junction is that junction. */
const JUNCTION_TOLERANCE_M = 1;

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

/** Returns the edges of each connected component that is not an isolated fragment. */
function findNetworks(graph: StreetGraph): StreetEdge[][] {
  const isVisited = new Uint8Array(graph.junctions.length);

  function collectComponent(seed: Junction) {
    const component = { edges: [] as StreetEdge[], lengthM: 0 };
    const stack = [seed];
    isVisited[seed.index] = 1;
    for (let junction = stack.pop(); junction; junction = stack.pop()) {
      for (let index = 0; index < junction.edges.length; index++) {
        const edge = junction.edges[index];
        const neighbor = getOtherEnd(edge, junction);
        if (neighbor === edge.to) {
          component.edges.push(edge);
          component.lengthM += edge.lengthM;
        }
        if (!isVisited[neighbor.index]) {
          isVisited[neighbor.index] = 1;
          stack.push(neighbor);
        }
      }
    }
    return component;
  }

  const components: ReturnType<typeof collectComponent>[] = [];
  graph.junctions.forEach(junction => {
    if (!isVisited[junction.index]) {
      components.push(collectComponent(junction));
    }
  });
  const maxLengthM = Math.max(...components.map(({ lengthM }) => lengthM));
  return components
    .filter(({ lengthM }) => lengthM >= maxLengthM * MIN_NETWORK_SHARE)
    .map(({ edges }) => edges);
}

function insertJunction(
  graph: StreetGraph,
  { edge, alongEdgeM }: EdgeMatch,
): Junction {
  if (alongEdgeM <= JUNCTION_TOLERANCE_M) {
    return edge.from;
  }
  return alongEdgeM >= edge.lengthM - JUNCTION_TOLERANCE_M
    ? edge.to
    : splitEdge(graph, edge, alongEdgeM);
}

/** Adds a junction to `graph` for each end of the trip, on one connected network. */
export function snapTripEnds(
  graph: StreetGraph,
  origin: PlanarPoint,
  destination: PlanarPoint,
): { start: Junction; end: Junction } {
  const [best] = findNetworks(graph)
    .flatMap(edges => {
      const start = findNearestEdge(edges, origin, MAX_SNAP_DISTANCE_M);
      const end = findNearestEdge(edges, destination, MAX_SNAP_DISTANCE_M);
      return start && end ? { start, end, costM: start.costM + end.costM } : [];
    })
    .sort((a, b) => a.costM - b.costM);
  if (best === undefined) {
    throw new RoutingError(
      'noRoute',
      `No connected network lies within ${MAX_SNAP_DISTANCE_M} m of origin and destination`,
    );
  }
  // A split keeps the first part of an edge, so the later point on a shared edge goes first.
  const isStartLater = best.start.alongEdgeM > best.end.alongEdgeM;
  const later = insertJunction(graph, isStartLater ? best.start : best.end);
  const earlier = insertJunction(graph, isStartLater ? best.end : best.start);
  if (getLengthM(earlier.point, later.point) <= JUNCTION_TOLERANCE_M) {
    throw new RoutingError(
      'noRoute',
      'origin and destination snap to the same point',
    );
  }
  return isStartLater
    ? { start: later, end: earlier }
    : { start: earlier, end: later };
}
