import { selectSessionPairs } from './selectSessionPairs';

const NOW = new Date('2027-03-10T08:00:00+01:00');

const createPair = (box, localDueAt) => ({ box, dueAt: new Date(`${localDueAt}:00+01:00`).toISOString() });

const newPair = createPair(0, '2027-01-01T08:00');
const overduePair = createPair(3, '2027-03-01T08:00');
const dueTonightPair = createPair(1, '2027-03-10T23:59');
const dueTomorrowPair = createPair(4, '2027-03-11T00:00');
const lowBoxPair = createPair(2, '2027-03-12T08:00');

test('due reviews are ordered oldest first', () => {
  expect(selectSessionPairs([dueTonightPair, overduePair], 10, NOW)).toEqual([overduePair, dueTonightPair]);
});

test('new pairs follow due reviews', () => {
  expect(selectSessionPairs([newPair, overduePair], 10, NOW)).toEqual([overduePair, newPair]);
});

test('pairs that are not due come last, lowest box first', () => {
  const selectedPairs = selectSessionPairs([dueTomorrowPair, lowBoxPair, newPair], 10, NOW);

  expect(selectedPairs).toEqual([newPair, lowBoxPair, dueTomorrowPair]);
});

test('ALL ends at local midnight', () => {
  expect(selectSessionPairs([dueTomorrowPair, dueTonightPair], 'ALL', NOW)).toEqual([dueTonightPair]);
});

test.each([
  [10, 10],
  [20, 20],
  ['ALL', 25],
])('length %s selects %i of 25 new pairs', (length, expectedCount) => {
  expect(selectSessionPairs(Array(25).fill(newPair), length, NOW)).toHaveLength(expectedCount);
});
