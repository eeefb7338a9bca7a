import type { LatLon } from '../lib/geo/coordinates';
import type { Place } from '../lib/geo/place';

export interface PlaceQuery {
  text: string;
  kind: 'address' | 'city';
  /** Biases the results. Rounded by the caller before it leaves the device. */
  near: LatLon | null;
}

export interface Geocoder {
  /** Resolves to an empty list when nothing matches, and rejects on failure. */
  searchPlaces(query: PlaceQuery, signal: AbortSignal): Promise<Place[]>;
}
