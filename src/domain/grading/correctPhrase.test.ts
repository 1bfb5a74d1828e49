import { LANGUAGE_CODES } from '../languages/languages';

import { getCorrectPhrase } from './correctPhrase';

test('the English phrase is "Correct"', () => {
  expect(getCorrectPhrase('en-GB')).toBe('Correct');
});

test.each(LANGUAGE_CODES)('%s has a phrase', (language) => {
  expect(getCorrectPhrase(language)).not.toBeNull();
});

test('an unsupported language has no phrase', () => {
  expect(getCorrectPhrase('sw-KE')).toBeNull();
});
