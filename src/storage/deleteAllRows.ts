import type { Database } from '../services/Database';

/** Empties every table in the schema, in one transaction, and keeps the schema. */
export async function deleteAllRows(database: Database): Promise<void> {
  await database.transaction(async executor => {
    // Newest first: a table is created after the tables that it references.
    const tables = await executor.execute<{ name: string }>(
      `SELECT name FROM sqlite_schema
       WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid DESC`,
    );
    for (const { name } of tables) {
      await executor.execute(`DELETE FROM "${name}"`);
    }
  });
}

/** Rebuilds the file, because deleted rows stay readable in its free pages. */
export async function vacuumDatabase(database: Database): Promise<void> {
  await database.execute('VACUUM');
}
