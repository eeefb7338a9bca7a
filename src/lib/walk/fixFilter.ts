import { SECOND_MS } from '../time/durations';
import { getFixDistanceM, type LocationFix } from './locationFix';

const MAX_PLAUSIBLE_SPEED_MPS = 50;
const NEW_REFERENCE_FIX_COUNT = 3;

interface FilterResult {
  /** Empty for a dropped fix. Holds the earlier dropped fixes too when `isJump`. */
  acceptedFixes: LocationFix[];
  /** Whether the first accepted fix is discontinuous with the previous reference. */
  isJump: boolean;
}

const DROPPED: FilterResult = { acceptedFixes: [], isJump: false };

function isPlausibleSuccessor(previous: LocationFix, fix: LocationFix) {
  const durationS = (fix.t - previous.t) / SECOND_MS;
  return (
    durationS > 0 &&
    getFixDistanceM(previous, fix) <= MAX_PLAUSIBLE_SPEED_MPS * durationS
  );
}

/**
 * Creates a filter that drops fixes that precede `startedAt`, arrive out of order
 * or imply an impossible speed. Consecutive dropped fixes that agree with each other
 * replace the reference, which recovers from a bad fix that was accepted.
 */
export function createFixFilter(startedAt: number) {
  let reference: LocationFix | null = null;
  let droppedFixes: LocationFix[] = [];

  function acceptFixes(acceptedFixes: LocationFix[], isJump: boolean) {
    reference = acceptedFixes[acceptedFixes.length - 1];
    droppedFixes = [];
    return { acceptedFixes, isJump };
  }

  return function filterFix(fix: LocationFix): FilterResult {
    if (
      ![fix.t, fix.lat, fix.lon].every(Number.isFinite) ||
      fix.t < startedAt
    ) {
      return DROPPED;
    }
    if (reference === null || isPlausibleSuccessor(reference, fix)) {
      return acceptFixes([fix], false);
    }
    const lastDropped = droppedFixes.at(-1);
    droppedFixes =
      lastDropped && isPlausibleSuccessor(lastDropped, fix)
        ? [...droppedFixes, fix]
        : [fix];
    return droppedFixes.length === NEW_REFERENCE_FIX_COUNT
      ? acceptFixes(droppedFixes, true)
      : DROPPED;
  };
}
