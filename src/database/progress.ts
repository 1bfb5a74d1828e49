import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';

import type { ItemCountByDate } from '../domain/progress/practiceDays';
import { calculateDueCutoff, MAX_BOX, MIN_MASTERED_BOX } from '../domain/scheduling/leitner';
import type { ListLanguages } from '../domain/session/sessionItem';

import type { Database } from './schema';

const FORECAST_DAY_COUNT = 7;
const HARDEST_PAIR_COUNT = 5;
const NO_LIMIT = -1;
const REVIEW_BOXES = Array.from({ length: MAX_BOX }, (_box, index) => index + 1);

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
  const forecast: ForecastDay[] = [];
  for (let dayIndex = 0; dayIndex < FORECAST_DAY_COUNT; dayIndex += 1) {
    const date = addDays(now, dayIndex);
    const { reviewCount } = await database
      .selectFrom('pair')
      .select(({ fn }) => fn.countAll<number>().as('reviewCount'))
      // With every list and box named, SQLite reads only the date's range of the index pairBySchedule.
      .where('listId', 'in', database.selectFrom('list').select('id'))
      .where('box', 'in', REVIEW_BOXES)
      .$if(dayIndex > 0, (query) => query.where('dueAt', '>', calculateDueCutoff(addDays(date, -1))))
      .where('dueAt', '<=', calculateDueCutoff(date))
      .executeTakeFirstOrThrow();
    forecast.push({ date, reviewCount });
  }
  return forecast;
}

/** Returns the most often missed pairs that are not mastered. */
function getHardestPairs(database: Database): Promise<HardPair[]> {
  const missCounts = database
    .selectFrom('attempt')
    .select(({ fn }) => ['pairId', fn.countAll<number>().as('missCount')])
    // SQLite matches a partial index against a literal, not against a parameter.
    .where('result', '=', sql.lit('WRONG' as const))
    .groupBy('pairId')
    // In this order only the first few pairs are looked up. SQLite keeps a subquery's order only if it has a limit.
    .orderBy('missCount', 'desc')
    .limit(sql.lit(NO_LIMIT));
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
