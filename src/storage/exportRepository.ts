import type { Walk } from '../lib/walk/walk';
import type { SqlExecutor } from '../services/Database';

/** Lists the walks of every status, oldest first, without their tracks. */
export function listAllWalks(executor: SqlExecutor): Promise<Walk[]> {
  return executor.execute<Walk>('SELECT * FROM walks ORDER BY startedAt');
}
