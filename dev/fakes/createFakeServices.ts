import { version } from '../../package.json';
import { createOnDeviceDirections } from '../../src/adapters/onDeviceDirections';
import { HOUR_MS } from '../../src/lib/time/durations';
import type { AppServices } from '../../src/services/AppServices';
import type { MapRenderer } from '../../src/services/MapRenderer';
import type { City } from '../city/city';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from './fakeAppLifecycle';
import { createFakeBackgroundTracking } from './fakeBackgroundTracking';
import { createFakeBilling } from './fakeBilling';
import { createFakeBuildings } from './fakeBuildings';
import { createFakeClock, type FakeClock } from './fakeClock';
import type { FakeDatabase } from './fakeDatabase';
import { createFakeFileSharer } from './fakeFileSharer';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeStreets } from './fakeStreets';
import { createFakeWeather } from './fakeWeather';

/** The simulated conditions that several fakes react to. */
export interface FakeEnvironment {
  appLifecycle: FakeAppLifecycle;
  city: City;
  clock: FakeClock;
  database: FakeDatabase;
  network: FakeNetwork;
  permissions: FakePermissions;
}

const SEPTEMBER_THURSDAY_MS = Date.UTC(2026, 8, 10);
const AFTERNOON_SOLAR_HOUR = 15;

/** Returns `solarHour` of mean solar time in `city`, on the day the fake clock starts. */
export function getSolarTimeMs(city: City, solarHour: number): number {
  const utcHour = solarHour - city.center[1] / 15;
  return SEPTEMBER_THURSDAY_MS + Math.round(utcHour * HOUR_MS);
}

interface Options<Connection> {
  city: City;
  database: Connection;
  createMapRenderer(environment: FakeEnvironment): MapRenderer;
}

/** Returns AppServices whose members also expose the controls of each fake. */
export function createFakeServices<Connection extends FakeDatabase>({
  city,
  database,
  createMapRenderer,
}: Options<Connection>) {
  const environment: FakeEnvironment = {
    appLifecycle: createFakeAppLifecycle(),
    city,
    clock: createFakeClock(getSolarTimeMs(city, AFTERNOON_SOLAR_HOUR)),
    database,
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
  };
  const services = {
    appInfo: { version },
    appLifecycle: environment.appLifecycle,
    backgroundTracking: createFakeBackgroundTracking(),
    billing: createFakeBilling(environment),
    buildings: createFakeBuildings(environment),
    clock: environment.clock,
    connectivity: environment.network,
    directions: createOnDeviceDirections(),
    fileSharer: createFakeFileSharer(),
    geocoder: createFakeGeocoder(environment),
    keyValueStore: createFakeKeyValueStore(),
    locationProvider: createFakeLocationProvider(environment),
    MapRenderer: createMapRenderer(environment),
    notifier: createFakeNotifier(environment),
    openDatabase: async () => database,
    permissions: environment.permissions,
    streets: createFakeStreets(environment),
    weather: createFakeWeather(environment),
  } satisfies AppServices;
  return { ...environment, ...services, database };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
