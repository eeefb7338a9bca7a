import { migrateDatabase } from '../../src/storage/migrations/migrateDatabase';
import { createTestDatabase } from '../support/testServices';

const CREATE_NOTES = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('kept')",
];
const ADD_COLUMN = ['ALTER TABLE notes ADD COLUMN rank INTEGER'];

async function createVersionOneDatabase() {
  const database = await createTestDatabase();
  await migrateDatabase(database, [CREATE_NOTES]);
  return database;
}

test('applies only the pending migrations and keeps existing rows', async () => {
  const database = await createVersionOneDatabase();

  await migrateDatabase(database, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'kept', rank: null },
  ]);
});

test('rolls a failed migration back', async () => {
  const database = await createVersionOneDatabase();

  const migration = migrateDatabase(database, [
    CREATE_NOTES,
    ['DELETE FROM notes', 'INVALID'],
  ]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'kept' },
  ]);
});

test('rejects a database written by a newer release', async () => {
  const database = await createVersionOneDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    'user_version 1 is newer',
  );
});
