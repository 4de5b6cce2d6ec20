import { migrateDatabase, NewerSchemaError } from '../../src/storage/migrate';
import { MIGRATIONS } from '../../src/storage/migrations';
import { createPhone, readStorage } from '../support/createPhone';

it('sets the schema version of a new database', async () => {
  const database = (await createPhone({ onboardedAt: null })).openDatabase();

  migrateDatabase(database);

  expect(database.getAll('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

it.each([0, 1, 2])('leaves no table when write %i of a migration fails', async (skipCount) => {
  const phone = await createPhone({ onboardedAt: null });
  const database = phone.openDatabase();
  phone.faults.failNextWrite(skipCount);

  expect(() => migrateDatabase(database)).toThrow('Injected write failure');
  expect(database.getAll('SELECT name FROM sqlite_schema')).toEqual([]);
});

it('leaves a database with a newer version unchanged', async () => {
  const phone = await createPhone();
  phone.openDatabase().execute('PRAGMA user_version = 99');
  const bytes = phone.databaseFile.readBytes();

  expect(() => readStorage(phone)).toThrow(NewerSchemaError);
  expect(phone.databaseFile.readBytes()).toEqual(bytes);
});

it('does not replace a damaged file with a new database', async () => {
  const phone = await createPhone();
  phone.databaseFile.writeBytes(new Uint8Array(4096).fill(7));
  expect(() => readStorage(phone)).toThrow('file is not a database');

  expect(() => readStorage(phone)).toThrow('file is not a database');
});
