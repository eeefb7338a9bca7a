import type { SqlExecutor } from '../services/Database';

/** Returns a version 4 UUID from SQLite's random source, since Hermes has no `crypto`. */
export async function generateUuid(executor: SqlExecutor): Promise<string> {
  const [{ hex }] = await executor.execute<{ hex: string }>(
    'SELECT lower(hex(randomblob(16))) AS hex',
  );
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');
}
