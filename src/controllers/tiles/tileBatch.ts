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

  function throwIfAborted(): void {
    if (signal?.aborted) {
      throw new ServiceError('cancelled', 'signal was aborted');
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
      if (cached?.isStale && connectivity.isOnline()) {
        // After a failed refresh the stale tile stays in use.
        refreshQueue(() => cache.downloadTile(address)).catch(() => {});
      }
    }
    return Promise.all(tiles);
  }

  return { loadTiles };
}
