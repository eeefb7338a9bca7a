import type { TileAddress } from '../lib/geo/tiles';

export interface TileSource<Item> {
  /** Resolves with every item that touches `tile`. Rejects on partial data. */
  fetchTile(tile: TileAddress, signal: AbortSignal): Promise<Item[]>;
}

export type Buildings = TileSource<unknown>;
export type Streets = TileSource<unknown>;
