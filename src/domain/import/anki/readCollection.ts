import * as v from 'valibot';

import type { DeserializeDatabase, DeserializedDatabase } from '../../files/fileService';
import { MAX_LIST_PAIR_COUNT } from '../../lists/list';
import { createTooManyRowsError, type TooManyRowsError } from '../importError';
import { MAX_COLUMN_COUNT, type ImportTable } from '../importTable';

import { findCommonDeckName } from './deckName';
import { mergeNoteTypes, type NoteType } from './mergeNoteTypes';

const FIELD_SEPARATOR = '\u001f';

const SQLITE_FORMAT_VERSIONS_OFFSET = 18;
const ROLLBACK_JOURNAL_FORMAT_VERSIONS = [1, 1];

// Ids are read as text, since a 64-bit id need not fit a JavaScript number.
const NOTES_QUERY = 'SELECT CAST(mid AS TEXT) AS noteTypeId, CAST(flds AS TEXT) AS fields FROM notes ORDER BY id';
const FIELDS_QUERY = 'SELECT CAST(ntid AS TEXT) AS id, name FROM fields ORDER BY ntid, ord';
const DECKS_QUERY = 'SELECT CAST(id AS TEXT) AS id, name FROM decks';
// A card in a filtered deck keeps its own deck in `odid`.
const USED_DECKS_QUERY = 'SELECT DISTINCT CAST(CASE odid WHEN 0 THEN did ELSE odid END AS TEXT) AS id FROM cards';

const nameSchema = v.object({ name: v.string() });
const namedRowsSchema = v.array(v.object({ id: v.string(), name: v.string() }));
const legacyNoteTypesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.object({ flds: v.array(nameSchema) })),
);
const legacyDecksSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), nameSchema));

type NamedRows = v.InferOutput<typeof namedRowsSchema>;

/** Name columns use Anki's own collation. expo-sqlite cannot register it, and SQLite cannot read `fields` without it. */
async function removeCustomCollation(database: DeserializedDatabase): Promise<void> {
  await database.getAllAsync('PRAGMA writable_schema = ON');
  await database.getAllAsync("UPDATE sqlite_master SET sql = replace(sql, ' unicase', ' BINARY')");
  await database.getAllAsync('PRAGMA writable_schema = RESET');
}

/** Schema 18 has tables for what schema 11 stores as JSON in `col`. */
async function hasTable(database: DeserializedDatabase, tableName: 'fields' | 'decks'): Promise<boolean> {
  const tables = await database.getAllAsync<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'table'");
  return tables.some((table) => table.name === tableName);
}

/** Returns the fields of all note types in order, each with the id of its note type. */
async function selectFields(database: DeserializedDatabase): Promise<NamedRows> {
  if (await hasTable(database, 'fields')) return v.parse(namedRowsSchema, await database.getAllAsync(FIELDS_QUERY));
  const [collection] = await database.getAllAsync<{ models: unknown }>('SELECT models FROM col');
  const noteTypes = v.parse(legacyNoteTypesSchema, collection?.models);
  return Object.entries(noteTypes).flatMap(([id, { flds }]) => flds.map(({ name }) => ({ id, name })));
}

async function selectDecks(database: DeserializedDatabase): Promise<NamedRows> {
  if (await hasTable(database, 'decks')) return v.parse(namedRowsSchema, await database.getAllAsync(DECKS_QUERY));
  const [collection] = await database.getAllAsync<{ decks: unknown }>('SELECT decks FROM col');
  return Object.entries(v.parse(legacyDecksSchema, collection?.decks)).map(([id, { name }]) => ({ id, name }));
}

async function selectDeckName(database: DeserializedDatabase): Promise<string | undefined> {
  try {
    const usedDecks = await database.getAllAsync<{ id: string }>(USED_DECKS_QUERY);
    const usedDeckIds = new Set(usedDecks.map((deck) => deck.id));
    const decks = await selectDecks(database);
    return findCommonDeckName(decks.filter((deck) => usedDeckIds.has(deck.id)).map((deck) => deck.name));
  } catch {
    // The name is only a suggestion, so the notes of a collection without cards or decks are still imported.
    return undefined;
  }
}

async function selectNoteTypes(database: DeserializedDatabase): Promise<NoteType[]> {
  const notes = await database.getAllAsync<{ noteTypeId: string; fields: string }>(NOTES_QUERY);
  const noteTypeById = new Map<string, NoteType>();
  for (const [noteIndex, { noteTypeId, fields }] of notes.entries()) {
    const noteType = noteTypeById.get(noteTypeId) ?? { fieldNames: [], rows: [] };
    noteType.rows.push({ rowNumber: noteIndex + 1, cells: fields.split(FIELD_SEPARATOR, MAX_COLUMN_COUNT) });
    noteTypeById.set(noteTypeId, noteType);
  }
  for (const field of await selectFields(database)) noteTypeById.get(field.id)?.fieldNames.push(field.name);
  return [...noteTypeById.values()];
}

/** Reads notes, not cards, so a reversed card adds no pair. Modifies `collection`, and throws if it is corrupt. */
export async function readCollection(
  collection: Uint8Array,
  deserializeDatabase: DeserializeDatabase,
): Promise<ImportTable | TooManyRowsError> {
  // SQLite cannot query a deserialized database whose header asks for a write-ahead log.
  collection.set(ROLLBACK_JOURNAL_FORMAT_VERSIONS, SQLITE_FORMAT_VERSIONS_OFFSET);
  const database = await deserializeDatabase(collection);
  try {
    await removeCustomCollation(database);
    const [notes] = await database.getAllAsync<{ count: number }>('SELECT count(*) AS count FROM notes');
    if (notes && notes.count > MAX_LIST_PAIR_COUNT) return createTooManyRowsError(notes.count);
    const { fieldNames, rows, mapping } = mergeNoteTypes(await selectNoteTypes(database));
    const listName = await selectDeckName(database);
    return { kind: 'table', rows, cellFormat: 'html', hasHeader: false, columnNames: fieldNames, mapping, listName };
  } finally {
    await database.closeAsync();
  }
}
