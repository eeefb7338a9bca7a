import type { StoreApi } from 'zustand/vanilla';
import type { LatLon } from '../../lib/geo/coordinates';
import type { Place } from '../../lib/geo/place';
import { rankRoutes } from '../../lib/routing/ranking';
import type { RouteOption } from '../../lib/routing/routeOption';
import { findMostSimilarRoute } from '../../lib/routing/routeOverlap';
import { MINUTE_MS } from '../../lib/time/durations';
import type { Clock } from '../../services/device';
import type { GoalController } from '../core/goalController';
import type { RouteSearchResult } from './routeFinder';
import {
  getSelectedRoute,
  type RouteFailure,
  type RoutePlannerState,
} from './routePlannerState';

/** An end of the trip. A pin takes the name of its street once the tiles are loaded. */
export type Endpoint = Place & { isPin?: boolean };

/** The last successful search, which a failure falls back to. */
interface Plan {
  destination: Place;
  origin: LatLon;
  result: RouteSearchResult;
  selectedRouteId: string;
}

interface Dependencies {
  clock: Clock;
  goalSwitch: GoalController;
}

function labelEndpoint(endpoint: Endpoint, result: RouteSearchResult): Place {
  const name = endpoint.isPin && result.findStreetName(endpoint.position);
  return name ? { name, position: endpoint.position } : endpoint;
}

/** Keeps the routes of the last successful search scored, ranked and selected in `store`. */
export function createPlanResults(
  { clock, goalSwitch }: Dependencies,
  store: StoreApi<RoutePlannerState>,
) {
  let plan: Plan | null = null;

  function getDepartureAt(): number {
    return clock.getNowMs() + store.getState().departureOffsetMin * MINUTE_MS;
  }

  function rankByGoal(routes: RouteOption[]): RouteOption[] {
    return rankRoutes(routes, goalSwitch.store.getState().goal);
  }

  /** Returns the state of the last plan, scored for the current departure time. */
  function getPlanState(): Partial<RoutePlannerState> {
    if (plan === null) {
      return {};
    }
    const { destination, origin, result, selectedRouteId } = plan;
    const routes = rankByGoal(result.rescore(getDepartureAt()));
    return { destination, origin, routes, selectedRouteId };
  }

  function rescoreRoutes(): void {
    if (store.getState().routes.length > 0) {
      store.setState(getPlanState());
    }
  }

  function selectRoute(selectedRouteId: string): void {
    const { routes } = store.getState();
    if (plan && routes.some(route => route.id === selectedRouteId)) {
      plan = { ...plan, selectedRouteId };
      store.setState({ selectedRouteId });
    }
  }

  /** `keepsTopRank` moves a selection of the top card to the new top card. */
  function showResult(
    destination: Place,
    origin: LatLon,
    result: RouteSearchResult,
    keepsTopRank: boolean,
  ): void {
    const state = store.getState();
    const previous = getSelectedRoute(state);
    const routes = rankByGoal(result.routes);
    const selected =
      previous === null || (keepsTopRank && previous === state.routes[0])
        ? routes[0]
        : findMostSimilarRoute(routes, previous);
    const shown = {
      destination: labelEndpoint(destination, result),
      origin,
      selectedRouteId: selected.id,
    };
    plan = { ...shown, result };
    store.setState({
      ...shown,
      routes,
      start: state.start && labelEndpoint(state.start, result),
      status: 'ready',
      failure: null,
    });
  }

  function selectTopRoute(): void {
    const routes = rankByGoal(store.getState().routes);
    if (plan && routes.length > 0) {
      plan = { ...plan, selectedRouteId: routes[0].id };
      store.setState({ routes, selectedRouteId: routes[0].id });
    }
  }

  function showFailure(failure: RouteFailure): void {
    store.setState({ ...getPlanState(), status: 'failed', failure });
  }

  function clear(): void {
    plan = null;
  }

  return {
    getDepartureAt,
    showResult,
    showFailure,
    rescoreRoutes,
    selectRoute,
    selectTopRoute,
    clear,
  };
}
