import type { LocalDate } from '../time/localDate';
import type { Walk } from '../walk/walk';

/** One walk must reach this by itself for its date to count toward a streak. */
export const STREAK_MIN_SUN_SECONDS = 10 * 60;

/**
 * Returns the longest streak that includes one of the consecutive `dates`.
 * `priorStreakDays` is the length of the streak that ends the day before them.
 */
export function getLongestStreakDays(
  dates: readonly LocalDate[],
  walks: readonly Walk[],
  priorStreakDays: number,
): number {
  const streakDates = new Set(
    walks
      .filter(walk => walk.sunSeconds >= STREAK_MIN_SUN_SECONDS)
      .map(walk => walk.localDate),
  );
  let streakDays = priorStreakDays;
  let longestStreakDays = 0;
  for (const date of dates) {
    streakDays = streakDates.has(date) ? streakDays + 1 : 0;
    longestStreakDays = Math.max(longestStreakDays, streakDays);
  }
  return longestStreakDays;
}
