import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';

import type { ItemCountByDate } from '../domain/progress/practiceDays';
import { calculateDueCutoff, MIN_MASTERED_BOX, NEW_BOX } from '../domain/scheduling/leitner';
import type { ListLanguages } from '../domain/session/sessionItem';

import type { Database } from './schema';

const FORECAST_DAY_COUNT = 7;
const HARDEST_PAIR_COUNT = 5;

export interface ForecastDay {
  date: Date;
  reviewCount: number;
}

export interface HardPair extends ListLanguages {
  id: string;
  a: string;
  b: string;
  missCount: number;
}

export interface Progress {
  itemCountByDate: ItemCountByDate;
  masteredCount: number;
  /** The share of graded attempts that were correct, 0 to 1. Null before the first graded attempt. */
  accuracy: number | null;
  /** Starts today, which includes overdue reviews. */
  forecast: ForecastDay[];
  hardestPairs: HardPair[];
}

export async function getItemCountByDate(database: Database): Promise<ItemCountByDate> {
  const rows = await database
    .selectFrom('session')
    .select(({ fn }) => ['localDate', fn.sum<number>('itemCount').as('totalCount')])
    .where('itemCount', '>', 0)
    .groupBy('localDate')
    .execute();
  return Object.fromEntries(rows.map(({ localDate, totalCount }) => [localDate, totalCount]));
}

async function getForecast(database: Database, now: Date): Promise<ForecastDay[]> {
  const dates = Array.from({ length: FORECAST_DAY_COUNT }, (_date, dayIndex) => addDays(now, dayIndex));
  // A comparison is 0 or 1, so the sum is the number of days that end before `dueAt`.
  const comparisons = dates.map((date) => sql`(dueAt > ${calculateDueCutoff(date)})`);
  const rows = await database
    .selectFrom('pair')
    .select(({ fn }) => [
      sql<number>`${sql.join(comparisons, sql` + `)}`.as('dayIndex'),
      fn.countAll<number>().as('reviewCount'),
    ])
    .where('box', '>', NEW_BOX)
    .where('dueAt', '<=', calculateDueCutoff(addDays(now, FORECAST_DAY_COUNT - 1)))
    .groupBy('dayIndex')
    .execute();
  return dates.map((date, dayIndex) => ({
    date,
    reviewCount: rows.find((row) => row.dayIndex === dayIndex)?.reviewCount ?? 0,
  }));
}

/** Returns the most often missed pairs that are not mastered. */
function getHardestPairs(database: Database): Promise<HardPair[]> {
  const missCounts = database
    .selectFrom('attempt')
    .select(({ fn }) => ['pairId', fn.countAll<number>().as('missCount')])
    // SQLite matches a partial index against a literal, not against a parameter.
    .where('result', '=', sql.lit('WRONG' as const))
    .groupBy('pairId');
  return database
    .selectFrom(missCounts.as('missCounts'))
    .innerJoin('pair', 'pair.id', 'missCounts.pairId')
    .innerJoin('list', 'list.id', 'pair.listId')
    .select(['pair.id', 'a', 'b', 'langA', 'langB', 'missCount'])
    .where('box', '<', MIN_MASTERED_BOX)
    .orderBy('missCount', 'desc')
    .orderBy('position')
    .limit(HARDEST_PAIR_COUNT)
    .execute();
}

export async function getProgress(database: Database, now: Date): Promise<Progress> {
  const { masteredCount } = await database
    .selectFrom('pair')
    .select(({ fn }) => fn.countAll<number>().as('masteredCount'))
    .where('box', '>=', MIN_MASTERED_BOX)
    .executeTakeFirstOrThrow();
  const { accuracy } = await database
    .selectFrom('session')
    .select(sql<number | null>`total(correctCount) / sum(correctCount + wrongCount)`.as('accuracy'))
    .executeTakeFirstOrThrow();
  return {
    masteredCount,
    accuracy,
    itemCountByDate: await getItemCountByDate(database),
    forecast: await getForecast(database, now),
    hardestPairs: await getHardestPairs(database),
  };
}
