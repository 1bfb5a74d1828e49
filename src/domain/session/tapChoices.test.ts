import { createSideContexts } from './sessionItem';
import { createChoices, hasEnoughChoices } from './tapChoices';

const ANIMAL_ROWS = ['Katze=cat', 'Pferd=horse', 'Vogel=bird'];
// The shuffle keeps the order for this value.
const getMaxRandom = () => 0.999;

function createDeck(rows) {
  const pairs = rows.map((row) => row.split('=')).map(([a, b]) => ({ a, b }));
  return { pairs, contextBySide: createSideContexts({ langA: 'de', langB: 'en' }, 'en-GB') };
}

function createFirstChoices(rows, { answerSide = 'b', random = getMaxRandom } = {}) {
  const deck = createDeck(rows);
  return createChoices(deck, { pair: deck.pairs[0], answerSide }, random);
}

test('the answer comes with three other answers of the list', () => {
  expect(createFirstChoices(['Hund=dog', ...ANIMAL_ROWS, 'Fisch=fish'])).toEqual(['dog', 'cat', 'horse', 'bird']);
});

test('the choices come from the answer side', () => {
  const choices = createFirstChoices(['Hund=dog', ...ANIMAL_ROWS], { answerSide: 'a' });

  expect(choices).toEqual(['Hund', 'Katze', 'Pferd', 'Vogel']);
});

test('the index of the answer depends on the random source', () => {
  const choices = createFirstChoices(['Hund=dog', ...ANIMAL_ROWS], { random: () => 0 });

  expect(choices.indexOf('dog')).toBe(1);
});

test.each([
  ['equals the answer after normalization', 'Rüde=Dog!'],
  ['has the answer as a synonym', 'Köter=mutt; dog'],
  ['belongs to the same prompt', 'hund=hound'],
])('no distractor %s', (_description, row) => {
  expect(createFirstChoices(['Hund=dog', row, ...ANIMAL_ROWS])).toEqual(['dog', 'cat', 'horse', 'bird']);
});

test('no two distractors are equal after normalization', () => {
  expect(createFirstChoices(['Hund=dog', 'Kater=Cat.', ...ANIMAL_ROWS])).toEqual(['dog', 'Cat.', 'horse', 'bird']);
});

test('an item has three choices if a fourth would be right too', () => {
  const choices = createFirstChoices(['Bank=bank', 'Bank=bench', 'Ufer=bank', 'Katze=cat', 'Pferd=horse']);

  expect(choices).toEqual(['bank', 'cat', 'horse']);
});

test.each([
  ['Hund=dog', true],
  ['Kater=Cat.', false],
  ['Katze=kitty', false],
])('hasEnoughChoices with the fourth pair %s is %s', (row, expectedResult) => {
  expect(hasEnoughChoices(createDeck([...ANIMAL_ROWS, row]), 'b')).toBe(expectedResult);
});
