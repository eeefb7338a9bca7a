import type { Billing } from './Billing';
import type { Database } from './Database';
import type {
  AppInfo,
  AppLifecycle,
  Clock,
  Connectivity,
  KeyValueStore,
} from './device';
import type { Directions } from './Directions';
import type { FileSharer } from './FileSharer';
import type { Geocoder } from './Geocoder';
import type {
  BackgroundTracking,
  LocationProvider,
  Permissions,
} from './location';
import type { Buildings, Streets } from './mapData';
import type { MapRenderer } from './MapRenderer';
import type { Notifier } from './Notifier';
import type { Weather } from './Weather';

/** Everything the app needs from outside. The entry point supplies it. */
export interface AppServices {
  appInfo: AppInfo;
  appLifecycle: AppLifecycle;
  backgroundTracking: BackgroundTracking;
  billing: Billing;
  buildings: Buildings;
  clock: Clock;
  connectivity: Connectivity;
  directions: Directions;
  fileSharer: FileSharer;
  geocoder: Geocoder;
  keyValueStore: KeyValueStore;
  locationProvider: LocationProvider;
  MapRenderer: MapRenderer;
  notifier: Notifier;
  /** Returns the same connection on every successful call. */
  openDatabase(): Promise<Database>;
  permissions: Permissions;
  streets: Streets;
  weather: Weather;
}
