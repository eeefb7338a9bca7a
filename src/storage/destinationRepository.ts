import type { Place } from '../lib/geo/place';
import type { SqlExecutor } from '../services/Database';

interface DestinationRow {
  name: string;
  detail: string | null;
  lat: number;
  lon: number;
}

/** Returns the most recently saved first. */
export async function listDestinations(
  executor: SqlExecutor,
): Promise<Place[]> {
  const rows = await executor.execute<DestinationRow>(
    'SELECT name, detail, lat, lon FROM recentDestinations ORDER BY id DESC',
  );
  return rows.map(({ name, detail, lat, lon }) => ({
    name,
    detail: detail ?? undefined,
    position: [lat, lon],
  }));
}

/** Saves `place` as the most recent destination, and keeps at most `maxCount` rows. */
export async function saveDestination(
  executor: SqlExecutor,
  { name, detail, position: [lat, lon] }: Place,
  maxCount: number,
): Promise<void> {
  await executor.execute(
    `INSERT OR REPLACE INTO recentDestinations (name, detail, lat, lon)
     VALUES (?, ?, ?, ?)`,
    [name, detail ?? null, lat, lon],
  );
  await executor.execute(
    `DELETE FROM recentDestinations WHERE id NOT IN (
       SELECT id FROM recentDestinations ORDER BY id DESC LIMIT ?
     )`,
    [maxCount],
  );
}

export async function deleteDestinations(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM recentDestinations');
}
