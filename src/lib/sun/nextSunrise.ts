import type { LatLon } from '../geo/coordinates';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getSunPosition, isDaylight } from './sunPosition';

/** The sun climbs at most 15 degrees an hour. */
const MIN_MINUTES_PER_DEGREE = 4;

/**
 * Returns the first minute after `timeMs` with the sun above the horizon, or
 * null when there is none within a day. An almanac's sunrise is a few minutes
 * earlier, when the app still counts everything as shade.
 */
export function getNextSunriseMs(
  position: LatLon,
  timeMs: number,
): number | null {
  let candidateMs = timeMs - (timeMs % MINUTE_MS);
  while (candidateMs <= timeMs + DAY_MS) {
    const sun = getSunPosition(position, candidateMs);
    if (isDaylight(sun)) {
      return candidateMs;
    }
    const minutes = Math.floor(-sun.elevationDeg * MIN_MINUTES_PER_DEGREE);
    candidateMs += Math.max(minutes, 1) * MINUTE_MS;
  }
  return null;
}
