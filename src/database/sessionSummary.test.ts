import { START_TIME } from '../../test/support/manualTimer';
import { insertActiveSession, insertAnimalList } from '../../test/support/sampleData';
import { createTestDatabase, recordResult, setPairSchedule } from '../../test/support/testDatabase';

import { regradeAttempt } from './attempts';
import { findSessionSummary } from './sessionSummary';

const LATER_TIME = new Date('2027-03-10T07:05:00Z');

let database;
let listId;
let sessionId;

beforeEach(async () => {
  database = await createTestDatabase();
  listId = await insertAnimalList(database);
  sessionId = await insertActiveSession(database, listId);
});

const getSummary = () => findSessionSummary(database, sessionId, START_TIME);

test('a deleted session has no summary', async () => {
  expect(await findSessionSummary(database, 'deleted', START_TIME)).toBeNull();
});

test("the session carries its list's languages", async () => {
  expect((await getSummary()).session).toMatchObject({ id: sessionId, langA: 'de', langB: 'en' });
});

test('the missed items are the wrong attempts in the order of the session', async () => {
  await recordResult(database, sessionId, 'Pferd', 'WRONG');
  await recordResult(database, sessionId, 'Hund', 'CORRECT');
  await recordResult(database, sessionId, 'Vogel', 'SKIPPED');
  await recordResult(database, sessionId, 'Katze', 'WRONG', LATER_TIME);

  expect((await getSummary()).missedItems).toMatchObject([
    { a: 'Pferd', b: 'horse', answerSide: 'b', heard: 'dog' },
    { a: 'Katze', b: 'cat', answerSide: 'b', heard: 'dog' },
  ]);
});

test("another session's miss is not a missed item", async () => {
  await recordResult(database, await insertActiveSession(database, listId), 'Katze', 'WRONG');

  expect((await getSummary()).missedItems).toEqual([]);
});

test('a regraded attempt is not a missed item', async () => {
  await regradeAttempt(database, await recordResult(database, sessionId, 'Katze', 'WRONG'));

  expect((await getSummary()).missedItems).toEqual([]);
});

test.each([
  ['CORRECT', 2, 0],
  ['CORRECT', 3, 1],
  ['CORRECT', 4, 0],
  ['WRONG', 3, 0],
])('%s in box %i gives %i newly mastered pairs', async (result, box, expectedCount) => {
  await setPairSchedule(database, 'Hund', { box });
  await recordResult(database, sessionId, 'Hund', result);

  expect((await getSummary()).newlyMasteredCount).toBe(expectedCount);
});

test('the next review counts the pairs of the first later local date', async () => {
  await setPairSchedule(database, 'Hund', { box: 1, dueAt: '2027-03-10T22:00:00.000Z' });
  await setPairSchedule(database, 'Katze', { box: 2, dueAt: '2027-03-11T23:30:00.000Z' });
  await setPairSchedule(database, 'Pferd', { box: 1, dueAt: '2027-03-12T22:30:00.000Z' });
  await setPairSchedule(database, 'Vogel', { box: 1, dueAt: '2027-03-12T23:30:00.000Z' });

  expect((await getSummary()).nextReview).toEqual({ dueAt: '2027-03-11T23:30:00.000Z', pairCount: 2 });
});

test('a list of new pairs has no next review', async () => {
  expect((await getSummary()).nextReview).toBeNull();
});
