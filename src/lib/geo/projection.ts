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

/** WGS 84. A sphere would be off by up to 0.6%, a whole sample in 2 km of route. */
const METERS_PER_EQUATOR_DEGREE = 111319.491;
const SQUARED_ECCENTRICITY = 0.00669438;

function getCurvatureTerm(lat: number): number {
  return Math.sqrt(1 - SQUARED_ECCENTRICITY * Math.sin(toRadians(lat)) ** 2);
}

export function getMetersPerLatDegree(lat: number): number {
  return (
    (METERS_PER_EQUATOR_DEGREE * (1 - SQUARED_ECCENTRICITY)) /
    getCurvatureTerm(lat) ** 3
  );
}

export function getMetersPerLonDegree(lat: number): number {
  return (
    (METERS_PER_EQUATOR_DEGREE * Math.cos(toRadians(lat))) /
    getCurvatureTerm(lat)
  );
}

export interface DegreeScale {
  metersPerLatDegree: number;
  metersPerLonDegree: number;
}

export function getDegreeScale(lat: number): DegreeScale {
  return {
    metersPerLatDegree: getMetersPerLatDegree(lat),
    metersPerLonDegree: getMetersPerLonDegree(lat),
  };
}

/** Creates an equirectangular projection, valid within a few kilometres of the origin. */
export function createProjection([originLat, originLon]: LatLon): Projection {
  const { metersPerLatDegree, metersPerLonDegree } = getDegreeScale(originLat);
  return {
    toPlanar: position => [
      (position[1] - originLon) * metersPerLonDegree,
      (position[0] - originLat) * metersPerLatDegree,
    ],
    toLatLon: point => [
      originLat + point[1] / metersPerLatDegree,
      originLon + point[0] / metersPerLonDegree,
    ],
  };
}

/** Returns `box` grown by `marginM` on every side. */
export function padBox(box: BoundingBox, marginM: number): BoundingBox {
  const scale = getDegreeScale(getBoxCenter(box)[0]);
  const latMargin = marginM / scale.metersPerLatDegree;
  const lonMargin = marginM / scale.metersPerLonDegree;
  return {
    south: box.south - latMargin,
    west: box.west - lonMargin,
    north: box.north + latMargin,
    east: box.east + lonMargin,
  };
}

export function getBoxSizeM(box: BoundingBox, scale: DegreeScale) {
  return {
    widthM: (box.east - box.west) * scale.metersPerLonDegree,
    heightM: (box.north - box.south) * scale.metersPerLatDegree,
  };
}
