import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { open, type Transaction } from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '../../services/Database';

/** Relative to DocumentDirectoryPath, which is the driver's root on both platforms. */
const DATABASE_DIRECTORY = 'database';
const DATABASE_FILE_NAME = 'sunny-route-finder.sqlite';

function createExecutor(
  target: Pick<Transaction, 'executeAsync'>,
): SqlExecutor {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const result = await target.executeAsync(sql, [...parameters]);
      return result.rows._array as Row[];
    },
  };
}

/** Returns `openDatabase`. It keeps the connection, because the driver throws on a second open. */
export function createDatabaseOpener(): () => Promise<Database> {
  let database: Database | undefined;

  function connect(): Database {
    const connection = open({
      name: DATABASE_FILE_NAME,
      location: DATABASE_DIRECTORY,
    });
    return {
      ...createExecutor(connection),
      transaction: work =>
        connection.transaction(transaction =>
          work(createExecutor(transaction)),
        ),
    };
  }

  return async function openDatabase() {
    // Keeps tracks out of iCloud. On Android, the manifest disables backup.
    await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    database ??= connect();
    // Android can lack a writable temporary directory, which fails a large DELETE or sort.
    await database.execute('PRAGMA temp_store = MEMORY');
    return database;
  };
}
