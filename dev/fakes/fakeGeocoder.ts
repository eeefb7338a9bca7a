import type { Geocoder } from '../../src/services/Geocoder';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeGeocoder(_environment: FakeEnvironment): Geocoder {
  return { searchPlaces: async () => [] };
}
