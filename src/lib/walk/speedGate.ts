import { SECOND_MS } from '../time/durations';
import { getFixDistanceM, type LocationFix } from './locationFix';

const MAX_WALKING_SPEED_MPS = 3;
const MIN_WINDOW_MS = 15 * SECOND_MS;
const MAX_WINDOW_MS = 100 * SECOND_MS;
const LOCKOUT_DISTANCE_M = 50;

/** Lengthens the window for imprecise fixes, so their error adds at most about 1 m/s. */
function getWindowMs(from: LocationFix, to: LocationFix): number {
  const errorM = 2 * Math.max(from.accuracyM, to.accuracyM);
  return Math.max(MIN_WINDOW_MS, errorM * SECOND_MS);
}

/** Returns the mean speed from `from` to `to`, over at least one full window. */
function getWindowSpeedMps(from: LocationFix, to: LocationFix): number {
  const durationMs = Math.max(to.t - from.t, getWindowMs(from, to));
  return getFixDistanceM(from, to) / (durationMs / SECOND_MS);
}

/** Imprecise fixes must be further apart, or jitter at a red light would end the lockout. */
function hasCoveredLockoutDistance(from: LocationFix, to: LocationFix) {
  const errorM = 2 * (from.accuracyM + to.accuracyM);
  return getFixDistanceM(from, to) >= Math.max(LOCKOUT_DISTANCE_M, errorM);
}

/**
 * Creates the check that tells walking from riding. It takes accurate fixes in time
 * order. After a ride it stays closed until LOCKOUT_DISTANCE_M have been walked.
 */
export function createSpeedGate() {
  let history: LocationFix[] = [];
  let wasTooFast = false;
  let isWalkingConfirmed = false;
  /** `origin` is the first slow fix, because the interval before it contains the braking. */
  let lockout: { origin: LocationFix | null } | null = null;

  function appendToHistory(fix: LocationFix): void {
    history.push(fix);
    while (history.length > 1 && fix.t - history[1].t >= MAX_WINDOW_MS) {
      history.shift();
    }
  }

  function updateLockout(fix: LocationFix, isTooFast: boolean): void {
    if (isTooFast) {
      // One fast fix among frequent ones is an outlier, not a ride.
      const intervalMs = fix.t - (history.at(-1) ?? fix).t;
      if (wasTooFast || intervalMs >= MIN_WINDOW_MS) {
        lockout = { origin: null };
      }
    } else if (lockout !== null) {
      const origin = lockout.origin ?? fix;
      lockout = hasCoveredLockoutDistance(origin, fix) ? null : { origin };
    }
  }

  return {
    /** Records `fix` and returns whether the interval that it ends was walked. */
    checkFix(fix: LocationFix): boolean {
      const windowStart = history
        .filter(old => fix.t - old.t >= getWindowMs(old, fix))
        .at(-1);
      const speedMps = Math.max(
        fix.speedMps ?? 0,
        getWindowSpeedMps(windowStart ?? history[0] ?? fix, fix),
      );
      const isTooFast = speedMps > MAX_WALKING_SPEED_MPS;
      const isWalking = !isTooFast && lockout === null;
      updateLockout(fix, isTooFast);
      appendToHistory(fix);
      wasTooFast = isTooFast;
      isWalkingConfirmed ||= isWalking && windowStart !== undefined;
      return isWalking;
    },
    isLockedOut: () => lockout !== null,
    /** Returns whether any full window so far was covered at walking speed. */
    isWalkingConfirmed: () => isWalkingConfirmed,
    /** Forgets the positions before a jump. A lockout continues. */
    clearHistory(): void {
      history = [];
      lockout &&= { origin: null };
    },
  };
}
