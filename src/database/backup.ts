import { sql } from 'kysely';
import * as v from 'valibot';

import {
  CHUNK_TABLES,
  COLUMNS_BY_TABLE,
  readBackupChunks,
  serializeBackup,
  type Backup,
  type BackupHeader,
  type ChunkTable,
} from '../domain/backup/backupFile';
import { pairDraftSchema } from '../domain/lists/pair';

import { insertJsonRows } from './bulkRows';
import { deleteList, getAllLists } from './lists';
import { assertListSize, createSearchText } from './pairMutations';
import type { Database } from './schema';
import { abortUnfinishedSessions } from './sessions';
import { getSettings, updateSettings } from './settings';

const CHUNK_ROW_COUNT = 2000;

const { a: sideSchema, note: noteSchema } = pairDraftSchema.entries;
const pairRowsSchema = v.array(v.looseTuple([sideSchema, sideSchema, noteSchema]));

/** Describes the chunks that `readChunkJsons` yields. */
async function describeChunks(database: Database): Promise<BackupHeader['chunks']> {
  const chunks: BackupHeader['chunks'] = [];
  for (const table of CHUNK_TABLES) {
    const { tableRowCount } = await database
      .selectFrom(table)
      .select(database.fn.countAll<number>().as('tableRowCount'))
      .executeTakeFirstOrThrow();
    for (let rowIndex = 0; rowIndex < tableRowCount; rowIndex += CHUNK_ROW_COUNT) {
      chunks.push({ table, rowCount: Math.min(CHUNK_ROW_COUNT, tableRowCount - rowIndex) });
    }
  }
  return chunks;
}

async function readHeader(database: Database, now: Date): Promise<BackupHeader> {
  const { receiptId, signature } = await database.selectFrom('entitlement').selectAll().executeTakeFirstOrThrow();
  return {
    exportedAt: now.toISOString(),
    settings: await getSettings(database),
    receipt: receiptId && signature ? { receiptId, signature } : null,
    lists: await getAllLists(database),
    chunks: await describeChunks(database),
  };
}

/** Returns undefined if `table` has no row after `previousRowId`. */
async function readNextChunk(database: Database, table: ChunkTable, previousRowId: number) {
  const columns = sql.join(COLUMNS_BY_TABLE[table].map((column) => sql.id(column)));
  const { rows } = await sql<{ rowsJson: string; lastRowId: number }>`
    SELECT json_group_array(json_array(${columns})) AS rowsJson, max(rowNumber) AS lastRowId
    FROM (
      SELECT rowid AS rowNumber, * FROM ${sql.table(table)}
      WHERE rowid > ${previousRowId} ORDER BY rowid LIMIT ${CHUNK_ROW_COUNT}
    )
    HAVING count(*) > 0`.execute(database);
  return rows[0];
}

async function* readChunkJsons(database: Database): AsyncIterable<string> {
  for (const table of CHUNK_TABLES) {
    let chunk = await readNextChunk(database, table, 0);
    while (chunk) {
      yield chunk.rowsJson;
      chunk = await readNextChunk(database, table, chunk.lastRowId);
    }
  }
}

/** Yields the lines of a backup of one consistent state. Other queries wait until the iteration ends. */
export async function* exportBackup(database: Database, now: Date): AsyncGenerator<string> {
  const transaction = await database.startTransaction().execute();
  try {
    yield* serializeBackup(await readHeader(transaction, now), readChunkJsons(transaction));
  } finally {
    await transaction.rollback().execute();
  }
}

function insertChunk(database: Database, table: ChunkTable, rowsJson: string): Promise<void> {
  if (table !== 'pair') return insertJsonRows(database, table, COLUMNS_BY_TABLE[table], rowsJson);
  const rows = v
    .parse(pairRowsSchema, JSON.parse(rowsJson), { abortEarly: true })
    .map(([a, b, note, ...otherValues]) => [createSearchText({ a, b, note }), a, b, note, ...otherValues]);
  return insertJsonRows(database, table, ['searchText', ...COLUMNS_BY_TABLE.pair], JSON.stringify(rows));
}

/**
 * Returns the backup's lists and settings to their saved state, in one transaction, and keeps every other list.
 * Rejects, having changed nothing, if a row is invalid. `onProgress` receives a fraction from 0 to 1.
 */
export function restoreBackup(
  database: Database,
  backup: Backup,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { header } = backup;
  return database.transaction().execute(async (transaction) => {
    for (const list of header.lists) {
      await deleteList(transaction, list.id);
      await transaction.insertInto('list').values(list).execute();
    }
    for await (const { index, table, rowsJson } of readBackupChunks(backup)) {
      await insertChunk(transaction, table, rowsJson);
      onProgress?.((index + 1) / header.chunks.length);
    }
    for (const list of header.lists) await assertListSize(transaction, list.id);
    await updateSettings(transaction, header.settings);
    await abortUnfinishedSessions(transaction);
  });
}
