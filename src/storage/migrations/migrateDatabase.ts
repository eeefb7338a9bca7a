import type { Database } from '../../services/Database';
import { DESTINATION_TABLES } from './destinationTables';
import { ISLAND_TABLES } from './islandTables';
import { TILE_TABLES } from './tileTables';
import { WALK_TABLES } from './walkTables';

/** One statement per entry, because the phone's driver runs only the first of a string. */
export type Migration = readonly string[];

/** `user_version` counts the applied entries. Append only: never edit a released one. */
const MIGRATIONS: readonly Migration[] = [
  [...WALK_TABLES, ...ISLAND_TABLES, ...TILE_TABLES, ...DESTINATION_TABLES],
];

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  await database.execute('PRAGMA foreign_keys = ON');
  const [{ user_version: storedVersion }] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version ${storedVersion} is newer than the supported ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await database.transaction(async executor => {
      for (const statement of migrations[index]) {
        await executor.execute(statement);
      }
      await executor.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
