import type { Feature, FeatureCollection } from 'geojson';
import { toLonLat, type LatLon } from '../../lib/geo/coordinates';
import type { RouteOption } from '../../lib/routing/routeOption';

/** A line with its sun and shade runs: a planned route or a walked track. */
export type ExposureLine = Pick<RouteOption, 'geometry' | 'segments'>;

interface Line {
  id?: string;
  geometry: readonly LatLon[];
}

function createShape(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const EMPTY_SHAPE = createShape([]);

export const WORLD_SHAPE = createShape([
  {
    type: 'Feature',
    properties: {},
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [-180, -85],
          [180, -85],
          [180, 85],
          [-180, 85],
          [-180, -85],
        ],
      ],
    },
  },
]);

/** Omits lines of fewer than two positions, which are invalid GeoJSON. */
export function createLineShape(lines: readonly Line[]): FeatureCollection {
  return createShape(
    lines
      .filter(({ geometry }) => geometry.length > 1)
      .map(({ id, geometry }) => ({
        type: 'Feature',
        properties: { id },
        geometry: { type: 'LineString', coordinates: geometry.map(toLonLat) },
      })),
  );
}

export function createSunSegmentShape({
  geometry,
  segments,
}: ExposureLine): FeatureCollection {
  return createLineShape(
    segments
      .filter(segment => segment.inSun)
      .map(({ fromIdx, toIdx }) => ({
        geometry: geometry.slice(fromIdx, toIdx + 1),
      })),
  );
}
