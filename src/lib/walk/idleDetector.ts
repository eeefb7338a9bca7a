import { MINUTE_MS } from '../time/durations';
import { getFixDistanceM, type LocationFix } from './locationFix';
import { getJitterRadiusM } from './odometer';

export const IDLE_TIMEOUT_MS = 20 * MINUTE_MS;

/** Wider than a home or a café, where a forgotten walk's fixes wander. */
const IDLE_RADIUS_M = 50;

/** Creates the check for a walker who has not moved for IDLE_TIMEOUT_MS. */
export function createIdleDetector(startMs: number) {
  let restingFix: LocationFix | null = null;
  let movedAt = startMs;

  return {
    addFix(fix: LocationFix, timeMs: number): void {
      restingFix ??= fix;
      const radiusM = Math.max(
        IDLE_RADIUS_M,
        getJitterRadiusM(fix),
        getJitterRadiusM(restingFix),
      );
      if (getFixDistanceM(restingFix, fix) > radiusM) {
        restingFix = fix;
        movedAt = timeMs;
      } else if (fix.accuracyM < restingFix.accuracyM) {
        restingFix = fix;
      }
    },
    isIdleAt: (timeMs: number) => timeMs - movedAt >= IDLE_TIMEOUT_MS,
  };
}
