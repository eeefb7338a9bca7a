import TinyQueue from 'tinyqueue';
import { EXPANSIONS_PER_YIELD } from './centerlineSearch';
import type { LinkCost } from './linkCosts';
import type { SidewalkGraph } from './sidewalkGraph';
import type { Link } from './sidewalkLinks';
import type { Junction } from './streetGraph';
import { getTransitionCost, type PathEnd } from './transitionCosts';

export interface SearchQuery {
  sidewalks: SidewalkGraph;
  start: Junction;
  end: Junction;
  /** Length of the shortest centreline path to `end`, by junction index. */
  remainingLengthsM: Float64Array;
  /** How much longer than its centreline a walk is expected to be, with corners and crossings. */
  sidewalkLengthRatio: number;
  /** A costlier path to a corner is followed only when it is this much shorter. */
  lengthResolutionM: number;
  /** The least that a metre costs, which scales the A* estimate. */
  minCostPerM: number;
  getLinkCost: LinkCost;
}

export interface Traversal {
  link: Link;
  isForward: boolean;
}

/** One path from the start to `corner`. */
interface Label extends PathEnd {
  lengthM: number;
  cost: number;
  priority: number;
  previous: Label | null;
}

function getTraversals(lastLabel: Label): Traversal[] {
  const traversals: Traversal[] = [];
  let label: Label | null = lastLabel;
  for (; label?.link; label = label.previous) {
    traversals.push({
      link: label.link,
      isForward: label.link.to === label.corner,
    });
  }
  return traversals.reverse();
}

/**
 * Returns the cheapest path within `maxLengthM`, or null. This is bi-objective
 * A*: a corner is expanded again for each shorter path to it, so that a detour
 * early on cannot use up the length that a better one needs later.
 */
export async function searchSidewalks(
  query: SearchQuery,
  maxLengthM: number,
  yieldIfDue: () => Promise<void>,
): Promise<Traversal[] | null> {
  const { sidewalks, start, end, remainingLengthsM, sidewalkLengthRatio } =
    query;
  const { lengthResolutionM, minCostPerM, getLinkCost } = query;
  /** By corner index, the length that a further label must stay below. */
  const lengthBoundsM: (number | undefined)[] = [];
  const lastQueuedLabels: (Label | undefined)[] = [];
  const queue = new TinyQueue<Label>(
    sidewalks.getCorners(start).map(corner => ({
      corner,
      lengthM: 0,
      cost: 0,
      priority: 0,
      link: null,
      way: null,
      previous: null,
    })),
    (a, b) => a.priority - b.priority,
  );

  function expandLabel(label: Label): void {
    const links = sidewalks.getLinks(label.corner);
    for (let index = 0; index < links.length; index++) {
      const link = links[index];
      const corner = link.from === label.corner ? link.to : link.from;
      const lengthM = label.lengthM + link.lengthM;
      const remainingM = remainingLengthsM[corner.junction.index];
      if (
        lengthM >= (lengthBoundsM[corner.index] ?? Infinity) ||
        lengthM + remainingM * sidewalkLengthRatio > maxLengthM
      ) {
        continue;
      }
      const cost =
        label.cost +
        getLinkCost(link, label.lengthM) +
        getTransitionCost(label, link);
      const priority = cost + remainingM * minCostPerM;
      const rival = lastQueuedLabels[corner.index];
      const isDominated =
        rival !== undefined &&
        rival.cost <= cost &&
        rival.lengthM - lengthResolutionM <= lengthM;
      if (priority < Infinity && !isDominated) {
        const way = link.isCrossing ? label.way : link.edge.way;
        const next = {
          corner,
          link,
          way,
          lengthM,
          cost,
          priority,
          previous: label,
        };
        lastQueuedLabels[corner.index] = next;
        queue.push(next);
      }
    }
  }

  let expansionCount = 0;
  for (let label = queue.pop(); label; label = queue.pop()) {
    const { corner, lengthM } = label;
    if (lengthM >= (lengthBoundsM[corner.index] ?? Infinity)) {
      continue;
    }
    lengthBoundsM[corner.index] = lengthM - lengthResolutionM;
    if (corner.junction === end) {
      return getTraversals(label);
    }
    expandLabel(label);
    if (++expansionCount % EXPANSIONS_PER_YIELD === 0) {
      await yieldIfDue();
    }
  }
  return null;
}
