import type { LatLon } from './coordinates';

/** A named position: a search result, a dropped pin or a city. */
export interface Place {
  name: string;
  /** Second line of a search result, such as the street and city. */
  detail?: string;
  position: LatLon;
}
