import type { LatLon } from '../lib/geo/coordinates';
import type { RoutePath } from '../lib/routing/routeOption';
import type { RoutingMap } from '../lib/routing/routingMap';
import type { Trip } from '../lib/routing/trip';

export interface DirectionsRequest extends Trip {
  /** Asks for one path through this waypoint, in place of the alternatives. */
  via?: LatLon;
  /** Loaded before the call, so that downloads do not count against its timeout. */
  map: RoutingMap;
  signal: AbortSignal;
  /** Awaited between steps of long work on the JS thread. */
  yieldIfDue(): Promise<void>;
}

export interface Directions {
  /**
   * Resolves with unscored paths, the shortest first. Rejects with a
   * RoutingError when there is no route, and otherwise with a ServiceError.
   */
  findRoutes(request: DirectionsRequest): Promise<RoutePath[]>;
}
