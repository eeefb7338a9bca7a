import type { Buildings } from '../../src/services/mapData';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeBuildings(_environment: FakeEnvironment): Buildings {
  return { fetchTile: async () => [] };
}
