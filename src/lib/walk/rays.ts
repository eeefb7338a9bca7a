import type { Goal } from '../sun/goal';
import { MINUTE_MS } from '../time/durations';
import type { Walk, WalkTotals } from './walk';

export const DAILY_RAY_LIMIT = 200;
export const BONUS_DISTANCE_M = 500;
export const BONUS_RAYS = 5;
export const MIN_WALK_DURATION_MS = 2 * MINUTE_MS;

export function toFullMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

/** Returns the parts of a walk's rays before the daily limit applies. */
export function getRayBreakdown(goal: Goal, totals: WalkTotals) {
  const goalSeconds = goal === 'sun' ? totals.sunSeconds : totals.shadeSeconds;
  const minuteRays = toFullMinutes(goalSeconds);
  const bonusRays = totals.distanceM >= BONUS_DISTANCE_M ? BONUS_RAYS : 0;
  return { minuteRays, bonusRays, uncappedRays: minuteRays + bonusRays };
}

/** `priorRays` is what the other walks of the same local date earned. */
export function calculateRays(
  goal: Goal,
  totals: WalkTotals,
  priorRays: number,
): number {
  const { uncappedRays } = getRayBreakdown(goal, totals);
  return Math.min(uncappedRays, Math.max(0, DAILY_RAY_LIMIT - priorRays));
}

/** Returns the status and the rays of a walk that ends at `endedAt`. */
export function getWalkOutcome(
  walk: WalkTotals & Pick<Walk, 'goal' | 'startedAt'>,
  endedAt: number,
  priorRays: number,
): Pick<Walk, 'status' | 'raysEarned'> {
  return endedAt - walk.startedAt < MIN_WALK_DURATION_MS
    ? { status: 'discarded', raysEarned: 0 }
    : {
        status: 'completed',
        raysEarned: calculateRays(walk.goal, walk, priorRays),
      };
}
