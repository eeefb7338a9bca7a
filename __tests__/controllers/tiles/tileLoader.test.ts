import {
  MAX_PARALLEL_PLAN_REQUESTS,
  type AreaRequest,
  type TileLoader,
} from '../../../src/controllers/tiles/tileLoader';
import type { TileAddress } from '../../../src/lib/geo/tiles';
import { DAY_MS, HOUR_MS } from '../../../src/lib/time/durations';
import { SERVICE_TIMEOUT_MS } from '../../../src/services/callWithTimeout';
import { ServiceError } from '../../../src/services/ServiceError';
import { createRectangle } from '../../support/planarBuildings';
import {
  CENTER,
  CENTER_TILE,
  factory,
  getTileRow,
  settle,
  setUpTiles,
} from './setUpTiles';

/** Room for two nearly empty tiles. */
const TWO_TILES_BYTES = 10000;

function startLoading(
  tileLoader: TileLoader,
  buildingTiles: TileAddress[] = [CENTER_TILE],
  options: Partial<AreaRequest> = {},
) {
  return tileLoader.loadArea({ streetTiles: [], buildingTiles, ...options });
}

const load = (...parameters: Parameters<typeof startLoading>) =>
  settle(startLoading(...parameters));

describe('loading an area', () => {
  test('returns its streets and buildings', async () => {
    const { tileLoader } = await setUpTiles();

    const area = await load(tileLoader, [CENTER_TILE], {
      streetTiles: [CENTER_TILE],
    });

    expect(area).toMatchObject({
      streetTiles: [[{ sidewalks: 'both' }]],
      buildingTiles: [{ footprints: [{ heightM: 20 }] }],
    });
  });

  test('reports progress after each tile', async () => {
    const { tileLoader } = await setUpTiles();
    const onProgress = jest.fn();

    await load(tileLoader, getTileRow(3), {
      streetTiles: [CENTER_TILE],
      onProgress,
    });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });

  test('drops an outline in both tiles when its parts lie on either side of the edge', async () => {
    const partTags = { 'building:part': 'yes', height: '10' };
    const { tileLoader } = await setUpTiles({
      elements: [
        factory.createBuilding(createRectangle(330, 0, 430, 50), 200),
        factory.createWay(createRectangle(330, 0, 373, 50), partTags),
        factory.createWay(createRectangle(380, 0, 430, 50), partTags),
      ],
    });

    const { buildingTiles } = await load(tileLoader, getTileRow(2));

    expect(buildingTiles).toMatchObject([
      { footprints: [{ heightM: 10 }] },
      { footprints: [{ heightM: 10 }] },
    ]);
  });
});

describe('requests', () => {
  test('are shared by concurrent loads of a tile', async () => {
    const { tileLoader, fetchBuildings, network } = await setUpTiles();
    network.setLatencyMs(1000);

    await settle(
      Promise.all([startLoading(tileLoader), startLoading(tileLoader)]),
    );

    expect(fetchBuildings).toHaveBeenCalledTimes(1);
  });

  test('are limited in parallel', async () => {
    const { tileLoader, fetchBuildings, network } = await setUpTiles();
    network.setLatencyMs(1000);

    startLoading(tileLoader, getTileRow(30)).catch(() => {});
    await jest.advanceTimersByTimeAsync(999);

    expect(fetchBuildings).toHaveBeenCalledTimes(MAX_PARALLEL_PLAN_REQUESTS);
  });

  test('do not time out while they are queued', async () => {
    const { tileLoader, network } = await setUpTiles();
    network.setLatencyMs(SERVICE_TIMEOUT_MS - 1000);

    expect((await load(tileLoader, getTileRow(30))).buildingTiles).toHaveLength(
      30,
    );
  });

  test('of a plan do not wait behind those of the map', async () => {
    const { tileLoader, network } = await setUpTiles();
    network.setLatencyMs(1000);
    const mapTiles = getTileRow(30);
    const onProgress = jest.fn();
    tileLoader
      .loadMapTiles(mapTiles, new AbortController().signal, () => {})
      .catch(() => {});

    startLoading(tileLoader, mapTiles.slice(-2), { onProgress });
    await jest.advanceTimersByTimeAsync(1100);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('that are queued are not sent after a timeout', async () => {
    const { tileLoader, fetchBuildings, network } = await setUpTiles();
    network.setLatencyMs(2 * SERVICE_TIMEOUT_MS);

    await expect(load(tileLoader, getTileRow(30))).rejects.toMatchObject({
      kind: 'timeout',
    });

    expect(fetchBuildings).toHaveBeenCalledTimes(MAX_PARALLEL_PLAN_REQUESTS);
  });

  test('that are queued are not sent after an abort', async () => {
    const { tileLoader, fetchBuildings, network } = await setUpTiles();
    network.setLatencyMs(1000);
    const controller = new AbortController();
    const loading = startLoading(tileLoader, getTileRow(30), {
      signal: controller.signal,
    });
    await jest.advanceTimersByTimeAsync(500);

    controller.abort();

    await expect(loading).rejects.toMatchObject({ kind: 'cancelled' });
    await jest.runAllTimersAsync();
    expect(fetchBuildings).toHaveBeenCalledTimes(MAX_PARALLEL_PLAN_REQUESTS);
  });

  test('are repeated on retry only for the tile that failed', async () => {
    const { tileLoader, fetchBuildings } = await setUpTiles();
    const tiles = getTileRow(3);
    fetchBuildings
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(new ServiceError('refused', 'HTTP 429'));
    await expect(load(tileLoader, tiles)).rejects.toMatchObject({
      kind: 'refused',
    });
    fetchBuildings.mockClear();

    await load(tileLoader, tiles);

    expect(fetchBuildings.mock.calls.map(([tile]) => tile)).toEqual([tiles[2]]);
  });

  test('are not sent offline', async () => {
    const { tileLoader, fetchBuildings, network } = await setUpTiles();
    network.setOnline(false);

    await expect(load(tileLoader)).rejects.toMatchObject({ kind: 'offline' });

    expect(fetchBuildings).not.toHaveBeenCalled();
  });
});

describe('the cache', () => {
  test('serves a tile from disk, offline', async () => {
    const { tileLoader, network } = await setUpTiles();
    const downloaded = await load(tileLoader);
    tileLoader.reset();
    network.setOnline(false);

    expect(await load(tileLoader)).toEqual(downloaded);
  });

  test('does not store a tile that failed', async () => {
    const { tileLoader, network, countStoredTiles } = await setUpTiles();
    network.setFailure('buildings', 'malformed');

    await expect(load(tileLoader)).rejects.toMatchObject({ kind: 'malformed' });

    expect(await countStoredTiles()).toBe(0);
  });

  test('does not fail a load when the disk fails', async () => {
    const { tileLoader, database } = await setUpTiles();
    database.setFailurePattern(/mapTiles/);

    expect((await load(tileLoader)).buildingTiles[0].footprints).toHaveLength(
      1,
    );
  });

  test.each(['[{"id"', 'null'])(
    'replaces a tile stored as %s',
    async itemsJson => {
      const { tileLoader, database } = await setUpTiles();
      await load(tileLoader);
      tileLoader.reset();
      await database.execute('UPDATE mapTiles SET itemsJson = ?', [itemsJson]);

      expect((await load(tileLoader)).buildingTiles[0].footprints).toHaveLength(
        1,
      );
    },
  );

  test('does not refresh a tile of 30 days', async () => {
    const { tileLoader, clock, fetchBuildings } = await setUpTiles();
    await load(tileLoader);
    clock.advanceBy(30 * DAY_MS);

    await load(tileLoader);

    expect(fetchBuildings).toHaveBeenCalledTimes(1);
  });

  test('refreshes an older tile', async () => {
    const { tileLoader, clock, fetchBuildings } = await setUpTiles();
    await load(tileLoader);
    clock.advanceBy(31 * DAY_MS);
    fetchBuildings.mockResolvedValue([]);

    await load(tileLoader);

    expect((await load(tileLoader)).buildingTiles[0].footprints).toEqual([]);
  });

  test('keeps an older tile when the refresh fails', async () => {
    const { tileLoader, clock, network } = await setUpTiles();
    await load(tileLoader);
    clock.advanceBy(31 * DAY_MS);
    network.setFailure('buildings', 'refused');

    await load(tileLoader);

    expect((await load(tileLoader)).buildingTiles[0].footprints).toHaveLength(
      1,
    );
  });

  test('uses an older tile offline without a request', async () => {
    const { tileLoader, clock, network, fetchBuildings } = await setUpTiles();
    await load(tileLoader);
    clock.advanceBy(31 * DAY_MS);
    network.setOnline(false);

    await load(tileLoader);

    expect(fetchBuildings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['disk', { maxDiskBytes: TWO_TILES_BYTES, maxMemoryBytes: 0 }],
    ['memory', { maxDiskBytes: 0, maxMemoryBytes: TWO_TILES_BYTES }],
  ])('evicts the least recently used tile from %s', async (_name, limits) => {
    const { tileLoader, clock, network } = await setUpTiles({ limits });
    const [first, second, third] = getTileRow(3);
    for (const tile of [first, second, first, third]) {
      await load(tileLoader, [tile]);
      clock.advanceBy(HOUR_MS);
    }
    network.setOnline(false);

    await expect(load(tileLoader, [first, third])).resolves.toBeDefined();
    await expect(load(tileLoader, [second])).rejects.toMatchObject({
      kind: 'offline',
    });
  });

  test('stores nothing that arrives after a reset', async () => {
    const { tileLoader, network, countStoredTiles } = await setUpTiles();
    network.setLatencyMs(1000);
    const loading = startLoading(tileLoader, getTileRow(30));
    await jest.advanceTimersByTimeAsync(500);

    tileLoader.reset();

    await expect(settle(loading)).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await countStoredTiles()).toBe(0);
  });
});

describe('during a walk', () => {
  const NO_CACHE = { maxDiskBytes: 0, maxMemoryBytes: 0 };

  test('the exposure is unknown before the tiles are loaded', async () => {
    const { tileLoader, clock } = await setUpTiles();

    expect(tileLoader.getExposureAt(CENTER, clock.getNowMs())).toBe('unknown');
  });

  test.each([
    ['shade', 0],
    ['sun', 100],
  ])(
    'the exposure is %s %d m east of a building',
    async (expectedExposure, x) => {
      const { tileLoader, clock } = await setUpTiles();
      const position = factory.projection.toLatLon([x, 0]);

      await settle(tileLoader.loadTilesAround(position));

      expect(tileLoader.getExposureAt(position, clock.getNowMs())).toBe(
        expectedExposure,
      );
    },
  );

  test('a failed request is not repeated on the next fix', async () => {
    const { tileLoader, clock, network, fetchBuildings } = await setUpTiles();
    network.setFailure('buildings', 'refused');
    await settle(tileLoader.loadTilesAround(CENTER));
    fetchBuildings.mockClear();
    clock.advanceBy(1000);

    await settle(tileLoader.loadTilesAround(CENTER));

    expect(fetchBuildings).not.toHaveBeenCalled();
  });

  test('the tiles of the path stay in a full memory', async () => {
    const { tileLoader, clock } = await setUpTiles({ limits: NO_CACHE });
    await settle(tileLoader.pinPath([CENTER]));

    await load(tileLoader, getTileRow(3, 10));

    expect(tileLoader.getExposureAt(CENTER, clock.getNowMs())).toBe('shade');
  });

  test('the tiles of the path stay on a full disk until they are unpinned', async () => {
    const { tileLoader, countStoredTiles } = await setUpTiles({
      limits: NO_CACHE,
    });
    await settle(tileLoader.pinPath([CENTER]));
    expect(await countStoredTiles()).toBeGreaterThan(0);

    tileLoader.unpinPath();
    await load(tileLoader, getTileRow(1, 10));

    expect(await countStoredTiles()).toBe(0);
  });
});
