import type { Goal } from '../sun/goal';
import type { LocalDate } from '../time/localDate';
import type { WeatherCondition } from '../weather/weatherSnapshot';
import type { LocationFix } from './locationFix';

type WalkStatus = 'active' | 'completed' | 'discarded';

export interface Walk {
  id: string;
  startedAt: number;
  endedAt: number | null;
  /** The start date, which the daily cap, the streak and the recap group by. */
  localDate: LocalDate;
  goal: Goal;
  destLat: number;
  destLon: number;
  destLabel: string;
  routeId: string;
  distanceM: number;
  sunSeconds: number;
  shadeSeconds: number;
  raysEarned: number;
  weatherTempC: number | null;
  weatherCondition: WeatherCondition | null;
  cloudCoverPct: number | null;
  status: WalkStatus;
}

export type WalkTotals = Pick<
  Walk,
  'distanceM' | 'sunSeconds' | 'shadeSeconds'
>;

export const EMPTY_TOTALS: WalkTotals = {
  distanceM: 0,
  sunSeconds: 0,
  shadeSeconds: 0,
};

/** A raw fix, and what the walk made of it. */
export interface TrackPoint extends LocationFix {
  /** Null where no building data covers the point. */
  inSun: boolean | null;
  /** Whether the interval that ends at this point counts toward the totals. */
  isQualified: boolean;
}
