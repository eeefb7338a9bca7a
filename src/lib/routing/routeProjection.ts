import { toRadians, type LatLon } from '../geo/coordinates';
import type { Projection } from '../geo/projection';

const WGS84_METERS_PER_EQUATOR_DEGREE = 111319.49;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;

/**
 * Creates a local projection with the scale of the WGS 84 ellipsoid. A sphere
 * is up to 0.5% off, which moves a route's last samples by several metres.
 */
export function createRouteProjection(origin: LatLon): Projection {
  const [originLat, originLon] = origin;
  const latRad = toRadians(originLat);
  const curvature = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const metersPerLatDegree =
    (WGS84_METERS_PER_EQUATOR_DEGREE * (1 - WGS84_ECCENTRICITY_SQUARED)) /
    curvature ** 1.5;
  const metersPerLonDegree =
    (WGS84_METERS_PER_EQUATOR_DEGREE * Math.cos(latRad)) / Math.sqrt(curvature);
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
