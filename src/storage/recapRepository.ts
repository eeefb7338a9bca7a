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
