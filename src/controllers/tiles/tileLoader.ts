import pLimit, { type LimitFunction } from 'p-limit';
import type { LatLon } from '../../lib/geo/coordinates';
import { createProjection } from '../../lib/geo/projection';
import { getTilesNear, type TileAddress } from '../../lib/geo/tiles';
import type { StreetWay } from '../../lib/osm/streets';
import {
  createBuildingTile,
  type BuildingTile,
} from '../../lib/sun/buildingTile';
import { createShadowIndex, type Exposure } from '../../lib/sun/shadowIndex';
import {
  getShadowCasterTiles,
  MAX_SHADOW_LENGTH_M,
} from '../../lib/sun/shadowReach';
import { getSunPosition } from '../../lib/sun/sunPosition';
import { HOUR_MS, SECOND_MS } from '../../lib/time/durations';
import type { Database } from '../../services/Database';
import type { Clock, Connectivity, Unsubscribe } from '../../services/device';
import type { Buildings, Streets } from '../../services/mapData';
import type { TimeSlicer } from '../../services/timeSlicer';
import type { Lifetime } from '../lifetime';
import { createTileBatch } from './tileBatch';
import { createTileCache, type TileCacheLimits } from './tileCache';

/** Plans have a queue of their own, so they never wait behind the viewport. */
export const MAX_PARALLEL_PLAN_REQUESTS = 10;
const MAX_PARALLEL_MAP_REQUESTS = 4;

const DEFAULT_LIMITS: TileCacheLimits = {
  maxDiskBytes: 100e6,
  maxMemoryBytes: 16e6,
};

/** How far from a walk's path or position its exposure can be judged. */
const WALK_MARGIN_M = 100;
const WALK_LOOKAHEAD_MS = 2 * HOUR_MS;
/** Fixes arrive every few seconds, too often to repeat a request that is slow or failed. */
const WALK_REQUEST_INTERVAL_MS = 15 * SECOND_MS;

interface Dependencies {
  buildings: Buildings;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  lifetime: Lifetime;
  streets: Streets;
  timeSlicer: TimeSlicer;
}

export interface AreaRequest {
  streetTiles: readonly TileAddress[];
  buildingTiles: readonly TileAddress[];
  signal?: AbortSignal;
  /** Receives the loaded share of the tiles, from 0 to 1. */
  onProgress?(fraction: number): void;
}

interface LoadedArea {
  /** A way appears in every tile that it touches. An array keeps its identity while in memory. */
  streetTiles: StreetWay[][];
  buildingTiles: BuildingTile[];
}

export function createTileLoader(
  dependencies: Dependencies,
  limits = DEFAULT_LIMITS,
) {
  const { buildings, clock, connectivity, lifetime, streets } = dependencies;
  const planQueue = pLimit(MAX_PARALLEL_PLAN_REQUESTS);
  const mapQueue = pLimit(MAX_PARALLEL_MAP_REQUESTS);
  const refreshQueue = pLimit(1);
  const pinnedKeys = new Set<string>();
  const buildingListeners = new Set<(tile: BuildingTile) => void>();
  let caches = createCaches();
  let walkRequestedAt = -Infinity;

  function createCaches() {
    const cacheDependencies = { ...dependencies, limits, pinnedKeys };
    return {
      buildings: createTileCache(
        {
          name: 'buildings',
          source: buildings,
          createTile: createBuildingTile,
          onTileLoaded: (tile: BuildingTile) =>
            buildingListeners.forEach(listener => listener(tile)),
        },
        cacheDependencies,
      ),
      streets: createTileCache(
        { name: 'streets', source: streets, createTile: (_, ways) => ways },
        cacheDependencies,
      ),
    };
  }

  function disposeCaches(): void {
    caches.buildings.dispose();
    caches.streets.dispose();
  }

  const createBatch = (downloadQueue: LimitFunction, signal?: AbortSignal) =>
    createTileBatch({ connectivity, downloadQueue, refreshQueue, signal });

  /** Resolves once every tile is loaded, and rejects with the first ServiceError. */
  async function loadArea(request: AreaRequest): Promise<LoadedArea> {
    const { loadTiles } = createBatch(planQueue, request.signal);
    const tileCount = request.streetTiles.length + request.buildingTiles.length;
    let loadedCount = 0;
    let isSettled = false;
    function countTile(): void {
      if (!isSettled) {
        request.onProgress?.(++loadedCount / tileCount);
      }
    }
    try {
      const [streetTiles, buildingTiles] = await Promise.all([
        loadTiles(caches.streets, request.streetTiles, countTile),
        loadTiles(caches.buildings, request.buildingTiles, countTile),
      ]);
      return { streetTiles, buildingTiles };
    } finally {
      isSettled = true;
    }
  }

  /** Loads building tiles for the map, passing each to `onTile` as it becomes available. */
  function loadMapTiles(
    addresses: readonly TileAddress[],
    signal: AbortSignal,
    onTile: (tile: BuildingTile) => void,
  ): Promise<BuildingTile[]> {
    const { loadTiles } = createBatch(mapQueue, signal);
    return loadTiles(caches.buildings, addresses, onTile);
  }

  /** Never rejects: where a tile is missing, the exposure is 'unknown'. */
  async function loadWalkTiles(addresses: TileAddress[]): Promise<void> {
    const { loadTiles } = createBatch(planQueue);
    await loadTiles(caches.buildings, addresses).catch(() => {});
  }

  /** Loads the buildings that can shade `path`, and keeps them cached until unpinPath. */
  function pinPath(path: readonly LatLon[]): Promise<void> {
    pinnedKeys.clear();
    getTilesNear(path, WALK_MARGIN_M + MAX_SHADOW_LENGTH_M).forEach(address =>
      pinnedKeys.add(caches.buildings.getCacheKey(address)),
    );
    const nowMs = clock.getNowMs();
    return loadWalkTiles(
      getShadowCasterTiles(
        path,
        WALK_MARGIN_M,
        nowMs,
        nowMs + WALK_LOOKAHEAD_MS,
      ),
    );
  }

  /** Loads the buildings that can shade `position` now. Cheap enough to call on every fix. */
  async function loadTilesAround(position: LatLon): Promise<void> {
    const nowMs = clock.getNowMs();
    const missingAddresses = getShadowCasterTiles(
      [position],
      WALK_MARGIN_M,
      nowMs,
    ).filter(address => !caches.buildings.getTileInMemory(address));
    if (
      missingAddresses.length > 0 &&
      Math.abs(nowMs - walkRequestedAt) >= WALK_REQUEST_INTERVAL_MS
    ) {
      walkRequestedAt = nowMs;
      await loadWalkTiles(missingAddresses);
    } else {
      await Promise.all(missingAddresses.map(caches.buildings.readTile));
    }
  }

  /** Judges `position` from the tiles in memory. */
  function getExposureAt(position: LatLon, timeMs: number): Exposure {
    const tiles = getTilesNear([position], MAX_SHADOW_LENGTH_M).flatMap(
      address => caches.buildings.getTileInMemory(address) ?? [],
    );
    const shadowIndex = createShadowIndex(tiles, createProjection(position));
    return shadowIndex.getExposure(0, 0, getSunPosition(position, timeMs));
  }

  /** Calls `listener` with each building tile that enters memory, whoever requested it. */
  function subscribeToBuildings(
    listener: (tile: BuildingTile) => void,
  ): Unsubscribe {
    buildingListeners.add(listener);
    return () => buildingListeners.delete(listener);
  }

  function reset(): void {
    disposeCaches();
    pinnedKeys.clear();
    caches = createCaches();
  }

  lifetime.addCleanup(disposeCaches);
  return {
    loadArea,
    loadMapTiles,
    loadTilesAround,
    pinPath,
    unpinPath: () => pinnedKeys.clear(),
    getExposureAt,
    subscribeToBuildings,
    reset,
  };
}

export type TileLoader = ReturnType<typeof createTileLoader>;
