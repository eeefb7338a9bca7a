import { STREAK_MIN_SUN_SECONDS } from '../lib/recap/streak';
import type { LocalDate } from '../lib/time/localDate';
import type { Walk } from '../lib/walk/walk';
import type { SqlExecutor } from '../services/Database';

/** Lists the completed walks dated from `firstDate` through `lastDate`. */
export function listWalksBetween(
  executor: SqlExecutor,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<Walk[]> {
  return executor.execute<Walk>(
    `SELECT * FROM walks
     WHERE status = 'completed' AND localDate BETWEEN ? AND ?
     ORDER BY localDate, startedAt`,
    [firstDate, lastDate],
  );
}

/** Returns the length of the streak that ends the day before `date`. It reads no older walk. */
export async function countStreakDaysBefore(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<number> {
  const [{ dayCount }] = await executor.execute<{ dayCount: number }>(
    `WITH RECURSIVE visited (day) AS (
       SELECT date(?, '-1 day')
       UNION ALL
       SELECT date(day, '-1 day') FROM visited WHERE EXISTS (
         SELECT 1 FROM walks
         WHERE status = 'completed' AND localDate = day AND sunSeconds >= ?
       )
     )
     SELECT count(*) - 1 AS dayCount FROM visited`,
    [date, STREAK_MIN_SUN_SECONDS],
  );
  return dayCount;
}

interface DateRange {
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

export async function readWalkDateRange(
  executor: SqlExecutor,
): Promise<DateRange> {
  // SQLite answers min and max from the index only when each is alone in its SELECT.
  const [range] = await executor.execute<DateRange>(
    `SELECT
       (SELECT min(localDate) FROM walks WHERE status = 'completed') AS firstDate,
       (SELECT max(localDate) FROM walks WHERE status = 'completed') AS lastDate`,
  );
  return range;
}
