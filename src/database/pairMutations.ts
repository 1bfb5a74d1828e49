import type { Selectable, Transaction } from 'kysely';

import { MAX_LIST_PAIR_COUNT } from '../domain/lists/list';
import { createPairKey, type PairDraft } from '../domain/lists/pair';
import { normalizeSearchText } from '../domain/lists/searchText';

import { insertJsonRows } from './bulkRows';
import { getListPairs } from './pairQueries';
import type { Database, Schema } from './schema';
import { createStorablePair } from './storableText';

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

/** Throws, which rolls `transaction` back, if the list has more than MAX_LIST_PAIR_COUNT pairs. */
export async function assertListSize(transaction: Transaction<Schema>, listId: string): Promise<void> {
  const { pairCount } = await transaction
    .selectFrom('pair')
    .select(({ fn }) => fn.countAll<number>().as('pairCount'))
    .where('listId', '=', listId)
    .executeTakeFirstOrThrow();
  if (pairCount > MAX_LIST_PAIR_COUNT) {
    throw new RangeError(`a list must have at most ${MAX_LIST_PAIR_COUNT} pairs, got ${pairCount}`);
  }
}

/** Stores `pairs`, which come from `createStorablePair`, as new pairs at the end of the list. */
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

/** Returns the pairs whose sides are neither in `existingPairs` nor earlier in `pairs`. */
function selectNewPairs(pairs: PairDraft[], existingPairs: PairDraft[]): PairDraft[] {
  const usedKeys = new Set(existingPairs.map(createPairKey));
  const newPairs: PairDraft[] = [];
  for (const pair of pairs) {
    const key = createPairKey(pair);
    if (!usedKeys.has(key)) newPairs.push(pair);
    usedKeys.add(key);
  }
  return newPairs;
}

/** Adds those of `pairs` whose sides the list does not have yet, so existing pairs keep their progress. */
export function addPairs(database: Database, listId: string, pairs: PairDraft[], now: Date): Promise<AddPairsResult> {
  return database.transaction().execute(async (transaction) => {
    const existingPairs = await getListPairs(transaction, listId);
    const newPairs = selectNewPairs(pairs.map(createStorablePair), existingPairs);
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
    const pair = createStorablePair(draft);
    const otherPairs = (await getListPairs(transaction, listId)).filter(({ id }) => id !== pairId);
    if (selectNewPairs([pair], otherPairs).length === 0) return 'duplicate';
    await transaction
      .updateTable('pair')
      .set({ ...pair, searchText: createSearchText(pair) })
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

/** Does nothing if the list has a pair with the same sides again. Rejects if the list is full or has been deleted. */
export function restorePair(database: Database, { pair, attempts }: DeletedPair): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (selectNewPairs([pair], await getListPairs(transaction, pair.listId)).length === 0) return;
    await transaction.insertInto('pair').values(pair).execute();
    await assertListSize(transaction, pair.listId);
    for (const attempt of attempts) await transaction.insertInto('attempt').values(attempt).execute();
  });
}
