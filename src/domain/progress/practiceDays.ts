import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { formatLocalDate } from '../time/localDate';

const CALENDAR_WEEK_COUNT = 15;
const DAYS_PER_WEEK = 7;

/** Maps each local date (YYYY-MM-DD) with practice to the number of items practised. */
export type ItemCountByDate = Record<string, number>;

export interface CalendarDay {
  date: string;
  itemCount: number;
}

/** Counts the consecutive practice days that end today, or yesterday if today has no practice yet. */
export function calculateStreak(itemCountByDate: ItemCountByDate, now: Date): number {
  const hasPractice = (dayOffset: number) => formatLocalDate(addDays(now, dayOffset)) in itemCountByDate;
  const lastDayOffset = hasPractice(0) ? 0 : -1;
  let dayCount = 0;
  while (hasPractice(lastDayOffset - dayCount)) dayCount += 1;
  return dayCount;
}

/** Returns the last CALENDAR_WEEK_COUNT weeks, oldest first. Each starts on Monday, and the last ends today. */
export function buildCalendar(itemCountByDate: ItemCountByDate, now: Date): CalendarDay[][] {
  const firstMonday = addDays(startOfISOWeek(now), -(CALENDAR_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  const today = formatLocalDate(now);
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      formatLocalDate(addDays(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex)),
    )
      .filter((date) => date <= today)
      .map((date) => ({ date, itemCount: itemCountByDate[date] ?? 0 })),
  );
}
