import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { constants, deflateRawSync } from 'node:zlib';

import { Zip, zipSync } from 'fflate';

import { serializeBackup } from '../../../src/domain/backup/backupFile';
import { createAnkiPackage, createBasicDeck } from '../../support/ankiPackage';

const MEGABYTE = 1_000_000;
const MAX_HEAP_MEBIBYTES = 384;
/** On Linux this also caps buffers, which are outside the heap. Node itself reserves about half of it. */
const MAX_DATA_KIBIBYTES = 1_500_000;
const BOMB_MEGABYTES = 2000;

const DEFLATE_METHOD = 8;
const ZSTD_FRAME_HEADER = Buffer.from('28b52ffd0058', 'hex');
/** Each expands to 128 KiB of zeros. */
const ZSTD_RUN_BLOCK = Buffer.from('02001000', 'hex');
const ZSTD_LAST_RUN_BLOCK = Buffer.from('03001000', 'hex');

let directory;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'voice-flashcards-import-'));
});

afterAll(() => rmSync(directory, { recursive: true }));

/** Throws if the child process runs out of memory. */
function importUnderMemoryCap(content) {
  const filePath = path.join(directory, 'input');
  writeFileSync(filePath, content);
  const nodeOptions = [`--max-old-space-size=${MAX_HEAP_MEBIBYTES}`, '--import', 'tsx'];
  const command = [process.execPath, ...nodeOptions, require.resolve('./printImportOutcome'), filePath];
  const shellScript = `ulimit -c 0; ulimit -d ${MAX_DATA_KIBIBYTES}; exec "$@"`;
  return execFileSync('sh', ['-c', shellScript, 'sh', ...command], { encoding: 'utf8', timeout: 100_000 });
}

/** Returns an .apkg whose collection inflates to BOMB_MEGABYTES of zeros. */
function createDeflateBomb(statedByteCount) {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE), { finishFlush: constants.Z_FULL_FLUSH });
  const stream = Buffer.concat([...Array(BOMB_MEGABYTES).fill(block), deflateRawSync('')]);
  const parts = [];
  const zip = new Zip((_error, part) => parts.push(part));
  const member = { filename: 'collection.anki21', compression: DEFLATE_METHOD, size: statedByteCount, crc: 0 };
  zip.add(member);
  member.ondata(null, stream, true);
  zip.end();
  return Buffer.concat(parts);
}

function createZstdBomb() {
  const blocks = Array(8 * BOMB_MEGABYTES).fill(ZSTD_RUN_BLOCK);
  return zipSync({ 'collection.anki21b': Buffer.concat([ZSTD_FRAME_HEADER, ...blocks, ZSTD_LAST_RUN_BLOCK]) });
}

function repeatText(text, megabytes) {
  return text.repeat((megabytes * MEGABYTE) / text.length);
}

function createShareFile(pairJson) {
  const pairsJson = repeatText(`${pairJson},`, 19) + pairJson;
  return `{"format":"pairs-share","version":1,"name":"a","langA":"de","langB":"en","pairs":[${pairsJson}]}`;
}

function createBackupOfEmptyRows(megabytes) {
  const chunks = [{ table: 'pair', rowCount: 1 }];
  const header = { exportedAt: '2027-03-10T07:00:00.000Z', settings: {}, receipt: null, lists: [], chunks };
  return buffer(serializeBackup(header, Readable.from([`[${repeatText('[],', megabytes)}[]]`])));
}

const createPackageWithNote = (front) => createAnkiPackage(createBasicDeck([[front, 'b']]));

test.each([
  ['an .apkg that inflates to 2 GB', 'decompressed-too-large', () => createDeflateBomb(BOMB_MEGABYTES * MEGABYTE)],
  ['an .apkg that states 1 MB but inflates to 2 GB', 'corrupt', () => createDeflateBomb(MEGABYTE)],
  ['an .apkg whose zstd collection expands to 2 GB', 'decompressed-too-large', createZstdBomb],
  ['an .apkg with one note of 30 MB', 'no-pairs', () => createPackageWithNote(repeatText('word ', 30))],
  ['a CSV file of 21 MB', 'file-too-large', () => repeatText('a,b\n', 21)],
  ['a CSV file of 20 MB', 'too-many-rows', () => repeatText('a,b\n', 20)],
  ['a CSV file of 20 MB in one row', 'preview', () => repeatText('a,b,', 20)],
  ['20 MB of line feeds', 'no-pairs', () => repeatText('\n', 20)],
  ['a share file of a million pairs', 'too-many-rows', () => createShareFile('{"a":"a","b":"b"}')],
  ['a share file of 19 MB of invalid pairs', 'corrupt', () => createShareFile('0')],
  ['a backup with a header of 100 MB', 'corrupt', () => `{"format":"pairs-backup","a":[${repeatText('[],', 100)}0]}\n`],
  ['a backup with a chunk of 100 MB', 'corrupt', () => createBackupOfEmptyRows(100)],
  ['a backup with three million invalid rows', 'restore-failed', () => createBackupOfEmptyRows(9)],
])('under a memory cap, %s ends as %s', async (_description, expectedOutcome, createContent) => {
  expect(importUnderMemoryCap(await createContent())).toBe(expectedOutcome);
});
