import { calculateMasteryPercent, scheduleReview } from './leitner';

const REVIEW = { box: 0, result: 'CORRECT', reviewedAt: new Date('2027-01-10T08:00:00Z'), isRetry: false } as const;

test.each([
  [0, 1, '2027-01-11T08:00:00.000Z'],
  [1, 2, '2027-01-12T08:00:00.000Z'],
  [2, 3, '2027-01-14T08:00:00.000Z'],
  [3, 4, '2027-01-18T08:00:00.000Z'],
  [4, 5, '2027-01-26T08:00:00.000Z'],
  [5, 5, '2027-01-26T08:00:00.000Z'],
])('a correct answer in box %i schedules box %i for %s', (box, expectedBox, expectedDueAt) => {
  expect(scheduleReview({ ...REVIEW, box })).toEqual({ box: expectedBox, dueAt: expectedDueAt });
});

test.each([0, 3, 5])('a wrong answer resets box %i to box 1', (box) => {
  expect(scheduleReview({ ...REVIEW, box, result: 'WRONG' }).box).toBe(1);
});

test('a correct answer in a retry leaves the pair in box 1', () => {
  expect(scheduleReview({ ...REVIEW, box: 1, isRetry: true }).box).toBe(1);
});

test('an interval across the start of daylight saving time keeps the local time', () => {
  const schedule = scheduleReview({ ...REVIEW, reviewedAt: new Date('2027-03-27T23:30:00+01:00') });

  expect(new Date(schedule.dueAt)).toEqual(new Date('2027-03-28T23:30:00+02:00'));
});

test.each([
  [0, 0, 0],
  [1, 3, 33],
  [2, 3, 67],
])('%i mastered pairs of %i are %i percent', (masteredCount, pairCount, expectedPercent) => {
  expect(calculateMasteryPercent({ masteredCount, pairCount })).toBe(expectedPercent);
});
