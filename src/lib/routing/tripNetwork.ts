import { buildPathTree } from './centerlineSearch';
import { createCorridor } from './corridor';
import { RoutingError } from './RoutingError';
import type { RoutingMap } from './routingMap';
import { createSidewalkGraph } from './sidewalkGraph';
import { snapTripEnds } from './snapping';
import { buildStreetGraph, type StreetEdge } from './streetGraph';
import { MAX_CORRIDOR_RADIUS_M, type Trip } from './trip';

/** Builds the graphs that every search of `trip` shares. Rejects when it has no route. */
export async function buildTripNetwork(
  trip: Trip,
  { streets, projection, shadowIndex, corridorRadiusM }: RoutingMap,
  yieldIfDue: () => Promise<void>,
) {
  const origin = projection.toPlanar(trip.origin);
  const destination = projection.toPlanar(trip.destination);
  const { containsEdge, mayTouchWay } = createCorridor(
    origin,
    destination,
    corridorRadiusM,
    projection,
  );
  const graph = await buildStreetGraph(
    streets.filter(mayTouchWay),
    projection,
    yieldIfDue,
  );
  await yieldIfDue();
  const { start, end } = snapTripEnds(
    graph,
    origin,
    destination,
    edge => corridorRadiusM < MAX_CORRIDOR_RADIUS_M && !containsEdge(edge),
  );
  await yieldIfDue();
  const treeToEnd = await buildPathTree(graph, end, containsEdge, yieldIfDue);
  if (treeToEnd.lengthsM[start.index] === Infinity) {
    throw new RoutingError(
      'noRoute',
      `No path stays within corridorRadiusM = ${corridorRadiusM}`,
    );
  }

  const isDeadEnd = ({ from, to }: StreetEdge) =>
    (from.edges.length === 1 && from !== start && from !== end) ||
    (to.edges.length === 1 && to !== start && to !== end);
  const isUsable = (edge: StreetEdge) => !isDeadEnd(edge) && containsEdge(edge);
  return {
    graph,
    start,
    end,
    treeToEnd,
    isUsable,
    projection,
    shadowIndex,
    sidewalks: createSidewalkGraph(graph, shadowIndex, isUsable),
    namedEdges: graph.edges.filter(
      ({ way }) => way.name !== null && !way.isCovered,
    ),
  };
}

export type TripNetwork = Awaited<ReturnType<typeof buildTripNetwork>>;
