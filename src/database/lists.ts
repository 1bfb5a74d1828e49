import type { List, ListDraft } from '../domain/lists/list';
import type { ListSummary } from '../domain/lists/listSummary';
import type { PairDraft } from '../domain/lists/pair';
import { calculateDueCutoff, MIN_MASTERED_BOX, NEW_BOX } from '../domain/scheduling/leitner';

import { appendPairs, assertListSize } from './pairMutations';
import type { Database } from './schema';
import { createStorablePair, createStorableText } from './storableText';

interface NewList {
  draft: ListDraft;
  pairs?: PairDraft[];
  sourcePackId?: string;
}

/** Stores the list with its pairs in one transaction, and returns its id. Rejects above MAX_LIST_PAIR_COUNT pairs. */
export function insertList(
  database: Database,
  { draft, pairs = [], sourcePackId }: NewList,
  now: Date,
): Promise<string> {
  const name = createStorableText(draft.name);
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('list')
      .values({ ...draft, name, sourcePackId, createdAt: now.toISOString(), updatedAt: now.toISOString() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await appendPairs(transaction, id, pairs.map(createStorablePair), now);
    await assertListSize(transaction, id);
    return id;
  });
}

export async function updateList(
  database: Database,
  listId: string,
  changes: Partial<ListDraft>,
  now: Date,
): Promise<void> {
  await database
    .updateTable('list')
    .set({ ...changes, name: changes.name && createStorableText(changes.name), updatedAt: now.toISOString() })
    .where('id', '=', listId)
    .execute();
}

/** The foreign keys also delete the list's pairs, sessions and attempts. */
export async function deleteList(database: Database, listId: string): Promise<void> {
  await database.deleteFrom('list').where('id', '=', listId).execute();
}

export async function findList(database: Database, listId: string): Promise<List | null> {
  return (await database.selectFrom('list').selectAll().where('id', '=', listId).executeTakeFirst()) ?? null;
}

export function getAllLists(database: Database): Promise<List[]> {
  return database.selectFrom('list').selectAll().orderBy('createdAt', 'desc').execute();
}

function selectListSummaries(database: Database, now: Date) {
  const dueCutoff = calculateDueCutoff(now);
  return database
    .selectFrom('list')
    .leftJoin('pair', 'pair.listId', 'list.id')
    .selectAll('list')
    .select(({ fn }) => {
      const pairCount = fn.count<number>('box');
      return [
        pairCount.as('pairCount'),
        pairCount.filterWhere('box', '>=', MIN_MASTERED_BOX).as('masteredCount'),
        pairCount.filterWhere('box', '=', NEW_BOX).as('newCount'),
        pairCount.filterWhere('box', '>', NEW_BOX).filterWhere('dueAt', '<=', dueCutoff).as('dueReviewCount'),
        fn.min('dueAt').filterWhere('box', '>', NEW_BOX).filterWhere('dueAt', '>', dueCutoff).as('nextDueAt'),
      ];
    })
    .groupBy('list.id');
}

/** Returns the newest list first. */
export function getListSummaries(database: Database, now: Date): Promise<ListSummary[]> {
  return selectListSummaries(database, now).orderBy('list.createdAt', 'desc').execute();
}

export async function findListSummary(database: Database, listId: string, now: Date): Promise<ListSummary | null> {
  return (await selectListSummaries(database, now).where('list.id', '=', listId).executeTakeFirst()) ?? null;
}
