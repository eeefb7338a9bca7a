import { getRouteFigures, rankRoutes } from '../routing/ranking';
import type { RouteOption } from '../routing/routeOption';
import type { Goal } from '../sun/goal';

const MIN_OFFER_GAIN_POINTS = 10;

export interface RouteOffer {
  route: RouteOption;
  /** Share of the offered route, and of what remains of the current one, in the goal condition. */
  goalPercent: number;
  currentGoalPercent: number;
  /** Negative when the offered route is quicker. */
  extraMin: number;
}

/** Returns the best of `candidates` if it beats `remainingRoute` by MIN_OFFER_GAIN_POINTS. */
export function findRouteOffer(
  remainingRoute: RouteOption,
  candidates: readonly RouteOption[],
  goal: Goal,
): RouteOffer | null {
  const route = rankRoutes(candidates, goal).at(0);
  if (route === undefined) {
    return null;
  }
  const offered = getRouteFigures(route, goal);
  const current = getRouteFigures(remainingRoute, goal);
  return offered.goalPercent - current.goalPercent >= MIN_OFFER_GAIN_POINTS
    ? {
        route,
        goalPercent: offered.goalPercent,
        currentGoalPercent: current.goalPercent,
        extraMin: offered.durationMin - current.durationMin,
      }
    : null;
}
