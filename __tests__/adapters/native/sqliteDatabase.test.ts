import { createDatabaseOpener } from '../../../src/adapters/native/sqliteDatabase';
import { migrateDatabase } from '../../../src/storage/migrations/migrateDatabase';
import { mkdir } from './support/fileSystemStub';
import { nativeSqlite } from './support/nitroModulesStub';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileSystemStub'),
);
jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModulesStub'),
);

const openDatabase = createDatabaseOpener();

async function openWithEmptyTable() {
  const database = await openDatabase();
  await database.execute('DROP TABLE IF EXISTS notes');
  await database.execute('CREATE TABLE notes (text TEXT)');
  return database;
}

test('opens the file in a directory that is excluded from backup', async () => {
  await openDatabase();

  expect(mkdir).toHaveBeenCalledWith('/documents/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(nativeSqlite.open).toHaveBeenCalledWith(
    expect.any(String),
    'database',
  );
});

test('returns the same connection on a second call', async () => {
  expect(await openDatabase()).toBe(await openDatabase());
});

test('keeps temporary files in memory', async () => {
  const TEMP_STORE_MEMORY = 2;
  const database = await openDatabase();

  expect(await database.execute('PRAGMA temp_store')).toEqual([
    { temp_store: TEMP_STORE_MEMORY },
  ]);
});

test('runs the migrations through the queue of the driver', async () => {
  const database = await openDatabase();

  await migrateDatabase(database);

  expect(await database.execute('SELECT * FROM walks')).toEqual([]);
});

test('binds parameters and returns rows', async () => {
  const database = await openWithEmptyTable();

  await database.execute('INSERT INTO notes VALUES (?)', ["Café d'Or"]);

  expect(await database.execute('SELECT text FROM notes')).toEqual([
    { text: "Café d'Or" },
  ]);
});

test('returns the result of a transaction', async () => {
  const database = await openDatabase();

  const rows = await database.transaction(executor =>
    executor.execute('SELECT 17 AS rays'),
  );

  expect(rows).toEqual([{ rays: 17 }]);
});

test('rolls back a transaction whose work rejects', async () => {
  const database = await openWithEmptyTable();

  const transaction = database.transaction(async executor => {
    await executor.execute("INSERT INTO notes VALUES ('draft')");
    throw new Error('Simulated failure');
  });

  await expect(transaction).rejects.toThrow('Simulated failure');
  expect(await database.execute('SELECT text FROM notes')).toEqual([]);
});
