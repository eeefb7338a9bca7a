import { getLengthM } from '../geo/polyline';
import type { PlanarPoint } from '../geo/projection';
import { MAX_OFFSET_DETOUR_RATIO } from './alternatives';
import {
  buildPathTree,
  getPathToRoot,
  type PathTree,
} from './centerlineSearch';
import { findNearestEdge, MAX_SNAP_DISTANCE_M } from './nearestEdge';
import { MIN_SAME_ROUTE_OVERLAP } from './routeOverlap';
import { getOtherEnd, type Junction, type StreetEdge } from './streetGraph';
import type { TripNetwork } from './tripNetwork';

/** How many of the ways nearest to a waypoint are tried. */
const MAX_VIA_ATTEMPTS = 20;
/** About the width of an avenue, which a path could go up on one side and down on the other. */
const MAX_HAIRPIN_WIDTH_M = 25;
const MIN_HAIRPIN_LENGTH_M = 75;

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

/** Returns true when the path comes back to where it has been, by a hairpin that is not on the shortest path. */
function hasHairpin(
  start: Junction,
  edges: readonly StreetEdge[],
  shortestEdges: ReadonlySet<StreetEdge>,
): boolean {
  const visits = [{ junction: start, detourM: 0 }];
  return edges.some(edge => {
    const last = visits[visits.length - 1];
    const junction = getOtherEnd(edge, last.junction);
    const detourM = last.detourM + (shortestEdges.has(edge) ? 0 : edge.lengthM);
    visits.push({ junction, detourM });
    return visits.some(
      visit =>
        detourM - visit.detourM > MIN_HAIRPIN_LENGTH_M &&
        getLengthM(visit.junction.point, junction.point) < MAX_HAIRPIN_WIDTH_M,
    );
  });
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

function getTotalLengthM(edges: readonly StreetEdge[]): number {
  return edges.reduce((sumM, edge) => sumM + edge.lengthM, 0);
}

/**
 * Returns the edges of the path nearest to `via` that is worth a card: within
 * the detour limit, unlike the shortest path, and without spurs or hairpins.
 * Returns null when the ways near `via` give none.
 */
export async function findViaEdges(
  via: PlanarPoint,
  { graph, start, treeToEnd, isUsable }: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<Set<StreetEdge> | null> {
  const treeToStart = await buildPathTree(graph, start, isUsable, yieldIfDue);
  const shortestEdges = new Set(getPathToRoot(treeToEnd, start));
  const shortestM = treeToEnd.lengthsM[start.index];
  const maxLengthM = shortestM * MAX_OFFSET_DETOUR_RATIO;
  const isInRange = ({ index }: Junction) =>
    treeToStart.lengthsM[index] + treeToEnd.lengthsM[index] <= maxLengthM;

  function isAcceptable(edges: readonly StreetEdge[]): boolean {
    const sharedEdges = edges.filter(edge => shortestEdges.has(edge));
    return (
      getTotalLengthM(edges) <= maxLengthM &&
      getTotalLengthM(sharedEdges) < shortestM * MIN_SAME_ROUTE_OVERLAP &&
      !hasHairpin(start, edges, shortestEdges)
    );
  }

  let candidates = graph.edges.filter(
    edge =>
      isInRange(edge.from) &&
      isInRange(edge.to) &&
      !shortestEdges.has(edge) &&
      isUsable(edge),
  );
  for (let attempt = 0; attempt < MAX_VIA_ATTEMPTS; attempt++) {
    const match = findNearestEdge(candidates, via, MAX_SNAP_DISTANCE_M);
    if (match === null) {
      break;
    }
    const path = getPathThrough(match.edge, treeToStart, treeToEnd);
    const edges = removeSpurs(start, path);
    if (isAcceptable(edges)) {
      return new Set(edges);
    }
    candidates = candidates.filter(edge => edge !== match.edge);
    await yieldIfDue();
  }
  return null;
}
