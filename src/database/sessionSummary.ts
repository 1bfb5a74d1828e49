import { calculateDueCutoff, MIN_MASTERED_BOX, NEW_BOX } from '../domain/scheduling/leitner';
import type { Session } from '../domain/session/session';
import type { ListLanguages, SideKey } from '../domain/session/sessionItem';

import type { Database } from './schema';

export interface MissedItem {
  attemptId: string;
  pairId: string;
  a: string;
  b: string;
  answerSide: SideKey;
  heard: string | null;
}

interface NextReview {
  dueAt: string;
  /** The number of the list's pairs that become due on the date of `dueAt`. */
  pairCount: number;
}

export interface SessionSummary {
  session: Session & ListLanguages;
  missedItems: MissedItem[];
  newlyMasteredCount: number;
  nextReview: NextReview | null;
}

async function findNextReview(database: Database, listId: string, now: Date): Promise<NextReview | null> {
  const futureReviews = database
    .selectFrom('pair')
    .where('listId', '=', listId)
    .where('box', '>', NEW_BOX)
    .where('dueAt', '>', calculateDueCutoff(now));
  const firstReview = await futureReviews.select('dueAt').orderBy('dueAt').limit(1).executeTakeFirst();
  if (!firstReview) return null;
  const { pairCount } = await futureReviews
    .select(({ fn }) => fn.countAll<number>().as('pairCount'))
    .where('dueAt', '<=', calculateDueCutoff(new Date(firstReview.dueAt)))
    .executeTakeFirstOrThrow();
  return { dueAt: firstReview.dueAt, pairCount };
}

export async function findSessionSummary(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<SessionSummary | null> {
  const session = await database
    .selectFrom('session')
    .innerJoin('list', 'list.id', 'session.listId')
    .selectAll('session')
    .select(['langA', 'langB'])
    .where('session.id', '=', sessionId)
    .executeTakeFirst();
  if (!session) return null;

  const attempts = database.selectFrom('attempt').where('sessionId', '=', sessionId);
  const missedItems = await attempts
    .innerJoin('pair', 'pair.id', 'attempt.pairId')
    .select(['attempt.id as attemptId', 'pairId', 'a', 'b', 'answerSide', 'heard'])
    .where('result', '=', 'WRONG')
    .orderBy('at')
    .execute();
  const { newlyMasteredCount } = await attempts
    .select(({ fn }) => fn.countAll<number>().as('newlyMasteredCount'))
    .where('result', '=', 'CORRECT')
    .where('previousBox', '=', MIN_MASTERED_BOX - 1)
    .executeTakeFirstOrThrow();
  return { session, missedItems, newlyMasteredCount, nextReview: await findNextReview(database, session.listId, now) };
}
