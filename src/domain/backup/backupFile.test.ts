import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';

import { createMemoryFile } from '../../../dev/fakes/memoryFile';

import {
  BACKUP_SIGNATURE,
  countBackupRows,
  createBackupFileName,
  parseBackup,
  readBackupChunks,
  serializeBackup,
} from './backupFile';

const HEADER = {
  exportedAt: '2027-03-10T07:00:00.000Z',
  settings: {},
  receipt: null,
  lists: [],
  chunks: [
    { table: 'pair', rowCount: 2 },
    { table: 'pair', rowCount: 1 },
    { table: 'session', rowCount: 1 },
  ],
};
const CHUNK_JSONS = ['[["Hund"],["Bär"]]', '[["犬"]]', '[["id"]]'];

const collectValues = (iterable) => Readable.from(iterable).toArray();
const serializeChunks = (chunkJsons) => collectValues(serializeBackup(HEADER, Readable.from(chunkJsons)));
const parseLines = (fileLines) => parseBackup(createMemoryFile(new TextEncoder().encode(fileLines.join(''))));

let lines;

beforeAll(async () => {
  lines = await serializeChunks(CHUNK_JSONS);
});

test('a backup starts with the signature that the importer detects', () => {
  expect(lines[0].startsWith(BACKUP_SIGNATURE)).toBe(true);
});

test('the last line is the standard CRC-32 of the lines before it', () => {
  const checksum = Number.parseInt(JSON.parse(lines.at(-1)).crc32, 16);

  expect(checksum).toBe(crc32(lines.slice(0, -1).join('')));
});

test('reading returns the serialized chunks', async () => {
  const { backup } = await parseLines(lines);

  expect(await collectValues(readBackupChunks(backup))).toEqual([
    { index: 0, table: 'pair', rowsJson: '[["Hund"],["Bär"]]\n' },
    { index: 1, table: 'pair', rowsJson: '[["犬"]]\n' },
    { index: 2, table: 'session', rowsJson: '[["id"]]\n' },
  ]);
});

test('a newer version is reported whatever follows its version number', async () => {
  expect(await parseLines(['{"format":"pairs-backup","version":2}\n'])).toEqual({ kind: 'newer-version', version: 2 });
});

test.each([
  ['an empty file', () => []],
  ['a changed letter in a pair', () => lines.with(1, lines[1].replace('Hund', 'Hand'))],
  ['a changed digit in the header', () => lines.with(0, lines[0].replace('2027', '2026'))],
  ['a missing chunk', () => lines.toSpliced(2, 1)],
  ['a missing checksum', () => lines.slice(0, -1)],
  ['a second backup after the checksum', () => [...lines, ...lines]],
  ['a header that names a chunk too many', () => serializeChunks(CHUNK_JSONS.slice(1))],
])('%s is corrupt', async (_description, createDamagedLines) => {
  expect(await parseLines(await createDamagedLines())).toEqual({ kind: 'corrupt' });
});

test("the row count of a table is the sum of that table's chunks", () => {
  expect(countBackupRows(HEADER, 'pair')).toBe(3);
});

test('the file name has the local date', () => {
  expect(createBackupFileName(new Date('2027-03-10T23:30:00Z'))).toBe('voice-flashcards-backup-2027-03-11.jsonl');
});
