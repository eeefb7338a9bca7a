import { getDistanceM, type LatLon } from '../geo/coordinates';
import { SECOND_MS } from '../time/durations';
import { getWalkingDurationS } from './routeGeometry';
import { RoutingError } from './RoutingError';

const MIN_TRIP_DISTANCE_M = 30;
export const MAX_TRIP_DISTANCE_M = 5000;
const MIN_CORRIDOR_RADIUS_M = 300;
export const MAX_CORRIDOR_RADIUS_M = 600;
/** Even a detour rarely strays further from the straight line than this share of its length. */
const CORRIDOR_RADIUS_RATIO = 0.4;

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

/** Returns how far to each side of the straight line the first search of `trip` looks. */
export function getCorridorRadiusM({ origin, destination }: Trip): number {
  const radiusM = getDistanceM(origin, destination) * CORRIDOR_RADIUS_RATIO;
  return Math.min(
    Math.max(radiusM, MIN_CORRIDOR_RADIUS_M),
    MAX_CORRIDOR_RADIUS_M,
  );
}

/** Returns an arrival time that allows for a route twice as long as the straight line. */
export function estimateLatestArrivalAt(trip: Trip): number {
  const distanceM = 2 * getDistanceM(trip.origin, trip.destination);
  return trip.departureAt + getWalkingDurationS(distanceM) * SECOND_MS;
}
