import type { BuildConfig } from '../../src/config/buildConfig';
import type { AppServices } from '../../src/services/AppServices';
import { createFakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeBuildings } from '../fakes/fakeBuildings';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeGeocoder } from '../fakes/fakeGeocoder';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakeStreets } from '../fakes/fakeStreets';
import { createFakeWeather } from '../fakes/fakeWeather';
import { generateSyntheticCity } from '../syntheticCity/generateSyntheticCity';
import { createCityLocator } from './cityLocator';

type CityServices = Pick<AppServices, 'buildings' | 'geocoder' | 'streets'>;

/** Returns the conditions that the fakes react to, following those of the phone. */
function createDeviceEnvironment({
  appLifecycle,
  clock,
  connectivity,
}: AppServices) {
  const network = createFakeNetwork();
  connectivity.subscribe(network.setOnline);
  return {
    appLifecycle: { ...createFakeAppLifecycle(), ...appLifecycle },
    clock: { ...createFakeClock(clock.getNowMs()), ...clock },
    network,
  };
}

/** Returns services that generate the city on their first request. */
function createLazyCityServices(
  getServices: () => Promise<CityServices>,
): CityServices {
  return {
    buildings: {
      fetchTile: async (...args) =>
        (await getServices()).buildings.fetchTile(...args),
    },
    geocoder: {
      searchPlaces: async (...args) =>
        (await getServices()).geocoder.searchPlaces(...args),
    },
    streets: {
      fetchTile: async (...args) =>
        (await getServices()).streets.fetchTile(...args),
    },
  };
}

/** Replaces billing, and each service that `config` gives no address, with its fake. */
export function createDebugServices(
  releaseServices: AppServices,
  config: BuildConfig,
) {
  const { appLifecycle, clock, network } =
    createDeviceEnvironment(releaseServices);
  const { getCenter, locationProvider } = createCityLocator(releaseServices);

  let generatedServices: CityServices | undefined;
  const cityServices = createLazyCityServices(async () => {
    const center = await getCenter();
    if (!generatedServices) {
      const city = generateSyntheticCity({ center });
      generatedServices = {
        buildings: createFakeBuildings({ appLifecycle, city, network }),
        geocoder: createFakeGeocoder({ city, network }),
        streets: createFakeStreets({ appLifecycle, city, network }),
      };
    }
    return generatedServices;
  });

  const { buildings, streets } = config.overpass.baseUrl
    ? releaseServices
    : cityServices;
  const { geocoder } = config.photon.baseUrl ? releaseServices : cityServices;
  return {
    ...releaseServices,
    billing: createFakeBilling({ clock, network }),
    buildings,
    geocoder,
    locationProvider,
    streets,
    weather: config.openMeteo.baseUrl
      ? releaseServices.weather
      : createFakeWeather({ network }),
  } satisfies AppServices;
}
