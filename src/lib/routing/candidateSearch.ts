import type { LatLon } from '../geo/coordinates';
import type { Goal } from '../sun/goal';
import { isDaylight } from '../sun/sunPosition';
import { buildPathTree, getPathToRoot, removeSpurs } from './centerlineSearch';
import { createGoalCosts, getLengthCost, GOAL_COST_PER_M } from './linkCosts';
import { buildRouteLine, type RouteLine } from './routeLine';
import type { DistanceRange, RoutePath } from './routeOption';
import { RoutingError } from './RoutingError';
import { getSunOnArrival } from './scoring';
import { searchSidewalks, type SearchQuery } from './sidewalkSearch';
import { findNearestEdge, MAX_SNAP_DISTANCE_M } from './snapping';
import { buildSteps } from './steps';
import { getOtherEnd } from './streetGraph';
import type { Trip } from './trip';
import type { TripNetwork } from './tripNetwork';

export const MAX_DETOUR_RATIO = 1.2;
/** Paths to a corner whose lengths differ by less than this share of the route count as equally long. */
const LENGTH_RESOLUTION_RATIO = 0.04;

/** A path's links are a little longer than its cleaned line, which the limit applies to. */
const UNCLEANED_LENGTH_RATIO = 1.03;

function getCoveredRanges({ traversals }: RouteLine): DistanceRange[] {
  return traversals
    .filter(({ link }) => link.edge.way.isCovered)
    .map(({ startM, endM }) => ({ startM, endM }));
}

function toRoutePath(line: RouteLine, network: TripNetwork): RoutePath {
  return {
    geometry: line.points.map(network.projection.toLatLon),
    distanceM: line.distanceM,
    steps: buildSteps(line, network.namedEdges),
    coveredRanges: getCoveredRanges(line),
  };
}

function createShortestQuery(network: TripNetwork): SearchQuery {
  return {
    sidewalks: network.sidewalks,
    start: network.start,
    end: network.end,
    remainingLengthsM: network.treeToEnd.lengthsM,
    lengthResolutionM: Infinity,
    minCostPerM: 1,
    getLinkCost: getLengthCost,
  };
}

/** Returns the line of the cheapest path that is at most `maxDistanceM` long. */
function searchLine(
  query: SearchQuery,
  maxDistanceM: number,
  { shadowIndex }: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RouteLine | null> {
  return searchSidewalks(
    query,
    maxDistanceM * UNCLEANED_LENGTH_RATIO,
    traversals => {
      const line = buildRouteLine(traversals, shadowIndex);
      return line.distanceM <= maxDistanceM ? line : null;
    },
    yieldIfDue,
  );
}

/** Returns the shortest path, followed in daylight by the sunniest and the shadiest. */
export async function searchCandidatePaths(
  trip: Trip,
  network: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RoutePath[]> {
  const shortestQuery = createShortestQuery(network);
  const shortest = await searchLine(
    shortestQuery,
    Infinity,
    network,
    yieldIfDue,
  );
  if (shortest === null) {
    throw new RoutingError('noRoute', 'No sidewalk connects start and end');
  }
  const goalCosts = createGoalCosts(trip, network.shadowIndex);
  const lengthResolutionM = shortest.distanceM * LENGTH_RESOLUTION_RATIO;
  let maxDistanceM = shortest.distanceM * MAX_DETOUR_RATIO;

  async function searchGoalLine(goal: Goal): Promise<RouteLine | null> {
    const query = {
      ...shortestQuery,
      lengthResolutionM,
      minCostPerM: GOAL_COST_PER_M,
      getLinkCost: goalCosts[goal],
    };
    const line = await searchLine(query, maxDistanceM, network, yieldIfDue);
    // With more crossings, a goal's line can undercut the shortest and so tighten the limit.
    maxDistanceM = Math.min(
      maxDistanceM,
      (line?.distanceM ?? Infinity) * MAX_DETOUR_RATIO,
    );
    return line;
  }

  const hasDaylight = [0, maxDistanceM].some(distanceM =>
    isDaylight(getSunOnArrival(trip.origin, trip.departureAt, distanceM)),
  );
  if (!hasDaylight) {
    return [toRoutePath(shortest, network)];
  }
  let sunniest = await searchGoalLine('sun');
  const shadiest = await searchGoalLine('shade');
  if (sunniest !== null && sunniest.distanceM > maxDistanceM) {
    sunniest = await searchGoalLine('sun');
  }
  return [shortest, sunniest, shadiest].flatMap(line =>
    line === null ? [] : toRoutePath(line, network),
  );
}

/** Returns the shortest path along the way nearest to `via`, without a spur, or no path. */
export async function searchViaPaths(
  via: LatLon,
  network: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RoutePath[]> {
  const { graph, start, treeToEnd, isUsable, projection } = network;
  const treeToStart = await buildPathTree(graph, start, isUsable, yieldIfDue);
  const viaEdge = findNearestEdge(
    graph.edges.filter(
      edge =>
        treeToStart.lengthsM[edge.from.index] < Infinity && isUsable(edge),
    ),
    projection.toPlanar(via),
    MAX_SNAP_DISTANCE_M,
  )?.edge;
  if (viaEdge === undefined) {
    return [];
  }
  const { from, to } = viaEdge;
  const isForwardShorter =
    treeToStart.lengthsM[from.index] + treeToEnd.lengthsM[to.index] <=
    treeToStart.lengthsM[to.index] + treeToEnd.lengthsM[from.index];
  const entry = isForwardShorter ? from : to;
  const pathEdges = new Set(
    removeSpurs(start, [
      ...getPathToRoot(treeToStart, entry).reverse(),
      viaEdge,
      ...getPathToRoot(treeToEnd, getOtherEnd(viaEdge, entry)),
    ]),
  );
  const line = await searchLine(
    {
      ...createShortestQuery(network),
      getLinkCost: link =>
        link.isCrossing || pathEdges.has(link.edge)
          ? getLengthCost(link)
          : Infinity,
    },
    Infinity,
    network,
    yieldIfDue,
  );
  return line === null ? [] : [toRoutePath(line, network)];
}
