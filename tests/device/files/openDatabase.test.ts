import { Directory, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import { openDatabase } from '../../../src/device/files/openDatabase';
import { createFile, resetFileSystem } from '../../support/device/fileSystem';
import { setPlatform } from '../../support/device/setPlatform';

const mockExcludeFromBackup = jest.fn();

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) =>
    ({ BackupExclusion: { excludeFromBackup: mockExcludeFromBackup } })[name],
}));

const PRIVATE_URI = new Directory(Paths.document, 'private').uri;

const statement = { executeSync: jest.fn(), finalizeSync: jest.fn() };
const connection = {
  prepareSync: jest.fn(),
  runSync: jest.fn(),
  getAllSync: jest.fn(),
  withTransactionSync: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  openDatabaseSync.mockReturnValue(connection);
  connection.prepareSync.mockReturnValue(statement);
});

it('opens the file in the private directory', () => {
  openDatabase();

  expect(openDatabaseSync).toHaveBeenCalledWith('desk-posture-habit.db', {}, PRIVATE_URI);
});

it('keeps an existing file', () => {
  const file = createFile(Paths.document, 'private/desk-posture-habit.db', 'records');

  openDatabase();

  expect(file.textSync()).toBe('records');
});

it('excludes the private directory from iOS backups', () => {
  openDatabase();

  expect(mockExcludeFromBackup).toHaveBeenCalledWith(PRIVATE_URI);
});

it('opens nothing when the backup exclusion fails', () => {
  mockExcludeFromBackup.mockImplementation(() => {
    throw new Error('Read-only volume');
  });

  expect(openDatabase).toThrow('Read-only volume');
  expect(openDatabaseSync).not.toHaveBeenCalled();
});

it('does not call the iOS module on Android', () => {
  setPlatform('android');

  openDatabase();

  expect(mockExcludeFromBackup).not.toHaveBeenCalled();
});

it('returns the number of changed rows', () => {
  connection.runSync.mockReturnValue({ changes: 3, lastInsertRowId: 9 });

  expect(openDatabase().run('DELETE FROM sessions')).toBe(3);
});

it('binds parameters as one array', () => {
  openDatabase().getAll('SELECT ?, ?', ['a', null]);

  expect(connection.getAllSync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
});

it("runs a task in the connection's synchronous transaction", () => {
  const task = jest.fn();

  openDatabase().runInTransaction(task);

  expect(connection.withTransactionSync).toHaveBeenCalledWith(task);
});

it('sums the changed rows of a batch on one prepared statement', () => {
  statement.executeSync.mockImplementation(([changes]) => ({ changes }));

  expect(openDatabase().runBatch('INSERT', [[1], [0], [2]])).toBe(3);
  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

it('finalizes the statement of a batch that fails', () => {
  statement.executeSync.mockImplementation(() => {
    throw new Error('CHECK constraint failed');
  });

  expect(() => openDatabase().runBatch('INSERT', [[1]])).toThrow('CHECK constraint failed');
  expect(statement.finalizeSync).toHaveBeenCalled();
});
