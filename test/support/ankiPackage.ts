import * as zlib from 'node:zlib';

import { zipSync } from 'fflate';
import initSqlJs, { type Database } from 'sql.js';

type CollectionName = 'collection.anki2' | 'collection.anki21' | 'collection.anki21b';

interface Deck {
  /** Levels are separated by "::". */
  deckName?: string;
  noteTypes: { fieldNames: string[]; notes: string[][] }[];
}

const DECK_ID = 2;
const ZSTD_FRAME_HEADER = [0x28, 0xb5, 0x2f, 0xfd, 0x00, 0x58];
const ZSTD_BLOCK_BYTES = 128 * 1024;

export function createBasicDeck(notes: string[][]): Deck {
  return { noteTypes: [{ fieldNames: ['Front', 'Back'], notes }] };
}

/** Like Anki, writes no content size. Node has a zstd compressor from 22.15; before that, the blocks are stored. */
function compressZstd(content: Uint8Array): Uint8Array {
  if (zlib.zstdCompressSync)
    return zlib.zstdCompressSync(content, { params: { [zlib.constants.ZSTD_c_contentSizeFlag]: 0 } });
  const parts: Uint8Array[] = [Uint8Array.from(ZSTD_FRAME_HEADER)];
  for (let offset = 0; offset < content.length; offset += ZSTD_BLOCK_BYTES) {
    const block = content.subarray(offset, offset + ZSTD_BLOCK_BYTES);
    const blockHeader = (block.length << 3) | Number(offset + block.length === content.length);
    parts.push(Uint8Array.of(blockHeader, blockHeader >> 8, blockHeader >> 16), block);
  }
  return Buffer.concat(parts);
}

function insertSchema11Metadata(database: Database, { deckName = 'Default', noteTypes }: Deck): void {
  const models = noteTypes.map(({ fieldNames }) => ({ flds: fieldNames.map((name) => ({ name })) }));
  const decks = { 1: { name: 'Default' }, [DECK_ID]: { name: deckName } };
  database.run('CREATE TABLE col (models TEXT, decks TEXT)');
  database.run('INSERT INTO col VALUES (?, ?)', [JSON.stringify({ ...models }), JSON.stringify(decks)]);
}

function insertSchema18Metadata(database: Database, { deckName = 'Default', noteTypes }: Deck): void {
  database.run(`
    CREATE TABLE fields (ntid INTEGER, ord INTEGER, name TEXT COLLATE NOCASE, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
    CREATE UNIQUE INDEX idx_fields_name_ntid ON fields (name, ntid);
    CREATE TABLE decks (id INTEGER PRIMARY KEY, name TEXT COLLATE NOCASE);
  `);
  database.run('INSERT INTO decks VALUES (?, ?)', [DECK_ID, deckName.replaceAll('::', '\u001f')]);
  for (const [noteTypeId, { fieldNames }] of noteTypes.entries()) {
    for (const [ordinal, name] of fieldNames.entries())
      database.run('INSERT INTO fields VALUES (?, ?, ?)', [noteTypeId, ordinal, name]);
  }
  // sql.js cannot register Anki's collation, so its name is written into the finished schema.
  database.run("PRAGMA writable_schema = ON; UPDATE sqlite_master SET sql = replace(sql, 'NOCASE', 'unicase')");
}

async function createCollection(deck: Deck, isSchema18: boolean): Promise<Uint8Array> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  database.run(
    'BEGIN; CREATE TABLE notes (id INTEGER PRIMARY KEY, mid INTEGER, flds TEXT); CREATE TABLE cards (did INTEGER, odid INTEGER)',
  );
  for (const [noteTypeId, { notes }] of deck.noteTypes.entries()) {
    for (const fields of notes) {
      database.run('INSERT INTO notes (mid, flds) VALUES (?, ?)', [noteTypeId, fields.join('\u001f')]);
      database.run('INSERT INTO cards VALUES (?, 0)', [DECK_ID]);
    }
  }
  database.run('COMMIT');
  if (isSchema18) insertSchema18Metadata(database, deck);
  else insertSchema11Metadata(database, deck);
  const collection = database.export();
  database.close();
  if (!isSchema18) return collection;
  // Anki exports schema 18 with the header of a database in write-ahead log mode.
  collection.set([2, 2], 18);
  return compressZstd(collection);
}

/** Builds an .apkg file as Anki writes it, with a placeholder collection.anki2 beside a newer collection. */
export async function createAnkiPackage(
  deck: Deck,
  collectionName: CollectionName = 'collection.anki21b',
): Promise<Uint8Array> {
  const isSchema18 = collectionName === 'collection.anki21b';
  const members = {
    'collection.anki2': await createCollection(createBasicDeck([['Please update Anki', 'then import again']]), false),
    [collectionName]: await createCollection(deck, isSchema18),
  };
  return zipSync(members, { level: isSchema18 ? 0 : 6 });
}
