import type { PlanarPoint } from '../geo/projection';
import {
  buildPathTree,
  getPathToRoot,
  type PathTree,
} from './centerlineSearch';
import { findNearestEdge, MAX_SNAP_DISTANCE_M } from './snapping';
import { getOtherEnd, type Junction, type StreetEdge } from './streetGraph';
import type { TripNetwork } from './tripNetwork';

/** How many of the ways nearest to a waypoint are tried. */
const MAX_VIA_ATTEMPTS = 5;

/** Drops each stretch that returns to a junction it has passed: A-B-C-B-D becomes A-B-D. */
function removeSpurs(
  start: Junction,
  edges: readonly StreetEdge[],
): StreetEdge[] {
  const keptEdges: StreetEdge[] = [];
  const junctions = [start];
  for (const edge of edges) {
    const next = getOtherEnd(edge, junctions[junctions.length - 1]);
    const visitIndex = junctions.indexOf(next);
    if (visitIndex < 0) {
      junctions.push(next);
      keptEdges.push(edge);
    } else {
      junctions.length = visitIndex + 1;
      keptEdges.length = visitIndex;
    }
  }
  return keptEdges;
}

/** Returns the shortest path from start to end that runs the length of `edge`. */
function getPathThrough(
  edge: StreetEdge,
  treeToStart: PathTree,
  treeToEnd: PathTree,
): StreetEdge[] {
  const { from, to } = edge;
  const isForwardShorter =
    treeToStart.lengthsM[from.index] + treeToEnd.lengthsM[to.index] <=
    treeToStart.lengthsM[to.index] + treeToEnd.lengthsM[from.index];
  return [
    ...getPathToRoot(treeToStart, isForwardShorter ? from : to).reverse(),
    edge,
    ...getPathToRoot(treeToEnd, isForwardShorter ? to : from),
  ];
}

/**
 * Returns the edges of a path past `via` that differs from the shortest one
 * once its spurs are removed, or null when the ways near `via` give none.
 */
export async function findViaEdges(
  via: PlanarPoint,
  { graph, start, treeToEnd, isUsable }: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<Set<StreetEdge> | null> {
  const treeToStart = await buildPathTree(graph, start, isUsable, yieldIfDue);
  const shortestEdges = new Set(getPathToRoot(treeToEnd, start));
  const candidates = graph.edges.filter(
    edge =>
      treeToStart.lengthsM[edge.from.index] < Infinity &&
      !shortestEdges.has(edge) &&
      isUsable(edge),
  );
  for (let attempt = 0; attempt < MAX_VIA_ATTEMPTS; attempt++) {
    const match = findNearestEdge(candidates, via, MAX_SNAP_DISTANCE_M);
    if (match === null) {
      break;
    }
    const edges = removeSpurs(
      start,
      getPathThrough(match.edge, treeToStart, treeToEnd),
    );
    if (edges.some(edge => !shortestEdges.has(edge))) {
      return new Set(edges);
    }
    candidates.splice(candidates.indexOf(match.edge), 1);
  }
  return null;
}
