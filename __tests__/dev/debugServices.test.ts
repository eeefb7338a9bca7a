import { createDebugServices } from '../../dev/phone/createDebugServices';
import { DEFAULT_CITY_CENTER } from '../../dev/syntheticCity/generateSyntheticCity';
import type { BuildConfig } from '../../src/config/buildConfig';
import type { LatLon } from '../../src/lib/geo/coordinates';
import type { AppServices } from '../../src/services/AppServices';
import { createTestServices } from '../support/testServices';

const EMPTY_CONFIG: BuildConfig = { overpass: {}, photon: {}, openMeteo: {} };
const LISBON: LatLon = [38.71, -9.14];

/** Starts a debug build whose receiver reports `position`, and returns where its city stands. */
async function launchAt(phoneServices: AppServices, [lat, lon]: LatLon) {
  const services = createDebugServices(
    {
      ...phoneServices,
      locationProvider: {
        watchLocation(_mode, onFix) {
          onFix({ t: 0, lat, lon, accuracyM: 5, speedMps: 0 });
          return () => {};
        },
      },
    },
    EMPTY_CONFIG,
  );
  const search = services.geocoder.searchPlaces(
    { text: 'Amblewick', kind: 'city', near: null },
    new AbortController().signal,
  );
  services.locationProvider.watchLocation('map', () => {});
  const [city] = await search;
  return city.position;
}

test('centres the synthetic city on the first fix', async () => {
  expect(await launchAt(await createTestServices(), LISBON)).toEqual(LISBON);
});

test('keeps the city in place on a later launch nearby', async () => {
  const phoneServices = await createTestServices();
  await launchAt(phoneServices, LISBON);

  expect(await launchAt(phoneServices, [38.715, -9.14])).toEqual(LISBON);
});

test('moves the city on a later launch far away', async () => {
  const phoneServices = await createTestServices();
  await launchAt(phoneServices, LISBON);

  expect(await launchAt(phoneServices, [41.15, -8.61])).toEqual([41.15, -8.61]);
});

test('uses the default centre without location access', async () => {
  const phoneServices = await createTestServices({
    scenarios: ['location-denied'],
  });

  expect(await launchAt(phoneServices, LISBON)).toEqual(DEFAULT_CITY_CENTER);
});

test('keeps the real service that has an address', async () => {
  const phoneServices = await createTestServices();

  const services = createDebugServices(phoneServices, {
    ...EMPTY_CONFIG,
    photon: { baseUrl: 'https://photon.invalid' },
  });

  expect(services.geocoder).toBe(phoneServices.geocoder);
});
