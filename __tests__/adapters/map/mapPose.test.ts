import {
  getViewport,
  MAX_ZOOM,
  projectToView,
  resolveCamera,
  toTilePoint,
} from '../../../src/adapters/map/mapPose';
import { getDistanceM, type LatLon } from '../../../src/lib/geo/coordinates';
import type { CameraTarget } from '../../../src/services/MapRenderer';

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 100, right: 20, bottom: 300, left: 20 };

function resolveTarget(target: CameraTarget, padding = PADDING) {
  return resolveCamera({ target, padding, durationMs: 0 }, SIZE);
}

function projectWith(target: CameraTarget, position: LatLon) {
  return projectToView(toTilePoint(position), resolveTarget(target), SIZE);
}

test('centres a position in the area that the padding leaves', () => {
  const target = { type: 'center', center: [60, 25], zoom: 16 } as const;

  expect(projectWith(target, [60, 25])).toEqual({
    x: expect.closeTo(200),
    y: expect.closeTo(300),
  });
});

test('fits tall bounds between the top and bottom padding', () => {
  const bounds = { south: 60, west: 25, north: 60.01, east: 25.001 };
  const target = { type: 'bounds', bounds } as const;

  expect(projectWith(target, [60.01, 25]).y).toBeCloseTo(100);
  expect(projectWith(target, [60, 25]).y).toBeCloseTo(500);
});

test('fits bounds without extent at the maximum zoom', () => {
  const bounds = { south: 60, west: 25, north: 60, east: 25 };

  expect(resolveTarget({ type: 'bounds', bounds }).zoom).toBe(MAX_ZOOM);
});

test('stays finite when the padding exceeds the view', () => {
  const bounds = { south: 60, west: 25, north: 60.01, east: 25.01 };

  const pose = resolveTarget(
    { type: 'bounds', bounds },
    { ...PADDING, bottom: 900 },
  );

  expect(Object.values(pose).every(Number.isFinite)).toBe(true);
});

test('has the scale that Mapbox documents: 0.597 m per point at zoom 16 and 60° N', () => {
  const pose = { ...toTilePoint([60, 25]), zoom: 16 };

  const { west, east } = getViewport(pose, SIZE).bounds;

  expect(getDistanceM([60, west], [60, east]) / SIZE.width).toBeCloseTo(0.597);
});
