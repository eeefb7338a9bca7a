import fc from 'fast-check';
import type { LatLon } from '../../../src/lib/geo/coordinates';
import { padBox, type PlanarPoint } from '../../../src/lib/geo/projection';
import { isInsideRings } from '../../../src/lib/geo/rings';
import { getTileBox } from '../../../src/lib/geo/tiles';
import type { OsmElement } from '../../../src/lib/osm/elements';
import { getFacades } from '../../../src/lib/sun/facades';
import { getRoofPolygons, getRoofs } from '../../../src/lib/sun/roofs';
import {
  getShadowPolygons,
  type PolygonFeature,
} from '../../../src/lib/sun/shadowPolygons';
import { getExposedWalls } from '../../../src/lib/sun/walls';
import {
  createBuildingFactory,
  createRectangle,
  SOUTH_SUN,
} from '../../support/planarBuildings';

const { south, west } = getTileBox({ x: 16850, y: 10810 });
const TILE_CORNER: LatLon = [south, west];
const {
  createBuilding,
  createIndex,
  createMultipolygon,
  createTiles,
  projection,
} = createBuildingFactory(TILE_CORNER);
const AREA = padBox({ south, west, north: south, east: west }, 200);
const TOLERANCE_M = 0.05;

function draw(elements: OsmElement[], sun = SOUTH_SUN) {
  const tiles = createTiles(elements);
  const facades = tiles.flatMap(tile =>
    getFacades(getExposedWalls(tile), TOLERANCE_M),
  );
  return {
    shadows: getShadowPolygons(facades, sun, AREA),
    roofs: getRoofPolygons(
      tiles.map(tile => getRoofs(tile, TOLERANCE_M)),
      AREA,
    ),
  };
}

function isCovered(polygons: PolygonFeature[], point: PlanarPoint): boolean {
  return polygons.some(({ geometry }) =>
    isInsideRings(
      geometry.coordinates.map(ring =>
        ring.flatMap(([lon, lat]) => [lat, lon]),
      ),
      ...projection.toLatLon(point),
    ),
  );
}

test('merges the adjacent walls of a building into one polygon', () => {
  const building = createBuilding(createRectangle(10, 10, 20, 20), 10);

  const polygonCounts = [45, 135, 225, 315].map(
    azimuthDeg =>
      draw([building], { azimuthDeg, elevationDeg: 45 }).shadows.length,
  );

  expect(polygonCounts).toEqual([1, 1, 1, 1]);
});

test('draws a row of equally tall houses as one quadrilateral', () => {
  const houses = [30, 10, 20].map(x =>
    createBuilding(createRectangle(x, 10, x + 10, 20), 9),
  );

  const { shadows } = draw(houses);

  expect(shadows.map(({ geometry }) => geometry.coordinates[0].length)).toEqual(
    [5],
  );
});

test('draws the shadow that a building outside the area casts into it', () => {
  const tower = createBuilding(createRectangle(10, -320, 30, -300), 100);

  const { shadows } = draw([tower], { azimuthDeg: 180, elevationDeg: 10 });

  expect(isCovered(shadows, [20, 0])).toBe(true);
});

test('draws nothing for a building that neither is in the area nor shades it', () => {
  expect(
    draw([createBuilding(createRectangle(10, 300, 30, 320), 100)]),
  ).toEqual({ shadows: [], roofs: [] });
});

test('draws no shadow at night', () => {
  const building = createBuilding(createRectangle(10, 10, 20, 20), 10);

  expect(draw([building], { azimuthDeg: 0, elevationDeg: -1 }).shadows).toEqual(
    [],
  );
});

test('draws one roof for a building in four tiles', () => {
  expect(
    draw([createBuilding(createRectangle(-10, -10, 10, 10), 10)]).roofs,
  ).toHaveLength(1);
});

describe('the drawn polygons and the point test', () => {
  /** Drawn coordinates are rounded, so the two can differ this near to an edge. */
  const EDGE_MARGIN_M = 0.3;
  const coordinate = fc.integer({ min: -80, max: 80 });
  const height = fc.oneof(fc.constant(9), fc.integer({ min: 3, max: 120 }));

  const starShapedBuilding = fc
    .tuple(
      coordinate,
      coordinate,
      fc.array(fc.integer({ min: 5, max: 30 }), {
        minLength: 3,
        maxLength: 12,
      }),
      fc.constantFrom(1, -1),
      height,
    )
    .map(([x, y, radii, winding, heightM]) => {
      const points = radii.map((radius, index): PlanarPoint => {
        const angle = (winding * 2 * Math.PI * index) / radii.length;
        return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
      });
      return [createBuilding([...points, points[0]], heightM)];
    });
  const rowOfHouses = fc
    .tuple(
      coordinate,
      coordinate,
      fc.array(height, { minLength: 2, maxLength: 5 }),
    )
    .map(([x, y, heightsM]) =>
      heightsM.map((heightM, index) =>
        createBuilding(
          createRectangle(x + 8 * index, y, x + 8 * index + 8, y + 12),
          heightM,
        ),
      ),
    );
  const courtyardBlock = fc
    .tuple(coordinate, coordinate, height)
    .map(([x, y, heightM]) => [
      createMultipolygon(
        [
          ['outer', createRectangle(x, y, x + 60, y + 60)],
          ['inner', createRectangle(x + 10, y + 10, x + 50, y + 50)],
        ],
        { building: 'yes', height: String(heightM) },
      ),
    ]);
  const city = fc
    .array(fc.oneof(starShapedBuilding, rowOfHouses, courtyardBlock), {
      minLength: 1,
      maxLength: 5,
    })
    .map((groups: OsmElement[][]) => groups.flat());
  const sunPosition = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    elevationDeg: fc.integer({ min: 1, max: 89 }),
  });
  const samplePoints = Array.from(
    { length: 400 },
    (_, index): PlanarPoint => [
      (index % 20) * 11.37 - 107.1,
      Math.floor(index / 20) * 11.71 - 110.3,
    ],
  );
  const nearbyOffsets = Array.from({ length: 8 }, (_, index) => [
    EDGE_MARGIN_M * Math.cos((index * Math.PI) / 4),
    EDGE_MARGIN_M * Math.sin((index * Math.PI) / 4),
  ]);

  test('agree away from the edges', () => {
    fc.assert(
      fc.property(city, sunPosition, (elements, sun) => {
        const index = createIndex(elements);
        const { shadows, roofs } = draw(elements, sun);
        const polygons = [...shadows, ...roofs];
        const differsAt = (x: number, y: number) =>
          isCovered(polygons, [x, y]) !==
          (index.getExposure(x, y, sun) === 'shade');

        const mismatches = samplePoints.filter(
          ([x, y]) =>
            differsAt(x, y) &&
            nearbyOffsets.every(([east, north]) =>
              differsAt(x + east, y + north),
            ),
        );

        expect(mismatches).toEqual([]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
