import { name as appName } from '../../app.json';
import type { BuildConfig } from '../config/buildConfig';
import type { AppServices } from '../services/AppServices';
import { createOpenMeteoWeather } from './http/openMeteoWeather';
import { createOverpassSources } from './http/overpassSources';
import { createPhotonGeocoder } from './http/photonGeocoder';
import { PlainMapRenderer } from './map/PlainMapRenderer';
import { createDeviceServices } from './native/createDeviceServices';
import { createMapboxRenderer } from './native/mapbox/createMapboxRenderer';
import { createOnDeviceDirections } from './onDeviceDirections';
import { unavailableBilling } from './unavailableBilling';

/** Call once, while the entry point loads: Notifee's handlers must exist before any render. */
export function createReleaseServices(config: BuildConfig): AppServices {
  const deviceServices = createDeviceServices();
  const userAgent = `${appName}/${deviceServices.appInfo.version}`;
  const mapboxAccessToken = config.mapboxAccessToken?.trim();
  return {
    ...deviceServices,
    ...createOverpassSources({ ...config.overpass, userAgent }),
    billing: unavailableBilling,
    directions: createOnDeviceDirections(),
    geocoder: createPhotonGeocoder({ ...config.photon, userAgent }),
    MapRenderer: mapboxAccessToken
      ? createMapboxRenderer(mapboxAccessToken, deviceServices)
      : PlainMapRenderer,
    weather: createOpenMeteoWeather({ ...config.openMeteo, userAgent }),
  };
}
