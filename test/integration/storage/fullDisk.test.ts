import { sql } from 'kysely';

import { deleteAllData } from '../../../src/database/deleteAllData';
import { openDatabase } from '../../../src/database/openDatabase';
import { addPairs } from '../../../src/database/pairMutations';
import { START_TIME } from '../../support/manualTimer';
import { selectRows } from '../../support/sampleData';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { startTapSession } from '../../support/tapSession';
import {
  createNumberedPairs,
  createTestDatabase,
  dumpDatabase,
  exportBackupFile,
  insertListWithPairs,
  insertPractisedList,
  restoreBackupFile,
} from '../../support/testDatabase';
import { createTestDevice } from '../../support/testDevice';

// SQLite raises a limit below the file's size to that size, and then fails any write that needs another page.
const FILL_DISK = 'PRAGMA max_page_count = 1';
const FREE_DISK = 'PRAGMA max_page_count = 1000000';
const MANY_PAIRS = createNumberedPairs(500);

let device;
let database;
let listId;

beforeEach(async () => {
  device = await createTestDevice();
  database = device.database;
  ({ listId } = await insertPractisedList(database));
});

const executeStatement = (statement) => sql.raw(statement).execute(database);

/** The restore deletes the list before it fails on the list's additional pairs. */
async function restoreLargerList() {
  const otherDatabase = await createTestDatabase();
  await restoreBackupFile(otherDatabase, await exportBackupFile(database));
  await addPairs(otherDatabase, listId, MANY_PAIRS, START_TIME);
  await restoreBackupFile(database, await exportBackupFile(otherDatabase));
}

describe.each([
  ['an import into a new list', () => insertListWithPairs(database, MANY_PAIRS)],
  ['an import into an existing list', () => addPairs(database, listId, MANY_PAIRS, START_TIME)],
  ['a restore over an existing list', restoreLargerList],
])('on a full disk, %s', (_name, operation) => {
  beforeEach(() => executeStatement(FILL_DISK));

  test('fails with the cause', async () => {
    await expect(operation()).rejects.toThrow('database or disk is full');
  });

  test('changes nothing', async () => {
    const initialDump = await dumpDatabase(database);

    await Promise.allSettled([operation()]);

    expect(await dumpDatabase(database)).toEqual(initialDump);
  });

  test('succeeds once there is space again', async () => {
    await Promise.allSettled([operation()]);
    await executeStatement(FREE_DISK);

    await operation();

    expect(await selectRows(database, 'pair')).toHaveLength(505);
  });
});

test('all data can be deleted on a full disk', async () => {
  await executeStatement(FILL_DISK);

  await deleteAllData(database, START_TIME);

  expect(await selectRows(database, 'list')).toEqual([]);
});

test('a migration that failed on a full disk succeeds at the next launch', async () => {
  const sqlConnection = await openSqlJsConnection();
  await sqlConnection.getAllAsync('PRAGMA max_page_count = 5');
  await expect(openDatabase(sqlConnection)).rejects.toThrow('database or disk is full');
  await sqlConnection.getAllAsync(FREE_DISK);

  const migratedDatabase = await openDatabase(sqlConnection);

  expect(await selectRows(migratedDatabase, 'entitlement')).toHaveLength(1);
});

describe('a session whose attempts fill the disk', () => {
  let session;
  let answerCount;

  beforeEach(async () => {
    await deleteAllData(database, START_TIME);
    session = await startTapSession(device, await insertListWithPairs(database, MANY_PAIRS));
    await executeStatement(FILL_DISK);
    for (answerCount = 0; session.getSnapshot().state === 'RUNNING'; answerCount += 1) await session.answerCorrectly();
  });

  test('pauses with the cause', () => {
    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'storage-failed' });
  });

  test('keeps every attempt before the failed one', async () => {
    expect(await selectRows(database, 'attempt')).toHaveLength(answerCount - 1);
  });

  test('counts the failed item once after it is resumed', async () => {
    await executeStatement(FREE_DISK);
    session.engine.resume();

    await session.answerCorrectly();

    expect(await selectRows(database, 'session')).toMatchObject([{ itemCount: answerCount }]);
  });
});
