import { STREAK_MIN_SUN_SECONDS } from '../lib/recap/streak';
import { addCalendarDays } from '../lib/recap/week';
import type { LocalDate } from '../lib/time/localDate';
import type { SqlExecutor } from '../services/Database';

async function isStreakDay(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<boolean> {
  const rows = await executor.execute(
    `SELECT 1 FROM walks
     WHERE status = 'completed' AND localDate = ? AND sunSeconds >= ? LIMIT 1`,
    [date, STREAK_MIN_SUN_SECONDS],
  );
  return rows.length > 0;
}

/** Must follow every write of a completed walk dated `date`. Dates may come in any order. */
export async function updateStreakStarts(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<void> {
  if (!(await isStreakDay(executor, date))) {
    return;
  }
  await executor.execute('DELETE FROM streakStarts WHERE localDate = ?', [
    addCalendarDays(date, 1),
  ]);
  if (!(await isStreakDay(executor, addCalendarDays(date, -1)))) {
    await executor.execute('INSERT OR IGNORE INTO streakStarts VALUES (?)', [
      date,
    ]);
  }
}

/** Returns the length of the streak that ends the day before `date`. */
export async function countStreakDaysBefore(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<number> {
  if (!(await isStreakDay(executor, addCalendarDays(date, -1)))) {
    return 0;
  }
  const [{ dayCount }] = await executor.execute<{ dayCount: number }>(
    `SELECT julianday(?) - julianday(max(localDate)) AS dayCount
     FROM streakStarts WHERE localDate < ?`,
    [date, date],
  );
  return dayCount;
}
