import type { SqlExecutor } from '../services/Database';

export interface TileRecord {
  /** The layer and the tile, such as `buildings/18654/9484`. */
  cacheKey: string;
  fetchedAt: number;
  sizeBytes: number;
  itemsJson: string;
}

export async function readTileRecord(
  executor: SqlExecutor,
  cacheKey: string,
): Promise<TileRecord | null> {
  const [record] = await executor.execute<TileRecord>(
    'SELECT cacheKey, fetchedAt, sizeBytes, itemsJson FROM mapTiles WHERE cacheKey = ?',
    [cacheKey],
  );
  return record ?? null;
}

export async function writeTileRecord(
  executor: SqlExecutor,
  { cacheKey, fetchedAt, sizeBytes, itemsJson }: TileRecord,
): Promise<void> {
  await executor.execute(
    `INSERT OR REPLACE INTO mapTiles (cacheKey, fetchedAt, usedAt, sizeBytes, itemsJson)
     VALUES (?, ?, ?, ?, ?)`,
    [cacheKey, fetchedAt, fetchedAt, sizeBytes, itemsJson],
  );
}

export async function markTileRecordUsed(
  executor: SqlExecutor,
  cacheKey: string,
  usedAt: number,
): Promise<void> {
  await executor.execute('UPDATE mapTiles SET usedAt = ? WHERE cacheKey = ?', [
    usedAt,
    cacheKey,
  ]);
}

/** Deletes the least recently used tiles beyond `maxBytes`, except those in `pinnedKeys`. */
export async function evictTileRecords(
  executor: SqlExecutor,
  maxBytes: number,
  pinnedKeys: Iterable<string>,
): Promise<void> {
  await executor.execute(
    `DELETE FROM mapTiles WHERE cacheKey IN (
       SELECT cacheKey FROM (
         SELECT cacheKey, isPinned,
           SUM(sizeBytes) OVER (ORDER BY isPinned DESC, usedAt DESC, id DESC) AS totalBytes
         FROM (
           SELECT rowid AS id, cacheKey, usedAt, sizeBytes,
             cacheKey IN (SELECT value FROM json_each(?)) AS isPinned
           FROM mapTiles
         )
       ) WHERE totalBytes > ? AND NOT isPinned
     )`,
    [JSON.stringify([...pinnedKeys]), maxBytes],
  );
}
