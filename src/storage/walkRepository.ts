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
