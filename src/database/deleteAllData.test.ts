import { START_TIME } from '../../test/support/manualTimer';
import { insertActiveSession, selectRows, storeProReceipt } from '../../test/support/sampleData';
import { openSqlJsConnection } from '../../test/support/sqlJsConnection';
import { insertPractisedList } from '../../test/support/testDatabase';

import { deleteAllData } from './deleteAllData';
import { openDatabase } from './openDatabase';
import { getAccess } from './sessions';
import { updateSettings } from './settings';

let sqlConnection;
let database;
let listId;

beforeEach(async () => {
  sqlConnection = await openSqlJsConnection();
  database = await openDatabase(sqlConnection);
  ({ listId } = await insertPractisedList(database));
  await updateSettings(database, { speechRate: 0.75 });
});

test.each(['list', 'pair', 'session', 'attempt', 'setting'])('empties the table %s', async (table) => {
  await deleteAllData(database, START_TIME);

  expect(await selectRows(database, table)).toEqual([]);
});

test('keeps Pro', async () => {
  await storeProReceipt(database);

  await deleteAllData(database, START_TIME);

  expect((await getAccess(database, START_TIME)).isPro).toBe(true);
});

test("keeps only today's usage count", async () => {
  await insertActiveSession(database, listId, new Date('2027-03-09T12:00:00Z'));

  await deleteAllData(database, START_TIME);

  expect(await selectRows(database, 'dailyUsage')).toEqual([{ date: '2027-03-10', sessionsStarted: 1 }]);
});

test('leaves no deleted text in the database file', async () => {
  await deleteAllData(database, START_TIME);

  expect(Buffer.from(sqlConnection.exportFile()).includes('Katze')).toBe(false);
});
