import { BACKUP_SIGNATURE } from '../backup/backupFile';
import type { DeserializeDatabase, IncomingFile } from '../files/fileService';
import { findFileSizeError } from '../files/fileSizeLimit';
import { hasSignature } from '../files/hasSignature';
import { MAX_LIST_PAIR_COUNT } from '../lists/list';
import { parseShareFile, type ShareFile } from '../share/shareFile';

import { createTooManyRowsError, MAX_TEXT_BYTES, type ImportError } from './importError';
import type { ImportTable } from './importTable';
import { readArchive } from './readArchive';
import { readTextTable } from './text/readTextTable';

const ZIP_SIGNATURE = 'PK\x03\x04';
const LEGACY_EXCEL_SIGNATURE = '\xd0\xcf\x11\xe0';
const UNSUPPORTED_SIGNATURES = ['%PDF-', '\x89PNG', '\xff\xd8\xff', '\x1f\x8b', 'SQLite format 3\0'];

const FORMAT_SEARCH_LENGTH = 1000;

const NON_LF_LINE_END_PATTERN = /\r\n?/g;
const CODE_FENCE_LINE_PATTERN = /^```\w*$/gm;
const JSON_START_PATTERN = /^\s*(?:\[\s*)?\{\s*(?:"|\}\s*$|$)/;
const APP_FORMAT_FIELD_PATTERN = /format": ?"pairs-(?:share|backup)"/;
const DOCUMENT_START_PATTERN = /^\s*(?:<\?xml |<!doctype html>\s*<|\{\\rtf)/i;

/** Input that has been read, from which `buildImportPreview` makes a preview for any options. */
export interface ImportSource {
  /** Read with the suggested delimiters. */
  table: ImportTable;
  /** Kept so that it can be split at other delimiters. Null for a format without delimiters. */
  text: string | null;
  fileName: string | null;
}

export type ReadSourceResult = { kind: 'source'; source: ImportSource } | ImportError;

function createSource(
  table: ImportTable | ImportError,
  text: string | null,
  fileName: string | null,
): ReadSourceResult {
  if (table.kind !== 'table') return table;
  if (table.rows.length === 0) return { kind: 'no-pairs' };
  const rowCount = table.rows.length - (table.hasHeader ? 1 : 0);
  if (rowCount > MAX_LIST_PAIR_COUNT) return createTooManyRowsError(rowCount);
  return { kind: 'source', source: { table, text, fileName } };
}

/** Reads a share file, such as the one in the result of `decodeQrPayload`. */
export function readShareFileSource(
  { name, langA, langB, pairs }: ShareFile,
  fileName: string | null = null,
): ReadSourceResult {
  const table: ImportTable = {
    kind: 'table',
    rows: pairs.map(({ a, b, note }, pairIndex) => ({ rowNumber: pairIndex + 1, cells: [a, b, note] })),
    cellFormat: 'verbatim',
    hasHeader: false,
    listName: name,
    columnLanguages: [langA, langB],
    mapping: { columnA: 0, columnB: 1, noteColumn: pairs.some((pair) => pair.note) ? 2 : null },
  };
  return createSource(table, null, fileName);
}

function normalizeText(rawText: string): string {
  // Each of several concatenated files starts with its own byte order mark.
  const text = rawText.replace(NON_LF_LINE_END_PATTERN, '\n').replaceAll('\n\ufeff', '\n');
  return text.trimStart().startsWith('```') ? text.replace(CODE_FENCE_LINE_PATTERN, '') : text;
}

function readText(rawText: string, fileName: string | null): ReadSourceResult {
  // UTF-16 without a byte order mark is valid UTF-8 in which every other byte is NUL.
  if (rawText.includes('\0')) return { kind: 'unsupported-encoding' };
  const text = normalizeText(rawText);
  if (DOCUMENT_START_PATTERN.test(text) || text.startsWith(BACKUP_SIGNATURE)) return { kind: 'unsupported-format' };
  // A share file or backup with a damaged start must not be read as comma-separated text.
  const isJson = JSON_START_PATTERN.test(text) || APP_FORMAT_FIELD_PATTERN.test(text.slice(0, FORMAT_SEARCH_LENGTH));
  if (!isJson) return createSource(readTextTable(text, {}), text, fileName);

  const result = parseShareFile(text);
  if (result.kind === 'share-file') return readShareFileSource(result.shareFile, fileName);
  return result.kind === 'foreign' ? { kind: 'unsupported-format' } : result;
}

function readTextBytes(bytes: Uint8Array, fileName: string | null): ReadSourceResult {
  if (bytes.length > MAX_TEXT_BYTES) {
    return { kind: 'file-too-large', byteCount: bytes.length, maxByteCount: MAX_TEXT_BYTES };
  }
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { kind: 'unsupported-encoding' };
  }
  return readText(text, fileName);
}

/** Reads pasted text as a file with the same content. */
export function readPastedSource(text: string): ReadSourceResult {
  return readTextBytes(new TextEncoder().encode(text), null);
}

/** Detects the format from the content. Any content gives a result, never an exception. A backup is not a source. */
export async function readImportSource(
  file: IncomingFile,
  { deserializeDatabase }: { deserializeDatabase: DeserializeDatabase },
): Promise<ReadSourceResult> {
  const { byteCount, fileName } = file;
  const sizeError = findFileSizeError(byteCount, fileName);
  if (sizeError) return sizeError;
  const bytes = await file.readBytes(0, byteCount);
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return createSource(await readArchive(bytes, deserializeDatabase), null, fileName);
  }
  if (hasSignature(bytes, LEGACY_EXCEL_SIGNATURE)) return { kind: 'spreadsheet-workbook', appName: 'Excel' };
  if (UNSUPPORTED_SIGNATURES.some((signature) => hasSignature(bytes, signature))) return { kind: 'unsupported-format' };
  return readTextBytes(bytes, fileName);
}
