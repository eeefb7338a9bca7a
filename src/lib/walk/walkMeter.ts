import { SECOND_MS } from '../time/durations';
import { createFixFilter } from './fixFilter';
import { isAccurateFix, type LocationFix } from './locationFix';
import { createOdometer } from './odometer';
import { createSpeedGate } from './speedGate';
import { EMPTY_TOTALS, type TrackPoint, type WalkTotals } from './walk';

export const MAX_INTERVAL_MS = 75 * SECOND_MS;

/** Why the latest fix earns nothing. */
export type MeterBlocker = 'weakGps' | 'tooFast';

interface Options {
  startedAt: number;
  /** Returns null where no building data covers `fix`. Called once per accepted fix. */
  isInSun(fix: LocationFix): boolean | null;
  /** The stored totals of a walk that continues after a restart. */
  initialTotals?: WalkTotals;
}

/** Creates the accumulator of one walk's distance and time. Each fix costs constant time. */
export function createWalkMeter({
  startedAt,
  isInSun,
  initialTotals = EMPTY_TOTALS,
}: Options) {
  const filterFix = createFixFilter(startedAt);
  const speedGate = createSpeedGate();
  let odometer = createOdometer();
  let exposureMs = { sun: 0, shade: 0 };
  let lastPoint: TrackPoint | null = null;
  let isInterrupted = false;
  /** Prevents a second credit for the same time when timestamps jump backwards. */
  let creditedUntil = startedAt;

  function addExposure(inSun: boolean | null, fromMs: number, toMs: number) {
    const durationMs = Math.max(0, toMs - Math.max(fromMs, creditedUntil));
    return {
      sun: exposureMs.sun + (inSun === true ? durationMs : 0),
      shade: exposureMs.shade + (inSun === false ? durationMs : 0),
    };
  }

  /** Returns whether an interval may run from the last point, or the start, to `timeMs`. */
  function isContinuousUntil(timeMs: number): boolean {
    return (
      !isInterrupted &&
      (lastPoint === null || isAccurateFix(lastPoint)) &&
      timeMs - (lastPoint?.t ?? startedAt) <= MAX_INTERVAL_MS
    );
  }

  function creditInterval(point: TrackPoint): void {
    if (lastPoint !== null && lastPoint.t >= creditedUntil) {
      odometer.addInterval(lastPoint, point);
    }
    exposureMs = addExposure(point.inSun, lastPoint?.t ?? startedAt, point.t);
    creditedUntil = Math.max(creditedUntil, point.t);
  }

  function addAcceptedFix(fix: LocationFix): TrackPoint {
    const isWalking = isAccurateFix(fix) && speedGate.checkFix(fix);
    const isQualified = isWalking && isContinuousUntil(fix.t);
    const point = { ...fix, inSun: isInSun(fix), isQualified };
    if (isQualified) {
      creditInterval(point);
    } else if (speedGate.isLockedOut()) {
      odometer.discardRemainder();
      if (!speedGate.isWalkingConfirmed()) {
        // The first window turned out to be a ride, so what it was credited is void.
        odometer = createOdometer();
        exposureMs = { sun: 0, shade: 0 };
      }
    }
    lastPoint = point;
    isInterrupted = false;
    return point;
  }

  function getBlocker(): MeterBlocker | null {
    if (lastPoint !== null && !isAccurateFix(lastPoint)) {
      return 'weakGps';
    }
    return speedGate.isLockedOut() ? 'tooFast' : null;
  }

  function toTotals(distanceM: number, { sun, shade }: typeof exposureMs) {
    return {
      distanceM: initialTotals.distanceM + distanceM,
      sunSeconds: initialTotals.sunSeconds + Math.round(sun / SECOND_MS),
      shadeSeconds: initialTotals.shadeSeconds + Math.round(shade / SECOND_MS),
    };
  }

  return {
    /** Returns the points to store: none for a dropped fix, several after a jump. */
    addFix(fix: LocationFix): TrackPoint[] {
      const { acceptedFixes, isJump } = filterFix(fix);
      if (isJump) {
        isInterrupted = true;
        speedGate.clearHistory();
        odometer.discardRemainder();
      }
      return acceptedFixes.map(addAcceptedFix);
    },
    /** Makes the time until the next fix earn nothing. */
    interrupt(): void {
      isInterrupted = true;
    },
    getBlocker,
    /** Returns the totals up to the last fix, without the unfinished distance step. */
    getTotals: (): WalkTotals => toTotals(odometer.getCountedM(), exposureMs),
    /** Returns the totals of a walk that ends at `endedAt`. It changes no state. */
    getFinalTotals(endedAt: number): WalkTotals {
      const finalExposureMs =
        lastPoint !== null &&
        getBlocker() === null &&
        isContinuousUntil(endedAt)
          ? addExposure(lastPoint.inSun, lastPoint.t, endedAt)
          : exposureMs;
      return toTotals(odometer.getTotalM(), finalExposureMs);
    },
  };
}
