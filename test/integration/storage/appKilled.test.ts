import { discardAttempts, regradeAttempt } from '../../../src/database/attempts';
import { deleteAllData } from '../../../src/database/deleteAllData';
import { deleteList } from '../../../src/database/lists';
import { openDatabase } from '../../../src/database/openDatabase';
import { addPairs, deletePair, restorePair } from '../../../src/database/pairMutations';
import { updateSettings } from '../../../src/database/settings';
import { createTranslator } from '../../../src/i18n/createTranslator';
import { launchApp } from '../../../src/launch/launchApp';
import { listStatesAfterKills } from '../../support/killSimulation';
import { START_TIME } from '../../support/manualTimer';
import { insertActiveSession, insertAnimalList, selectPair, selectRows } from '../../support/sampleData';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { startTapSession } from '../../support/tapSession';
import {
  createNumberedPairs,
  dumpDatabase,
  exportBackupFile,
  insertListWithPairs,
  insertPractisedList,
  recordResult,
  restoreBackupFile,
} from '../../support/testDatabase';
import { createTestDevice } from '../../support/testDevice';

let databaseFile;
let backupFile;
let ids;
let deletedPair;

beforeAll(async () => {
  const sqlConnection = await openSqlJsConnection();
  const database = await openDatabase(sqlConnection);
  ids = await insertPractisedList(database);
  backupFile = await exportBackupFile(database);
  deletedPair = await deletePair(database, (await selectPair(database, 'Hund')).id, START_TIME);
  databaseFile = sqlConnection.exportFile();
});

function listDumpsAfterKills(operation) {
  return listStatesAfterKills(
    databaseFile,
    async (sqlConnection) => operation(await openDatabase(sqlConnection)),
    async (sqlConnection) => dumpDatabase(await openDatabase(sqlConnection)),
  );
}

test.each([
  ['a session start', (database) => insertActiveSession(database, ids.listId)],
  ['an attempt', (database) => recordResult(database, ids.sessionId, 'Pferd', 'CORRECT')],
  ['a regrade', (database) => regradeAttempt(database, ids.wrongAttemptId)],
  ['the discarding of attempts', (database) => discardAttempts(database, [ids.wrongAttemptId])],
  ['an import into a new list', (database) => insertListWithPairs(database, createNumberedPairs(3))],
  [
    'an import into an existing list',
    (database) => addPairs(database, ids.listId, createNumberedPairs(3), new Date(0)),
  ],
  ['the undo of a deletion', (database) => restorePair(database, deletedPair)],
  ['the deletion of a list', (database) => deleteList(database, ids.listId)],
  ['a restore', (database) => restoreBackupFile(database, backupFile)],
  ['the deletion of all data', (database) => deleteAllData(database, START_TIME)],
])('a kill at any statement of %s leaves the state before it or the state after it', async (_name, operation) => {
  expect(await listDumpsAfterKills(operation)).toHaveLength(2);
});

test('the kill simulation finds the state between two writes without a transaction', async () => {
  const dumps = await listDumpsAfterKills(async (database) => {
    await updateSettings(database, { speechRate: 1.5 });
    await updateSettings(database, { ambientPause: 2 });
  });

  expect(dumps).toHaveLength(3);
});

describe('a kill at any statement of the first migration', () => {
  const readSchemaState = (sqlConnection) =>
    sqlConnection.getAllAsync(`
      SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema WHERE type = 'table') AS tableCount
      FROM pragma_user_version`);

  test('leaves no schema or the whole schema', async () => {
    const states = await listStatesAfterKills(new Uint8Array(), openDatabase, readSchemaState);

    expect(states).toEqual([[{ version: 0, tableCount: 0 }], [{ version: 1, tableCount: 7 }]]);
  });

  test('lets the next launch complete it', async () => {
    const states = await listStatesAfterKills(new Uint8Array(), openDatabase, async (sqlConnection) => {
      await openDatabase(sqlConnection);
      return readSchemaState(sqlConnection);
    });

    expect(states).toEqual([[{ version: 1, tableCount: 7 }]]);
  });
});

describe('the launch after a kill in the middle of a session', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
    const session = await startTapSession(device, await insertAnimalList(device.database));
    await session.answerCorrectly();
    await launchApp(device.services, createTranslator(['en-GB']), 'en-GB');
  });

  test('marks the session as aborted', async () => {
    expect(await selectRows(device.database, 'session')).toMatchObject([{ state: 'ABORTED', itemCount: 1 }]);
  });

  test('keeps the completed attempt', async () => {
    expect(await selectRows(device.database, 'attempt')).toMatchObject([{ result: 'CORRECT' }]);
  });
});
