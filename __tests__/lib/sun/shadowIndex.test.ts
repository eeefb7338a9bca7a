import fc from 'fast-check';
import type { LatLon } from '../../../src/lib/geo/coordinates';
import { getTileBox } from '../../../src/lib/geo/tiles';
import { createBuildingTile } from '../../../src/lib/sun/buildingTile';
import { createShadowIndex } from '../../../src/lib/sun/shadowIndex';
import { getShadowCasterTiles } from '../../../src/lib/sun/shadowReach';
import { getSunPosition } from '../../../src/lib/sun/sunPosition';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/durations';
import {
  createBuildingFactory,
  createRectangle,
  SOUTH_SUN,
} from '../../support/planarBuildings';

/** The corner of four tiles at 60° N, so that most examples cross a tile edge. */
const { south, west } = getTileBox({ x: 18654, y: 9515 });
const ORIGIN: LatLon = [south, west];
const {
  createBuilding,
  createIndex,
  createMultipolygon,
  createTiles,
  createWay,
  projection,
} = createBuildingFactory(ORIGIN);

describe('a 20 m building at 60° N', () => {
  const index = createIndex([
    createBuilding(createRectangle(-10, -10, 0, 0), 20),
  ]);

  test('casts 20 m to the north with the sun at azimuth 180°', () => {
    expect(index.getExposure(-5, 19.95, SOUTH_SUN)).toBe('shade');
    expect(index.getExposure(-5, 20.05, SOUTH_SUN)).toBe('sun');
  });

  test('casts 20 m to the east with the sun at azimuth 270°', () => {
    const sun = { azimuthDeg: 270, elevationDeg: 45 };

    expect(index.getExposure(19.95, -5, sun)).toBe('shade');
    expect(index.getExposure(20.05, -5, sun)).toBe('sun');
  });

  test('shades the ground between itself and its shifted copy', () => {
    expect(index.getExposure(-5, 5, SOUTH_SUN)).toBe('shade');
  });

  test('leaves the side toward the sun lit', () => {
    expect(index.getExposure(-5, -10.1, SOUTH_SUN)).toBe('sun');
  });

  test('shades its own footprint with the sun overhead', () => {
    expect(index.getExposure(-5, -5, { azimuthDeg: 0, elevationDeg: 90 })).toBe(
      'shade',
    );
  });
});

test('leaves the notch of an L-shaped building lit, unlike its convex hull', () => {
  const index = createIndex([
    createBuilding(
      [
        [0, 0],
        [60, 0],
        [60, 10],
        [10, 10],
        [10, 60],
        [0, 60],
        [0, 0],
      ],
      10,
    ),
  ]);

  expect(index.getExposure(25, 30, SOUTH_SUN)).toBe('sun');
});

describe('a 100 m tower under a sun at 10°', () => {
  const index = createIndex([
    createBuilding(createRectangle(-10, -320, 10, -300), 100),
  ]);
  const sun = { azimuthDeg: 180, elevationDeg: 10 };

  test('shades a point 300 m away in another tile', () => {
    expect(index.getExposure(1, 1, sun)).toBe('shade');
  });

  test('casts no further than 500 m', () => {
    expect(index.getExposure(1, 199, sun)).toBe('shade');
    expect(index.getExposure(1, 201, sun)).toBe('sun');
  });
});

test('counts open ground as shade with the sun at 0°', () => {
  expect(
    createIndex([]).getExposure(0, 0, { azimuthDeg: 270, elevationDeg: 0 }),
  ).toBe('shade');
});

test('casts the noon shadow to the south in Sydney', () => {
  const sydney: LatLon = [-33.87, 151.21];
  const factory = createBuildingFactory(sydney);
  const index = factory.createIndex([
    factory.createBuilding(createRectangle(-10, -10, 10, 10), 20),
  ]);
  const sun = getSunPosition(sydney, Date.parse('2026-06-21T12:00+10:00'));

  expect(index.getExposure(0, -20, sun)).toBe('shade');
  expect(index.getExposure(0, 20, sun)).toBe('sun');
});

describe('a courtyard', () => {
  const index = createIndex([
    createMultipolygon(
      [
        ['outer', createRectangle(0, 0, 60, 60)],
        ['inner', createRectangle(10, 10, 50, 50)],
      ],
      { building: 'yes', height: '10' },
    ),
  ]);

  test('is shaded behind its southern wing', () => {
    expect(index.getExposure(30, 15, SOUTH_SUN)).toBe('shade');
  });

  test('is lit beyond that shadow', () => {
    expect(index.getExposure(30, 35, SOUTH_SUN)).toBe('sun');
  });

  test('is outside the footprint, unlike the wing around it', () => {
    expect(index.isInsideFootprint(30, 30)).toBe(false);
    expect(index.isInsideFootprint(30, 5)).toBe(true);
  });
});

describe('a 200 m tower on a 10 m podium', () => {
  const podium = createRectangle(0, 0, 100, 100);
  const index = createIndex([
    createBuilding(podium, 200),
    createWay(podium, { 'building:part': 'yes', height: '10' }),
    createWay(createRectangle(45, 45, 55, 55), {
      'building:part': 'yes',
      height: '200',
    }),
  ]);

  test('casts no shadow from its outline', () => {
    expect(index.getExposure(10, 150, SOUTH_SUN)).toBe('sun');
  });

  test('casts the shadow of its tall part', () => {
    expect(index.getExposure(50, 150, SOUTH_SUN)).toBe('shade');
  });
});

test('finds a point inside a tall building', () => {
  const index = createIndex([
    createBuilding(createRectangle(-20, -20, 20, 20), 100),
  ]);

  expect(index.isInsideFootprint(-5, 5)).toBe(true);
});

describe('with the tiles to the south missing', () => {
  const northernTiles = createTiles([
    createBuilding(createRectangle(100, 80, 120, 95), 10),
  ]).filter(({ address }) => getTileBox(address).south >= south);
  const index = createShadowIndex(northernTiles, projection);

  test('does not know the exposure within their reach', () => {
    expect(index.getExposure(50, 499, SOUTH_SUN)).toBe('unknown');
  });

  test('knows the exposure beyond their reach', () => {
    expect(index.getExposure(50, 501, SOUTH_SUN)).toBe('sun');
  });

  test('still reports the shade of a known building', () => {
    expect(index.getExposure(110, 100, SOUTH_SUN)).toBe('shade');
  });
});

test('knows the exposure of an area over its shadow caster tiles', () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(
      coordinate,
      coordinate,
      fc.nat(23),
      fc.nat(120),
      (x, y, hour, minute) => {
        const position = projection.toLatLon([x, y]);
        const fromMs = Date.UTC(2026, 5, 21, hour);
        const tiles = getShadowCasterTiles(
          [ORIGIN, position],
          10,
          fromMs,
          fromMs + 2 * HOUR_MS,
        ).map(address => createBuildingTile(address, []));
        const sun = getSunPosition(position, fromMs + minute * MINUTE_MS);

        expect(
          createShadowIndex(tiles, projection).getExposure(x, y, sun),
        ).not.toBe('unknown');
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
