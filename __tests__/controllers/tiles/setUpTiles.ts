import { createDeviceStatusController } from '../../../src/controllers/core/deviceStatusController';
import {
  createLifetime,
  type Lifetime,
} from '../../../src/controllers/lifetime';
import { createShadowLayer } from '../../../src/controllers/tiles/shadowLayer';
import type { TileCacheLimits } from '../../../src/controllers/tiles/tileCache';
import { createTileLoader } from '../../../src/controllers/tiles/tileLoader';
import { getBoxCenter } from '../../../src/lib/geo/coordinates';
import { getTileBox, type TileAddress } from '../../../src/lib/geo/tiles';
import type { OsmElement } from '../../../src/lib/osm/elements';
import { createTimeSlicer } from '../../../src/services/timeSlicer';
import { migrateDatabase } from '../../../src/storage/migrations/migrateDatabase';
import {
  createBuildingFactory,
  createRectangle,
} from '../../support/planarBuildings';
import { createTestServices } from '../../support/testServices';

export const CENTER_TILE: TileAddress = { x: 16384, y: 10823 };
export const CENTER = getBoxCenter(getTileBox(CENTER_TILE));
export const factory = createBuildingFactory(CENTER);

/** Shades CENTER when the clock starts, with the sun in the south-west. */
const BUILDING = factory.createBuilding(createRectangle(-30, -30, -2, 10), 20);
const STREET = factory.createWay(
  [
    [0, -50],
    [0, 50],
  ],
  { highway: 'residential' },
);

const lifetimes: Lifetime[] = [];
afterEach(() => {
  lifetimes.splice(0).forEach(lifetime => lifetime.dispose());
  jest.useRealTimers();
});

/** Returns `count` tiles in a row from CENTER_TILE, `rowOffset` rows further south. */
export function getTileRow(count: number, rowOffset = 0): TileAddress[] {
  return Array.from({ length: count }, (_, index) => ({
    x: CENTER_TILE.x + index,
    y: CENTER_TILE.y + rowOffset,
  }));
}

/** Creates the tile controllers over the fakes, with Jest's fake timers. */
export async function setUpTiles({
  elements = [BUILDING, STREET],
  limits,
}: { elements?: OsmElement[]; limits?: TileCacheLimits } = {}) {
  const services = await createTestServices({
    city: { name: 'Test', center: CENTER, elements },
  });
  await migrateDatabase(services.database);
  jest.useFakeTimers();
  const lifetime = createLifetime();
  lifetimes.push(lifetime);
  const dependencies = {
    ...services,
    deviceStatus: createDeviceStatusController({ ...services, lifetime }),
    lifetime,
    timeSlicer: createTimeSlicer(services.appLifecycle),
  };
  const tileLoader = createTileLoader(dependencies, limits);
  return {
    ...services,
    tileLoader,
    shadowLayer: createShadowLayer({ ...dependencies, tileLoader }),
    fetchBuildings: jest.spyOn(services.buildings, 'fetchTile'),
    fetchStreets: jest.spyOn(services.streets, 'fetchTile'),
    async countStoredTiles(): Promise<number> {
      return (await services.database.execute('SELECT 1 FROM mapTiles')).length;
    },
  };
}

/** Runs all pending timers, then settles as `promise` does. */
export async function settle<Result>(
  promise: Promise<Result>,
): Promise<Result> {
  promise.catch(() => {});
  await jest.runAllTimersAsync();
  return promise;
}
