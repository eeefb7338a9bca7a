import type { Goal } from '../sun/goal';
import type { LocalDate } from '../time/localDate';
import { toFullMinutes } from '../walk/rays';
import type { Walk } from '../walk/walk';
import { isOvercast } from '../weather/weatherSnapshot';
import { getLongestStreakDays } from './streak';
import { summarizeWeather, type WeatherSummary } from './weatherSummary';
import { listWeekDates } from './week';

export interface DayRecap {
  date: LocalDate;
  minutes: Record<Goal, number>;
  isToday: boolean;
  isFuture: boolean;
}

export interface WeekRecap {
  weekStart: LocalDate;
  days: DayRecap[];
  /** The sum of the days' whole minutes, so that the bars add up to it. */
  minutes: Record<Goal, number>;
  /** Shade when the week has more shade than sun. */
  leadingGoal: Goal;
  /** Whether some of the sun minutes were walked under an overcast sky. */
  hasOvercastSun: boolean;
  longestStreakDays: number;
  walkCount: number;
  distanceM: number;
  raysEarned: number;
  weather: WeatherSummary;
}

interface WeekInput {
  weekStart: LocalDate;
  today: LocalDate;
  /** The completed walks of that week. */
  walks: readonly Walk[];
  priorStreakDays: number;
}

function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function summarizeDay(date: LocalDate, { today, walks }: WeekInput): DayRecap {
  const dayWalks = walks.filter(walk => walk.localDate === date);
  return {
    date,
    minutes: {
      sun: toFullMinutes(sumBy(dayWalks, walk => walk.sunSeconds)),
      shade: toFullMinutes(sumBy(dayWalks, walk => walk.shadeSeconds)),
    },
    isToday: date === today,
    // After travelling west, a walk can be dated later than today.
    isFuture: date > today && dayWalks.length === 0,
  };
}

export function summarizeWeek(input: WeekInput): WeekRecap {
  const { weekStart, walks, priorStreakDays } = input;
  const dates = listWeekDates(weekStart);
  const days = dates.map(date => summarizeDay(date, input));
  const minutes = {
    sun: sumBy(days, day => day.minutes.sun),
    shade: sumBy(days, day => day.minutes.shade),
  };
  return {
    weekStart,
    days,
    minutes,
    leadingGoal: minutes.shade > minutes.sun ? 'shade' : 'sun',
    hasOvercastSun: walks.some(walk => walk.sunSeconds > 0 && isOvercast(walk)),
    longestStreakDays: getLongestStreakDays(dates, walks, priorStreakDays),
    walkCount: walks.length,
    distanceM: sumBy(walks, walk => walk.distanceM),
    raysEarned: sumBy(walks, walk => walk.raysEarned),
    weather: summarizeWeather(walks),
  };
}

/** Returns the earliest day with the most minutes of `goal`, or null when all have 0. */
export function findPeakDay(week: WeekRecap, goal: Goal): DayRecap | null {
  const peakDay = week.days.reduce((peak, day) =>
    day.minutes[goal] > peak.minutes[goal] ? day : peak,
  );
  return peakDay.minutes[goal] > 0 ? peakDay : null;
}
