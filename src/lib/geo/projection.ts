import {
  getBoxCenter,
  toRadians,
  type BoundingBox,
  type LatLon,
} from './coordinates';

/** Metres east and north of a projection's origin. */
export type PlanarPoint = readonly [x: number, y: number];

export interface Projection {
  toPlanar(position: LatLon): PlanarPoint;
  toLatLon(point: PlanarPoint): LatLon;
}

/** Length of one degree of latitude on a sphere of the Earth's mean radius. */
export const METERS_PER_DEGREE = 111195.08;

export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(toRadians(lat));
}

/** Creates an equirectangular projection, valid within a few kilometres of the origin. */
export function createProjection([originLat, originLon]: LatLon): Projection {
  const metersPerLonDegree = getMetersPerLonDegree(originLat);
  return {
    toPlanar: position => [
      (position[1] - originLon) * metersPerLonDegree,
      (position[0] - originLat) * METERS_PER_DEGREE,
    ],
    toLatLon: point => [
      originLat + point[1] / METERS_PER_DEGREE,
      originLon + point[0] / metersPerLonDegree,
    ],
  };
}

/** Returns `box` grown by `marginM` on every side. */
export function padBox(box: BoundingBox, marginM: number): BoundingBox {
  const latMargin = marginM / METERS_PER_DEGREE;
  const lonMargin = marginM / getMetersPerLonDegree(getBoxCenter(box)[0]);
  return {
    south: box.south - latMargin,
    west: box.west - lonMargin,
    north: box.north + latMargin,
    east: box.east + lonMargin,
  };
}
