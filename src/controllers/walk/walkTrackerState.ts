import type { Place } from '../../lib/geo/place';
import type { Goal } from '../../lib/sun/goal';
import { calculateRays, DAILY_RAY_LIMIT } from '../../lib/walk/rays';
import { MAX_INTERVAL_MS, type MeterBlocker } from '../../lib/walk/walkMeter';
import type { WalkReadings } from '../../lib/walk/walkSession';
import type { LocationAccess } from '../../services/location';
import type { UnreadSummary } from '../../storage/unreadSummaryRepository';

export type WalkPhase =
  | 'tracking'
  /** The app is in the background, where the system does not track. */
  | 'paused'
  /** The process died during the walk. The walker resumes or finishes it. */
  | 'interrupted'
  | 'ending'
  /** Tracking has stopped, and the result is not stored yet. */
  | 'endFailed';

export interface ActiveWalk extends WalkReadings {
  id: string;
  goal: Goal;
  startedAt: number;
  destination: Place;
  phase: WalkPhase;
  /** Where the walk ends unless it continues. Null while it is tracking or paused. */
  stoppedAt: number | null;
  /** Rays of the earlier walks of this walk's local date. */
  priorRays: number;
  /** Whether fixes are waiting in memory after a failed write. */
  hasUnsavedFixes: boolean;
}

export interface WalkTrackerState {
  walk: ActiveWalk | null;
  unreadSummary: UnreadSummary | null;
}

export function getRaysSoFar({ goal, totals, priorRays }: ActiveWalk): number {
  return calculateRays(goal, totals, priorRays);
}

export function isWalkRunning(
  walk: ActiveWalk | null,
): walk is ActiveWalk & { phase: 'tracking' | 'paused' } {
  return walk?.phase === 'tracking' || walk?.phase === 'paused';
}

export type EarningBlocker =
  | MeterBlocker
  | 'noAccess'
  | 'approximate'
  | 'waitingForGps'
  | 'dailyLimit'
  | 'noBuildings';

/** Returns why `walk` earns nothing at `nowMs`, or null while it can earn. */
export function getEarningBlocker(
  walk: ActiveWalk,
  access: LocationAccess,
  nowMs: number,
): EarningBlocker | null {
  const { lastPoint, blocker, priorRays } = walk;
  if (access !== 'precise') {
    return access === 'approximate' ? 'approximate' : 'noAccess';
  }
  if (lastPoint === null || nowMs - lastPoint.t > MAX_INTERVAL_MS) {
    return 'waitingForGps';
  }
  if (blocker !== null) {
    return blocker;
  }
  if (priorRays + getRaysSoFar(walk) >= DAILY_RAY_LIMIT) {
    return 'dailyLimit';
  }
  return lastPoint.inSun === null ? 'noBuildings' : null;
}
