import TinyQueue from 'tinyqueue';
import type { StreetWay } from '../osm/streets';
import {
  getOtherEnd,
  type Junction,
  type StreetEdge,
  type StreetGraph,
} from './streetGraph';

/** A metre of an avoided way costs this many metres extra. */
const AVOIDED_WAY_PENALTY = 3;
export const EXPANSIONS_PER_YIELD = 250;

/** The shortest centreline paths between a root and every junction, by junction index. */
export interface PathTree {
  /** Infinity where the root cannot be reached. */
  lengthsM: Float64Array;
  /** The first edge on the way to the root. */
  rootwardEdges: (StreetEdge | undefined)[];
}

export function getAvoidancePenaltyM(way: StreetWay, lengthM: number): number {
  return way.isAvoided ? lengthM * AVOIDED_WAY_PENALTY : 0;
}

/** Runs Dijkstra's algorithm from `root` over the edges that `isUsable` accepts. */
export async function buildPathTree(
  graph: StreetGraph,
  root: Junction,
  isUsable: (edge: StreetEdge) => boolean,
  yieldIfDue: () => Promise<void>,
): Promise<PathTree> {
  const junctionCount = graph.junctions.length;
  const costsM = new Float64Array(junctionCount).fill(Infinity);
  const lengthsM = new Float64Array(junctionCount).fill(Infinity);
  const rootwardEdges: PathTree['rootwardEdges'] = new Array(junctionCount);
  const queue = new TinyQueue(
    [{ junction: root, costM: 0 }],
    (a, b) => a.costM - b.costM,
  );
  costsM[root.index] = 0;
  lengthsM[root.index] = 0;

  function expandJunction(junction: Junction, baseCostM: number): void {
    const { edges } = junction;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      const neighbor = getOtherEnd(edge, junction);
      const costM =
        baseCostM + edge.lengthM + getAvoidancePenaltyM(edge.way, edge.lengthM);
      if (costM < costsM[neighbor.index] && isUsable(edge)) {
        costsM[neighbor.index] = costM;
        lengthsM[neighbor.index] = lengthsM[junction.index] + edge.lengthM;
        rootwardEdges[neighbor.index] = edge;
        queue.push({ junction: neighbor, costM });
      }
    }
  }

  let expansionCount = 0;
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    if (entry.costM === costsM[entry.junction.index]) {
      expandJunction(entry.junction, entry.costM);
      if (++expansionCount % EXPANSIONS_PER_YIELD === 0) {
        await yieldIfDue();
      }
    }
  }
  return { lengthsM, rootwardEdges };
}

/** Returns the edges from `junction` to the root of `tree`. */
export function getPathToRoot(
  tree: PathTree,
  junction: Junction,
): StreetEdge[] {
  const edges: StreetEdge[] = [];
  let current = junction;
  let edge = tree.rootwardEdges[current.index];
  while (edge) {
    edges.push(edge);
    current = getOtherEnd(edge, current);
    edge = tree.rootwardEdges[current.index];
  }
  return edges;
}
