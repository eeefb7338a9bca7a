import { getFixDistanceM, type LocationFix } from './locationFix';

const STEP_ACCURACY_FACTOR = 2.5;

/** Android reports a missing accuracy as 0, which would count all jitter as distance. */
const MIN_ACCURACY_M = 3;

/** Returns the displacement below which `fix` cannot be told from GPS jitter. */
export function getJitterRadiusM(fix: LocationFix): number {
  return STEP_ACCURACY_FACTOR * Math.max(fix.accuracyM, MIN_ACCURACY_M);
}

/** Creates a distance counter that advances in steps longer than the GPS jitter. */
export function createOdometer() {
  let countedM = 0;
  let step: { from: LocationFix; to: LocationFix; countedMs: number } | null =
    null;

  /** A step that spans uncounted intervals is prorated by its counted time. */
  function getRemainderM(): number {
    if (step === null) {
      return 0;
    }
    const { from, to, countedMs } = step;
    return (getFixDistanceM(from, to) * countedMs) / (to.t - from.t);
  }

  return {
    addInterval(previous: LocationFix, fix: LocationFix): void {
      step = {
        from: step?.from ?? previous,
        to: fix,
        countedMs: (step?.countedMs ?? 0) + fix.t - previous.t,
      };
      if (getFixDistanceM(step.from, fix) >= getJitterRadiusM(fix)) {
        countedM += getRemainderM();
        step = null;
      }
    },
    /** Discards the unfinished step, so that the next one cannot span a jump or a ride. */
    discardRemainder(): void {
      step = null;
    },
    getCountedM: () => countedM,
    getTotalM: () => countedM + getRemainderM(),
  };
}
