import type { MapRenderer } from '../../../src/services/MapRenderer';
import type { City } from '../../city/city';

export function createMapLibreRenderer(_city: City): MapRenderer {
  return () => null;
}
