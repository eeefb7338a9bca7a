import { STREAK_TABLES } from './streakTables';

export const WALK_TABLES = [
  `CREATE TABLE walks (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    localDate TEXT NOT NULL,
    goal TEXT NOT NULL CHECK (goal IN ('sun', 'shade')),
    destLat REAL NOT NULL,
    destLon REAL NOT NULL,
    destLabel TEXT NOT NULL,
    routeId TEXT NOT NULL,
    distanceM REAL NOT NULL,
    sunSeconds INTEGER NOT NULL,
    shadeSeconds INTEGER NOT NULL,
    raysEarned INTEGER NOT NULL,
    weatherTempC REAL,
    weatherCondition TEXT,
    cloudCoverPct REAL,
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'discarded'))
  )`,
  'CREATE INDEX walksByDate ON walks (status, localDate)',
  'CREATE INDEX walksByEnd ON walks (status, endedAt)',
  `CREATE TABLE trackPoints (
    id INTEGER PRIMARY KEY,
    walkId TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    speedMps REAL,
    inSun INTEGER,
    isQualified INTEGER NOT NULL DEFAULT 1
  )`,
  'CREATE INDEX trackPointsByWalk ON trackPoints (walkId)',
  `CREATE TABLE activeWalkRoutes (
    walkId TEXT PRIMARY KEY REFERENCES walks (id) ON DELETE CASCADE,
    routeJson TEXT NOT NULL
  )`,
  `CREATE TABLE unreadSummaries (
    walkId TEXT PRIMARY KEY REFERENCES walks (id) ON DELETE CASCADE,
    isAutomatic INTEGER NOT NULL
  )`,
  `CREATE TABLE wallet (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    rays INTEGER NOT NULL CHECK (rays >= 0),
    lifetimeRays INTEGER NOT NULL
  )`,
  ...STREAK_TABLES,
];
