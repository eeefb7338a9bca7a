import { getPolylineLengthM, slicePolyline } from '../geo/polyline';
import type { PlanarPoint, Projection } from '../geo/projection';
import type { StreetWay } from '../osm/streets';

const WAYS_PER_YIELD = 1000;

/** A node where ways meet or end, or a mapped crossing. */
export interface Junction {
  /** Position in `StreetGraph.junctions`. */
  index: number;
  point: PlanarPoint;
  edges: StreetEdge[];
  isCrossing: boolean;
}

/** The centreline of a way between two different junctions, in the way's direction. */
export interface StreetEdge {
  /** Position in `StreetGraph.edges`. */
  index: number;
  way: StreetWay;
  from: Junction;
  to: Junction;
  points: PlanarPoint[];
  lengthM: number;
}

export interface StreetGraph {
  junctions: Junction[];
  edges: StreetEdge[];
}

export function getOtherEnd(edge: StreetEdge, junction: Junction): Junction {
  return edge.from === junction ? edge.to : edge.from;
}

function addJunction(graph: StreetGraph, point: PlanarPoint): Junction {
  const index = graph.junctions.length;
  const junction = { index, point, edges: [], isCrossing: false };
  graph.junctions.push(junction);
  return junction;
}

function addEdge(
  graph: StreetGraph,
  way: StreetWay,
  from: Junction,
  to: Junction,
  points: PlanarPoint[],
): void {
  const index = graph.edges.length;
  const lengthM = getPolylineLengthM(points);
  const edge = { index, way, from, to, points, lengthM };
  graph.edges.push(edge);
  from.edges.push(edge);
  to.edges.push(edge);
}

/** Returns the ids of the nodes that `ways` visit more than once, and of the crossings. */
function findSharedNodeIds(ways: readonly StreetWay[]): Set<number> {
  const visitedIds = new Set<number>();
  const sharedIds = new Set<number>();
  for (const { nodeIds, crossingNodeIds } of ways) {
    for (let index = 0; index < nodeIds.length; index++) {
      const nodeId = nodeIds[index];
      (visitedIds.has(nodeId) ? sharedIds : visitedIds).add(nodeId);
    }
    for (let index = 0; index < crossingNodeIds.length; index++) {
      sharedIds.add(crossingNodeIds[index]);
    }
  }
  return sharedIds;
}

export async function buildStreetGraph(
  ways: readonly StreetWay[],
  { toPlanar }: Projection,
  yieldIfDue: () => Promise<void>,
): Promise<StreetGraph> {
  const graph: StreetGraph = { junctions: [], edges: [] };
  await yieldIfDue();
  const sharedNodeIds = findSharedNodeIds(ways);
  const junctionsByNodeId = new Map<number, Junction>();

  function getJunction(nodeId: number, point: PlanarPoint): Junction {
    let junction = junctionsByNodeId.get(nodeId);
    if (junction === undefined) {
      junction = addJunction(graph, point);
      junctionsByNodeId.set(nodeId, junction);
    }
    return junction;
  }

  function addWay(way: StreetWay): void {
    const { nodeIds, positions, crossingNodeIds } = way;
    const lastIndex = nodeIds.length - 1;
    let points = [toPlanar(positions[0])];
    let fromNodeId = nodeIds[0];
    let from = getJunction(fromNodeId, points[0]);
    for (let index = 1; index <= lastIndex; index++) {
      const nodeId = nodeIds[index];
      const point = toPlanar(positions[index]);
      points.push(point);
      // A way is also cut before it returns to `from`, so that no edge is a loop.
      if (
        index === lastIndex ||
        sharedNodeIds.has(nodeId) ||
        nodeIds[index + 1] === fromNodeId
      ) {
        const to = getJunction(nodeId, point);
        to.isCrossing ||= crossingNodeIds.includes(nodeId);
        if (to !== from) {
          addEdge(graph, way, from, to, points);
        }
        fromNodeId = nodeId;
        from = to;
        points = [point];
      }
    }
  }

  for (let index = 0; index < ways.length; index += WAYS_PER_YIELD) {
    await yieldIfDue();
    ways.slice(index, index + WAYS_PER_YIELD).forEach(addWay);
  }
  return graph;
}

/** Inserts a junction `lengthM` along `edge`, which keeps the part before it. */
export function splitEdge(
  graph: StreetGraph,
  edge: StreetEdge,
  lengthM: number,
): Junction {
  const { way, to, points } = edge;
  const remainder = slicePolyline(points, lengthM, edge.lengthM);
  const junction = addJunction(graph, remainder[0]);
  to.edges.splice(to.edges.indexOf(edge), 1);
  edge.to = junction;
  edge.points = slicePolyline(points, 0, lengthM);
  edge.lengthM = lengthM;
  junction.edges.push(edge);
  addEdge(graph, way, junction, to, remainder);
  return junction;
}
