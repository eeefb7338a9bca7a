import { getTileKey, type TileAddress } from '../../lib/geo/tiles';
import { DAY_MS, HOUR_MS } from '../../lib/time/durations';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { Database } from '../../services/Database';
import type { Clock } from '../../services/device';
import type { TileSource } from '../../services/mapData';
import { ServiceError } from '../../services/ServiceError';
import type { TimeSlicer } from '../../services/timeSlicer';
import {
  evictTileRecords,
  markTileRecordUsed,
  readTileRecord,
  writeTileRecord,
  type TileRecord,
} from '../../storage/tileRepository';
import { createTileMemory } from './tileMemory';

const MAX_TILE_AGE_MS = 30 * DAY_MS;
/** A tile's `usedAt` is written at most this often. */
const USAGE_RESOLUTION_MS = HOUR_MS;
/** Added to the JSON length, so that empty tiles count toward the limits too. */
const TILE_OVERHEAD_BYTES = 4096;

export interface TileCacheLimits {
  /** Of both layers together. */
  maxDiskBytes: number;
  /** Of each layer, measured as JSON. */
  maxMemoryBytes: number;
}

interface TileLayer<Item, Tile> {
  name: string;
  source: TileSource<Item>;
  /** Builds the in-memory form of a tile. */
  createTile(address: TileAddress, items: Item[]): Tile;
  onTileLoaded?(tile: Tile): void;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  limits: TileCacheLimits;
  /** Cache keys that are evicted neither from memory nor from disk. */
  pinnedKeys: ReadonlySet<string>;
  timeSlicer: TimeSlicer;
}

interface Entry<Tile> {
  tile: Tile;
  fetchedAt: number;
  usedAt: number;
  sizeBytes: number;
}

/** The cache is only an optimisation: without it a tile is downloaded again. */
function ignoreCacheFailure(): undefined {}

/** Returns the pending promise of `key`, and calls `start` only when there is none. */
function sharePending<Result>(
  pending: Map<string, Promise<Result>>,
  key: string,
  start: () => Promise<Result>,
): Promise<Result> {
  const promise =
    pending.get(key) ?? start().finally(() => pending.delete(key));
  pending.set(key, promise);
  return promise;
}

/** Keeps the tiles of one layer in memory and in SQLite, until `dispose`. */
export function createTileCache<Item, Tile>(
  layer: TileLayer<Item, Tile>,
  { clock, database, limits, pinnedKeys, timeSlicer }: Dependencies,
) {
  const memory = createTileMemory<Entry<Tile>>(
    limits.maxMemoryBytes,
    pinnedKeys,
  );
  const pendingReads = new Map<string, Promise<Entry<Tile> | undefined>>();
  const pendingDownloads = new Map<string, Promise<Tile>>();
  const disposal = new AbortController();

  const getCacheKey = (address: TileAddress) =>
    `${layer.name}/${getTileKey(address)}`;
  const isStale = ({ fetchedAt }: Entry<Tile>) =>
    clock.getNowMs() - fetchedAt > MAX_TILE_AGE_MS;

  function throwIfDisposed(): void {
    if (disposal.signal.aborted) {
      throw new ServiceError('cancelled', `${layer.name} cache was disposed`);
    }
  }

  async function addEntry(
    address: TileAddress,
    items: Item[],
    { cacheKey, fetchedAt, sizeBytes }: TileRecord,
  ): Promise<Entry<Tile>> {
    const tile = await timeSlicer.runStep(() =>
      layer.createTile(address, items),
    );
    throwIfDisposed();
    const entry = { tile, fetchedAt, usedAt: fetchedAt, sizeBytes };
    memory.setEntry(cacheKey, entry);
    layer.onTileLoaded?.(tile);
    return entry;
  }

  async function readStoredEntry(address: TileAddress) {
    const record = await readTileRecord(database, getCacheKey(address));
    if (!record) {
      return undefined;
    }
    const items = await timeSlicer.runStep(() => JSON.parse(record.itemsJson));
    return Array.isArray(items) ? addEntry(address, items, record) : undefined;
  }

  async function storeRecord(record: TileRecord): Promise<void> {
    await writeTileRecord(database, record);
    await evictTileRecords(database, limits.maxDiskBytes, pinnedKeys);
  }

  async function fetchAndStoreTile(address: TileAddress): Promise<Tile> {
    const items = await callWithTimeout(
      signal => layer.source.fetchTile(address, signal),
      disposal.signal,
    );
    const itemsJson = await timeSlicer.runStep(() => JSON.stringify(items));
    const record = {
      cacheKey: getCacheKey(address),
      fetchedAt: clock.getNowMs(),
      sizeBytes: itemsJson.length + TILE_OVERHEAD_BYTES,
      itemsJson,
    };
    const { tile } = await addEntry(address, items, record);
    await timeSlicer.yieldIfDue();
    throwIfDisposed();
    await storeRecord(record).catch(ignoreCacheFailure);
    return tile;
  }

  /** Returns the tile from memory or disk, or null when it is absent or unreadable. */
  async function readTile(address: TileAddress) {
    const cacheKey = getCacheKey(address);
    const entry =
      memory.getEntry(cacheKey) ??
      (await sharePending(pendingReads, cacheKey, () =>
        readStoredEntry(address).catch(ignoreCacheFailure),
      ));
    if (!entry) {
      return null;
    }
    const nowMs = clock.getNowMs();
    if (nowMs - entry.usedAt >= USAGE_RESOLUTION_MS) {
      entry.usedAt = nowMs;
      markTileRecordUsed(database, cacheKey, nowMs).catch(ignoreCacheFailure);
    }
    return { tile: entry.tile, isStale: isStale(entry) };
  }

  /** Downloads the tile, unless another caller has done so or is doing so. */
  async function downloadTile(address: TileAddress): Promise<Tile> {
    const cacheKey = getCacheKey(address);
    const entry = memory.getEntry(cacheKey);
    return entry && !isStale(entry)
      ? entry.tile
      : sharePending(pendingDownloads, cacheKey, () =>
          fetchAndStoreTile(address),
        );
  }

  return {
    getCacheKey,
    getTileInMemory: (address: TileAddress) =>
      memory.getEntry(getCacheKey(address))?.tile,
    readTile,
    downloadTile,
    /** Cancels the downloads. No tile is stored afterwards. */
    dispose: () => disposal.abort(),
  };
}

export type TileCache<Tile> = ReturnType<typeof createTileCache<never, Tile>>;
