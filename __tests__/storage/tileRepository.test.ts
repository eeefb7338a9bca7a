import { migrateDatabase } from '../../src/storage/migrations/migrateDatabase';
import {
  evictTileRecords,
  markTileRecordUsed,
  readTileRecord,
  writeTileRecord,
} from '../../src/storage/tileRepository';
import { createTestDatabase } from '../support/testServices';

/** Stores the 100-byte tiles a, b and c, in that order. */
async function setUp() {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  for (const [fetchedAt, cacheKey] of ['a', 'b', 'c'].entries()) {
    await writeTileRecord(database, {
      cacheKey,
      fetchedAt,
      sizeBytes: 100,
      itemsJson: '[]',
    });
  }
  async function listKeys(): Promise<string[]> {
    const rows = await database.execute<{ cacheKey: string }>(
      'SELECT cacheKey FROM mapTiles ORDER BY cacheKey',
    );
    return rows.map(row => row.cacheKey);
  }
  return { database, listKeys };
}

test('replaces a tile that is written again', async () => {
  const { database } = await setUp();
  const record = {
    cacheKey: 'a',
    fetchedAt: 9,
    sizeBytes: 3,
    itemsJson: '[1]',
  };

  await writeTileRecord(database, record);

  expect(await readTileRecord(database, 'a')).toEqual(record);
});

test('evicts nothing at the size limit', async () => {
  const { database, listKeys } = await setUp();

  await evictTileRecords(database, 300, []);

  expect(await listKeys()).toEqual(['a', 'b', 'c']);
});

test('evicts the least recently used tile', async () => {
  const { database, listKeys } = await setUp();
  await markTileRecordUsed(database, 'a', 9);

  await evictTileRecords(database, 299, []);

  expect(await listKeys()).toEqual(['a', 'c']);
});

test('keeps pinned tiles even above the size limit', async () => {
  const { database, listKeys } = await setUp();

  await evictTileRecords(database, 100, ['a', 'b']);

  expect(await listKeys()).toEqual(['a', 'b']);
});
