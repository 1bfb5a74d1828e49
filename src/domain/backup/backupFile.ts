import CRC32 from 'crc-32';
import * as v from 'valibot';

import { listDraftSchema } from '../lists/list';
import { receiptSchema } from '../purchase/receipt';
import { portableSettingsSchema } from '../settings/settings';
import { formatLocalDate } from '../time/localDate';

const BACKUP_FORMAT = 'pairs-backup';
const BACKUP_VERSION = 1;
const LINE_FEED_BYTE = 0x0a;
/** Bounds the memory that parsing one line takes. A chunk of pairs at full length has under 9 MB. */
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
  /** Each is a JSON array of rows. They stay undecoded views of the file until they are restored. */
  chunkLines: Uint8Array[];
}

export type BackupError = { kind: 'corrupt' } | { kind: 'newer-version'; version: number };

export function createBackupFileName(exportedAt: Date): string {
  return `voice-flashcards-backup-${formatLocalDate(exportedAt)}.jsonl`;
}

/** The last line of the file. It always has the same length, so it is found without a search. */
function formatChecksumLine(checksum: number): string {
  return `{"crc32":"${(checksum >>> 0).toString(16).padStart(8, '0')}"}\n`;
}

/** Returns the lines of the file, each with its line feed. */
export function serializeBackup(header: BackupHeader, chunkJsons: string[]): string[] {
  const headerJson = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...v.parse(headerSchema, header),
  });
  const lines = [headerJson, ...chunkJsons].map((json) => `${json}\n`);
  const checksum = lines.reduce((seed, line) => CRC32.buf(new TextEncoder().encode(line), seed), 0);
  return [...lines, formatChecksumLine(checksum)];
}

export function decodeLine(line: Uint8Array | undefined): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(line);
}

/** Returns the first `maxCount` lines that end in a line feed. Stops before a line above MAX_LINE_BYTES. */
function splitLines(bytes: Uint8Array, maxCount: number): Uint8Array[] {
  const lines: Uint8Array[] = [];
  let startIndex = 0;
  while (lines.length < maxCount) {
    const endIndex = bytes.indexOf(LINE_FEED_BYTE, startIndex);
    if (endIndex === -1 || endIndex - startIndex > MAX_LINE_BYTES) break;
    lines.push(bytes.subarray(startIndex, endIndex));
    startIndex = endIndex + 1;
  }
  return lines;
}

/** Returns the bytes before the checksum line, or null if they do not match it. */
function extractVerifiedContent(bytes: Uint8Array): Uint8Array | null {
  const content = bytes.subarray(0, -formatChecksumLine(0).length);
  const checksumLine = decodeLine(bytes.subarray(content.length));
  return checksumLine === formatChecksumLine(CRC32.buf(content)) ? content : null;
}

/** Validates the header and the checksum. The database's constraints validate the rows. */
export function parseBackup(bytes: Uint8Array): { kind: 'backup'; backup: Backup } | BackupError {
  try {
    const headerValue: unknown = JSON.parse(decodeLine(splitLines(bytes, 1)[0]));
    const { version } = v.parse(versionSchema, headerValue);
    if (version > BACKUP_VERSION) return { kind: 'newer-version', version };
    const content = extractVerifiedContent(bytes);
    if (!content) return { kind: 'corrupt' };
    const header = v.parse(headerSchema, headerValue, { abortEarly: true });
    const chunkLines = splitLines(content, 1 + header.chunks.length).slice(1);
    return chunkLines.length === header.chunks.length
      ? { kind: 'backup', backup: { header, chunkLines } }
      : { kind: 'corrupt' };
  } catch {
    return { kind: 'corrupt' };
  }
}

export function countBackupRows({ chunks }: BackupHeader, table: ChunkTable): number {
  return chunks.filter((chunk) => chunk.table === table).reduce((sum, { rowCount }) => sum + rowCount, 0);
}
