import { formatAlternatives, splitAtReadings } from './displayText';

test('alternative sentences are put on separate lines', () => {
  expect(formatAlternatives('Hoe heet u?; Hoe heet je?')).toBe('Hoe heet u?\nHoe heet je?');
});

test('alternative words stay on one line', () => {
  expect(formatAlternatives('injection; syringe')).toBe('injection; syringe');
});

test('a reading is separated from its kanji', () => {
  expect(splitAtReadings('食[た]べる')).toEqual([
    { text: '食', isReading: false },
    { text: '[た]', isReading: true },
    { text: 'べる', isReading: false },
  ]);
});

test('other square brackets are no reading', () => {
  expect(splitAtReadings('git add [path]')).toEqual([{ text: 'git add [path]', isReading: false }]);
});
