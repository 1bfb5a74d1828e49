import { sql } from 'kysely';

import { selectRows } from '../../test/support/sampleData';
import { createTestDatabase, insertPractisedList } from '../../test/support/testDatabase';

const UUID_V4_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertPractisedList(database);
});

test.each([
  ['an empty name', 'list', { name: '' }],
  ['a name of 81 characters', 'list', { name: 'ü'.repeat(81) }],
  ['an unknown direction', 'list', { direction: 'UP' }],
  ['an empty side', 'pair', { a: '' }],
  ['a side of 201 characters', 'pair', { b: 'ü'.repeat(201) }],
  ['a note of 301 characters', 'pair', { note: 'ü'.repeat(301) }],
  ['box 6', 'pair', { box: 6 }],
  ['box -1', 'pair', { box: -1 }],
  ['a time that is not in UTC', 'pair', { dueAt: '2027-03-10T08:00:00.000+01:00' }],
  ['a time that is no date', 'attempt', { at: 'yesterday' }],
  ['an unknown mode', 'session', { mode: 'QUIZ' }],
  ['an unknown state', 'session', { state: 'LOST' }],
  ['more graded items than items', 'session', { itemCount: 1 }],
  ['a negative counter', 'session', { wrongCount: -1 }],
  ['a local date with a time', 'session', { localDate: '2027-03-10 08:00' }],
  ['an unknown result', 'attempt', { result: 'MAYBE' }],
  ['a setting that is not JSON', 'setting', { value: '{' }],
  ['Pro without a receipt', 'entitlement', { pro: 1 }],
  ['a receipt without a signature', 'entitlement', { receiptId: 'ABCD' }],
])('%s is refused by the table %s', async (_description, table, changes) => {
  await expect(database.updateTable(table).set(changes).execute()).rejects.toThrow('CHECK constraint failed');
});

test.each([
  ['pair', 'listId'],
  ['session', 'listId'],
  ['attempt', 'sessionId'],
  ['attempt', 'pairId'],
])('%s.%s must refer to an existing row', async (table, column) => {
  const update = database.updateTable(table).set(column, 'missing').execute();

  await expect(update).rejects.toThrow('FOREIGN KEY constraint failed');
});

test('the length of a side is counted in characters, not bytes', async () => {
  await database.updateTable('pair').set('a', '犬'.repeat(200)).execute();

  expect((await selectRows(database, 'pair'))[0].a).toHaveLength(200);
});

test('a second entitlement row is refused', async () => {
  const insertion = sql`INSERT INTO entitlement (id, pro) VALUES (2, 0)`.execute(database);

  await expect(insertion).rejects.toThrow('CHECK constraint failed');
});

test('a list gets a version 4 UUID', async () => {
  const [list] = await selectRows(database, 'list');

  expect(list.id).toMatch(UUID_V4_PATTERN);
});
