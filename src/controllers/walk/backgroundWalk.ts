import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { MAX_INTERVAL_MS } from '../../lib/walk/walkMeter';
import type { Clock } from '../../services/device';
import type {
  BackgroundTracking,
  TrackingNotification,
} from '../../services/location';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { SettingsController } from '../core/settingsController';
import type { Lifetime } from '../lifetime';
import { createTrackingNotification } from './trackingNotification';
import type { WalkTracker } from './walkTracker';
import { isWalkRunning, type ActiveWalk } from './walkTrackerState';

interface BackgroundWalkState {
  /** How long the last stay in the background went untracked. Null without a notice. */
  pausedMs: number | null;
}

interface Dependencies {
  backgroundTracking: BackgroundTracking;
  clock: Clock;
  deviceStatus: DeviceStatusController;
  lifetime: Lifetime;
  settings: SettingsController;
  walkTracker: WalkTracker;
}

/** Keeps a walk tracking in the background, and pauses it where the system refuses. */
export function createBackgroundWalk({
  backgroundTracking,
  clock,
  deviceStatus,
  lifetime,
  settings,
  walkTracker,
}: Dependencies) {
  const store = createStore<BackgroundWalkState>(() => ({ pausedMs: null }));
  let notification: TrackingNotification | null = null;
  let isRefused = false;
  /** Non-null while a running walk is in the background. */
  let absence: { trackedUntil: number; untrackedMs: number } | null = null;

  const getNotification = (walk: ActiveWalk) =>
    createTrackingNotification(walk, settings.store.getState().units);

  function pauseIfUntracked(): void {
    if (isRefused && absence !== null) {
      walkTracker.pauseWalk();
    }
  }

  async function startService(walk: ActiveWalk): Promise<void> {
    notification = getNotification(walk);
    isRefused = false;
    isRefused = !(await backgroundTracking
      .start(notification)
      .catch(() => false));
    pauseIfUntracked();
  }

  // Tracking does not depend on the notification's text, so its failures are ignored.
  function updateService(walk: ActiveWalk): void {
    const newNotification = getNotification(walk);
    if (!shallow(notification, newNotification)) {
      notification = newNotification;
      backgroundTracking.update(notification).catch(() => {});
    }
  }

  function stopService(): void {
    absence = null;
    store.setState({ pausedMs: null });
    backgroundTracking.stop().catch(() => {});
  }

  /** Counts a gap between fixes too: a system can accept the service and deliver nothing. */
  function recordGapUntil(timeMs: number, isPaused: boolean): void {
    if (absence !== null) {
      const gapMs = timeMs - absence.trackedUntil;
      absence.untrackedMs += isPaused || gapMs > MAX_INTERVAL_MS ? gapMs : 0;
      absence.trackedUntil = Math.max(absence.trackedUntil, timeMs);
    }
  }

  function handleReturn(walk: ActiveWalk): void {
    recordGapUntil(clock.getNowMs(), walk.phase === 'paused');
    if (absence !== null && absence.untrackedMs > 0) {
      store.setState({ pausedMs: absence.untrackedMs });
    }
    absence = null;
    walkTracker.resumeWalk();
    if (isRefused) {
      startService(walk);
    }
  }

  walkTracker.store.subscribe(({ walk }, previous) => {
    if (!isWalkRunning(walk)) {
      if (isWalkRunning(previous.walk)) {
        stopService();
      }
    } else if (!isWalkRunning(previous.walk)) {
      startService(walk);
    } else {
      if (walk.lastPoint && walk.lastPoint !== previous.walk.lastPoint) {
        recordGapUntil(Math.min(walk.lastPoint.t, clock.getNowMs()), false);
      }
      updateService(walk);
    }
  });

  deviceStatus.store.subscribe(({ isForeground, nowMs }, previous) => {
    const { walk } = walkTracker.store.getState();
    if (isForeground === previous.isForeground || !isWalkRunning(walk)) {
      return;
    }
    if (isForeground) {
      handleReturn(walk);
    } else {
      absence = { trackedUntil: nowMs, untrackedMs: 0 };
      pauseIfUntracked();
    }
  });

  lifetime.addCleanup(stopService);

  return { store, dismissPause: () => store.setState({ pausedMs: null }) };
}
