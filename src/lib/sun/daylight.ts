import type { LatLon } from '../geo/coordinates';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getSunPosition, isDaylight } from './sunPosition';

const SEARCH_STEP_MS = 10 * MINUTE_MS;

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

/** The day or the night that contains a given time. */
export interface DaylightPeriod {
  isDay: boolean;
  /** Null when more than 24 hours away, as in polar day and polar night. */
  startMs: number | null;
  endMs: number | null;
}

/**
 * Searches elevations, because suncalc's sunrise and sunset are minutes away from
 * elevation 0, which is where the app's night begins.
 */
function findHorizonCrossingMs(
  position: LatLon,
  timeMs: number,
  direction: 1 | -1,
): number | null {
  const isDayAt = (offsetMs: number) =>
    isDaylight(getSunPosition(position, timeMs + direction * offsetMs));
  const isDay = isDayAt(0);
  let offsetMs = SEARCH_STEP_MS;
  while (isDayAt(offsetMs) === isDay) {
    offsetMs += SEARCH_STEP_MS;
    if (offsetMs > DAY_MS) {
      return null;
    }
  }
  while (isDayAt(offsetMs - MINUTE_MS) !== isDay) {
    offsetMs -= MINUTE_MS;
  }
  return timeMs + direction * offsetMs;
}

export function getDaylightPeriod(
  position: LatLon,
  timeMs: number,
): DaylightPeriod {
  return {
    isDay: isDaylight(getSunPosition(position, timeMs)),
    startMs: findHorizonCrossingMs(position, timeMs, -1),
    endMs: findHorizonCrossingMs(position, timeMs, 1),
  };
}

/** Returns the elapsed share of `period`, or one half when it lacks a start or an end. */
export function getElapsedFraction(
  { startMs, endMs }: DaylightPeriod,
  timeMs: number,
): number {
  return startMs === null || endMs === null
    ? 0.5
    : (timeMs - startMs) / (endMs - startMs);
}

/** `azimuthDeg` must be in the range 0 to 360. */
export function getCompassPoint(azimuthDeg: number) {
  return COMPASS_POINTS[Math.round(azimuthDeg / 45) % COMPASS_POINTS.length];
}
