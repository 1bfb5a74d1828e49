import { findUpgradeReason, type Access } from '../domain/purchase/freeTier';
import { hasEnded, type Session, type SessionState } from '../domain/session/session';
import type { InsertSessionResult, NewSession } from '../domain/session/sessionStore';
import { formatLocalDate } from '../domain/time/localDate';

import type { Database } from './schema';
import { updateSettings } from './settings';

export async function getAccess(database: Database, now: Date): Promise<Access> {
  const { pro } = await database.selectFrom('entitlement').select('pro').executeTakeFirstOrThrow();
  const usage = await database
    .selectFrom('dailyUsage')
    .selectAll()
    .where('date', '=', formatLocalDate(now))
    .executeTakeFirst();
  return { isPro: pro === 1, sessionsStartedToday: usage?.sessionsStarted ?? 0 };
}

/** Checks the free tier, counts the session and stores it, in one transaction. */
export function insertSession(
  database: Database,
  { listId, mode, isRetry }: NewSession,
  now: Date,
): Promise<InsertSessionResult> {
  return database.transaction().execute(async (transaction) => {
    const reason = findUpgradeReason(await getAccess(transaction, now), mode);
    if (reason) return { kind: 'upgrade-required', reason };

    const localDate = formatLocalDate(now);
    await transaction
      .insertInto('dailyUsage')
      .values({ date: localDate, sessionsStarted: 1 })
      .onConflict((conflict) =>
        conflict.column('date').doUpdateSet((builder) => ({ sessionsStarted: builder('sessionsStarted', '+', 1) })),
      )
      .execute();
    await updateSettings(transaction, { lastMode: mode });
    const { id } = await transaction
      .insertInto('session')
      .values({
        listId,
        mode,
        startedAt: now.toISOString(),
        localDate,
        state: 'RUNNING',
        itemCount: 0,
        correctCount: 0,
        wrongCount: 0,
        isRetry: isRetry ? 1 : 0,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { kind: 'started', sessionId: id };
  });
}

/** Returns null if the session has been deleted. */
export async function saveSessionState(
  database: Database,
  sessionId: string,
  state: SessionState,
  now: Date,
): Promise<Session | null> {
  const session = await database
    .updateTable('session')
    .set({ state, endedAt: hasEnded(state) ? now.toISOString() : null })
    .where('id', '=', sessionId)
    .returningAll()
    .executeTakeFirst();
  return session ?? null;
}

/** Ends each session that the app was killed in, at the time of its last attempt. */
export async function abortUnfinishedSessions(database: Database): Promise<void> {
  await database
    .updateTable('session')
    .set(({ fn, selectFrom }) => ({
      state: 'ABORTED',
      endedAt: fn.coalesce(
        selectFrom('attempt').select('at').whereRef('sessionId', '=', 'session.id').orderBy('at', 'desc').limit(1),
        'startedAt',
      ),
    }))
    .where('state', 'in', ['RUNNING', 'PAUSED'])
    .execute();
}
