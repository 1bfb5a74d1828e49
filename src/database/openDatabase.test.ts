import { selectRows } from '../../test/support/sampleData';
import { openSqlJsConnection } from '../../test/support/sqlJsConnection';
import {
  createTestDatabase,
  dumpDatabase,
  insertListWithPairs,
  insertPractisedList,
} from '../../test/support/testDatabase';

import { NewerSchemaError } from './migrations/migrateDatabase';
import { openDatabase } from './openDatabase';
import { updateSettings } from './settings';

test('opening a database again keeps its rows', async () => {
  const sqlConnection = await openSqlJsConnection();
  const database = await openDatabase(sqlConnection);
  await insertPractisedList(database);
  const initialDump = await dumpDatabase(database);

  const reopenedDatabase = await openDatabase(await openSqlJsConnection(sqlConnection.exportFile()));

  expect(await dumpDatabase(reopenedDatabase)).toEqual(initialDump);
});

test('a write is not rolled back with a concurrent transaction that fails', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    insertListWithPairs(database, [{ a: 'Hund', b: '', note: null }]),
    updateSettings(database, { speechRate: 1.5 }),
  ]);

  expect(await selectRows(database, 'setting')).toEqual([{ key: 'speechRate', value: '1.5' }]);
});

describe('a database from a newer version', () => {
  let sqlConnection;

  beforeEach(async () => {
    sqlConnection = await openSqlJsConnection();
    await sqlConnection.getAllAsync("CREATE TABLE list AS SELECT 'Ward words' AS title");
    await sqlConnection.getAllAsync('PRAGMA user_version = 1000');
  });

  test('is refused', async () => {
    await expect(openDatabase(sqlConnection)).rejects.toThrow(NewerSchemaError);
  });

  test('keeps every byte', async () => {
    const initialBytes = sqlConnection.exportFile();

    await Promise.allSettled([openDatabase(sqlConnection)]);

    expect(sqlConnection.exportFile()).toEqual(initialBytes);
  });
});
