import { DEV_RECEIPT_SIGNING_KEY } from '../../dev/fakes/devReceiptKeys';
import { FAKE_PAID_REFERENCE } from '../../dev/fakes/fakePurchaseService';
import { insertList } from '../../src/database/lists';
import { createPurchaseStore } from '../../src/database/purchaseStore';
import type { Database, Schema } from '../../src/database/schema';
import { insertSession } from '../../src/database/sessions';
import type { ListDraft } from '../../src/domain/lists/list';
import { signReceipt } from '../../src/domain/purchase/receipt';

import { START_TIME } from './manualTimer';

export const ANIMAL_PAIRS = [
  { a: 'Hund', b: 'dog', note: null },
  { a: 'Katze', b: 'cat', note: null },
  { a: 'Pferd', b: 'horse', note: null },
  { a: 'Vogel', b: 'bird', note: null },
  { a: 'Fisch', b: 'fish', note: null },
];

export const ANIMAL_LIST: ListDraft = { name: 'Animals', langA: 'de', langB: 'en', direction: 'AB' };

interface AnimalListOptions extends Partial<ListDraft> {
  pairCount?: number;
  box?: number;
}

/** Stores the first `pairCount` of ANIMAL_PAIRS, all due and in `box`. Returns the list's id. */
export async function insertAnimalList(database: Database, { pairCount, box = 0, ...draft }: AnimalListOptions = {}) {
  const listId = await insertList(
    database,
    { draft: { ...ANIMAL_LIST, ...draft }, pairs: ANIMAL_PAIRS.slice(0, pairCount) },
    START_TIME,
  );
  await database.updateTable('pair').set({ box }).where('listId', '=', listId).execute();
  return listId;
}

/** Returns the session's id. */
export async function insertActiveSession(database: Database, listId: string, now = START_TIME) {
  const result = await insertSession(database, { listId, mode: 'ACTIVE', isRetry: false }, now);
  if (result.kind !== 'started') throw new Error(`session was refused with reason ${result.reason}`);
  return result.sessionId;
}

export function storeProReceipt(database: Database) {
  return createPurchaseStore(database).updateEntitlement({
    pro: true,
    ...signReceipt(FAKE_PAID_REFERENCE, DEV_RECEIPT_SIGNING_KEY),
  });
}

export function selectRows<Table extends keyof Schema>(database: Database, table: Table) {
  return database
    .selectFrom(table as keyof Schema)
    .selectAll()
    .execute();
}

export function selectPair(database: Database, a: string) {
  return database.selectFrom('pair').selectAll().where('a', '=', a).executeTakeFirstOrThrow();
}
