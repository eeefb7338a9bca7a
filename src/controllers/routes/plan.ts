import type { LatLon } from '../../lib/geo/coordinates';
import type { Place } from '../../lib/geo/place';
import type { RouteSearchResult } from './routeFinder';

/** An end of the trip. A pin takes the name of its street once the tiles are loaded. */
export type Endpoint = Place & { isPin?: boolean };

/** The last successful search, which a failure falls back to. */
export interface Plan {
  destination: Place;
  origin: LatLon;
  result: RouteSearchResult;
  selectedRouteId: string;
}

export function labelEndpoint(
  endpoint: Endpoint,
  result: RouteSearchResult,
): Place {
  const name = endpoint.isPin && result.findStreetName(endpoint.position);
  return name ? { name, position: endpoint.position } : endpoint;
}
