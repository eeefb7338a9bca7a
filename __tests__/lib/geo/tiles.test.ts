import fc from 'fast-check';
import {
  getBoundingBox,
  getBoxCenter,
  type LatLon,
} from '../../../src/lib/geo/coordinates';
import { createProjection } from '../../../src/lib/geo/projection';
import {
  getTileBox,
  getTilesInBox,
  getTilesNear,
  TILES_PER_AXIS,
} from '../../../src/lib/geo/tiles';

const { toLatLon, toPlanar } = createProjection([60.17, 24.94]);

const getTileAt = (position: LatLon) =>
  getTilesInBox(getBoundingBox([position]))[0];

test('numbers the tiles from the north-west corner of the world', () => {
  expect(getTileAt([-0.001, 0.001])).toEqual({ x: 16384, y: 16384 });
});

test('ends the tile grid at the Web Mercator limit', () => {
  expect(getTileBox({ x: 0, y: 0 })).toMatchObject({
    north: expect.closeTo(85.0511288, 6),
    west: -180,
  });
});

test('returns no tile beyond the antimeridian', () => {
  const columns = getTilesNear([[-16.8, 179.999]], 600).map(tile => tile.x);

  expect(Math.max(...columns)).toBe(TILES_PER_AXIS - 1);
});

test('includes the tile of every position within the margin of a line', () => {
  const coordinate = fc.integer({ min: -3500, max: 3500 });
  const fraction = fc.integer({ min: 0, max: 100 }).map(value => value / 100);
  fc.assert(
    fc.property(
      coordinate,
      coordinate,
      fraction,
      fraction,
      (x, y, along, turn) => {
        const tiles = getTilesNear([toLatLon([0, 0]), toLatLon([x, y])], 600);
        const position = toLatLon([
          x * along + 595 * Math.cos(2 * Math.PI * turn),
          y * along + 595 * Math.sin(2 * Math.PI * turn),
        ]);

        expect(tiles).toContainEqual(getTileAt(position));
      },
    ),
    { seed: 1 },
  );
});

test('follows a diagonal line instead of filling its bounding box', () => {
  const tiles = getTilesNear([toLatLon([0, 0]), toLatLon([3500, 3500])], 600);
  const halfTileDiagonalM = 435;

  const offsetsM = tiles.map(tile => {
    const [x, y] = toPlanar(getBoxCenter(getTileBox(tile)));
    return Math.abs(x - y) / Math.SQRT2;
  });

  expect(Math.max(...offsetsM)).toBeLessThan(600 + halfTileDiagonalM);
});

test('lists the central tile first', () => {
  const center = toLatLon([0, 0]);

  expect(getTilesNear([center], 1500)[0]).toEqual(getTileAt(center));
});
