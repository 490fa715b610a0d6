import { prepareDatabase } from './database';
import { MemoryDatabase } from '../../dev/fakes/database';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

test('applies only the pending migrations', async () => {
  const db = await MemoryDatabase.open();
  prepareDatabase(db, [CREATE_NOTES]);

  prepareDatabase(db, [CREATE_NOTES, "INSERT INTO notes VALUES ('added')"]);

  expect(db.getAllSync('SELECT text FROM notes', [])).toEqual([{ text: 'kept' }, { text: 'added' }]);
});

test('a migration that fails changes nothing', async () => {
  const db = await MemoryDatabase.open();

  expect(() => prepareDatabase(db, [CREATE_NOTES, 'DELETE FROM notes; DELETE FROM missing_table'])).toThrow(
    'missing_table',
  );

  expect(db.getAllSync('SELECT text FROM notes', [])).toEqual([{ text: 'kept' }]);
});

test('refuses a database from a newer build', async () => {
  const db = await MemoryDatabase.open();
  prepareDatabase(db, [CREATE_NOTES]);

  expect(() => prepareDatabase(db, [])).toThrow('user_version=1');
});
