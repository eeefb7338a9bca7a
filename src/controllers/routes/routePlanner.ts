import { createStore } from 'zustand/vanilla';
import type { LatLon } from '../../lib/geo/coordinates';
import type { Place } from '../../lib/geo/place';
import { MINUTE_MS } from '../../lib/time/durations';
import { getFixPosition } from '../../lib/walk/locationFix';
import type { Clock } from '../../services/device';
import { isLocationGranted } from '../core/locationController';
import type { Lifetime } from '../lifetime';
import { createPlanResults, type Endpoint } from './planResults';
import {
  subscribeToPlanTriggers,
  type PlanTriggerSources,
} from './planTriggers';
import type { RouteFinder } from './routeFinder';
import {
  getFailureKind,
  IDLE_STATE,
  MAX_DEPARTURE_OFFSET_MIN,
  normalizeDepartureOffset,
  type RoutePlannerState,
} from './routePlannerState';

const SEARCH_INTERVAL_MS = 5 * MINUTE_MS;
/** The slider's whole range, until the next search. */
const RESCORING_HORIZON_MS =
  MAX_DEPARTURE_OFFSET_MIN * MINUTE_MS + SEARCH_INTERVAL_MS;

interface Dependencies extends PlanTriggerSources {
  clock: Clock;
  lifetime: Lifetime;
  routeFinder: RouteFinder;
}

export function createRoutePlanner(dependencies: Dependencies) {
  const { clock, lifetime, location, routeFinder } = dependencies;
  const store = createStore<RoutePlannerState>(() => IDLE_STATE);
  const results = createPlanResults(dependencies, store);
  let request: AbortController | null = null;
  let searchedAt = 0;

  /** Returns where a plan starts: the picked start, else the latest fix, else null. */
  function getOrigin(): LatLon | null {
    const { fix } = location.store.getState();
    return store.getState().start?.position ?? (fix && getFixPosition(fix));
  }

  function cancelRequest(): void {
    request?.abort();
    request = null;
  }

  /** A refresh shows no progress and keeps the selected route. */
  async function search(destination: Place, isRefresh = false): Promise<void> {
    cancelRequest();
    const origin = getOrigin();
    if (origin === null) {
      const isGranted = isLocationGranted(location.store.getState().access);
      store.setState({
        status: isGranted ? 'locating' : 'needsStart',
        failure: null,
      });
      return;
    }
    request = new AbortController();
    const { signal } = request;
    searchedAt = clock.getNowMs();
    if (!isRefresh) {
      store.setState({ status: 'loading', progress: 0, failure: null });
    }
    const { departureOffsetMin } = store.getState();
    try {
      const result = await routeFinder.searchRoutes({
        origin,
        destination: destination.position,
        departureAt: results.getDepartureAt(),
        departureRange: [searchedAt, searchedAt + RESCORING_HORIZON_MS],
        signal,
        onProgress: progress => !signal.aborted && store.setState({ progress }),
      });
      if (!signal.aborted) {
        results.showResult(destination, origin, result, !isRefresh);
        if (departureOffsetMin !== store.getState().departureOffsetMin) {
          results.rescoreRoutes();
        }
      }
    } catch (error) {
      if (!signal.aborted) {
        results.showFailure({ kind: getFailureKind(error), destination });
      }
    }
  }

  /** Searches the trip on screen again, if there is one. */
  async function searchAgain(): Promise<void> {
    const { destination } = store.getState();
    if (destination !== null) {
      await search(destination);
    }
  }

  function planTo(destination: Endpoint): Promise<void> {
    store.setState({
      destination,
      origin: null,
      routes: [],
      selectedRouteId: null,
    });
    return search(destination);
  }

  async function setStart(start: Endpoint | null): Promise<void> {
    const { destination, failure } = store.getState();
    const requested = failure?.destination ?? destination;
    store.setState({ start });
    if (requested !== null) {
      await planTo(requested);
    }
  }

  async function retry(): Promise<void> {
    const { destination, failure } = store.getState();
    if (failure !== null) {
      await (failure.destination === destination
        ? search(destination)
        : planTo(failure.destination));
    }
  }

  function previewDepartureOffset(offsetMin: number): void {
    const departureOffsetMin = normalizeDepartureOffset(offsetMin);
    if (departureOffsetMin !== store.getState().departureOffsetMin) {
      store.setState({ departureOffsetMin });
      results.rescoreRoutes();
    }
  }

  function closePlan(start: Place | null): void {
    cancelRequest();
    results.clear();
    store.setState({ ...IDLE_STATE, start });
  }

  /** Closes the plan. A picked start is kept only while there is no fix to start from. */
  function clear(): void {
    const { fix } = location.store.getState();
    closePlan(fix === null ? store.getState().start : null);
  }

  function refreshPlan(): void {
    const { destination, status } = store.getState();
    results.rescoreRoutes();
    const isDue = Math.abs(clock.getNowMs() - searchedAt) >= SEARCH_INTERVAL_MS;
    if (destination !== null && status === 'ready' && isDue) {
      search(destination, true);
    }
  }

  subscribeToPlanTriggers(dependencies, store, {
    clear,
    refreshPlan,
    retry,
    searchAgain,
    selectTopRoute: results.selectTopRoute,
  });
  lifetime.addCleanup(cancelRequest);

  return {
    store,
    getOrigin,
    planTo: (destination: Place) => planTo(destination),
    /** `defaultName` stands until the nearest street is known, or if there is none. */
    dropPin: (position: LatLon, defaultName: string) =>
      planTo({ name: defaultName, position, isPin: true }),
    /** Null returns to the live fix. */
    setStart: (start: Place | null) => setStart(start),
    dropStartPin: (position: LatLon, defaultName: string) =>
      setStart({ name: defaultName, position, isPin: true }),
    selectRoute: results.selectRoute,
    /** Rescores the routes without a search, while the slider is dragged. */
    previewDepartureOffset,
    commitDepartureOffset(offsetMin: number): Promise<void> {
      previewDepartureOffset(offsetMin);
      return searchAgain();
    },
    retry,
    clear,
    reset: () => closePlan(null),
  };
}
