import type { LatLon } from '../../lib/geo/coordinates';
import type { RouteOption } from '../../lib/routing/routeOption';
import { assertTripInRange, type Trip } from '../../lib/routing/trip';
import { ServiceError } from '../../services/ServiceError';

export interface RouteRequest extends Trip {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface RouteSearchResult {
  routes: RouteOption[];
  rescore(departureAt: number): RouteOption[];
  findStreetName(position: LatLon): string | null;
}

export interface RemainingRouteRequest {
  route: RouteOption;
  /** Distance along `route` that is already walked. */
  startM: number;
  departureAt: number;
  signal?: AbortSignal;
}

export function createRouteFinder(_dependencies: object) {
  async function searchRoutes(
    request: RouteRequest,
  ): Promise<RouteSearchResult> {
    assertTripInRange(request);
    throw new ServiceError('notConfigured', 'No tile loader');
  }
  return {
    searchRoutes,
    findScoredRoutes: async (request: RouteRequest) =>
      (await searchRoutes(request)).routes,
    async rescoreRemainingRoute(
      _request: RemainingRouteRequest,
    ): Promise<RouteOption> {
      throw new ServiceError('notConfigured', 'No tile loader');
    },
  };
}

export type RouteFinder = ReturnType<typeof createRouteFinder>;
