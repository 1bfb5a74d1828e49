import { sql } from 'kysely';
import * as v from 'valibot';

import {
  CHUNK_TABLES,
  COLUMNS_BY_TABLE,
  decodeLine,
  serializeBackup,
  type Backup,
  type ChunkTable,
} from '../domain/backup/backupFile';
import { limitBackupSize } from '../domain/backup/backupSize';
import { pairDraftSchema } from '../domain/lists/pair';
import { formatLocalDate } from '../domain/time/localDate';

import { insertJsonRows } from './bulkRows';
import { deleteList, getAllLists } from './lists';
import { assertListSize, createSearchText } from './pairMutations';
import type { Database } from './schema';
import { abortUnfinishedSessions } from './sessions';
import { getSettings, updateSettings } from './settings';

const CHUNK_ROW_COUNT = 2000;

const { a: sideSchema, note: noteSchema } = pairDraftSchema.entries;
const pairRowsSchema = v.array(v.looseTuple([sideSchema, sideSchema, noteSchema]));

interface Chunk {
  table: ChunkTable;
  rowsJson: string;
  rowCount: number;
  byteCount: number;
  lastRowId: number;
}

async function readChunks(database: Database, table: ChunkTable): Promise<Chunk[]> {
  const columns = sql.join(COLUMNS_BY_TABLE[table].map((column) => sql.id(column)));
  const chunks: Chunk[] = [];
  while (true) {
    const { rows } = await sql<Omit<Chunk, 'table'>>`
      SELECT *, octet_length(rowsJson) AS byteCount FROM (
        SELECT json_group_array(json_array(${columns})) AS rowsJson, count(*) AS rowCount, max(rowNumber) AS lastRowId
        FROM (
          SELECT rowid AS rowNumber, * FROM ${sql.table(table)}
          WHERE rowid > ${chunks.at(-1)?.lastRowId ?? 0} ORDER BY rowid LIMIT ${CHUNK_ROW_COUNT}
        )
      )`.execute(database);
    if (!rows[0]?.rowCount) return chunks;
    chunks.push({ table, ...rows[0] });
  }
}

/** Returns the lines of a backup of one consistent state of the database. */
export function exportBackup(database: Database, now: Date): Promise<string[]> {
  return database.transaction().execute(async (transaction) => {
    const allChunks: Chunk[] = [];
    for (const table of CHUNK_TABLES) allChunks.push(...(await readChunks(transaction, table)));
    const chunks = limitBackupSize(allChunks);
    const { receiptId, signature } = await transaction.selectFrom('entitlement').selectAll().executeTakeFirstOrThrow();
    const header = {
      exportedAt: now.toISOString(),
      settings: await getSettings(transaction),
      receipt: receiptId && signature ? { receiptId, signature } : null,
      lists: await getAllLists(transaction),
      chunks: chunks.map(({ table, rowCount }) => ({ table, rowCount })),
    };
    return serializeBackup(
      header,
      chunks.map(({ rowsJson }) => rowsJson),
    );
  });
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
  { header, chunkLines }: Backup,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const list of header.lists) {
      await deleteList(transaction, list.id);
      await transaction.insertInto('list').values(list).execute();
    }
    for (const [chunkIndex, { table }] of header.chunks.entries()) {
      await insertChunk(transaction, table, decodeLine(chunkLines[chunkIndex]));
      onProgress?.((chunkIndex + 1) / chunkLines.length);
    }
    for (const list of header.lists) await assertListSize(transaction, list.id);
    await updateSettings(transaction, header.settings);
    await abortUnfinishedSessions(transaction);
  });
}

/** SQLite leaves deleted rows in free pages and in the write-ahead log, where they stay readable and take space. */
async function eraseDeletedRows(database: Database): Promise<void> {
  try {
    await sql`VACUUM`.execute(database);
    await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
  } catch {
    // VACUUM needs free disk space. The deletion is committed, so its caller must not see a failure.
  }
}

/** Keeps the entitlement and today's usage count. */
export async function deleteAllData(database: Database, now: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const table of ['attempt', 'session', 'pair', 'list', 'setting'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    await transaction.deleteFrom('dailyUsage').where('date', '<', formatLocalDate(now)).execute();
  });
  await eraseDeletedRows(database);
}
