import type { Place } from '../geo/place';

export type PlaceCategory =
  | 'address'
  | 'street'
  | 'city'
  | 'park'
  | 'cafe'
  | 'restaurant'
  | 'shop'
  | 'hotel'
  | 'station'
  | 'landmark'
  | 'building'
  | 'other';

/** One result of a place search. */
export interface PlaceMatch extends Place {
  category: PlaceCategory;
}

/** Keyed by an OpenStreetMap `key=value`, or by a key alone for all its other values. */
const CATEGORIES_BY_TAG = new Map<string, PlaceCategory>([
  ['amenity=bar', 'restaurant'],
  ['amenity=cafe', 'cafe'],
  ['amenity=fast_food', 'restaurant'],
  ['amenity=library', 'landmark'],
  ['amenity=place_of_worship', 'landmark'],
  ['amenity=pub', 'restaurant'],
  ['amenity=restaurant', 'restaurant'],
  ['amenity=theatre', 'landmark'],
  ['amenity=townhall', 'landmark'],
  ['building', 'building'],
  ['highway', 'street'],
  ['highway=bus_stop', 'station'],
  ['historic', 'landmark'],
  ['leisure=garden', 'park'],
  ['leisure=nature_reserve', 'park'],
  ['leisure=park', 'park'],
  ['place=city', 'city'],
  ['place=house', 'address'],
  ['place=town', 'city'],
  ['place=village', 'city'],
  ['railway', 'station'],
  ['shop', 'shop'],
  ['tourism', 'landmark'],
  ['tourism=hostel', 'hotel'],
  ['tourism=hotel', 'hotel'],
]);

export function getPlaceCategory(osmKey = '', osmValue = ''): PlaceCategory {
  return (
    CATEGORIES_BY_TAG.get(`${osmKey}=${osmValue}`) ??
    CATEGORIES_BY_TAG.get(osmKey) ??
    'other'
  );
}
