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

/** A scored route. Route options live in memory only. */
export interface RouteOption {
  id: string;
  geometry: LatLon[];
  durationS: number;
  distanceM: number;
  sunFraction: number;
  segments: RouteSegment[];
  steps: RouteStep[];
  /** The street that best tells this route from the others. */
  viaName: string | null;
  computedAt: number;
}
