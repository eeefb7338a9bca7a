import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

/** WGS 84 degrees. GeoJSON and the map renderers use the opposite order. */
export type LatLon = readonly [lat: number, lon: number];

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toLonLat([lat, lon]: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return distance(toLonLat(from), toLonLat(to), { units: 'meters' });
}

/** Returns degrees clockwise from north, in the range -180 to 180. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  return bearing(toLonLat(from), toLonLat(to));
}

export function offsetPosition(
  origin: LatLon,
  distanceM: number,
  bearingDeg: number,
): LatLon {
  const [lon, lat] = destination(toLonLat(origin), distanceM, bearingDeg, {
    units: 'meters',
  }).geometry.coordinates;
  return [lat, lon];
}

/** Returns the smallest box around `positions`, which must not be empty. */
export function getBoundingBox(positions: readonly LatLon[]): BoundingBox {
  const box = { south: 90, west: 180, north: -90, east: -180 };
  for (const [lat, lon] of positions) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
  }
  return box;
}

/** Rounds to two decimals (about 1 km), the precision that may leave the device. */
export function roundPositionForPrivacy([lat, lon]: LatLon): LatLon {
  return [Number(lat.toFixed(2)), Number(lon.toFixed(2))];
}

export function doBoxesOverlap(a: BoundingBox, b: BoundingBox): boolean {
  return (
    a.west <= b.east &&
    a.east >= b.west &&
    a.south <= b.north &&
    a.north >= b.south
  );
}

export function isBoxInside(inner: BoundingBox, outer: BoundingBox): boolean {
  return (
    inner.west >= outer.west &&
    inner.east <= outer.east &&
    inner.south >= outer.south &&
    inner.north <= outer.north
  );
}

export function getBoxCenter(box: BoundingBox): LatLon {
  return [(box.south + box.north) / 2, (box.west + box.east) / 2];
}
