import type { PlanarPoint } from '../geo/projection';
import { buildPathTree } from './centerlineSearch';
import { getDistanceToSegmentM } from './polyline';
import { RoutingError } from './RoutingError';
import type { RoutingMap } from './routingMap';
import { createSidewalkGraph } from './sidewalkGraph';
import { snapTripEnds } from './snapping';
import { buildStreetGraph, type StreetEdge } from './streetGraph';
import type { Trip } from './trip';

/** Builds the graphs that every search of `trip` shares. Rejects when it has no route. */
export async function buildTripNetwork(
  trip: Trip,
  { streets, projection, shadowIndex, corridorRadiusM }: RoutingMap,
  yieldIfDue: () => Promise<void>,
) {
  const origin = projection.toPlanar(trip.origin);
  const destination = projection.toPlanar(trip.destination);
  const getLineDistanceM = (point: PlanarPoint) =>
    getDistanceToSegmentM(origin, destination, point);

  function isInCorridor({ points, lengthM }: StreetEdge): boolean {
    return (
      getLineDistanceM(points[0]) + lengthM <= corridorRadiusM ||
      points.every(point => getLineDistanceM(point) <= corridorRadiusM)
    );
  }

  const graph = await buildStreetGraph(streets, projection, yieldIfDue);
  await yieldIfDue();
  const { start, end } = snapTripEnds(graph, origin, destination);
  const treeToEnd = await buildPathTree(graph, end, isInCorridor, yieldIfDue);
  if (treeToEnd.lengthsM[start.index] === Infinity) {
    throw new RoutingError(
      'noRoute',
      `No path stays within corridorRadiusM = ${corridorRadiusM}`,
    );
  }

  const isDeadEnd = ({ from, to }: StreetEdge) =>
    (from.edges.length === 1 && from !== start && from !== end) ||
    (to.edges.length === 1 && to !== start && to !== end);
  const isUsable = (edge: StreetEdge) => !isDeadEnd(edge) && isInCorridor(edge);
  return {
    graph,
    start,
    end,
    treeToEnd,
    isUsable,
    projection,
    shadowIndex,
    sidewalks: createSidewalkGraph(shadowIndex, isUsable),
    namedEdges: graph.edges.filter(
      ({ way }) => way.name !== null && !way.isCovered,
    ),
  };
}

export type TripNetwork = Awaited<ReturnType<typeof buildTripNetwork>>;
