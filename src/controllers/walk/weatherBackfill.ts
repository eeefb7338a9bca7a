import pLimit from 'p-limit';
import { roundPositionForPrivacy } from '../../lib/geo/coordinates';
import { DAY_MS, HOUR_MS } from '../../lib/time/durations';
import type { Walk } from '../../lib/walk/walk';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { Database } from '../../services/Database';
import type { Clock } from '../../services/device';
import type { Weather } from '../../services/Weather';
import {
  listWalksWithoutWeather,
  updateWalk,
} from '../../storage/walkRepository';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { ProgressController } from '../core/progressController';
import type { Lifetime } from '../lifetime';
import type { WalkTracker } from './walkTracker';

const MAX_CURRENT_WEATHER_AGE_MS = HOUR_MS / 2;

/** The provider's history reaches 93 days, counted in whole days. */
const MAX_WEATHER_HISTORY_MS = 92 * DAY_MS;

interface Dependencies {
  clock: Clock;
  database: Database;
  deviceStatus: DeviceStatusController;
  lifetime: Lifetime;
  progress: ProgressController;
  walkTracker: WalkTracker;
  weather: Weather;
}

/** Stores the weather at each walk's start: at once, or whenever it can next be fetched. */
export function startWeatherBackfill({
  clock,
  database,
  deviceStatus,
  lifetime,
  progress,
  walkTracker,
  weather,
}: Dependencies): void {
  const enqueue = pLimit(1);
  const disposal = new AbortController();

  async function fillWalkWeather(walk: Walk): Promise<void> {
    const position = roundPositionForPrivacy([walk.destLat, walk.destLon]);
    const isRecent =
      clock.getNowMs() - walk.startedAt <= MAX_CURRENT_WEATHER_AGE_MS;
    const snapshot = await callWithTimeout(
      signal =>
        isRecent
          ? weather.fetchCurrent(position, signal)
          : weather.fetchPast(position, walk.startedAt, signal),
      disposal.signal,
    );
    await updateWalk(database, walk.id, {
      weatherTempC: snapshot.temperatureC,
      weatherCondition: snapshot.condition,
      cloudCoverPct: snapshot.cloudCoverPct,
    });
    await progress.reload();
  }

  async function fillMissingWeather(): Promise<void> {
    const sinceMs = clock.getNowMs() - MAX_WEATHER_HISTORY_MS;
    for (const walk of await listWalksWithoutWeather(database, sinceMs)) {
      await fillWalkWeather(walk);
    }
  }

  function requestBackfill(): void {
    if (deviceStatus.store.getState().isOnline && enqueue.pendingCount === 0) {
      // A failure leaves the fields blank until the next request.
      enqueue(fillMissingWeather).catch(() => {});
    }
  }

  walkTracker.store.subscribe(({ walk }, previous) => {
    if (walk?.id !== previous.walk?.id) {
      requestBackfill();
    }
  });
  deviceStatus.store.subscribe(({ isOnline, isForeground }, previous) => {
    if (
      (isOnline && !previous.isOnline) ||
      (isForeground && !previous.isForeground)
    ) {
      requestBackfill();
    }
  });
  lifetime.addCleanup(() => disposal.abort());
  requestBackfill();
}
