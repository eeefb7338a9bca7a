import { createStore } from 'zustand/vanilla';
import {
  getDistanceM,
  roundPositionForPrivacy,
  type LatLon,
} from '../../lib/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '../../lib/time/durations';
import type { WeatherSnapshot } from '../../lib/weather/weatherSnapshot';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { Weather } from '../../services/Weather';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { Lifetime } from '../lifetime';
import { getWalkerPosition, type PositionSources } from './walkerPosition';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_SNAPSHOT_AGE_MS = HOUR_MS;
/** A snapshot describes the weather up to this far from where it was requested. */
const SNAPSHOT_RADIUS_M = 10000;

interface CurrentWeatherState {
  /** Null while no recent snapshot of the walker's surroundings is known. */
  snapshot: WeatherSnapshot | null;
}

interface Dependencies extends PositionSources {
  deviceStatus: DeviceStatusController;
  lifetime: Lifetime;
  weather: Weather;
}

/** Where and until when a request stands for the current weather. */
interface Coverage {
  position: LatLon;
  startMs: number;
  durationMs: number;
}

function isCovered(coverage: Coverage | null, position: LatLon, nowMs: number) {
  return (
    coverage !== null &&
    Math.abs(nowMs - coverage.startMs) < coverage.durationMs &&
    getDistanceM(coverage.position, position) < SNAPSHOT_RADIUS_M
  );
}

/** Keeps the weather at the walker's position current while the app is in the foreground. */
export function createCurrentWeather(dependencies: Dependencies) {
  const { deviceStatus, lifetime, location, settings, weather } = dependencies;
  const store = createStore<CurrentWeatherState>(() => ({ snapshot: null }));
  let snapshotCoverage: Coverage | null = null;
  let requestCoverage: Coverage | null = null;
  let request: AbortController | null = null;

  async function fetchSnapshot(position: LatLon, startMs: number) {
    request?.abort();
    request = new AbortController();
    requestCoverage = { position, startMs, durationMs: RETRY_INTERVAL_MS };
    const snapshot = await callWithTimeout(
      signal => weather.fetchCurrent(roundPositionForPrivacy(position), signal),
      request.signal,
    ).catch(() => null);
    if (snapshot !== null) {
      requestCoverage = { position, startMs, durationMs: REFRESH_INTERVAL_MS };
      snapshotCoverage = { position, startMs, durationMs: MAX_SNAPSHOT_AGE_MS };
      store.setState({ snapshot });
    }
  }

  function refreshIfDue(): void {
    const { nowMs, isOnline, isForeground } = deviceStatus.store.getState();
    const position = getWalkerPosition(dependencies);
    if (position === null) {
      return;
    }
    if (snapshotCoverage && !isCovered(snapshotCoverage, position, nowMs)) {
      snapshotCoverage = null;
      store.setState({ snapshot: null });
    }
    const isDue = !isCovered(requestCoverage, position, nowMs);
    if (isDue && isOnline && isForeground) {
      fetchSnapshot(position, nowMs);
    }
  }

  function reset(): void {
    request?.abort();
    requestCoverage = null;
    snapshotCoverage = null;
    store.setState({ snapshot: null });
  }

  deviceStatus.store.subscribe((status, previous) => {
    if (status.isOnline && !previous.isOnline) {
      requestCoverage = null;
    }
    refreshIfDue();
  });
  location.store.subscribe(refreshIfDue);
  settings.store.subscribe(refreshIfDue);
  lifetime.addCleanup(() => request?.abort());
  refreshIfDue();

  return { store, reset };
}
