import { crc32 } from 'node:zlib';

import {
  BACKUP_SIGNATURE,
  countBackupRows,
  createBackupFileName,
  decodeLine,
  parseBackup,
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
const LINES = serializeBackup(HEADER, CHUNK_JSONS);
const TEXT = LINES.join('');

const parseText = (text) => parseBackup(new TextEncoder().encode(text));

test('a backup starts with the signature that the importer detects', () => {
  expect(TEXT.startsWith(BACKUP_SIGNATURE)).toBe(true);
});

test('the last line is the standard CRC-32 of the lines before it', () => {
  const checksum = Number.parseInt(JSON.parse(LINES.at(-1)).crc32, 16);

  expect(checksum).toBe(crc32(LINES.slice(0, -1).join('')));
});

test('parsing returns the serialized chunks', () => {
  expect(parseText(TEXT).backup.chunkLines.map(decodeLine)).toEqual(CHUNK_JSONS);
});

test('a newer version is reported whatever follows its version number', () => {
  expect(parseText('{"format":"pairs-backup","version":2}\n')).toEqual({ kind: 'newer-version', version: 2 });
});

test.each([
  ['an empty file', ''],
  ['a changed letter in a pair', TEXT.replace('Hund', 'Hand')],
  ['a changed digit in the header', TEXT.replace('2027', '2026')],
  ['a missing chunk', LINES.toSpliced(2, 1).join('')],
  ['a missing checksum', LINES.slice(0, -1).join('')],
  ['a header that names a chunk too many', serializeBackup(HEADER, CHUNK_JSONS.slice(1)).join('')],
])('%s is corrupt', (_description, text) => {
  expect(parseText(text)).toEqual({ kind: 'corrupt' });
});

test("the row count of a table is the sum of that table's chunks", () => {
  expect(countBackupRows(HEADER, 'pair')).toBe(3);
});

test('the file name has the local date', () => {
  expect(createBackupFileName(new Date('2027-03-10T23:30:00Z'))).toBe('voice-flashcards-backup-2027-03-11.jsonl');
});
