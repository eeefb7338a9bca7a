export const ISLAND_TABLES = [
  `CREATE TABLE plants (
    id TEXT PRIMARY KEY,
    speciesId TEXT NOT NULL,
    plotIndex INTEGER NOT NULL UNIQUE CHECK (plotIndex BETWEEN 0 AND 23),
    plantedAt INTEGER NOT NULL,
    stage TEXT NOT NULL CHECK (stage IN ('seed', 'sprout', 'grown', 'blooming')),
    driftSeed INTEGER NOT NULL
  )`,
];
