import { buildCalendar, calculateStreak } from './practiceDays';

const WEDNESDAY = new Date('2027-03-10T08:00:00+01:00');

test('a streak counts the consecutive days up to today', () => {
  expect(calculateStreak({ '2027-03-10': 5, '2027-03-09': 5, '2027-03-07': 5 }, WEDNESDAY)).toBe(2);
});

test('a streak that ended yesterday still holds', () => {
  expect(calculateStreak({ '2027-03-09': 5, '2027-03-08': 5 }, WEDNESDAY)).toBe(2);
});

test('a day without practice ends the streak', () => {
  expect(calculateStreak({ '2027-03-08': 5 }, WEDNESDAY)).toBe(0);
});

test('a streak continues across the start of daylight saving time', () => {
  const itemCountByDate = { '2027-03-27': 5, '2027-03-28': 5, '2027-03-29': 5 };

  expect(calculateStreak(itemCountByDate, new Date('2027-03-29T00:30:00+02:00'))).toBe(3);
});

test("the calendar's last week runs from Monday to today", () => {
  expect(buildCalendar({ '2027-03-09': 12 }, WEDNESDAY).at(-1)).toEqual([
    { date: '2027-03-08', itemCount: 0 },
    { date: '2027-03-09', itemCount: 12 },
    { date: '2027-03-10', itemCount: 0 },
  ]);
});
