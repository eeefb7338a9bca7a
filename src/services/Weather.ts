import type { LatLon } from '../lib/geo/coordinates';
import type { WeatherSnapshot } from '../lib/weather/weatherSnapshot';

/** Callers round `position` before it leaves the device. */
export interface Weather {
  fetchCurrent(position: LatLon, signal: AbortSignal): Promise<WeatherSnapshot>;
  /** Returns the weather of the hour that contains `timeMs`, up to 93 days ago. */
  fetchPast(
    position: LatLon,
    timeMs: number,
    signal: AbortSignal,
  ): Promise<WeatherSnapshot>;
}
