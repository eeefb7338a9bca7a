import { getDistanceM, type LatLon } from '../geo/coordinates';
import { getExposureRanges, measureGeometry } from '../routing/routeGeometry';
import type { RouteOption, RouteStep } from '../routing/routeOption';
import { SECOND_MS } from '../time/durations';
import { getFixPosition, isAccurateFix, type LocationFix } from './locationFix';

export const OFF_ROUTE_DISTANCE_M = 35;
const OFF_ROUTE_FIX_COUNT = 3;
const ARRIVAL_DISTANCE_M = 25;

/** Jitter at the edge of ARRIVAL_DISTANCE_M must not undo an arrival. */
const DEPARTURE_DISTANCE_M = 60;

/** An inaccurate fix moves the walker only once the last accurate one is this old. */
const ACCURATE_FIX_HOLD_MS = 15 * SECOND_MS;

/** Differences this close are noise between the live check and the route's 10 m samples. */
const MIN_EXPOSURE_CHANGE_M = 10;

export interface Guidance {
  status: 'onRoute' | 'offRoute' | 'arrived';
  /** Where to draw the walker: on the route while the fix is within its accuracy of it. */
  position: LatLon | null;
  progressM: number;
  remainingM: number;
  currentStep: RouteStep;
  nextStep: RouteStep;
  nextStepDistanceM: number;
  /** Distance to the route's next stretch of sun, and of shade. Null when none follows. */
  nextSunM: number | null;
  nextShadeM: number | null;
}

/** Creates the tracker of a walker's progress along `route`. */
export function createRouteGuide(route: RouteOption) {
  const line = measureGeometry(route.geometry);
  const exposureRanges = getExposureRanges(route);
  const routeEnd = line.getPositionAt(line.distanceM);
  let position: LatLon | null = null;
  let progressM = 0;
  let offRouteFixCount = 0;
  let hasArrived = false;
  let accurateFixAt = -Infinity;

  /** Returns the point at which sun or shade is judged for `fix`. */
  function locateFix(fix: LocationFix) {
    const match = line.matchPosition(getFixPosition(fix));
    const isOnSidewalk = match.offsetM <= fix.accuracyM;
    const isCovered = (route.coveredRanges ?? []).some(
      ({ startM, endM }) =>
        startM <= match.distanceAlongM && match.distanceAlongM <= endM,
    );
    return {
      ...match,
      position: isOnSidewalk ? match.position : getFixPosition(fix),
      isCovered: isOnSidewalk && isCovered,
    };
  }

  function addFix(fix: LocationFix): void {
    const location = locateFix(fix);
    const isAway = location.offsetM > OFF_ROUTE_DISTANCE_M + fix.accuracyM;
    offRouteFixCount = isAway ? offRouteFixCount + 1 : 0;
    if (isAccurateFix(fix)) {
      accurateFixAt = fix.t;
      hasArrived =
        getDistanceM(getFixPosition(fix), routeEnd) <=
        (hasArrived ? DEPARTURE_DISTANCE_M : ARRIVAL_DISTANCE_M);
    } else if (fix.t - accurateFixAt < ACCURATE_FIX_HOLD_MS) {
      return;
    }
    position = location.position;
    progressM = isAway ? progressM : location.distanceAlongM;
  }

  function getDistanceToExposureM(inSun: boolean): number | null {
    const range = exposureRanges.find(
      candidate =>
        candidate.inSun === inSun &&
        candidate.endM > progressM + MIN_EXPOSURE_CHANGE_M,
    );
    return range
      ? Math.max(range.startM - progressM, MIN_EXPOSURE_CHANGE_M)
      : null;
  }

  function getStatus(): Guidance['status'] {
    if (hasArrived) {
      return 'arrived';
    }
    return offRouteFixCount >= OFF_ROUTE_FIX_COUNT ? 'offRoute' : 'onRoute';
  }

  function getGuidance(): Guidance {
    const { steps } = route;
    const begunCount = steps.filter(
      step => step.startDistanceM <= progressM,
    ).length;
    const nextStep = steps[Math.min(begunCount, steps.length - 1)];
    return {
      status: getStatus(),
      position,
      progressM,
      remainingM: hasArrived ? 0 : line.distanceM - progressM,
      currentStep: steps[Math.max(begunCount - 1, 0)],
      nextStep,
      nextStepDistanceM: Math.max(nextStep.startDistanceM - progressM, 0),
      nextSunM: getDistanceToExposureM(true),
      nextShadeM: getDistanceToExposureM(false),
    };
  }

  return { locateFix, addFix, getGuidance };
}
