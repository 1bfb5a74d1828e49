import { buffer } from 'node:stream/consumers';

import { sql } from 'kysely';

import { createMemoryFile } from '../../dev/fakes/memoryFile';
import { recordAttempt } from '../../src/database/attempts';
import { exportBackup, restoreBackup } from '../../src/database/backup';
import { insertList } from '../../src/database/lists';
import { openDatabase } from '../../src/database/openDatabase';
import { saveSessionState } from '../../src/database/sessions';
import { parseBackup } from '../../src/domain/backup/backupFile';

import { START_TIME } from './manualTimer';
import { ANIMAL_LIST, insertActiveSession, insertAnimalList, selectPair } from './sampleData';
import { openSqlJsConnection } from './sqlJsConnection';

export async function createTestDatabase() {
  return openDatabase(await openSqlJsConnection());
}

export function createNumberedPairs(pairCount) {
  return Array.from({ length: pairCount }, (_pair, index) => ({ a: `Wort ${index}`, b: `word ${index}`, note: null }));
}

/** Returns the list's id. */
export function insertListWithPairs(database, pairs) {
  return insertList(database, { draft: ANIMAL_LIST, pairs }, START_TIME);
}

export function setPairSchedule(database, a, schedule) {
  return database.updateTable('pair').set(schedule).where('a', '=', a).execute();
}

/** Records an attempt at the pair whose side A is `a`, and returns the attempt's id. */
export async function recordResult(database, sessionId, a, result, now = START_TIME) {
  const pair = await selectPair(database, a);
  return recordAttempt(database, { sessionId, pairId: pair.id, answerSide: 'b', heard: 'dog', result }, now);
}

/** Stores the animal list with a finished session in which "Hund" was right and "Katze" was wrong. */
export async function insertPractisedList(database) {
  const listId = await insertAnimalList(database);
  const sessionId = await insertActiveSession(database, listId);
  await recordResult(database, sessionId, 'Hund', 'CORRECT');
  const wrongAttemptId = await recordResult(database, sessionId, 'Katze', 'WRONG');
  await saveSessionState(database, sessionId, 'DONE', START_TIME);
  return { listId, sessionId, wrongAttemptId };
}

/** Returns the rows of every table by its name. */
export async function dumpDatabase(database) {
  const { rows: tables } = await sql`SELECT name FROM sqlite_schema WHERE type = 'table'`.execute(database);
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = (await sql`SELECT * FROM ${sql.table(name)} ORDER BY 1`.execute(database)).rows;
  }
  return rowsByTable;
}

export async function exportBackupFile(database) {
  return new Uint8Array(await buffer(exportBackup(database, START_TIME)));
}

export async function restoreBackupFile(database, bytes, onProgress?) {
  const result = await parseBackup(createMemoryFile(bytes));
  if (result.kind !== 'backup') throw new Error(`expected a backup, got ${result.kind}`);
  await restoreBackup(database, result.backup, onProgress);
}
