import type { LatLon } from '../geo/coordinates';
import { GOALS } from '../sun/goal';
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
    maxLengthM: Infinity,
    lengthResolutionM: Infinity,
    minCostPerM: 1,
    getLinkCost: getLengthCost,
  };
}

/** Returns the shortest path, followed in daylight by the sunniest and the shadiest. */
export async function searchCandidatePaths(
  trip: Trip,
  network: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RoutePath[]> {
  const shortestQuery = createShortestQuery(network);
  const shortest = await searchSidewalks(
    shortestQuery,
    buildRouteLine,
    yieldIfDue,
  );
  if (shortest === null) {
    throw new RoutingError('noRoute', 'No sidewalk connects start and end');
  }
  const lines = [shortest];
  const maxDistanceM = shortest.distanceM * MAX_DETOUR_RATIO;
  const hasDaylight = [0, maxDistanceM].some(distanceM =>
    isDaylight(getSunOnArrival(trip.origin, trip.departureAt, distanceM)),
  );
  const goalCosts = createGoalCosts(trip, network.shadowIndex);
  for (const goal of hasDaylight ? GOALS : []) {
    const line = await searchSidewalks(
      {
        ...shortestQuery,
        maxLengthM: maxDistanceM * 1.01,
        lengthResolutionM: shortest.distanceM * LENGTH_RESOLUTION_RATIO,
        minCostPerM: GOAL_COST_PER_M,
        getLinkCost: goalCosts[goal],
      },
      traversals => {
        const candidate = buildRouteLine(traversals);
        return candidate.distanceM <= maxDistanceM ? candidate : null;
      },
      yieldIfDue,
    );
    if (line !== null) {
      lines.push(line);
    }
  }
  return lines.map(line => toRoutePath(line, network));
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
  const line = await searchSidewalks(
    {
      ...createShortestQuery(network),
      getLinkCost: link =>
        link.isCrossing || pathEdges.has(link.edge)
          ? getLengthCost(link)
          : Infinity,
    },
    buildRouteLine,
    yieldIfDue,
  );
  return line === null ? [] : [toRoutePath(line, network)];
}
