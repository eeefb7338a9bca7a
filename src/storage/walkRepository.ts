import type { LocalDate } from '../lib/time/localDate';
import type { Walk } from '../lib/walk/walk';
import type { SqlExecutor } from '../services/Database';

export async function insertWalk(
  executor: SqlExecutor,
  walk: Walk,
): Promise<void> {
  const columns = Object.keys(walk);
  await executor.execute(
    `INSERT INTO walks (${columns.join()})
     VALUES (${columns.map(() => '?').join()})`,
    Object.values(walk),
  );
}

export function listWalksEndedSince(
  executor: SqlExecutor,
  sinceMs: number,
): Promise<Walk[]> {
  return executor.execute<Walk>(
    `SELECT * FROM walks WHERE status = 'completed' AND endedAt >= ?
     ORDER BY endedAt`,
    [sinceMs],
  );
}

export async function readLastWalkEndMs(
  executor: SqlExecutor,
): Promise<number | null> {
  const [{ endedAt }] = await executor.execute<{ endedAt: number | null }>(
    "SELECT max(endedAt) AS endedAt FROM walks WHERE status = 'completed'",
  );
  return endedAt;
}

export async function readWalk(
  executor: SqlExecutor,
  walkId: string,
): Promise<Walk | null> {
  const [walk] = await executor.execute<Walk>(
    'SELECT * FROM walks WHERE id = ?',
    [walkId],
  );
  return walk ?? null;
}

export async function updateWalk(
  executor: SqlExecutor,
  walkId: string,
  changes: Partial<Omit<Walk, 'id'>>,
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await executor.execute(
    `UPDATE walks SET ${assignments.join()} WHERE id = ?`,
    [...Object.values(changes), walkId],
  );
}

export async function sumRaysOnDate(
  executor: SqlExecutor,
  localDate: LocalDate,
): Promise<number> {
  const [{ rayCount }] = await executor.execute<{ rayCount: number }>(
    `SELECT total(raysEarned) AS rayCount FROM walks
     WHERE status = 'completed' AND localDate = ?`,
    [localDate],
  );
  return rayCount;
}

/** Returns the active and completed walks that have no weather field, newest first. */
export function listWalksWithoutWeather(
  executor: SqlExecutor,
  startedSinceMs: number,
): Promise<Walk[]> {
  return executor.execute<Walk>(
    `SELECT * FROM walks
     WHERE status != 'discarded' AND startedAt >= ?
       AND coalesce(weatherTempC, weatherCondition, cloudCoverPct) IS NULL
     ORDER BY startedAt DESC`,
    [startedSinceMs],
  );
}
