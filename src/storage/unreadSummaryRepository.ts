import type { SqlExecutor } from '../services/Database';

/** A finished walk whose summary the walker has not seen yet. */
export interface UnreadSummary {
  walkId: string;
  /** Whether the walk finished by itself. */
  isAutomatic: boolean;
}

export async function insertUnreadSummary(
  executor: SqlExecutor,
  { walkId, isAutomatic }: UnreadSummary,
): Promise<void> {
  await executor.execute(
    'INSERT INTO unreadSummaries (walkId, isAutomatic) VALUES (?, ?)',
    [walkId, Number(isAutomatic)],
  );
}

export async function readUnreadSummary(
  executor: SqlExecutor,
): Promise<UnreadSummary | null> {
  const [row] = await executor.execute<{ walkId: string; isAutomatic: number }>(
    'SELECT walkId, isAutomatic FROM unreadSummaries ORDER BY rowid DESC LIMIT 1',
  );
  return row ? { ...row, isAutomatic: row.isAutomatic === 1 } : null;
}

export async function deleteUnreadSummaries(
  executor: SqlExecutor,
): Promise<void> {
  await executor.execute('DELETE FROM unreadSummaries');
}
