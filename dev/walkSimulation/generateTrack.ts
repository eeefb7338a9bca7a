import { offsetPosition, type LatLon } from '../../src/lib/geo/coordinates';
import { SECOND_MS } from '../../src/lib/time/durations';
import type { LocationFix } from '../../src/lib/walk/locationFix';
import { createGpsNoise } from './gpsNoise';
import type { Track } from './replayTrack';

const MIDSUMMER_MORNING_MS = Date.UTC(2026, 5, 21, 10);

export interface TrackLeg {
  durationS: number;
  speedMps: number;
  accuracyM?: number;
}

interface Options {
  intervalS?: number;
  /** Adds GPS error of each leg's accuracy. Without a seed the positions are exact. */
  noiseSeed?: number;
  origin?: LatLon;
  startedAt?: number;
}

/** Generates a sun-goal track that heads north through `legs` and reports no speed. */
export function generateTrack(
  legs: readonly TrackLeg[],
  {
    intervalS = 1,
    noiseSeed,
    origin = [52, 0],
    startedAt = MIDSUMMER_MORNING_MS,
  }: Options = {},
): Track {
  const addNoise = noiseSeed === undefined ? null : createGpsNoise(noiseSeed);
  const fixes: LocationFix[] = [];
  let elapsedS = 0;
  let distanceM = 0;

  function appendFix({ accuracyM = 5 }: TrackLeg): void {
    const position = offsetPosition(origin, distanceM, 0);
    const [lat, lon] = addNoise?.(position, accuracyM, intervalS) ?? position;
    const t = startedAt + elapsedS * SECOND_MS;
    fixes.push({ t, lat, lon, accuracyM, speedMps: null });
  }

  appendFix(legs[0]);
  for (const leg of legs) {
    for (let second = 0; second < leg.durationS; second++) {
      elapsedS += 1;
      distanceM += leg.speedMps;
      if (elapsedS % intervalS === 0) {
        appendFix(leg);
      }
    }
  }
  const endedAt = startedAt + elapsedS * SECOND_MS;
  return { goal: 'sun', startedAt, endedAt, fixes };
}
