import type { LatLon } from '../geo/coordinates';
import type { Goal } from '../sun/goal';
import { isDaylight } from '../sun/sunPosition';
import {
  createLinkCosts,
  getLengthCost,
  GOAL_COST_PER_M,
  type LinkCost,
} from './linkCosts';
import { buildRouteLine, type RouteLine } from './routeLine';
import type { DistanceRange, RoutePath } from './routeOption';
import { RoutingError } from './RoutingError';
import { getSunOnArrival } from './scoring';
import { searchSidewalks, type SearchQuery } from './sidewalkSearch';
import { buildSteps } from './steps';
import type { Trip } from './trip';
import type { TripNetwork } from './tripNetwork';
import { findViaEdges } from './viaPath';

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

async function toRoutePaths(
  lines: readonly (RouteLine | null)[],
  { namedEdges, projection }: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RoutePath[]> {
  const paths: RoutePath[] = [];
  for (const line of lines.filter(candidate => candidate !== null)) {
    await yieldIfDue();
    paths.push({
      geometry: line.points.map(projection.toLatLon),
      distanceM: line.distanceM,
      steps: buildSteps(line, namedEdges),
      coveredRanges: getCoveredRanges(line),
    });
  }
  return paths;
}

function createShortestQuery(
  network: TripNetwork,
  getLinkCost: LinkCost,
): SearchQuery {
  return {
    sidewalks: network.sidewalks,
    start: network.start,
    end: network.end,
    remainingLengthsM: network.treeToEnd.lengthsM,
    sidewalkLengthRatio: 1,
    lengthResolutionM: Infinity,
    minCostPerM: 1,
    getLinkCost,
  };
}

function getLinkLengthM({ traversals }: RouteLine): number {
  return traversals.reduce((sumM, { link }) => sumM + link.lengthM, 0);
}

/** Returns the line of the cheapest path that is at most `maxDistanceM` long. */
async function searchLine(
  query: SearchQuery,
  maxDistanceM: number,
  { shadowIndex }: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RouteLine | null> {
  async function searchWithin(maxLengthM: number): Promise<RouteLine | null> {
    const traversals = await searchSidewalks(query, maxLengthM, yieldIfDue);
    const line = traversals && buildRouteLine(traversals, shadowIndex);
    if (line === null || line.distanceM <= maxDistanceM) {
      return line;
    }
    // This path has displaced similar ones just under the limit, so the search restarts.
    const excessM = Math.ceil(line.distanceM - maxDistanceM);
    return searchWithin(getLinkLengthM(line) - excessM);
  }
  return searchWithin(maxDistanceM * UNCLEANED_LENGTH_RATIO);
}

/** Returns the shortest path, followed in daylight by the sunniest and the shadiest. */
export async function searchCandidatePaths(
  trip: Trip,
  network: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RoutePath[]> {
  const costs = createLinkCosts(trip, network.shadowIndex);
  const shortestQuery = createShortestQuery(network, costs.shortest);
  const shortest = await searchLine(
    shortestQuery,
    Infinity,
    network,
    yieldIfDue,
  );
  if (shortest === null) {
    throw new RoutingError('noRoute', 'No sidewalk connects start and end');
  }
  const sidewalkLengthRatio = Math.max(
    getLinkLengthM(shortest) / network.treeToEnd.lengthsM[network.start.index],
    1,
  );
  const lengthResolutionM = shortest.distanceM * LENGTH_RESOLUTION_RATIO;
  let maxDistanceM = shortest.distanceM * MAX_DETOUR_RATIO;

  async function searchGoalLine(goal: Goal): Promise<RouteLine | null> {
    const query = {
      ...shortestQuery,
      sidewalkLengthRatio,
      lengthResolutionM,
      minCostPerM: GOAL_COST_PER_M,
      getLinkCost: costs[goal],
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
    return toRoutePaths([shortest], network, yieldIfDue);
  }
  let sunniest = await searchGoalLine('sun');
  const shadiest = await searchGoalLine('shade');
  if (sunniest !== null && sunniest.distanceM > maxDistanceM) {
    sunniest = await searchGoalLine('sun');
  }
  return toRoutePaths([shortest, sunniest, shadiest], network, yieldIfDue);
}

/** Returns the shortest path past `via`, or no path. */
export async function searchViaPaths(
  via: LatLon,
  network: TripNetwork,
  yieldIfDue: () => Promise<void>,
): Promise<RoutePath[]> {
  const edges = await findViaEdges(
    network.projection.toPlanar(via),
    network,
    yieldIfDue,
  );
  if (edges === null) {
    return [];
  }
  const query = createShortestQuery(network, link =>
    link.isCrossing || edges.has(link.edge) ? getLengthCost(link) : Infinity,
  );
  const line = await searchLine(query, Infinity, network, yieldIfDue);
  return toRoutePaths([line], network, yieldIfDue);
}
