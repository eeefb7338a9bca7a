/** Derived from `walks`, so that measuring a streak of any length takes two index lookups. */
export const STREAK_TABLES = [
  'CREATE TABLE streakStarts (localDate TEXT PRIMARY KEY)',
];
