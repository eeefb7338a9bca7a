export const TILE_TABLES = [
  // itemsJson is the last column, so that eviction never reads its overflow pages.
  `CREATE TABLE mapTiles (
    cacheKey TEXT PRIMARY KEY,
    fetchedAt INTEGER NOT NULL,
    usedAt INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    itemsJson TEXT NOT NULL
  )`,
];
