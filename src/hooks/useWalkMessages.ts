import { useStore } from 'zustand';
import {
  getEarningBlocker,
  type ActiveWalk,
  type EarningBlocker,
} from '../controllers/walk/walkTrackerState';
import type { Goal } from '../lib/sun/goal';
import type { RouteOffer } from '../lib/walk/routeOffer';
import { useControllers } from './useControllers';

export type Prompt =
  | { kind: 'endFailed' | 'unsaved' | 'offRoute' }
  | { kind: 'paused'; pausedMs: number }
  | { kind: 'offer'; offer: RouteOffer; goal: Goal };

/** Returns null while `walk` earns, and when it is not tracking. */
export function useEarningBlocker(
  walk: ActiveWalk | null,
): EarningBlocker | null {
  const { deviceStatus, location } = useControllers();
  const access = useStore(location.store, state => state.access);
  return useStore(deviceStatus.store, ({ nowMs }) =>
    walk?.phase === 'tracking' ? getEarningBlocker(walk, access, nowMs) : null,
  );
}

/** Returns the most urgent of the messages that the walker can answer. */
export function useWalkPrompt(walk: ActiveWalk | null): Prompt | null {
  const { backgroundWalk, routeAdvisor } = useControllers();
  const pausedMs = useStore(backgroundWalk.store, state => state.pausedMs);
  const offer = useStore(routeAdvisor.store, state => state.offer);
  if (walk?.phase !== 'tracking') {
    return walk?.phase === 'endFailed' ? { kind: 'endFailed' } : null;
  }
  if (walk.hasUnsavedFixes) {
    return { kind: 'unsaved' };
  }
  if (pausedMs !== null) {
    return { kind: 'paused', pausedMs };
  }
  if (walk.guidance.status === 'offRoute') {
    return { kind: 'offRoute' };
  }
  return offer && { kind: 'offer', offer, goal: walk.goal };
}
