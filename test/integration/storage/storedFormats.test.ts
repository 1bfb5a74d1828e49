import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { DEV_RECEIPT_PUBLIC_KEY } from '../../../dev/fakes/devReceiptKeys';
import { createMemoryFile } from '../../../dev/fakes/memoryFile';
import { openDatabase } from '../../../src/database/openDatabase';
import { getPairPage } from '../../../src/database/pairQueries';
import { getProgress } from '../../../src/database/progress';
import { createPurchaseStore } from '../../../src/database/purchaseStore';
import { abortUnfinishedSessions, getAccess } from '../../../src/database/sessions';
import { getSettings } from '../../../src/database/settings';
import { parseBackup } from '../../../src/domain/backup/backupFile';
import { verifyReceipt } from '../../../src/domain/purchase/receipt';
import { START_TIME } from '../../support/manualTimer';
import { selectPair } from '../../support/sampleData';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { createTestDatabase, restoreBackupFile } from '../../support/testDatabase';

const formatTime = (day, minute) => `2027-03-${day}T07:0${minute}:00.000Z`;

/** What both version 1 fixtures contain. */
// prettier-ignore
const EXPECTED_ROWS_BY_TABLE = {
  list: [
    { name: 'Station 3 🩺', langA: 'de', langB: 'ar', direction: 'MIXED', sourcePackId: 'vitalSigns-de-ar',
      createdAt: formatTime(10, 0), updatedAt: formatTime(10, 0) },
    { name: 'Kanji', langA: 'ja', langB: null, direction: 'AB', sourcePackId: null,
      createdAt: formatTime(10, 1), updatedAt: formatTime(10, 1) },
  ],
  pair: [
    { a: 'die Übergabe, -n', b: 'تسليم', note: 'um 6 Uhr\n"pünktlich"',
      position: 0, box: 1, dueAt: formatTime(11, 3), lastResult: 'CORRECT' },
    { a: 'der Puls', b: 'نبض', note: null, position: 1, box: 1, dueAt: formatTime(11, 4), lastResult: 'WRONG' },
    { a: '犬[いぬ]', b: 'dog', note: null, position: 0, box: 0, dueAt: formatTime(10, 1), lastResult: 'NONE' },
  ],
  session: [
    { mode: 'ACTIVE', state: 'DONE', itemCount: 2, correctCount: 1, wrongCount: 1, isRetry: 0,
      startedAt: formatTime(10, 2), endedAt: formatTime(10, 5), localDate: '2027-03-10' },
    { mode: 'AMBIENT', state: 'ABORTED', itemCount: 1, correctCount: 0, wrongCount: 0, isRetry: 1,
      startedAt: formatTime(10, 6), endedAt: formatTime(10, 7), localDate: '2027-03-10' },
  ],
  attempt: [
    { answerSide: 'a', heard: 'die Übergabe', result: 'CORRECT', at: formatTime(10, 3),
      previousBox: 0, previousDueAt: formatTime(10, 0), previousResult: 'NONE' },
    { answerSide: 'b', heard: 'ضغط', result: 'WRONG', at: formatTime(10, 4),
      previousBox: 0, previousDueAt: formatTime(10, 0), previousResult: 'NONE' },
    { answerSide: 'b', heard: null, result: 'SKIPPED', at: formatTime(10, 7),
      previousBox: 1, previousDueAt: formatTime(11, 4), previousResult: 'WRONG' },
  ],
};

function readFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../../fixtures', fileName)));
}

async function openDatabaseFixture() {
  const database = await openDatabase(await openSqlJsConnection(readFixture('database-v1.sqlite')));
  await abortUnfinishedSessions(database);
  return database;
}

async function restoreBackupFixture() {
  const database = await createTestDatabase();
  await restoreBackupFile(database, readFixture('backup-v1.jsonl'));
  return database;
}

async function getSchemaStatements(database) {
  return (await sql`SELECT sql FROM sqlite_schema ORDER BY name`.execute(database)).rows;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('a version 1 %s', (_format, openFixture) => {
  let database;

  beforeAll(async () => {
    database = await openFixture();
  });

  test.each([
    ['list', 'createdAt'],
    ['pair', 'rowid'],
    ['session', 'startedAt'],
    ['attempt', 'at'],
  ])('keeps every row of the table %s', async (table, orderColumn) => {
    const rows = await database.selectFrom(table).selectAll().orderBy(orderColumn).execute();

    expect(rows).toMatchObject(EXPECTED_ROWS_BY_TABLE[table]);
  });

  test('keeps the portable settings', async () => {
    expect(await getSettings(database)).toMatchObject({
      speechRate: 0.8,
      voiceByLang: { de: 'de-voice' },
      ambientPause: 6,
      sessionLength: 'ALL',
      lastMode: 'AMBIENT',
      learningLanguage: 'de',
      spokenLanguage: 'ar',
    });
  });

  test('keeps each attempt with its pair', async () => {
    expect((await getProgress(database, START_TIME)).hardestPairs).toMatchObject([{ a: 'der Puls', missCount: 1 }]);
  });

  test('can be searched', async () => {
    const { listId } = await selectPair(database, 'der Puls');

    const pairs = await getPairPage(database, { listId, searchQuery: 'PÜNKT', pageIndex: 0 });

    expect(pairs).toMatchObject([{ a: 'die Übergabe, -n' }]);
  });
});

test('a version 1 database ends with the same schema as a new one', async () => {
  const migratedStatements = await getSchemaStatements(await openDatabaseFixture());

  expect(migratedStatements).toEqual(await getSchemaStatements(await createTestDatabase()));
});

test("a version 1 database keeps this phone's settings", async () => {
  expect(await getSettings(await openDatabaseFixture())).toMatchObject({
    isOnlineRecognitionAllowed: true,
    reminderTime: { hour: 7, minute: 30 },
  });
});

test('a version 1 database keeps its access', async () => {
  expect(await getAccess(await openDatabaseFixture(), START_TIME)).toEqual({ isPro: true, sessionsStartedToday: 2 });
});

test('the receipt of a version 1 database verifies', async () => {
  const entitlement = await createPurchaseStore(await openDatabaseFixture()).getEntitlement();

  expect(verifyReceipt(entitlement, DEV_RECEIPT_PUBLIC_KEY)).toBe(true);
});

test('the receipt of a version 1 backup verifies', async () => {
  const { backup } = await parseBackup(createMemoryFile(readFixture('backup-v1.jsonl')));

  expect(verifyReceipt(backup.header.receipt, DEV_RECEIPT_PUBLIC_KEY)).toBe(true);
});
