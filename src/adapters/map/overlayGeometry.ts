import type { Geometry, Position } from 'geojson';
import { findNearestPoint } from '../../lib/geo/polyline';
import { getSignedArea } from '../../lib/geo/rings';
import type { MapOverlay } from '../../services/MapRenderer';
import { toTilePoint, type Point } from './mapPose';

/** Path units per tile. Skia paths hold 32-bit floats, so they are relative to an origin. */
export const PATH_UNITS_PER_TILE = 512;

/** Winds outer rings and holes oppositely, so that a non-zero fill draws their union. */
function orientRings(rings: Position[][]): Position[][] {
  return rings.map((ring, index) => {
    const isPositive = getSignedArea(ring.flat()) > 0;
    const isOuter = index === 0;
    return isPositive === isOuter ? ring : [...ring].reverse();
  });
}

function getContours(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'Polygon':
      return orientRings(geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(orientRings);
    default:
      return [];
  }
}

function projectContour(contour: Position[]): Point[] {
  return contour.map(position => toTilePoint([position[1], position[0]]));
}

/** Returns `shape` as SVG path data, relative to the tile point `origin`. */
export function buildPathData(
  shape: MapOverlay['shape'],
  origin: Point,
): string {
  const formatOffset = (tiles: number) =>
    (tiles * PATH_UNITS_PER_TILE).toFixed(2);
  const formatPoint = ({ x, y }: Point) =>
    `${formatOffset(x - origin.x)} ${formatOffset(y - origin.y)}`;
  return shape.features
    .flatMap(({ geometry }) => getContours(geometry))
    .filter(contour => contour.length > 1)
    .map(contour => `M${projectContour(contour).map(formatPoint).join('L')}`)
    .join('');
}

/** Returns `properties.id` of the feature nearest to `tilePoint`, if within `radiusTiles`. */
export function findFeatureId(
  shape: MapOverlay['shape'],
  tilePoint: Point,
  radiusTiles: number,
): string | null {
  let nearestId: string | null = null;
  let nearestDistance = radiusTiles;
  for (const { geometry, properties } of shape.features) {
    for (const contour of getContours(geometry)) {
      const { distanceM: distance } = findNearestPoint(
        projectContour(contour).map(({ x, y }) => [x, y]),
        [tilePoint.x, tilePoint.y],
      );
      if (distance <= nearestDistance) {
        nearestDistance = distance;
        nearestId = properties?.id ?? null;
      }
    }
  }
  return nearestId;
}
