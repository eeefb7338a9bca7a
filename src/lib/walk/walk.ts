import type { Goal } from '../sun/goal';
import type { LocalDate } from '../time/localDate';
import type { WeatherCondition } from '../weather/weatherSnapshot';

export type WalkStatus = 'active' | 'completed' | 'discarded';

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
