import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { SECOND_MS } from '../../lib/time/durations';
import type { LocationFix } from '../../lib/walk/locationFix';
import type { LocationMode, LocationProvider } from '../../services/location';

/**
 * Both modes use high accuracy: the alternative in Play Services is accurate to
 * about 10 km, and the map's fix is the origin of a route.
 */
const WATCH_OPTIONS: Record<LocationMode, GeolocationOptions> = {
  map: {
    enableHighAccuracy: true,
    distanceFilter: 5,
    interval: 5 * SECOND_MS,
    maximumAge: 60 * SECOND_MS,
  },
  walk: {
    enableHighAccuracy: true,
    // Standing still earns minutes, so it has to produce fixes too.
    distanceFilter: 0,
    interval: SECOND_MS,
    maximumAge: 0,
  },
};

function toLocationFix({
  coords,
  timestamp,
}: GeolocationResponse): LocationFix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

/** Never calls `getCurrentPosition`, which silently stops a running watch on iOS. */
export const locationProvider: LocationProvider = {
  watchLocation(mode, onFix) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      // Takes effect on iOS only with the patch in patches/.
      enableBackgroundLocationUpdates: mode === 'walk',
      // Falls back to Android's LocationManager where Play Services is absent.
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      position => {
        // Core Location marks an invalid position with a negative accuracy.
        if (position.coords.accuracy >= 0) {
          onFix(toLocationFix(position));
        }
      },
      // The watch outlives a lost signal, and Permissions reports lost access.
      () => {},
      WATCH_OPTIONS[mode],
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
