import { LANGUAGE_CODES } from '../../src/domain/languages/languages';

const MONTH_DATES = Array.from({ length: 12 }, (_, monthIndex) => new Date(2000, monthIndex, 15));
const DIGIT_PATTERN = /\d/;

function listMonthNames(language: string): string[] {
  const formatter = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', calendar: 'gregory' });
  return MONTH_DATES.flatMap((date) => formatter.formatToParts(date))
    .filter((part) => part.type === 'month' && !DIGIT_PATTERN.test(part.value))
    .map((part) => part.value);
}

/** Returns the months of each language as they stand in a date. Languages that number their months have none. */
export function createMonthNameTable(): Record<string, string[]> {
  return Object.fromEntries(LANGUAGE_CODES.map((code) => [code, listMonthNames(code)]));
}
