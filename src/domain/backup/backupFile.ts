import CRC32 from 'crc-32';
import * as v from 'valibot';

import type { IncomingFile } from '../files/fileService';
import { hasSignature } from '../files/hasSignature';
import { createLineReader } from '../files/lineReader';
import { listDraftSchema } from '../lists/list';
import { receiptSchema } from '../purchase/receipt';
import { portableSettingsSchema } from '../settings/settings';
import { formatLocalDate } from '../time/localDate';

const BACKUP_FORMAT = 'pairs-backup';
const BACKUP_VERSION = 1;
/** Bounds the memory that a restore takes. A chunk of pairs at full length has under 9 MB. */
const MAX_LINE_BYTES = 10_000_000;

export const BACKUP_SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;
export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** The tables that follow the header, in an order that satisfies their foreign keys. */
export const CHUNK_TABLES = ['pair', 'session', 'attempt'] as const;
export type ChunkTable = (typeof CHUNK_TABLES)[number];

/** The order of the values in a row. */
// prettier-ignore
export const COLUMNS_BY_TABLE = {
  pair: ['a', 'b', 'note', 'id', 'listId', 'position', 'box', 'dueAt', 'lastResult'],
  session: [
    'id', 'listId', 'mode', 'startedAt', 'endedAt', 'state', 'itemCount', 'correctCount', 'wrongCount', 'isRetry',
    'localDate',
  ],
  attempt: [
    'id', 'sessionId', 'pairId', 'answerSide', 'heard', 'result', 'at', 'previousBox', 'previousDueAt',
    'previousResult',
  ],
} as const;

const timeSchema = v.pipe(v.string(), v.isoTimestamp());

const versionSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

const headerSchema = v.object({
  exportedAt: timeSchema,
  settings: portableSettingsSchema,
  receipt: v.nullable(receiptSchema),
  lists: v.array(
    v.object({
      id: v.string(),
      ...listDraftSchema.entries,
      sourcePackId: v.nullable(v.string()),
      createdAt: timeSchema,
      updatedAt: timeSchema,
    }),
  ),
  /** Describes each line between the header and the checksum. */
  chunks: v.array(v.object({ table: v.picklist(CHUNK_TABLES), rowCount: v.number() })),
});
export type BackupHeader = v.InferOutput<typeof headerSchema>;

export interface Backup {
  header: BackupHeader;
  file: IncomingFile;
}

interface BackupChunk {
  /** The index in `header.chunks`. */
  index: number;
  table: ChunkTable;
  /** A JSON array of rows. */
  rowsJson: string;
}

export type BackupError = { kind: 'corrupt' } | { kind: 'newer-version'; version: number };

export function createBackupFileName(exportedAt: Date): string {
  return `voice-flashcards-backup-${formatLocalDate(exportedAt)}.jsonl`;
}

function formatChecksumLine(checksum: number): string {
  return `{"crc32":"${(checksum >>> 0).toString(16).padStart(8, '0')}"}\n`;
}

/** Yields the lines of the file, each with its line feed. */
export async function* serializeBackup(header: BackupHeader, chunkJsons: AsyncIterable<string>): AsyncIterable<string> {
  const headerFields = { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...v.parse(headerSchema, header) };
  const headerLine = `${JSON.stringify(headerFields)}\n`;
  const encoder = new TextEncoder();
  let checksum = CRC32.buf(encoder.encode(headerLine));
  yield headerLine;
  for await (const chunkJson of chunkJsons) {
    const chunkLine = `${chunkJson}\n`;
    checksum = CRC32.buf(encoder.encode(chunkLine), checksum);
    yield chunkLine;
  }
  yield formatChecksumLine(checksum);
}

function decodeLine(line: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(line);
}

export async function isBackupFile(file: IncomingFile): Promise<boolean> {
  return hasSignature(await file.readBytes(0, BACKUP_SIGNATURE.length), BACKUP_SIGNATURE);
}

/** Validates the header and the checksum. The database's constraints validate the rows. */
export async function parseBackup(file: IncomingFile): Promise<{ kind: 'backup'; backup: Backup } | BackupError> {
  const { readLine, isAtEnd } = createLineReader(file, MAX_LINE_BYTES);
  try {
    const headerLine = await readLine();
    const headerValue: unknown = JSON.parse(decodeLine(headerLine));
    const { version } = v.parse(versionSchema, headerValue);
    if (version > BACKUP_VERSION) return { kind: 'newer-version', version };
    const header = v.parse(headerSchema, headerValue, { abortEarly: true });

    let checksum = CRC32.buf(headerLine);
    for (let chunkIndex = 0; chunkIndex < header.chunks.length; chunkIndex++) {
      checksum = CRC32.buf(await readLine(), checksum);
    }
    const isIntact = decodeLine(await readLine()) === formatChecksumLine(checksum) && isAtEnd();
    return isIntact ? { kind: 'backup', backup: { header, file } } : { kind: 'corrupt' };
  } catch {
    return { kind: 'corrupt' };
  }
}

export async function* readBackupChunks({ header, file }: Backup): AsyncIterable<BackupChunk> {
  const { readLine } = createLineReader(file, MAX_LINE_BYTES);
  await readLine(); // Skips the header.
  for (const [index, { table }] of header.chunks.entries()) {
    yield { index, table, rowsJson: decodeLine(await readLine()) };
  }
}

export function countBackupRows({ chunks }: BackupHeader, table: ChunkTable): number {
  return chunks.filter((chunk) => chunk.table === table).reduce((sum, { rowCount }) => sum + rowCount, 0);
}
