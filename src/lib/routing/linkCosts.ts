import { samplePolyline } from '../geo/polyline';
import type { Goal } from '../sun/goal';
import type { ShadowIndex } from '../sun/shadowIndex';
import type { SunPosition } from '../sun/sunPosition';
import { getAvoidancePenaltyM } from './centerlineSearch';
import { getSunOnArrival } from './scoring';
import type { Link } from './sidewalkLinks';
import type { Trip } from './trip';

const SAMPLE_SPACING_M = 14;
/** The sun moves a quarter of a degree while the walker covers this distance. */
const SUN_UPDATE_DISTANCE_M = 80;
/** For the shortest route: metres of detour that avoiding one crossing is worth. */
const CROSSING_PENALTY_M = 10;
/** For a goal: metres in the wrong condition that avoiding one crossing is worth. */
const GOAL_CROSSING_PENALTY_M = 3;
/** For a goal: the cost of any metre, relative to a metre in the wrong condition. */
export const GOAL_COST_PER_M = 0.05;
/** For the shortest route: an uncovered way through a footprint is seldom a public one. */
const FOOTPRINT_PENALTY_PER_M = 0.3;

/** `walkedM` is the length of the path before `link`. Infinity forbids the link. */
export type LinkCost = (link: Link, walkedM: number) => number;

/** Metres in each condition. Those inside a footprint count for neither goal. */
type LinkExposure = Record<Goal | 'footprint', number>;

export function getLengthCost({ edge, isCrossing, lengthM }: Link): number {
  return (
    lengthM +
    (isCrossing ? CROSSING_PENALTY_M : getAvoidancePenaltyM(edge.way, lengthM))
  );
}

function measureExposure(
  { edge, points, lengthM }: Link,
  sun: SunPosition,
  shadowIndex: ShadowIndex,
): LinkExposure {
  if (edge.way.isCovered) {
    return { sun: 0, shade: lengthM, footprint: 0 };
  }
  const exposure = { sun: 0, shade: 0, footprint: 0 };
  const samples = samplePolyline(points, lengthM, SAMPLE_SPACING_M);
  const pieceM = lengthM / samples.length;
  for (let index = 0; index < samples.length; index++) {
    const x = samples[index][0];
    const y = samples[index][1];
    const condition = shadowIndex.getExposure(x, y, sun);
    if (condition === 'sun') {
      exposure.sun += pieceM;
    } else if (shadowIndex.isInsideFootprint(x, y)) {
      exposure.footprint += pieceM;
    } else if (condition === 'shade') {
      exposure.shade += pieceM;
    }
  }
  return exposure;
}

/**
 * Returns the cost function of each search. A goal's cost is mainly the metres
 * spent in the other condition. All share one measurement per link, taken for
 * the time at which a search first reaches it.
 */
export function createLinkCosts(
  { origin, departureAt }: Trip,
  shadowIndex: ShadowIndex,
): Record<Goal | 'shortest', LinkCost> {
  const exposures: (LinkExposure | undefined)[] = [];
  const suns: (SunPosition | undefined)[] = [];

  function getSun(walkedM: number): SunPosition {
    const index = Math.round(walkedM / SUN_UPDATE_DISTANCE_M);
    return (suns[index] ??= getSunOnArrival(
      origin,
      departureAt,
      index * SUN_UPDATE_DISTANCE_M,
    ));
  }

  function getExposure(link: Link, walkedM: number): LinkExposure {
    return (exposures[link.index] ??= measureExposure(
      link,
      getSun(walkedM + link.lengthM / 2),
      shadowIndex,
    ));
  }

  function createGoalCost(goal: Goal): LinkCost {
    return (link, walkedM) => {
      const { lengthM } = link;
      const matchingM = getExposure(link, walkedM)[goal];
      const penaltyM = link.isCrossing
        ? GOAL_CROSSING_PENALTY_M
        : getAvoidancePenaltyM(link.edge.way, lengthM);
      return lengthM * (1 + GOAL_COST_PER_M) - matchingM + penaltyM;
    };
  }

  return {
    shortest: (link, walkedM) =>
      getLengthCost(link) +
      getExposure(link, walkedM).footprint * FOOTPRINT_PENALTY_PER_M,
    sun: createGoalCost('sun'),
    shade: createGoalCost('shade'),
  };
}
