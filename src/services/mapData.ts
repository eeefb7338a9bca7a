import type { TileAddress } from '../lib/geo/tiles';
import type { Footprint } from '../lib/osm/footprints';
import type { StreetWay } from '../lib/osm/streets';

export interface TileSource<Item> {
  /** Resolves with every item that touches `tile`, unclipped. Rejects on partial data. */
  fetchTile(tile: TileAddress, signal: AbortSignal): Promise<Item[]>;
}

export type Buildings = TileSource<Footprint>;
export type Streets = TileSource<StreetWay>;
