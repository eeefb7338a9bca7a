import { getLengthM } from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import {
  findNearestEdge,
  MAX_SNAP_DISTANCE_M,
  type EdgeMatch,
} from './nearestEdge';
import { RoutingError } from './RoutingError';
import {
  getOtherEnd,
  splitEdge,
  type Junction,
  type StreetEdge,
  type StreetGraph,
} from './streetGraph';

/** A component shorter than this share of the longest one is an isolated fragment. */
const MIN_NETWORK_SHARE = 0.25;
/** A wider corridor is loaded only to reach a way that is this much nearer to an end. */
const MIN_CUT_OFF_GAIN_M = 25;
/** A snapped point this close to a junction is that junction. */
const JUNCTION_TOLERANCE_M = 1;

interface Component {
  edges: StreetEdge[];
  lengthM: number;
}

function findComponents(graph: StreetGraph): Component[] {
  const isVisited = new Uint8Array(graph.junctions.length);

  function collectComponent(seed: Junction): Component {
    const component: Component = { edges: [], lengthM: 0 };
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

  const components: Component[] = [];
  graph.junctions.forEach(junction => {
    if (!isVisited[junction.index]) {
      components.push(collectComponent(junction));
    }
  });
  return components;
}

/** Returns the matches on the component, other than an isolated fragment, that is nearest to both ends. */
function matchTripEnds(
  components: readonly Component[],
  origin: PlanarPoint,
  destination: PlanarPoint,
): { start: EdgeMatch; end: EdgeMatch } {
  const maxLengthM = Math.max(...components.map(({ lengthM }) => lengthM));
  const [best] = components
    .filter(({ lengthM }) => lengthM >= maxLengthM * MIN_NETWORK_SHARE)
    .flatMap(({ edges }) => {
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
  return best;
}

/** Returns true when a way that `match` passes over for `target` may connect through unloaded streets. */
function hasNearerCutOffWay(
  components: readonly Component[],
  target: PlanarPoint,
  match: EdgeMatch,
  mayContinue: (edge: StreetEdge) => boolean,
): boolean {
  const reachM = match.costM - MIN_CUT_OFF_GAIN_M;
  return (
    reachM > 0 &&
    components.some(
      ({ edges }) =>
        findNearestEdge(edges, target, reachM) !== null &&
        edges.some(mayContinue),
    )
  );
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

/**
 * Adds a junction to `graph` for each end of the trip, on one connected network.
 * `mayContinue` accepts the edges that a wider corridor would follow further.
 */
export function snapTripEnds(
  graph: StreetGraph,
  origin: PlanarPoint,
  destination: PlanarPoint,
  mayContinue: (edge: StreetEdge) => boolean,
): { start: Junction; end: Junction } {
  const components = findComponents(graph);
  const best = matchTripEnds(components, origin, destination);
  // Otherwise a route would end on the wrong side of a river or a railway.
  if (
    hasNearerCutOffWay(components, origin, best.start, mayContinue) ||
    hasNearerCutOffWay(components, destination, best.end, mayContinue)
  ) {
    throw new RoutingError(
      'noRoute',
      'origin or destination lies on ways that do not connect within the corridor',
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
