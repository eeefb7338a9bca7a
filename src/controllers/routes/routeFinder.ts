import type { LatLon } from '../../lib/geo/coordinates';
import { createProjection } from '../../lib/geo/projection';
import { getTilesNear } from '../../lib/geo/tiles';
import {
  getRemainingPath,
  getWalkingDurationS,
} from '../../lib/routing/routeGeometry';
import type { RouteOption, RoutePath } from '../../lib/routing/routeOption';
import { RoutingError } from '../../lib/routing/RoutingError';
import {
  mergeStreetTiles,
  type RoutingMap,
  type ShadowMap,
} from '../../lib/routing/routingMap';
import { scoreRoute } from '../../lib/routing/scoring';
import { findNearestStreetName } from '../../lib/routing/streetNames';
import {
  assertTripInRange,
  estimateLatestArrivalAt,
  getCorridorRadiusM,
  MAX_CORRIDOR_RADIUS_M,
  type Trip,
} from '../../lib/routing/trip';
import type { BuildingTile } from '../../lib/sun/buildingTile';
import { createShadowIndex } from '../../lib/sun/shadowIndex';
import { getShadowCasterTiles } from '../../lib/sun/shadowReach';
import { SECOND_MS } from '../../lib/time/durations';
import type { Connectivity } from '../../services/device';
import { ServiceError } from '../../services/ServiceError';
import type { TileLoader } from '../tiles/tileLoader';
import {
  requestRouteOptions,
  type RouteOptionsDependencies,
} from './requestRouteOptions';

/** A sidewalk lies this far at most outside the corridor that holds its centreline. */
const SIDEWALK_MARGIN_M = 20;

interface Dependencies extends RouteOptionsDependencies {
  connectivity: Connectivity;
  tileLoader: TileLoader;
}

interface RouteRequest extends Trip {
  /** The departure times that `rescore` must cover. Defaults to `departureAt` alone. */
  departureRange?: [earliestAt: number, latestAt: number];
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface RouteSearchResult {
  /** Not ranked: the candidates do not depend on the goal. */
  routes: RouteOption[];
  /** Scores the same routes for another departure, from the tiles in memory. */
  rescore(departureAt: number): RouteOption[];
  findStreetName(position: LatLon): string | null;
}

interface RemainingRouteRequest {
  route: RoutePath;
  /** Distance along `route` that is already walked. */
  startM: number;
  departureAt: number;
  signal?: AbortSignal;
}

function createShadowMap(
  tiles: readonly BuildingTile[],
  origin: LatLon,
): ShadowMap {
  const projection = createProjection(origin);
  return { projection, shadowIndex: createShadowIndex(tiles, projection) };
}

/** Creates the stateless steps from a trip to scored routes. */
export function createRouteFinder(dependencies: Dependencies) {
  const { clock, connectivity, tileLoader } = dependencies;

  async function loadRoutingMap(
    request: RouteRequest,
    corridorRadiusM: number,
  ): Promise<RoutingMap> {
    const { origin, destination, departureAt, signal, onProgress } = request;
    const [earliestAt, latestAt] = request.departureRange ?? [
      departureAt,
      departureAt,
    ];
    const { streetTiles, buildingTiles } = await tileLoader.loadArea({
      streetTiles: getTilesNear([origin, destination], corridorRadiusM),
      buildingTiles: getShadowCasterTiles(
        [origin, destination],
        corridorRadiusM + SIDEWALK_MARGIN_M,
        earliestAt,
        estimateLatestArrivalAt({ origin, destination, departureAt: latestAt }),
      ),
      signal,
      onProgress,
    });
    return {
      ...createShadowMap(buildingTiles, origin),
      streets: mergeStreetTiles(streetTiles),
      corridorRadiusM,
    };
  }

  async function searchCorridor(
    request: RouteRequest,
    corridorRadiusM: number,
  ): Promise<RouteSearchResult> {
    const { origin, destination, departureAt, signal } = request;
    const map = await loadRoutingMap(request, corridorRadiusM);
    const trip = { origin, destination, departureAt };
    const routes = await requestRouteOptions(dependencies, trip, map, signal);
    // The result does not hold `map` itself, which keeps the search's graphs alive.
    const { projection, shadowIndex, streets } = map;
    return {
      routes,
      rescore: laterDepartureAt =>
        routes.map(route =>
          scoreRoute(
            route,
            laterDepartureAt,
            { projection, shadowIndex },
            clock.getNowMs(),
          ),
        ),
      findStreetName: position => findNearestStreetName(streets, position),
    };
  }

  /** Rejects with a RoutingError or a ServiceError. */
  async function searchRoutes(
    request: RouteRequest,
  ): Promise<RouteSearchResult> {
    assertTripInRange(request);
    if (!connectivity.isOnline()) {
      throw new ServiceError('offline', 'A route search needs a connection');
    }
    const corridorRadiusM = getCorridorRadiusM(request);
    try {
      return await searchCorridor(request, corridorRadiusM);
    } catch (error) {
      // The only bridge or underpass can lie outside a narrow corridor.
      if (
        error instanceof RoutingError &&
        corridorRadiusM < MAX_CORRIDOR_RADIUS_M
      ) {
        return searchCorridor(request, MAX_CORRIDOR_RADIUS_M);
      }
      throw error;
    }
  }

  async function rescoreRemainingRoute({
    route,
    startM,
    departureAt,
    signal,
  }: RemainingRouteRequest): Promise<RouteOption> {
    const path = getRemainingPath(route, startM);
    const arrivalAt =
      departureAt + getWalkingDurationS(path.distanceM) * SECOND_MS;
    const { buildingTiles } = await tileLoader.loadArea({
      streetTiles: [],
      buildingTiles: getShadowCasterTiles(
        path.geometry,
        0,
        departureAt,
        arrivalAt,
      ),
      signal,
    });
    return scoreRoute(
      { ...route, ...path },
      departureAt,
      createShadowMap(buildingTiles, path.geometry[0]),
      clock.getNowMs(),
    );
  }

  return {
    searchRoutes,
    findScoredRoutes: async (request: RouteRequest) =>
      (await searchRoutes(request)).routes,
    rescoreRemainingRoute,
  };
}

export type RouteFinder = ReturnType<typeof createRouteFinder>;
