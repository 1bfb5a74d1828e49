import type { Selectable, Transaction } from 'kysely';

import { MAX_LIST_PAIR_COUNT } from '../domain/lists/list';
import { createPairKey, type PairDraft } from '../domain/lists/pair';
import { normalizeSearchText } from '../domain/lists/searchText';

import { insertJsonRows } from './bulkRows';
import { getListPairs } from './pairQueries';
import type { Database, Schema } from './schema';

export type AddPairsResult = { kind: 'added'; addedCount: number } | { kind: 'list-full' };

/** What `restorePair` needs to undo a deletion. */
export interface DeletedPair {
  pair: Selectable<Schema['pair']>;
  attempts: Selectable<Schema['attempt']>[];
}

export function createSearchText({ a, b, note }: PairDraft): string {
  return normalizeSearchText(`${a}\n${b}\n${note ?? ''}`);
}

async function touchList(transaction: Transaction<Schema>, listId: string, now: Date) {
  await transaction.updateTable('list').set({ updatedAt: now.toISOString() }).where('id', '=', listId).execute();
}

/** Stores `pairs` as new pairs at the end of the list. */
export async function appendPairs(
  transaction: Transaction<Schema>,
  listId: string,
  pairs: PairDraft[],
  now: Date,
): Promise<void> {
  const { lastPosition } = await transaction
    .selectFrom('pair')
    .select(({ fn }) => fn.max<number | null>('position').as('lastPosition'))
    .where('listId', '=', listId)
    .executeTakeFirstOrThrow();
  const firstPosition = (lastPosition ?? -1) + 1;
  const dueAt = now.toISOString();
  const columns = ['listId', 'a', 'b', 'note', 'position', 'dueAt', 'searchText'];
  const rows = pairs.map((pair, index) => [
    listId,
    pair.a,
    pair.b,
    pair.note,
    firstPosition + index,
    dueAt,
    createSearchText(pair),
  ]);
  await insertJsonRows(transaction, 'pair', columns, JSON.stringify(rows));
}

/** Adds those of `pairs` whose sides the list does not have yet, so existing pairs keep their progress. */
export function addPairs(database: Database, listId: string, pairs: PairDraft[], now: Date): Promise<AddPairsResult> {
  return database.transaction().execute(async (transaction) => {
    const existingPairs = await getListPairs(transaction, listId);
    const existingKeys = new Set(existingPairs.map(createPairKey));
    const newPairs = pairs.filter((pair) => !existingKeys.has(createPairKey(pair)));
    if (existingPairs.length + newPairs.length > MAX_LIST_PAIR_COUNT) return { kind: 'list-full' };
    await appendPairs(transaction, listId, newPairs, now);
    await touchList(transaction, listId, now);
    return { kind: 'added', addedCount: newPairs.length };
  });
}

/** Keeps the pair's box. Returns 'duplicate' and writes nothing if another pair of the list has the same sides. */
export function updatePair(
  database: Database,
  pairId: string,
  draft: PairDraft,
  now: Date,
): Promise<'saved' | 'duplicate'> {
  return database.transaction().execute(async (transaction) => {
    const { listId } = await transaction
      .selectFrom('pair')
      .select('listId')
      .where('id', '=', pairId)
      .executeTakeFirstOrThrow();
    const draftKey = createPairKey(draft);
    const listPairs = await getListPairs(transaction, listId);
    if (listPairs.some((pair) => pair.id !== pairId && createPairKey(pair) === draftKey)) return 'duplicate';
    await transaction
      .updateTable('pair')
      .set({ ...draft, searchText: createSearchText(draft) })
      .where('id', '=', pairId)
      .execute();
    await touchList(transaction, listId, now);
    return 'saved';
  });
}

/** Returns null if the pair has already been deleted. */
export function deletePair(database: Database, pairId: string, now: Date): Promise<DeletedPair | null> {
  return database.transaction().execute(async (transaction) => {
    const attempts = await transaction.selectFrom('attempt').selectAll().where('pairId', '=', pairId).execute();
    const pair = await transaction.deleteFrom('pair').where('id', '=', pairId).returningAll().executeTakeFirst();
    if (!pair) return null;
    await touchList(transaction, pair.listId, now);
    return { pair, attempts };
  });
}

export function restorePair(database: Database, { pair, attempts }: DeletedPair): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.insertInto('pair').values(pair).execute();
    for (const attempt of attempts) await transaction.insertInto('attempt').values(attempt).execute();
  });
}
