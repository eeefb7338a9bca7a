import type { Database as SqlJsConnection } from 'sql.js';
import type { SqlValue } from '../../src/services/Database';
import { createFakeDatabase } from './fakeDatabase';

/** Wraps a sql.js connection in this process as a Database that can be exported. */
export function createSqlJsDatabase(connection: SqlJsConnection) {
  const database = createFakeDatabase({
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = connection.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  });

  return {
    ...database,
    exportBytes: () =>
      database.runExclusively(() => {
        const bytes = connection.export();
        // export() reopens the connection, which resets its pragmas.
        connection.run('PRAGMA foreign_keys = ON');
        return bytes;
      }),
  };
}

export type SqlJsDatabase = ReturnType<typeof createSqlJsDatabase>;
