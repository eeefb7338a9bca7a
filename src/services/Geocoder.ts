import type { LatLon } from '../lib/geo/coordinates';
import type { PlaceMatch } from '../lib/search/placeMatch';

/** The most matches that one search returns. */
export const MAX_MATCH_COUNT = 10;

export interface PlaceQuery {
  text: string;
  kind: 'address' | 'city';
  /** Biases the results. Rounded by the caller before it leaves the device. */
  near: LatLon | null;
}

export interface Geocoder {
  /** Resolves to an empty list when nothing matches, and rejects on failure. */
  searchPlaces(query: PlaceQuery, signal: AbortSignal): Promise<PlaceMatch[]>;
}
