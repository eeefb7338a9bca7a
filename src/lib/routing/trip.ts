import { getDistanceM, type LatLon } from '../geo/coordinates';
import { RoutingError } from './RoutingError';

export const MIN_TRIP_DISTANCE_M = 30;
export const MAX_TRIP_DISTANCE_M = 5000;

export interface Trip {
  origin: LatLon;
  destination: LatLon;
  /** Epoch milliseconds. */
  departureAt: number;
}

/** Throws a RoutingError when the two ends are too close together or too far apart. */
export function assertTripInRange({ origin, destination }: Trip): void {
  const distanceM = getDistanceM(origin, destination);
  const message = `origin and destination are ${distanceM.toFixed(0)} m apart`;
  if (Number.isNaN(distanceM)) {
    throw new RoutingError('noRoute', message);
  }
  if (distanceM < MIN_TRIP_DISTANCE_M) {
    throw new RoutingError('alreadyHere', message);
  }
  if (distanceM > MAX_TRIP_DISTANCE_M) {
    throw new RoutingError('tooFar', message);
  }
}
