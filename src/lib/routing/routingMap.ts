import type { Projection } from '../geo/projection';
import type { StreetWay } from '../osm/streets';
import type { ShadowIndex } from '../sun/shadowIndex';

/** The buildings around a trip. `shadowIndex` works in the metres of `projection`. */
export interface ShadowMap {
  projection: Projection;
  shadowIndex: ShadowIndex;
}

/** The loaded map data of one trip. */
export interface RoutingMap extends ShadowMap {
  streets: readonly StreetWay[];
  /** The data is complete this far from the straight line, so routes stay within it. */
  corridorRadiusM: number;
}

/** Returns each way once, although it appears in every tile that it touches. */
export function mergeStreetTiles(
  tiles: readonly (readonly StreetWay[])[],
): StreetWay[] {
  const waysById = new Map<number, StreetWay>();
  tiles.forEach(ways => ways.forEach(way => waysById.set(way.id, way)));
  return [...waysById.values()];
}
