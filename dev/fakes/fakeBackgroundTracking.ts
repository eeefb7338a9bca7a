import type { BackgroundTracking } from '../../src/services/location';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeBackgroundTracking(
  _environment: FakeEnvironment,
): BackgroundTracking {
  return {
    start: async () => true,
    update: async () => {},
    stop: async () => {},
  };
}
