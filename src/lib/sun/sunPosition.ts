import { getPosition } from 'suncalc';
import type { LatLon } from '../geo/coordinates';

export interface SunPosition {
  /** Clockwise from north. */
  azimuthDeg: number;
  elevationDeg: number;
}

export function getSunPosition(
  [lat, lon]: LatLon,
  timeMs: number,
): SunPosition {
  const { azimuth, altitude } = getPosition(new Date(timeMs), lat, lon);
  return { azimuthDeg: azimuth, elevationDeg: altitude };
}

/** Returns false for a NaN elevation, so an invalid time never counts as sun. */
export function isDaylight(sun: SunPosition): boolean {
  return sun.elevationDeg > 0;
}
