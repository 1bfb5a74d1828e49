import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { FAKE_PAID_REFERENCE } from '../../dev/fakes/fakePurchaseService';
import { createMemoryFile } from '../../dev/fakes/memoryFile';
import { START_TIME } from '../../test/support/manualTimer';
import { insertActiveSession, selectRows, storeProReceipt } from '../../test/support/sampleData';
import {
  createNumberedPairs,
  createTestDatabase,
  dumpDatabase,
  exportBackupFile,
  insertListWithPairs,
  insertPractisedList,
  recordResult,
  restoreBackupFile,
} from '../../test/support/testDatabase';
import { parseBackup, serializeBackup } from '../domain/backup/backupFile';

import { exportBackup } from './backup';
import { updateList } from './lists';
import { addPairs } from './pairMutations';
import { getListPairs } from './pairQueries';
import { getAccess } from './sessions';
import { getSettings, updateSettings } from './settings';

const DUE_AT = '2027-03-10T07:00:00.000Z';

let database;
let listId;
let sessionId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ listId, sessionId } = await insertPractisedList(database));
});

async function exportHeader() {
  const { backup } = await parseBackup(createMemoryFile(await exportBackupFile(database)));
  return backup.header;
}

async function restoreToNewDatabase() {
  const newDatabase = await createTestDatabase();
  await restoreBackupFile(newDatabase, await exportBackupFile(database));
  return newDatabase;
}

/** Restores a backup of the list whose only chunk is `pairRows`. */
async function restorePairRows(pairRows) {
  const header = { ...(await exportHeader()), chunks: [{ table: 'pair', rowCount: pairRows.length }] };
  const lines = serializeBackup(header, Readable.from([JSON.stringify(pairRows)]));
  return restoreBackupFile(database, await buffer(lines));
}

test('a backup carries the receipt', async () => {
  await storeProReceipt(database);

  expect((await exportHeader()).receipt.receiptId).toBe(FAKE_PAID_REFERENCE);
});

describe('an export that has yielded its header', () => {
  let lines;

  beforeEach(async () => {
    lines = exportBackup(database, START_TIME);
    await lines.next();
  });

  test('includes no later write', async () => {
    const insertion = addPairs(database, listId, createNumberedPairs(1), START_TIME);

    const remainingText = String(await buffer(lines));
    await insertion;

    expect(remainingText).not.toContain('Wort 0');
  });

  test('releases the database when it is abandoned', async () => {
    await lines.return();

    expect(await getListPairs(database, listId)).toHaveLength(5);
  });
});

describe('a restore on another phone', () => {
  test.each(['list', 'pair', 'session', 'attempt'])('reproduces the table %s', async (table) => {
    const newDatabase = await restoreToNewDatabase();

    expect(await selectRows(newDatabase, table)).toEqual(await selectRows(database, table));
  });

  test.each([
    ['fills one chunk exactly', 1995],
    ['spans several chunks', 4995],
  ])('reproduces a list that %s', async (_description, addedPairCount) => {
    await addPairs(database, listId, createNumberedPairs(addedPairCount), START_TIME);

    const newDatabase = await restoreToNewDatabase();

    expect(await getListPairs(newDatabase, listId)).toEqual(await getListPairs(database, listId));
  });

  test('applies the portable settings', async () => {
    await updateSettings(database, { speechRate: 0.75 });

    expect((await getSettings(await restoreToNewDatabase())).speechRate).toBe(0.75);
  });

  test('gives no consent to online recognition', async () => {
    await updateSettings(database, { isOnlineRecognitionAllowed: true });

    expect((await getSettings(await restoreToNewDatabase())).isOnlineRecognitionAllowed).toBe(false);
  });

  test('does not unlock Pro before the receipt is verified', async () => {
    await storeProReceipt(database);

    expect((await getAccess(await restoreToNewDatabase(), START_TIME)).isPro).toBe(false);
  });

  test('aborts a session that was running during the export', async () => {
    await insertActiveSession(database, listId);

    const sessions = await selectRows(await restoreToNewDatabase(), 'session');

    expect(sessions).toMatchObject([{ state: 'DONE' }, { state: 'ABORTED' }]);
  });
});

describe('a restore on the same phone', () => {
  let file;

  beforeEach(async () => {
    file = await exportBackupFile(database);
  });

  test.each(['list', 'pair', 'session', 'attempt'])('undoes later changes to the table %s', async (table) => {
    const savedRows = await selectRows(database, table);
    await updateList(database, listId, { name: 'Renamed' }, START_TIME);
    await addPairs(database, listId, createNumberedPairs(1), START_TIME);
    await recordResult(database, sessionId, 'Pferd', 'CORRECT');

    await restoreBackupFile(database, file);

    expect(await selectRows(database, table)).toEqual(savedRows);
  });

  test('keeps a list that is not in the backup', async () => {
    const laterListId = await insertListWithPairs(database, createNumberedPairs(2));

    await restoreBackupFile(database, file);

    expect(await getListPairs(database, laterListId)).toHaveLength(2);
  });

  test('returns no free session', async () => {
    await insertActiveSession(database, listId);

    await restoreBackupFile(database, file);

    expect((await getAccess(database, START_TIME)).sessionsStartedToday).toBe(2);
  });

  test('keeps a later purchase', async () => {
    await storeProReceipt(database);

    await restoreBackupFile(database, file);

    expect((await getAccess(database, START_TIME)).isPro).toBe(true);
  });

  test('reports its progress after each chunk', async () => {
    const onProgress = jest.fn();

    await restoreBackupFile(database, file, onProgress);

    expect(onProgress.mock.calls).toEqual([[1 / 3], [2 / 3], [1]]);
  });
});

describe('a restore is refused', () => {
  test('for a box out of range', async () => {
    const restoration = restorePairRows([['a', 'b', null, 'id', listId, 0, 6, DUE_AT, 'NONE']]);

    await expect(restoration).rejects.toThrow('CHECK constraint failed');
  });

  test('for a pair without a list', async () => {
    const restoration = restorePairRows([['a', 'b', null, 'id', 'missing', 0, 0, DUE_AT, 'NONE']]);

    await expect(restoration).rejects.toThrow('FOREIGN KEY constraint failed');
  });

  test('for a list of 5,001 pairs', async () => {
    const pairRows = createNumberedPairs(5001).map(({ a, b }, index) => [
      a,
      b,
      null,
      a,
      listId,
      index,
      0,
      DUE_AT,
      'NONE',
    ]);

    await expect(restorePairRows(pairRows)).rejects.toThrow('at most 5000 pairs, got 5001');
  });

  test('without a change to the database', async () => {
    const initialDump = await dumpDatabase(database);

    await Promise.allSettled([restorePairRows([['a', 'b', null]])]);

    expect(await dumpDatabase(database)).toEqual(initialDump);
  });
});
