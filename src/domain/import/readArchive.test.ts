import * as fc from 'fast-check';
import { strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

import { createAnkiPackage, createBasicDeck } from '../../../test/support/ankiPackage';
import { getSides, previewFile, readFileSource } from '../../../test/support/importPreviews';

const DECK = { ...createBasicDeck([['<b>der Puls</b> [sound:1.mp3]', 'pulse']]), deckName: 'Pflege::Station' };
const COLLECTION_NAMES = ['collection.anki2', 'collection.anki21', 'collection.anki21b'];
const ZSTD_MAGIC = [0x28, 0xb5, 0x2f, 0xfd];

/** Overwrites the uncompressed size of the last member in the central directory. */
function setStatedSize(archive, byteCount) {
  const patchedArchive = Buffer.from(archive);
  patchedArchive.writeUInt32LE(byteCount, patchedArchive.lastIndexOf('PK\x01\x02') + 24);
  return patchedArchive;
}

/** Each block is 4 bytes that expand to 128 KiB. */
function createZstdPackage(frameHeader, blockCount) {
  const blocks = Array.from({ length: blockCount }, (_, index) => [index === blockCount - 1 ? 3 : 2, 0x00, 0x10, 0x00]);
  return zipSync({ 'collection.anki21b': Uint8Array.from([...ZSTD_MAGIC, ...frameHeader, ...blocks.flat()]) });
}

/** Writes the sizes after the content, as an exporter that streams does. */
function createStreamedArchive(memberName, content) {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const member = new ZipDeflate(memberName);
  archive.add(member);
  member.push(content, true);
  archive.end();
  return Buffer.concat(chunks);
}

async function measureLargestAllocation(operation) {
  const NativeUint8Array = Uint8Array;
  let largestByteCount = 0;
  globalThis.Uint8Array = new Proxy(NativeUint8Array, {
    construct(target, parameters) {
      const array = new target(...parameters);
      largestByteCount = Math.max(largestByteCount, array.length);
      return array;
    },
  });
  try {
    // fflate and fzstd keep the constructor that they find when they load.
    await jest.isolateModulesAsync(() => operation(jest.requireActual('./readArchive')));
  } finally {
    globalThis.Uint8Array = NativeUint8Array;
  }
  return largestByteCount;
}

describe.each(COLLECTION_NAMES)('a package with %s', (collectionName) => {
  test('gives its notes as text', async () => {
    expect(getSides(await previewFile(await createAnkiPackage(DECK, collectionName)))).toEqual([['der Puls', 'pulse']]);
  });

  test('is named after its deck', async () => {
    expect((await previewFile(await createAnkiPackage(DECK, collectionName))).suggestedName).toBe('Station');
  });

  test('has no pairs if that collection is empty', async () => {
    const archive = await createAnkiPackage(createBasicDeck([]), collectionName);

    expect(await readFileSource(archive)).toEqual({ kind: 'no-pairs' });
  });

  test('is corrupt when truncated anywhere', async () => {
    const archive = await createAnkiPackage(DECK, collectionName);
    const property = fc.property(fc.integer({ min: 4, max: archive.length - 1 }), async (byteCount) => {
      expect(await readFileSource(archive.slice(0, byteCount))).toEqual({ kind: 'corrupt' });
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('never gives other notes when a byte is changed', async () => {
    const archive = await createAnkiPackage(DECK, collectionName);
    const permittedResults = [await readFileSource(archive), expect.not.objectContaining({ kind: 'source' })];
    const property = fc.property(fc.nat(archive.length - 1), fc.nat(255), async (offset, byte) => {
      expect(permittedResults).toContainEqual(await readFileSource(archive.with(offset, byte)));
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('a package with several note types', () => {
  const MIXED_DECK = {
    noteTypes: [
      { fieldNames: ['Front', 'Back'], notes: [['Puls', 'pulse']] },
      { fieldNames: ['Rank', 'Word', 'Example', 'Meaning'], notes: [['7', 'Wunde', 'Sie heilt.', 'wound']] },
      { fieldNames: ['Text', 'Back Extra'], notes: [['Das {{c1::Herz}} pumpt.', 'heart']] },
    ],
  };

  test('maps the fields of each type', async () => {
    expect((await previewFile(await createAnkiPackage(MIXED_DECK))).pairs).toEqual([
      { a: 'Puls', b: 'pulse', note: null },
      { a: 'Wunde', b: 'wound', note: 'Sie heilt.' },
      { a: 'Das ___ pumpt.', b: 'Herz', note: 'heart' },
    ]);
  });

  test('swaps the sides of a less frequent type', async () => {
    const preview = await previewFile(await createAnkiPackage(MIXED_DECK), { columnA: 1, columnB: 0 });

    expect(getSides(preview)[1]).toEqual(['wound', 'Wunde']);
  });
});

test('a package whose sizes follow the content is read', async () => {
  const collection = unzipSync(await createAnkiPackage(DECK, 'collection.anki2'))['collection.anki2'];

  expect((await previewFile(createStreamedArchive('collection.anki2', collection))).rowCount).toBe(1);
});

test('a changed letter in an uncompressed collection is corrupt', async () => {
  const archive = Buffer.from(zipSync(unzipSync(await createAnkiPackage(DECK, 'collection.anki2')), { level: 0 }));
  archive.write('purse', archive.indexOf('pulse'));

  expect(await readFileSource(archive)).toEqual({ kind: 'corrupt' });
});

test('media are not decompressed', async () => {
  const members = unzipSync(await createAnkiPackage(DECK));
  const archiveWithCorruptMedia = setStatedSize(zipSync({ ...members, media: new Uint8Array(1000) }), 1);

  expect((await previewFile(archiveWithCorruptMedia)).rowCount).toBe(1);
});

test('a package of 5,001 notes is refused with their count', async () => {
  const archive = await createAnkiPackage(createBasicDeck(Array(5001).fill(['Puls', 'pulse'])));

  expect(await readFileSource(archive)).toEqual({ kind: 'too-many-rows', rowCount: 5001, maxRowCount: 5000 });
});

describe.each([
  [
    'a ZIP member that states 2 GB',
    'decompressed-too-large',
    () => setStatedSize(zipSync({ 'collection.anki2': new Uint8Array(100) }, { level: 0 }), 2e9),
  ],
  [
    'a ZIP member of 60 MB that states 1 kB',
    'corrupt',
    () => setStatedSize(zipSync({ 'collection.anki2': new Uint8Array(60e6) }, { level: 1 }), 1000),
  ],
  [
    'a zstd frame of 1.3 GB that states no size',
    'decompressed-too-large',
    () => createZstdPackage([0x00, 0x58], 10_000),
  ],
  [
    'a zstd frame of 1.3 GB that states 16 bytes',
    'decompressed-too-large',
    () => createZstdPackage([0x20, 16], 10_000),
  ],
  ['a small zstd frame that states 1 GB', 'decompressed-too-large', () => createZstdPackage([0xa0, 0, 0, 0, 0x40], 1)],
  ['a small zstd frame with a window of 1 GB', 'corrupt', () => createZstdPackage([0x00, 0xa0], 1)],
])('%s', (_, kind, createArchive) => {
  const archive = createArchive();

  test(`is refused as ${kind}`, async () => {
    expect((await readFileSource(archive)).kind).toBe(kind);
  });

  test('is not allocated', async () => {
    const byteCount = await measureLargestAllocation(({ readArchive }) => readArchive(archive, jest.fn()));

    expect(byteCount).toBeLessThan(40e6);
  });
});

test.each([
  ['xl/workbook.xml', { kind: 'spreadsheet-workbook', appName: 'Excel' }],
  ['data.edn', { kind: 'other-app-archive', appName: 'Mochi' }],
  ['cards.xml', { kind: 'other-app-archive', appName: 'Mnemosyne' }],
  ['word/document.xml', { kind: 'unsupported-format' }],
  ['collection.anki2', { kind: 'corrupt' }],
])('an archive with text in %s gives %j', async (memberName, error) => {
  expect(await readFileSource(zipSync({ [memberName]: strToU8('This member holds ordinary text.') }))).toEqual(error);
});
