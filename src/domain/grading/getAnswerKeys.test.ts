import { getAnswerKeys } from './getAnswerKeys';

function hasSharedKey(language, firstText, secondText) {
  const firstKeys = getAnswerKeys(firstText, { language, isTranslation: true });
  return getAnswerKeys(secondText, { language, isTranslation: true }).some((key) => firstKeys.includes(key));
}

test.each([
  ['en', 'Ice cream!', 'ice-cream'],
  ['en', 'ill; sick', 'sick (unwell)'],
  ['en', 'to sleep', 'sleep'],
  ['de', 'zwölf', '12'],
])('answers with a common form share a key: %s %j, %j', (language, firstText, secondText) => {
  expect(hasSharedKey(language, firstText, secondText)).toBe(true);
});

test.each([
  ['en', 'heel', 'heal'],
  ['en', '2.5', '25'],
  ['en', 'six', 'sixth'],
  ['fr', 'un tour', 'une tour'],
  ['en', '🐶', '🐱'],
  ['en', '?', '!'],
])('different answers share no key: %s %j, %j', (language, firstText, secondText) => {
  expect(hasSharedKey(language, firstText, secondText)).toBe(false);
});
