import type { LimitFunction } from 'p-limit';
import type { TileAddress } from '../../lib/geo/tiles';
import type { Connectivity } from '../../services/device';
import { ServiceError } from '../../services/ServiceError';
import type { TileCache } from './tileCache';

interface Options {
  connectivity: Connectivity;
  /** Limits the downloads of missing tiles. Time in it does not count against a tile's timeout. */
  downloadQueue: LimitFunction;
  /** Limits the refreshes of stale tiles, which the batch does not wait for. */
  refreshQueue: LimitFunction;
  signal?: AbortSignal;
}

function createAbortError(): ServiceError {
  return new ServiceError('cancelled', 'signal was aborted');
}

/**
 * Groups the tiles of one request. After a failure or an abort, the queued
 * downloads are skipped, while those under way finish and are cached for a retry.
 */
export function createTileBatch({
  connectivity,
  downloadQueue,
  refreshQueue,
  signal,
}: Options) {
  let failure: { error: unknown } | null = null;
  let hasRefreshFailed = false;

  function throwIfAborted(): void {
    if (signal?.aborted) {
      throw createAbortError();
    }
  }

  async function downloadTile<Tile>(
    cache: TileCache<Tile>,
    address: TileAddress,
  ): Promise<Tile> {
    throwIfAborted();
    if (failure) {
      throw failure.error;
    }
    if (!connectivity.isOnline()) {
      const cacheKey = cache.getCacheKey(address);
      throw new ServiceError('offline', `Tile ${cacheKey} is not cached`);
    }
    return cache.downloadTile(address).catch(error => {
      failure = { error };
      throw error;
    });
  }

  /** After a failure the stale tile stays in use, and a later request tries again. */
  async function refreshTile<Tile>(
    cache: TileCache<Tile>,
    address: TileAddress,
  ): Promise<void> {
    if (!hasRefreshFailed && !signal?.aborted && connectivity.isOnline()) {
      await cache.downloadTile(address).catch(() => (hasRefreshFailed = true));
    }
  }

  /** Rejects as soon as `signal` aborts, without waiting for the downloads under way. */
  function raceWithAbort<Result>(promise: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const handleAbort = () => reject(createAbortError());
      signal?.addEventListener('abort', handleAbort);
      promise
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', handleAbort));
    });
  }

  /** Resolves with the tiles in the order of `addresses`. Cached ones reach `onTile` even when others fail. */
  async function loadTiles<Tile>(
    cache: TileCache<Tile>,
    addresses: readonly TileAddress[],
    onTile?: (tile: Tile) => void,
  ): Promise<Tile[]> {
    function reportTile(tile: Tile): Tile {
      throwIfAborted();
      onTile?.(tile);
      return tile;
    }

    const tiles: (Tile | Promise<Tile>)[] = [];
    for (const address of addresses) {
      throwIfAborted();
      const cached = await cache.readTile(address);
      if (cached) {
        tiles.push(reportTile(cached.tile));
      } else {
        const download = downloadQueue(() => downloadTile(cache, address)).then(
          reportTile,
        );
        // Promise.all reports the rejection, but only after the remaining reads.
        download.catch(() => {});
        tiles.push(download);
      }
      if (cached?.isStale) {
        refreshQueue(() => refreshTile(cache, address));
      }
    }
    throwIfAborted();
    return raceWithAbort(Promise.all(tiles));
  }

  return { loadTiles };
}
