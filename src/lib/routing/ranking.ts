import type { Goal } from '../sun/goal';
import type { RouteOption } from './routeOption';

/** Cards whose percentages all lie within this many points are about the same. */
const MAX_SIMILAR_RANGE_PERCENT = 5;

type RouteScore = Pick<RouteOption, 'sunFraction' | 'durationS'>;

/** The whole numbers that a card shows. The two minute figures add up to the duration. */
interface RouteFigures {
  durationMin: number;
  /** Sun percentage for the sun goal, shade percentage for the shade goal. */
  goalPercent: number;
  sunMin: number;
  shadeMin: number;
}

export interface RouteComparison extends RouteFigures {
  isShortest: boolean;
  /** Minutes longer than the shortest route. Never negative. */
  extraMin: number;
  /**
   * Against the shortest route: minutes more sun for the sun goal, minutes
   * less sun for the shade goal. Negative when this route is worse.
   */
  gainMin: number;
}

type RouteVerdict = 'noSun' | 'noShade' | 'aboutTheSame';

function getGoalFraction(
  { sunFraction }: Pick<RouteOption, 'sunFraction'>,
  goal: Goal,
): number {
  return goal === 'sun' ? sunFraction : 1 - sunFraction;
}

/** Returns a copy of `routes` with the best for `goal` first. Ties rank by duration. */
export function rankRoutes<Route extends RouteScore>(
  routes: readonly Route[],
  goal: Goal,
): Route[] {
  return [...routes].sort(
    (a, b) =>
      getGoalFraction(b, goal) - getGoalFraction(a, goal) ||
      a.durationS - b.durationS,
  );
}

/** `routes` must not be empty. */
export function findShortestRoute(routes: readonly RouteOption[]): RouteOption {
  return routes.reduce((best, candidate) =>
    candidate.distanceM < best.distanceM ? candidate : best,
  );
}

export function getRouteFigures(route: RouteScore, goal: Goal): RouteFigures {
  const durationMin = Math.max(1, Math.round(route.durationS / 60));
  const sunPercent = Math.round(route.sunFraction * 100);
  const sunMin = Math.round((durationMin * sunPercent) / 100);
  return {
    durationMin,
    goalPercent: goal === 'sun' ? sunPercent : 100 - sunPercent,
    sunMin,
    shadeMin: durationMin - sunMin,
  };
}

/** Compares `route` with the shortest of `routes`, using only the rounded figures. */
export function compareWithShortest(
  route: RouteOption,
  routes: readonly RouteOption[],
  goal: Goal,
): RouteComparison {
  const shortest = findShortestRoute(routes);
  const figures = getRouteFigures(route, goal);
  const reference = getRouteFigures(shortest, goal);
  return {
    ...figures,
    isShortest: route.id === shortest.id,
    extraMin: figures.durationMin - reference.durationMin,
    gainMin:
      goal === 'sun'
        ? figures.sunMin - reference.sunMin
        : reference.sunMin - figures.sunMin,
  };
}

/** Returns why the choice among `routes` makes little difference, or null when it does. */
export function getRouteVerdict(
  routes: readonly RouteScore[],
  goal: Goal,
): RouteVerdict | null {
  const percents = routes.map(
    route => getRouteFigures(route, goal).goalPercent,
  );
  const bestPercent = Math.max(...percents);
  if (bestPercent === 0) {
    return goal === 'sun' ? 'noSun' : 'noShade';
  }
  return routes.length > 1 &&
    bestPercent - Math.min(...percents) <= MAX_SIMILAR_RANGE_PERCENT
    ? 'aboutTheSame'
    : null;
}
