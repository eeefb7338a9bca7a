import { getBoundingBox, type LatLon } from '../../src/lib/geo/coordinates';
import type { OsmElement, OsmPoint, OsmTags } from '../../src/lib/osm/elements';
import {
  getPlaceCategory,
  type PlaceMatch,
} from '../../src/lib/search/placeMatch';
import type { City } from './city';
import { getElementPoints } from './getElementPoints';

/** The tag keys that make a named element searchable, most specific first. */
const PLACE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'railway',
  'historic',
  'place',
  'highway',
  'building',
];

/** Returns a vertex of a street, and the middle of anything else. */
function getPosition(points: OsmPoint[], tags: OsmTags): LatLon {
  const positions = points.map(({ lat, lon }): LatLon => [lat, lon]);
  if (tags.highway && tags.area !== 'yes') {
    return positions[Math.floor(positions.length / 2)];
  }
  const { south, west, north, east } = getBoundingBox(positions);
  return [(south + north) / 2, (west + east) / 2];
}

function toPlaces(element: OsmElement, cityName: string): PlaceMatch[] {
  const { tags = {} } = element;
  const { name, 'addr:street': street, 'addr:housenumber': number } = tags;
  const key = PLACE_KEYS.find(placeKey => tags[placeKey]);
  const points = getElementPoints(element);
  if (points.length === 0 || !(name || street)) {
    return [];
  }
  const position = getPosition(points, tags);
  const address = street && [number, street].filter(Boolean).join(' ');
  const places: PlaceMatch[] = [];
  if (name && key) {
    const detail = address ? `${address}, ${cityName}` : cityName;
    const category = getPlaceCategory(key, tags[key]);
    places.push({ name, detail, position, category });
  }
  if (address && number) {
    const category = 'address';
    places.push({ name: address, detail: cityName, position, category });
  }
  return places;
}

/** Returns the named places, streets and addresses of `city`, each once. */
export function listCityPlaces(city: City): PlaceMatch[] {
  const placesByLabel = new Map<string, PlaceMatch>();
  for (const element of city.elements) {
    for (const place of toPlaces(element, city.name)) {
      const label = `${place.name}, ${place.detail}`;
      if (!placesByLabel.has(label)) {
        placesByLabel.set(label, place);
      }
    }
  }
  return [...placesByLabel.values()];
}

export function getCityPlace(city: City, name: string): PlaceMatch {
  const place = listCityPlaces(city).find(item => item.name === name);
  if (place === undefined) {
    throw new Error(`${city.name} has no place with name "${name}"`);
  }
  return place;
}
