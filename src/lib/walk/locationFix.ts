import { getDistanceM, type LatLon } from '../geo/coordinates';

export interface LocationFix {
  /** Epoch milliseconds, as reported by the receiver. */
  t: number;
  lat: number;
  lon: number;
  accuracyM: number;
  /** A missing speed is 0 on Android and negative on iOS. */
  speedMps: number | null;
}

const MAX_ACCURACY_M = 50;

export function getFixPosition({ lat, lon }: LocationFix): LatLon {
  return [lat, lon];
}

export function getFixDistanceM(from: LocationFix, to: LocationFix): number {
  return getDistanceM(getFixPosition(from), getFixPosition(to));
}

/** Returns whether `fix` can earn. iOS marks an invalid fix with a negative accuracy. */
export function isAccurateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}
