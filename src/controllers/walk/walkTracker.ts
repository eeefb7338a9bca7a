import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../lib/time/durations';
import { createIdleDetector } from '../../lib/walk/idleDetector';
import { getFixPosition, type LocationFix } from '../../lib/walk/locationFix';
import type { Database } from '../../services/Database';
import type { Clock } from '../../services/device';
import type { WalkPlan } from '../../storage/activeWalkRepository';
import {
  deleteUnreadSummaries,
  readUnreadSummary,
} from '../../storage/unreadSummaryRepository';
import type { LocationController } from '../core/locationController';
import type { ProgressController } from '../core/progressController';
import type { Lifetime } from '../lifetime';
import type { TileLoader } from '../tiles/tileLoader';
import { openNewWalk, openStoredWalk, type OpenWalk } from './openWalk';
import {
  isWalkRunning,
  type ActiveWalk,
  type WalkPhase,
  type WalkTrackerState,
} from './walkTrackerState';
import type { WalkRequest } from './walkWriter';

interface Dependencies {
  clock: Clock;
  database: Database;
  lifetime: Lifetime;
  location: LocationController;
  progress: ProgressController;
  tileLoader: TileLoader;
}

/** Creates the owner of the active walk. It runs on fixes, so it needs no screen or timer. */
export async function createWalkTracker(dependencies: Dependencies) {
  const { clock, database, lifetime, location, progress, tileLoader } =
    dependencies;
  const unreadSummary = await readUnreadSummary(database);
  let openWalk: OpenWalk | null = await openStoredWalk(dependencies);
  let idleDetector = createIdleDetector(clock.getNowMs());
  const enqueueCommand = pLimit(1);
  const store = createStore<WalkTrackerState>(() => ({
    walk: openWalk?.initialState ?? null,
    unreadSummary,
  }));

  const getPhase = () => store.getState().walk?.phase;

  function updateWalk(changes: Partial<ActiveWalk>): void {
    store.setState(({ walk }) => ({ walk: walk && { ...walk, ...changes } }));
  }

  function setPhase(phase: WalkPhase, stoppedAt: number | null = null): void {
    updateWalk({ phase, stoppedAt });
    location.setWalkTracking(phase === 'tracking');
  }

  function beginTracking(): void {
    idleDetector = createIdleDetector(clock.getNowMs());
    setPhase('tracking');
  }

  async function saveProgress(): Promise<void> {
    const hasUnsavedFixes = await openWalk?.writer.flush().then(
      () => false,
      () => true,
    );
    if (hasUnsavedFixes !== store.getState().walk?.hasUnsavedFixes) {
      updateWalk({ hasUnsavedFixes });
    }
  }

  function closeWalk(summary: WalkTrackerState['unreadSummary']): void {
    openWalk = null;
    location.setWalkTracking(false);
    tileLoader.unpinPath();
    store.setState({ walk: null, unreadSummary: summary });
  }

  function finishWalk(timeMs: number, isAutomatic: boolean): Promise<void> {
    const { walk } = store.getState();
    if (walk === null || openWalk === null || walk.phase === 'ending') {
      return enqueueCommand(() => {});
    }
    const { session, writer } = openWalk;
    // A clock that was set back must not make the walk shorter than it measured.
    const { sunSeconds, shadeSeconds } = walk.totals;
    const measuredEnd =
      walk.startedAt + (sunSeconds + shadeSeconds) * SECOND_MS;
    const endedAt = walk.stoppedAt ?? Math.max(timeMs, measuredEnd);
    setPhase('ending', endedAt);
    return enqueueCommand(async () => {
      try {
        const totals = session.getFinalTotals(endedAt);
        await writer.finish({ endedAt, totals, isAutomatic });
        await progress.reload();
        closeWalk({ walkId: walk.id, isAutomatic });
      } catch {
        setPhase('endFailed', endedAt);
      }
    });
  }

  function handleFix(fix: LocationFix): void {
    if (openWalk === null || getPhase() !== 'tracking') {
      return;
    }
    const { session, writer } = openWalk;
    const points = session.addFix(fix);
    if (points.length === 0) {
      return;
    }
    // A walk that is recovered after a kill ends at this fix.
    writer.addPoints(points, session.getFinalTotals(fix.t));
    updateWalk(session.getReadings());
    saveProgress();
    tileLoader.loadTilesAround(getFixPosition(fix));

    // A timestamp from the future must not finish the walk.
    const timeMs = Math.min(fix.t, clock.getNowMs());
    idleDetector.addFix(fix, timeMs);
    if (idleDetector.isIdleAt(timeMs)) {
      finishWalk(timeMs, true);
    }
  }

  /** Covers a phone that is forgotten indoors, where no fix arrives. */
  function handleClockTick(): void {
    const { walk } = store.getState();
    const nowMs = clock.getNowMs();
    if (walk?.phase === 'tracking' && idleDetector.isIdleAt(nowMs)) {
      finishWalk(Math.min(walk.lastPoint?.t ?? walk.startedAt, nowMs), true);
    }
  }

  location.store.subscribe(({ fix }, previous) => {
    if (fix !== null && fix !== previous.fix) {
      handleFix(fix);
    }
  });
  lifetime.addCleanup(clock.subscribe(handleClockTick));

  return {
    store,
    /** Does nothing while a walk exists. Rejects when the walk cannot be stored. */
    startWalk: (request: WalkRequest): Promise<void> =>
      enqueueCommand(async () => {
        if (openWalk === null) {
          openWalk = await openNewWalk(dependencies, request);
          tileLoader.pinPath(request.route.geometry);
          store.setState({ walk: openWalk.initialState, unreadSummary: null });
          beginTracking();
        }
      }),
    /** Ends the walk now, or where it stopped. A failure leaves the phase 'endFailed'. */
    endWalk: () => finishWalk(clock.getNowMs(), false),
    pauseWalk(): void {
      if (getPhase() === 'tracking') {
        openWalk?.session.interrupt();
        setPhase('paused');
      }
    },
    /** Continues a paused or interrupted walk. The time in between earns nothing. */
    resumeWalk(): void {
      const { walk } = store.getState();
      if (walk?.phase === 'paused' || walk?.phase === 'interrupted') {
        tileLoader.pinPath(walk.route.geometry);
        beginTracking();
      }
    },
    /** Replaces the route and the destination. The totals continue. */
    followPlan(plan: WalkPlan): void {
      if (openWalk !== null && isWalkRunning(store.getState().walk)) {
        const { session, writer } = openWalk;
        session.followRoute(plan.route);
        writer.setPlan(plan);
        tileLoader.pinPath(plan.route.geometry);
        updateWalk({ ...session.getReadings(), destination: plan.destination });
        saveProgress();
      }
    },
    retrySave: saveProgress,
    async markSummaryRead(): Promise<void> {
      store.setState({ unreadSummary: null });
      // After a failed write the summary shows once more at the next launch.
      await deleteUnreadSummaries(database).catch(() => {});
    },
    /** Stops an active walk without credit. Resolves once nothing is being written. */
    reset: (): Promise<void> =>
      enqueueCommand(async () => {
        const writer = openWalk?.writer;
        closeWalk(null);
        await writer?.discard();
      }),
  };
}

export type WalkTracker = Awaited<ReturnType<typeof createWalkTracker>>;
