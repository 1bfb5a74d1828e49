import type { Transaction } from 'kysely';

import { scheduleReview, type Review } from '../domain/scheduling/leitner';
import type { AttemptResult } from '../domain/session/session';
import type { NewAttempt } from '../domain/session/sessionStore';

import type { Database, Schema } from './schema';

async function saveReview(transaction: Transaction<Schema>, pairId: string, review: Review) {
  await transaction
    .updateTable('pair')
    .set({ ...scheduleReview(review), lastResult: review.result })
    .where('id', '=', pairId)
    .execute();
}

/** Adds an attempt with `result` to the session's counters, or removes one if `delta` is -1. */
async function adjustCounters(
  transaction: Transaction<Schema>,
  sessionId: string,
  result: AttemptResult,
  delta: 1 | -1,
) {
  await transaction
    .updateTable('session')
    .set((builder) => ({
      itemCount: builder('itemCount', '+', delta),
      correctCount: builder('correctCount', '+', result === 'CORRECT' ? delta : 0),
      wrongCount: builder('wrongCount', '+', result === 'WRONG' ? delta : 0),
    }))
    .where('id', '=', sessionId)
    .execute();
}

/**
 * Stores the attempt, the pair's schedule and the session's counters in one transaction.
 * Returns the attempt's id, or null if its pair or session has been deleted.
 */
export function recordAttempt(database: Database, attempt: NewAttempt, now: Date): Promise<string | null> {
  const { sessionId, pairId, result } = attempt;
  return database.transaction().execute(async (transaction) => {
    const previous = await transaction
      .selectFrom(['pair', 'session'])
      .select(['box', 'dueAt', 'lastResult', 'isRetry'])
      .where('pair.id', '=', pairId)
      .where('session.id', '=', sessionId)
      .executeTakeFirst();
    if (!previous) return null;

    const { box, dueAt, lastResult, isRetry } = previous;
    const { id } = await transaction
      .insertInto('attempt')
      .values({ ...attempt, at: now.toISOString(), previousBox: box, previousDueAt: dueAt, previousResult: lastResult })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (result !== 'SKIPPED')
      await saveReview(transaction, pairId, { box, result, reviewedAt: now, isRetry: isRetry === 1 });
    await adjustCounters(transaction, sessionId, result, 1);
    return id;
  });
}

/** Turns a WRONG attempt into a CORRECT one and schedules its pair from the box that it had before. Idempotent. */
export function regradeAttempt(database: Database, attemptId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const attempt = await transaction
      .selectFrom('attempt')
      .innerJoin('session', 'session.id', 'attempt.sessionId')
      .select(['sessionId', 'pairId', 'previousBox', 'at', 'isRetry'])
      .where('attempt.id', '=', attemptId)
      .where('result', '=', 'WRONG')
      .executeTakeFirst();
    if (!attempt) return;

    await transaction.updateTable('attempt').set({ result: 'CORRECT' }).where('id', '=', attemptId).execute();
    await saveReview(transaction, attempt.pairId, {
      box: attempt.previousBox,
      result: 'CORRECT',
      reviewedAt: new Date(attempt.at),
      isRetry: attempt.isRetry === 1,
    });
    await adjustCounters(transaction, attempt.sessionId, 'WRONG', -1);
    await adjustCounters(transaction, attempt.sessionId, 'CORRECT', 1);
  });
}

/** Deletes the attempts and gives their pairs the schedule that they had before. */
export function discardAttempts(database: Database, attemptIds: string[]): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const attempts = await transaction.deleteFrom('attempt').where('id', 'in', attemptIds).returningAll().execute();
    for (const attempt of attempts) {
      await transaction
        .updateTable('pair')
        .set({ box: attempt.previousBox, dueAt: attempt.previousDueAt, lastResult: attempt.previousResult })
        .where('id', '=', attempt.pairId)
        .execute();
      await adjustCounters(transaction, attempt.sessionId, attempt.result, -1);
    }
  });
}
