import { createCannedPath } from '../../../dev/fakes/fakeDirections';
import {
  getExposureRanges,
  getRemainingPath,
} from '../../../src/lib/routing/routeGeometry';
import { scoreRoute } from '../../../src/lib/routing/scoring';
import type { OsmElement } from '../../../src/lib/osm/elements';
import type { RoutePath } from '../../../src/lib/routing/routeOption';
import { createShadowIndex } from '../../../src/lib/sun/shadowIndex';
import { getSunPosition } from '../../../src/lib/sun/sunPosition';
import { HOUR_MS, SECOND_MS } from '../../../src/lib/time/durations';
import {
  createBlock,
  createRoutingMap,
  formatPoints,
  MIDNIGHT_MS,
  NOON_MS,
  parsePoints,
  PLANAR_ORIGIN,
  toLatLon,
} from '../../support/planarStreets';

function createPath(path: string): RoutePath {
  return createCannedPath(parsePoints(path).map(toLatLon));
}

function scorePath(
  path: RoutePath,
  elements: OsmElement[] = [],
  departureAt = NOON_MS,
) {
  return scoreRoute(path, departureAt, createRoutingMap(elements), NOON_MS);
}

/** Returns a building that shades y = 0 between two values of x. */
function createShade(west: number, east: number) {
  return createBlock([west, -10, east, -2], 9);
}

function findSunsetMs(): number {
  let timeMs = NOON_MS + 6 * HOUR_MS - 600 * SECOND_MS;
  while (getSunPosition(PLANAR_ORIGIN, timeMs).elevationDeg > 0) {
    timeMs += SECOND_MS;
  }
  return timeMs;
}

const PATH = createPath('0,0 100,0');

test('takes the first sample at the start', () => {
  expect(scorePath(PATH, [createShade(-2, 2)]).sunFraction).toBe(0.9);
});

test('takes no sample at the endpoint', () => {
  expect(scorePath(PATH, [createShade(98, 102)]).sunFraction).toBe(1);
});

test('takes no sample between multiples of 10 m', () => {
  expect(scorePath(PATH, [createShade(42, 48)]).sunFraction).toBe(1);
});

test('judges each sample at its arrival time, at 1.3 m/s', () => {
  const departureAt = findSunsetMs() - (195 / 1.3) * SECOND_MS;

  expect(scorePath(createPath('0,0 0,400'), [], departureAt).sunFraction).toBe(
    0.5,
  );
});

test('derives the duration from 1.3 m/s', () => {
  expect(scorePath(createPath('0,0 390,0')).durationS).toBe(300);
});

test('gives no sun at night', () => {
  expect(scorePath(PATH, [], MIDNIGHT_MS).sunFraction).toBe(0);
});

test('gives no sun where building tiles are missing', () => {
  const { projection } = createRoutingMap([]);
  const shadowMap = {
    projection,
    shadowIndex: createShadowIndex([], projection),
  };

  expect(scoreRoute(PATH, NOON_MS, shadowMap, NOON_MS).sunFraction).toBe(0);
});

test('cuts the line into segments where the exposure changes', () => {
  const route = scorePath(PATH, [createShade(28, 62)]);

  expect(
    getExposureRanges(route).map(({ endM, inSun }) => [
      Math.round(endM),
      inSun,
    ]),
  ).toEqual([
    [25, true],
    [65, false],
    [100, true],
  ]);
});

test('keeps the id of a route that is scored again', () => {
  const route = scorePath(PATH, [createShade(28, 62)]);

  expect(scorePath(route, [], MIDNIGHT_MS).id).toBe(route.id);
});

test('cuts the walked part off a path', () => {
  expect(
    formatPoints(getRemainingPath(createPath('0,0 100,0 100,50'), 40)),
  ).toBe('40,0 100,0 100,50');
});

test('keeps the tunnel of a remaining path in place', () => {
  const path = { ...PATH, coveredRanges: [{ startM: 80, endM: 100 }] };

  expect(scorePath(getRemainingPath(path, 60)).sunFraction).toBe(0.5);
});

test('measures the steps of a remaining path from its new start', () => {
  const { steps } = getRemainingPath(PATH, 40);

  expect(steps.map(step => Math.round(step.startDistanceM))).toEqual([0, 60]);
});
