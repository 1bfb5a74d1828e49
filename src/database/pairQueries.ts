import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

import type { Pair } from '../domain/lists/pair';
import { normalizeSearchText } from '../domain/lists/searchText';
import type { SessionPair } from '../domain/session/sessionItem';

import type { Database } from './schema';

export const PAIR_PAGE_SIZE = 100;
const SAMPLE_TEXT_COUNT = 3;

interface PairPageRequest {
  listId: string;
  /** An empty query matches every pair. */
  searchQuery: string;
  pageIndex: number;
}

export function getPairPage(database: Database, { listId, searchQuery, pageIndex }: PairPageRequest): Promise<Pair[]> {
  return database
    .selectFrom('pair')
    .selectAll()
    .where('listId', '=', listId)
    .where(sql<number>`instr(searchText, ${normalizeSearchText(searchQuery)})`, '>', 0)
    .orderBy('position')
    .limit(PAIR_PAGE_SIZE)
    .offset(pageIndex * PAIR_PAGE_SIZE)
    .execute();
}

export async function findPair(database: Database, pairId: string): Promise<Pair | null> {
  return (await database.selectFrom('pair').selectAll().where('id', '=', pairId).executeTakeFirst()) ?? null;
}

/** Returns every pair of the list in order. One JSON value reaches JavaScript much faster than 5,000 rows. */
export async function getListPairs(database: Database, listId: string): Promise<SessionPair[]> {
  const pairs = database
    .selectFrom('pair')
    .select(['id', 'a', 'b', 'note', 'box', 'dueAt'])
    .where('listId', '=', listId)
    .orderBy('position');
  const { pairsJson } = await database
    .selectNoFrom(jsonArrayFrom(pairs).$castTo<string>().as('pairsJson'))
    .executeTakeFirstOrThrow();
  return JSON.parse(pairsJson) as SessionPair[];
}

/** Returns a few sides in `language` from the user's lists, with which to test a voice. */
export async function getSampleTexts(database: Database, language: string): Promise<string[]> {
  const { rows } = await sql<{ text: string }>`
    SELECT iif(langA = ${language}, a, b) AS text
    FROM list CROSS JOIN pair ON pair.listId = list.id
    WHERE ${language} IN (langA, langB)
    LIMIT ${SAMPLE_TEXT_COUNT}`.execute(database);
  return rows.map(({ text }) => text);
}
