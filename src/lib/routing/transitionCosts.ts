import type { StreetWay } from '../osm/streets';
import type { Corner, Link } from './sidewalkLinks';

/** In metres, for a right angle. It keeps a path from hopping between parallel ways. */
const TURN_COST_M = 1;
/** In metres, for crossing the street being walked. It keeps a path from zigzagging. */
const SIDE_CHANGE_COST_M = 12;
/** In metres, for a flight of stairs. It keeps a path from dipping into every underpass. */
const STAIRS_COST_M = 8;

/** How a path arrives at a corner. */
export interface PathEnd {
  corner: Corner;
  /** Null at the start. */
  link: Link | null;
  /** The last way that the path followed rather than crossed. */
  way: StreetWay | null;
}

/** Returns what it costs to continue a path with `next`, beyond that link's own cost. */
export function getTransitionCost(
  { corner, link, way }: PathEnd,
  next: Link,
): number {
  if (link === null) {
    return 0;
  }
  const dotProduct =
    link.direction[0] * next.direction[0] +
    link.direction[1] * next.direction[1];
  const isSameOrientation = (link.to === corner) === (next.from === corner);
  const cosine = isSameOrientation ? dotProduct : -dotProduct;
  const nextWay = next.edge.way;
  const changesSide =
    next.isCrossing &&
    (nextWay === way || (nextWay.name !== null && nextWay.name === way?.name));
  const entersStairs = nextWay.isStairs && !way?.isStairs;
  return (
    TURN_COST_M * (1 - cosine) +
    (changesSide ? SIDE_CHANGE_COST_M : 0) +
    (entersStairs ? STAIRS_COST_M : 0)
  );
}
