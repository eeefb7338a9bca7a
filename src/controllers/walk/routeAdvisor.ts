import { createStore } from 'zustand/vanilla';
import type { LatLon } from '../../lib/geo/coordinates';
import { rankRoutes } from '../../lib/routing/ranking';
import { measureGeometry } from '../../lib/routing/routeGeometry';
import {
  WALKING_SPEED_MPS,
  type RouteOption,
} from '../../lib/routing/routeOption';
import { isSameRoute } from '../../lib/routing/routeOverlap';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import { OFF_ROUTE_DISTANCE_M } from '../../lib/walk/routeGuide';
import { findRouteOffer, type RouteOffer } from '../../lib/walk/routeOffer';
import type { Clock, Connectivity } from '../../services/device';
import type { Lifetime } from '../lifetime';
import type { RouteFinder } from '../routes/routeFinder';
import { getFailureKind, type RouteFailure } from '../routes/routePlannerState';
import type { WalkTracker } from './walkTracker';
import { isWalkRunning, type ActiveWalk } from './walkTrackerState';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

interface RouteAdvisorState {
  offer: RouteOffer | null;
  isRerouting: boolean;
  rerouteFailure: RouteFailure['kind'] | null;
}

const IDLE_STATE: RouteAdvisorState = {
  offer: null,
  isRerouting: false,
  rerouteFailure: null,
};

interface Dependencies {
  clock: Clock;
  connectivity: Connectivity;
  lifetime: Lifetime;
  routeFinder: RouteFinder;
  walkTracker: WalkTracker;
}

/** Offers better routes during a walk, and finds a new one on request. It never switches by itself. */
export function createRouteAdvisor({
  clock,
  connectivity,
  lifetime,
  routeFinder,
  walkTracker,
}: Dependencies) {
  const store = createStore(() => IDLE_STATE);
  let request = new AbortController();
  let checkedAt = clock.getNowMs();
  let dismissedRoutes: RouteOption[] = [];

  /** Cancels the running search, clears its results and returns the next one's signal. */
  function restartRequest(): AbortSignal {
    request.abort();
    request = new AbortController();
    store.setState(IDLE_STATE);
    return request.signal;
  }

  function findRoutes(walk: ActiveWalk, origin: LatLon, signal: AbortSignal) {
    return routeFinder.findScoredRoutes({
      origin,
      destination: walk.destination.position,
      departureAt: clock.getNowMs(),
      signal,
    });
  }

  /** Recolours the route for the walker's actual pace, and returns its remainder. */
  async function rescoreRoute(walk: ActiveWalk, signal: AbortSignal) {
    const { route, destination, guidance } = walk;
    const nowMs = clock.getNowMs();
    const walkedMs = (guidance.progressM / WALKING_SPEED_MPS) * SECOND_MS;
    const [wholeRoute, remainingRoute] = await Promise.all(
      [
        { startM: 0, departureAt: nowMs - walkedMs },
        { startM: guidance.progressM, departureAt: nowMs },
      ].map(part =>
        routeFinder.rescoreRemainingRoute({ ...part, route, signal }),
      ),
    );
    if (!signal.aborted) {
      const rescoredRoute = { ...wholeRoute, id: route.id };
      walkTracker.followPlan({ route: rescoredRoute, destination });
    }
    return remainingRoute;
  }

  async function checkForBetterRoute(walk: ActiveWalk, origin: LatLon) {
    const signal = restartRequest();
    try {
      const remainingRoute = await rescoreRoute(walk, signal);
      const knownRoutes = [remainingRoute, ...dismissedRoutes];
      const candidates = (await findRoutes(walk, origin, signal)).filter(
        route => !knownRoutes.some(known => isSameRoute(known, route)),
      );
      if (!signal.aborted) {
        const offer = findRouteOffer(remainingRoute, candidates, walk.goal);
        store.setState({ offer });
      }
    } catch {
      // The walker did not ask for this check, so a failure waits for the next one.
    }
  }

  function isOfferBehind(position: LatLon): boolean {
    const { offer } = store.getState();
    return (
      offer !== null &&
      measureGeometry(offer.route.geometry).matchPosition(position).offsetM >
        OFF_ROUTE_DISTANCE_M
    );
  }

  walkTracker.store.subscribe(({ walk }, { walk: previous }) => {
    if (!isWalkRunning(walk) || !isWalkRunning(previous)) {
      dismissedRoutes = [];
      checkedAt = clock.getNowMs();
      restartRequest();
      return;
    }
    const { lastPoint } = walk;
    const { position, status } = walk.guidance;
    if (
      walk.route.id !== previous.route.id ||
      status !== previous.guidance.status
    ) {
      restartRequest();
    } else if (position && lastPoint && lastPoint !== previous.lastPoint) {
      const isDue = Math.abs(lastPoint.t - checkedAt) >= CHECK_INTERVAL_MS;
      if (isDue && status === 'onRoute' && walk.blocker === null) {
        checkedAt = lastPoint.t;
        checkForBetterRoute(walk, position);
      } else if (isOfferBehind(position)) {
        store.setState({ offer: null });
      }
    }
  });
  lifetime.addCleanup(() => request.abort());
  lifetime.addCleanup(
    connectivity.subscribe(isOnline => {
      if (isOnline && store.getState().rerouteFailure === 'connection') {
        store.setState({ rerouteFailure: null });
      }
    }),
  );

  function followRoute(route: RouteOption): void {
    const { walk } = walkTracker.store.getState();
    checkedAt = clock.getNowMs();
    restartRequest();
    if (walk !== null) {
      walkTracker.followPlan({ route, destination: walk.destination });
    }
  }

  return {
    store,
    acceptOffer(): void {
      const { offer } = store.getState();
      if (offer !== null) {
        followRoute(offer.route);
      }
    },
    dismissOffer(): void {
      const { offer } = store.getState();
      if (offer !== null) {
        dismissedRoutes.push(offer.route);
        store.setState({ offer: null });
      }
    },
    /** Follows the best route for the walk's goal from where the walker is. */
    async reroute(): Promise<void> {
      const { walk } = walkTracker.store.getState();
      if (!walk?.guidance.position || store.getState().isRerouting) {
        return;
      }
      const signal = restartRequest();
      store.setState({ isRerouting: true });
      try {
        const routes = await findRoutes(walk, walk.guidance.position, signal);
        if (!signal.aborted) {
          followRoute(rankRoutes(routes, walk.goal)[0]);
        }
      } catch (error) {
        if (!signal.aborted) {
          const rerouteFailure = getFailureKind(error);
          store.setState({ isRerouting: false, rerouteFailure });
        }
      }
    },
  };
}
