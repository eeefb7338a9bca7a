import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { toTilePoint } from '../../../src/adapters/map/mapPose';
import {
  buildPathData,
  findFeatureId,
} from '../../../src/adapters/map/overlayGeometry';

function createShape(geometries: Record<string, Geometry>): FeatureCollection {
  const features = Object.entries(geometries).map(
    ([id, geometry]): Feature => ({
      type: 'Feature',
      properties: { id },
      geometry,
    }),
  );
  return { type: 'FeatureCollection', features };
}

function createMeridianLine(lon: number): Geometry {
  return {
    type: 'LineString',
    coordinates: [
      [lon, 60],
      [lon, 60.01],
    ],
  };
}

const ROUTES = createShape({
  west: createMeridianLine(25),
  east: createMeridianLine(25.001),
});
/** About 0.0011° of longitude. */
const RADIUS_TILES = 0.1;

test('winds a polygon the same way whatever the order of its vertices', () => {
  const ring = [
    [25, 60],
    [25.001, 60],
    [25.001, 60.001],
    [25, 60],
  ];
  const [forward, backward] = [ring, [...ring].reverse()].map(outerRing =>
    buildPathData(
      createShape({ shadow: { type: 'Polygon', coordinates: [outerRing] } }),
      toTilePoint([60, 25]),
    ),
  );

  expect(backward).toBe(forward);
});

test('finds the nearest of two lines within the radius', () => {
  const tap = toTilePoint([60.005, 25.0003]);

  expect(findFeatureId(ROUTES, tap, RADIUS_TILES)).toBe('west');
});

test('finds nothing beyond the radius', () => {
  const tap = toTilePoint([60.005, 25.003]);

  expect(findFeatureId(ROUTES, tap, RADIUS_TILES)).toBeNull();
});
