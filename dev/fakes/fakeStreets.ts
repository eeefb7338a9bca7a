import type { Streets } from '../../src/services/mapData';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeStreets(_environment: FakeEnvironment): Streets {
  return { fetchTile: async () => [] };
}
