import type { LatLon } from '../../lib/geo/coordinates';
import type { Place } from '../../lib/geo/place';
import type { RouteOption } from '../../lib/routing/routeOption';
import {
  RoutingError,
  type RoutingErrorKind,
} from '../../lib/routing/RoutingError';
import { getServiceErrorKind } from '../../services/ServiceError';

export const DEPARTURE_STEP_MIN = 5;
export const MAX_DEPARTURE_OFFSET_MIN = 120;

type RoutePlannerStatus =
  /** No plan is open. */
  | 'idle'
  /** There is neither location access nor a picked start. */
  | 'needsStart'
  /** Waiting for the first fix. */
  | 'locating'
  | 'loading'
  | 'ready'
  | 'failed';

export interface RouteFailure {
  /** 'connection' is offline, a timeout, a refusal or a malformed response. */
  kind: RoutingErrorKind | 'connection' | 'notConfigured';
  /** The destination of the failed request, which `retry` plans again. */
  destination: Place;
}

export interface RoutePlannerState {
  status: RoutePlannerStatus;
  /** Share of the tiles loaded, from 0 to 1, while `status` is 'loading'. */
  progress: number;
  /** Non-null exactly while `status` is 'failed'. */
  failure: RouteFailure | null;
  /** Where `routes` lead. A failure restores the last destination that had routes. */
  destination: Place | null;
  /** The picked start. Null means the live fix. */
  start: Place | null;
  /** Where `routes` were planned from. It changes only with a new search. */
  origin: LatLon | null;
  /** Ranked by the active goal. They stay while the same trip is searched again. */
  routes: RouteOption[];
  selectedRouteId: string | null;
  departureOffsetMin: number;
}

export const IDLE_STATE: RoutePlannerState = {
  status: 'idle',
  progress: 0,
  failure: null,
  destination: null,
  start: null,
  origin: null,
  routes: [],
  selectedRouteId: null,
  departureOffsetMin: 0,
};

export function getSelectedRoute({
  routes,
  selectedRouteId,
}: RoutePlannerState): RouteOption | null {
  return routes.find(route => route.id === selectedRouteId) ?? null;
}

export function getFailureKind(error: unknown): RouteFailure['kind'] {
  if (error instanceof RoutingError) {
    return error.kind;
  }
  return getServiceErrorKind(error) === 'notConfigured'
    ? 'notConfigured'
    : 'connection';
}

/** Rounds to the slider's step and range. */
export function normalizeDepartureOffset(offsetMin: number): number {
  const roundedMin =
    Math.round(offsetMin / DEPARTURE_STEP_MIN) * DEPARTURE_STEP_MIN;
  return Math.min(Math.max(roundedMin, 0), MAX_DEPARTURE_OFFSET_MIN);
}
