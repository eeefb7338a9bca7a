import { createOnDeviceDirections } from '../../src/adapters/onDeviceDirections';
import { requestRouteOptions } from '../../src/controllers/routes/requestRouteOptions';
import type { LatLon } from '../../src/lib/geo/coordinates';
import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { OsmElement, OsmTags, OsmWay } from '../../src/lib/osm/elements';
import { parseStreetWays } from '../../src/lib/osm/streets';
import { measureGeometry } from '../../src/lib/routing/routeGeometry';
import type { RoutePath } from '../../src/lib/routing/routeOption';
import type { RoutingMap } from '../../src/lib/routing/routingMap';
import { MAX_CORRIDOR_RADIUS_M } from '../../src/lib/routing/trip';
import type { Directions } from '../../src/services/Directions';
import { createBuildingFactory, createRectangle } from './planarBuildings';

/** Points in these tests are metres east and north of this position. */
export const PLANAR_ORIGIN: LatLon = [45, 0];
/** At PLANAR_ORIGIN, the sun is due south at 45 degrees. */
export const NOON_MS = Date.parse('2026-03-20T12:07:00Z');
export const MIDNIGHT_MS = Date.parse('2026-03-20T00:07:00Z');

const factory = createBuildingFactory(PLANAR_ORIGIN);
export const { toLatLon, toPlanar } = factory.projection;

const yieldIfDue = async () => {};

/** Equal points are one node, so ways connect wherever they share a point. */
export function getNodeId([x, y]: PlanarPoint): number {
  return (Math.round(x) + 1e4) * 1e5 + Math.round(y) + 1e4;
}

/** Returns the points of a path written as `'0,0 100,0'`. */
export function parsePoints(text: string): PlanarPoint[] {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return [x, y];
  });
}

export function createStreet(path: string, tags: OsmTags = {}): OsmWay {
  const points = parsePoints(path);
  return {
    ...factory.createWay(points, { highway: 'residential', ...tags }),
    nodes: points.map(getNodeId),
  };
}

export function createFootway(path: string, tags: OsmTags = {}): OsmWay {
  return createStreet(path, { highway: 'footway', ...tags });
}

export function createBlock(
  [west, south, east, north]: readonly number[],
  heightM: number,
): OsmWay {
  return factory.createBuilding(
    createRectangle(west, south, east, north),
    heightM,
  );
}

export function createRoutingMap(elements: OsmElement[]): RoutingMap {
  return {
    projection: factory.projection,
    shadowIndex: factory.createIndex(elements),
    streets: parseStreetWays(elements),
    corridorRadiusM: MAX_CORRIDOR_RADIUS_M,
  };
}

interface PlanarTrip {
  from: PlanarPoint;
  to: PlanarPoint;
  departureAt?: number;
  via?: PlanarPoint;
}

function toTrip({ from, to, departureAt = NOON_MS }: PlanarTrip) {
  return { origin: toLatLon(from), destination: toLatLon(to), departureAt };
}

/** Returns the on-device search's paths: the shortest, the sunniest and the shadiest. */
export function findPaths(
  elements: OsmElement[],
  trip: PlanarTrip,
  signal = new AbortController().signal,
) {
  return createOnDeviceDirections().findRoutes({
    ...toTrip(trip),
    via: trip.via && toLatLon(trip.via),
    map: createRoutingMap(elements),
    signal,
    yieldIfDue,
  });
}

/** Returns the scored routes that become cards. */
export function findCards(
  elements: OsmElement[],
  trip: PlanarTrip,
  directions: Directions = createOnDeviceDirections(),
) {
  return requestRouteOptions(
    {
      clock: { getNowMs: () => NOON_MS },
      directions,
      timeSlicer: { yieldIfDue },
    },
    toTrip(trip),
    createRoutingMap(elements),
  );
}

function roundPoint(position: LatLon): PlanarPoint {
  const [x, y] = toPlanar(position);
  // Adding 0 turns -0 into 0.
  return [Math.round(x) + 0, Math.round(y) + 0];
}

/** Returns the path's vertices in whole metres, in the notation of parsePoints. */
export function formatPoints({
  geometry,
}: Pick<RoutePath, 'geometry'>): string {
  return geometry.map(roundPoint).join(' ');
}

export function getMidpoint({ geometry }: RoutePath): PlanarPoint {
  const line = measureGeometry(geometry);
  return roundPoint(line.getPositionAt(line.distanceM / 2));
}
