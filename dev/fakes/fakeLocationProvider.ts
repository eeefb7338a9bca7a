import type { LocationProvider } from '../../src/services/location';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeLocationProvider({
  city,
  clock,
}: FakeEnvironment): LocationProvider {
  return {
    watchLocation(_mode, onFix) {
      const [lat, lon] = city.center;
      const emitFix = () =>
        onFix({ t: clock.getNowMs(), lat, lon, accuracyM: 5, speedMps: 0 });
      emitFix();
      return clock.subscribe(emitFix);
    },
  };
}
