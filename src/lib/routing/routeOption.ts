import type { LatLon } from '../geo/coordinates';

export const WALKING_SPEED_MPS = 1.3;

export type StreetSide = 'left' | 'right';

export type Maneuver =
  | 'depart'
  | 'straight'
  | 'slightLeft'
  | 'slightRight'
  | 'left'
  | 'right'
  | 'cross'
  | 'arrive';

export interface RouteStep {
  maneuver: Maneuver;
  streetName: string | null;
  /** Sidewalk in the direction of travel, or null on a way without sides. */
  side: StreetSide | null;
  /** Distance along the route at which the step begins. */
  startDistanceM: number;
  distanceM: number;
}

/** A run of `geometry` indices with one exposure. */
export interface RouteSegment {
  fromIdx: number;
  toIdx: number;
  inSun: boolean;
}

/** A stretch of a route, in metres from its start. */
export interface DistanceRange {
  startM: number;
  endM: number;
}

/** An unscored route, as `Directions` returns it. */
export interface RoutePath {
  geometry: LatLon[];
  distanceM: number;
  steps: RouteStep[];
  /** Tunnels and covered ways, which are shade at any time. */
  coveredRanges?: DistanceRange[];
}

/** A scored route. Route options live in memory only. */
export interface RouteOption extends RoutePath {
  /** Equal for equal geometries, and unchanged by rescoring. */
  id: string;
  durationS: number;
  sunFraction: number;
  segments: RouteSegment[];
  /** The street that best tells this route from the others. */
  viaName: string | null;
  computedAt: number;
}
