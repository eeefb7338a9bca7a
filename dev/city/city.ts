import { getBoundingBox, type LatLon } from '../../src/lib/geo/coordinates';
import type { OsmElement } from '../../src/lib/osm/elements';

/** The map data behind the fake services and the preview's base map. */
export interface City {
  name: string;
  /** Where the simulated walker stands at first. */
  center: LatLon;
  elements: OsmElement[];
}

/** Creates a city from Overpass elements, centred on the street vertex nearest its middle. */
function createCityFromElements(name: string, elements: OsmElement[]): City {
  const streetPositions = elements.flatMap(element =>
    element.type === 'way' && element.tags?.highway && element.tags.name
      ? element.geometry.map(({ lat, lon }): LatLon => [lat, lon])
      : [],
  );
  const { south, west, north, east } = getBoundingBox(streetPositions);
  const getOffsetDeg = ([lat, lon]: LatLon) =>
    Math.hypot(lat - (south + north) / 2, lon - (west + east) / 2);
  const center = streetPositions.reduce((nearest, position) =>
    getOffsetDeg(position) < getOffsetDeg(nearest) ? position : nearest,
  );
  return { name, center, elements };
}

export interface CityFiles {
  directoryName: string;
  /** The text of `osm.json`, an Overpass `out geom` response. */
  osmJson: string;
}

export function parseCityFiles({ directoryName, osmJson }: CityFiles): City {
  const name = directoryName[0].toUpperCase() + directoryName.slice(1);
  return createCityFromElements(name, JSON.parse(osmJson).elements);
}
