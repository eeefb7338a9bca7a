import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import type { Ring } from '../../../src/lib/geo/rings';
import type { OsmElement, OsmTags } from '../../../src/lib/osm/elements';
import { getPolygons } from '../../../src/lib/osm/polygons';

export type FeatureKind =
  | 'park'
  | 'water'
  | 'square'
  | 'waterway'
  | 'street'
  | 'path'
  | 'tree';

const PARK_VALUES = /^(park|garden|grass|forest|wood|meadow|playground)$/;
const WATER_VALUES = /^(water|pond|riverbank|dock)$/;
const PATH_VALUES = /^(footway|path|steps|cycleway|track)$/;

const STREET_WIDTHS_M: Partial<Record<string, number>> = {
  primary: 17,
  primary_link: 9,
  secondary: 15,
  tertiary: 13,
  residential: 10,
  unclassified: 10,
  living_street: 8,
  pedestrian: 8,
  service: 4,
};

function toPositions(ring: Ring): Position[] {
  return Array.from({ length: ring.length / 2 }, (_, index) => [
    ring[2 * index + 1],
    ring[2 * index],
  ]);
}

function getAreaKind(tags: OsmTags): FeatureKind | null {
  const values = [tags.leisure, tags.landuse, tags.natural, tags.waterway];
  if (values.some(value => WATER_VALUES.test(value ?? ''))) {
    return 'water';
  }
  if (values.some(value => PARK_VALUES.test(value ?? ''))) {
    return 'park';
  }
  const isPavedArea = tags.highway !== undefined && tags.area === 'yes';
  return isPavedArea || tags.place === 'square' ? 'square' : null;
}

function getLineKind(tags: OsmTags): FeatureKind | null {
  const { highway = '' } = tags;
  if (tags.tunnel === 'yes' || tags.footway === 'crossing') {
    return null;
  }
  if (tags.waterway) {
    return 'waterway';
  }
  if (PATH_VALUES.test(highway)) {
    return 'path';
  }
  return STREET_WIDTHS_M[highway] ? 'street' : null;
}

function toFeatures(element: OsmElement): Feature[] {
  const { tags = {} } = element;
  const createFeature = (kind: FeatureKind, geometry: Geometry): Feature => ({
    type: 'Feature',
    geometry,
    properties: {
      kind,
      name: tags.name ?? '',
      widthM: STREET_WIDTHS_M[tags.highway ?? ''] ?? 0,
    },
  });
  if (element.type === 'node') {
    const coordinates = [element.lon, element.lat];
    return tags.natural === 'tree'
      ? [createFeature('tree', { type: 'Point', coordinates })]
      : [];
  }
  const areaKind = getAreaKind(tags);
  if (areaKind) {
    return getPolygons(element).map(rings =>
      createFeature(areaKind, {
        type: 'Polygon',
        coordinates: rings.map(toPositions),
      }),
    );
  }
  const lineKind = getLineKind(tags);
  if (lineKind && element.type === 'way') {
    const coordinates = element.geometry.map(({ lat, lon }) => [lon, lat]);
    return [createFeature(lineKind, { type: 'LineString', coordinates })];
  }
  return [];
}

/** Converts a city's elements to the features that the base map styles by `kind`. */
export function createBaseMapFeatures(
  elements: OsmElement[],
): FeatureCollection {
  return { type: 'FeatureCollection', features: elements.flatMap(toFeatures) };
}
