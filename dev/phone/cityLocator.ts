import { isLocationGranted } from '../../src/controllers/core/locationController';
import { getDistanceM, type LatLon } from '../../src/lib/geo/coordinates';
import type { AppServices } from '../../src/services/AppServices';
import type { LocationProvider } from '../../src/services/location';
import { DEFAULT_CITY_CENTER } from '../syntheticCity/generateSyntheticCity';

const CENTER_KEY = 'debugCityCenter';
/** Nearer than this, a moved city would overlap the cached tiles of the old one. */
const MIN_MOVE_DISTANCE_M = 5000;

/** Decides where the synthetic city stands, from the fixes that the app's own watch receives. */
export function createCityLocator({
  keyValueStore,
  locationProvider,
  permissions,
}: Pick<AppServices, 'keyValueStore' | 'locationProvider' | 'permissions'>) {
  let resolveFirstFix: (position: LatLon) => void;
  const firstFix = new Promise<LatLon>(resolve => {
    resolveFirstFix = resolve;
  });
  const observedLocationProvider: LocationProvider = {
    watchLocation: (mode, onFix) =>
      locationProvider.watchLocation(mode, fix => {
        resolveFirstFix([fix.lat, fix.lon]);
        onFix(fix);
      }),
  };

  async function chooseCenter(): Promise<LatLon> {
    const storedJson = await keyValueStore.getItem(CENTER_KEY);
    const storedCenter: LatLon | null = storedJson && JSON.parse(storedJson);
    if (!isLocationGranted(await permissions.checkLocationAccess())) {
      return storedCenter ?? DEFAULT_CITY_CENTER;
    }
    const position = await firstFix;
    return storedCenter &&
      getDistanceM(storedCenter, position) < MIN_MOVE_DISTANCE_M
      ? storedCenter
      : position;
  }

  let centerChoice: Promise<LatLon> | undefined;
  return {
    locationProvider: observedLocationProvider,
    /** Resolves with the same centre until the next launch. */
    async getCenter(): Promise<LatLon> {
      centerChoice ??= chooseCenter();
      const center = await centerChoice;
      // Stored on each use, because Delete all data clears the store.
      await keyValueStore.setItem(CENTER_KEY, JSON.stringify(center));
      return center;
    },
  };
}
