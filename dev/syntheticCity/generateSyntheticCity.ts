import type { LatLon } from '../../src/lib/geo/coordinates';
import type { City } from '../city/city';

export const DEFAULT_CITY_CENTER: LatLon = [52, 0];

export interface SyntheticCityOptions {
  seed?: number;
  center?: LatLon;
  /** Side length of the generated area. */
  sizeM?: number;
}

export function generateSyntheticCity({
  center = DEFAULT_CITY_CENTER,
}: SyntheticCityOptions = {}): City {
  return { name: 'Synthetic', center, elements: [] };
}
