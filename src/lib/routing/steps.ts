import { getCrossProduct, getDirection, getDotProduct } from '../geo/polyline';
import type { RouteLine } from './routeLine';
import type { Maneuver, RouteStep } from './routeOption';
import type { StreetEdge } from './streetGraph';
import {
  getPointAt,
  getStretches,
  getStretchLengthM,
  type Stretch,
} from './stretches';

/** A shorter stretch is a jog, and joins the step before it. */
const MIN_STEP_LENGTH_M = 45;
/** The first and the last stretch need less: they set the walker off and lead to the door. */
const MIN_END_STEP_LENGTH_M = 25;
/** Consecutive jogs longer than this together are one step of their own. */
const MAX_JOG_RUN_LENGTH_M = 80;
/** The heading at each end of a stretch is measured over this length. */
const HEADING_LENGTH_M = 45;
const MIN_SLIGHT_TURN_DEG = 30;
const MIN_TURN_DEG = 55;

/** Returns the change of heading between two stretches. Left is positive. */
function getTurnDeg(line: RouteLine, before: Stretch, after: Stretch): number {
  const inbound = getDirection(
    getPointAt(line, Math.max(before.startM, before.endM - HEADING_LENGTH_M)),
    getPointAt(line, before.endM),
  );
  const outbound = getDirection(
    getPointAt(line, after.startM),
    getPointAt(line, Math.min(after.endM, after.startM + HEADING_LENGTH_M)),
  );
  const turnRad = Math.atan2(
    getCrossProduct(inbound, outbound),
    getDotProduct(inbound, outbound),
  );
  return (turnRad * 180) / Math.PI;
}

/** Returns null when `after` merely continues `before`. */
function getManeuver(
  line: RouteLine,
  before: Stretch,
  after: Stretch,
): Maneuver | null {
  const turnDeg = getTurnDeg(line, before, after);
  if (Math.abs(turnDeg) >= MIN_TURN_DEG) {
    return turnDeg > 0 ? 'left' : 'right';
  }
  if (before.streetName === after.streetName) {
    const changesSide = before.side && after.side && before.side !== after.side;
    return changesSide ? 'cross' : null;
  }
  if (Math.abs(turnDeg) >= MIN_SLIGHT_TURN_DEG) {
    return turnDeg > 0 ? 'slightLeft' : 'slightRight';
  }
  return 'straight';
}

function mergeContinuations(
  line: RouteLine,
  stretches: readonly Stretch[],
): Stretch[] {
  const merged: Stretch[] = [];
  for (const stretch of stretches) {
    const last = merged[merged.length - 1];
    if (last && getManeuver(line, last, stretch) === null) {
      const side = last.side ?? stretch.side;
      merged[merged.length - 1] = { ...last, side, endM: stretch.endM };
    } else {
      merged.push(stretch);
    }
  }
  return merged;
}

/** Drops the shortest jog first, because its neighbours may then merge into one step. */
function removeJogs(line: RouteLine, stretches: readonly Stretch[]): Stretch[] {
  let remaining = mergeContinuations(line, stretches);
  while (remaining.length > 1) {
    const lastIndex = remaining.length - 1;
    const jogLengthsM = remaining.map((stretch, index) => {
      const lengthM = getStretchLengthM(stretch);
      const isAtEnd = index === 0 || index === lastIndex;
      const minLengthM = isAtEnd ? MIN_END_STEP_LENGTH_M : MIN_STEP_LENGTH_M;
      return lengthM < minLengthM ? lengthM : Infinity;
    });
    const shortestM = Math.min(...jogLengthsM);
    if (shortestM === Infinity) {
      break;
    }
    const jogIndex = jogLengthsM.indexOf(shortestM);
    const startM = remaining[jogIndex - 1]?.endM ?? 0;
    const endM = remaining[jogIndex + 1]?.startM ?? line.distanceM;
    if (endM - startM > MAX_JOG_RUN_LENGTH_M) {
      remaining[jogIndex] = { ...remaining[jogIndex], startM, endM };
    } else {
      remaining.splice(jogIndex, 1);
    }
    remaining = mergeContinuations(line, remaining);
  }
  return remaining;
}

/** Returns the steps of `line`. They cover it without gaps and end with 'arrive'. */
export function buildSteps(
  line: RouteLine,
  namedEdges: readonly StreetEdge[],
): RouteStep[] {
  const stretches = removeJogs(line, getStretches(line, namedEdges));
  // A step begins where the previous stretch ends, so its cue comes before the jog or crossing.
  const boundariesM = [
    0,
    ...stretches.slice(0, -1).map(({ endM }) => endM),
    line.distanceM,
  ];
  const steps = stretches.map(
    (stretch, index): RouteStep => ({
      maneuver:
        index === 0
          ? 'depart'
          : getManeuver(line, stretches[index - 1], stretch) ?? 'straight',
      streetName: stretch.streetName,
      side: stretch.side,
      startDistanceM: boundariesM[index],
      distanceM: boundariesM[index + 1] - boundariesM[index],
    }),
  );
  return [
    ...steps,
    {
      maneuver: 'arrive',
      streetName: null,
      side: null,
      startDistanceM: line.distanceM,
      distanceM: 0,
    },
  ];
}
