export const DESTINATION_TABLES: string[] = [
  `CREATE TABLE recentDestinations (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    detail TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    UNIQUE (name, lat, lon)
  )`,
];
