import { findNextDueAt, selectMostDueList } from './listSummary';

test('due reviews outrank any number of new pairs', () => {
  const lists = [
    { id: 'new', dueReviewCount: 1, newCount: 500 },
    { id: 'reviews', dueReviewCount: 2, newCount: 0 },
  ];

  expect(selectMostDueList(lists).id).toBe('reviews');
});

test('new pairs break a tie of due reviews', () => {
  const lists = [
    { id: 'fewer', dueReviewCount: 2, newCount: 1 },
    { id: 'more', dueReviewCount: 2, newCount: 5 },
  ];

  expect(selectMostDueList(lists).id).toBe('more');
});

test('no list is selected when nothing is due', () => {
  expect(selectMostDueList([{ dueReviewCount: 0, newCount: 0 }])).toBeNull();
});

test('the next due time is the earliest of all lists', () => {
  const lists = [
    { nextDueAt: '2027-03-14T08:00:00.000Z' },
    { nextDueAt: null },
    { nextDueAt: '2027-03-12T08:00:00.000Z' },
  ];

  expect(findNextDueAt(lists)).toBe('2027-03-12T08:00:00.000Z');
});
